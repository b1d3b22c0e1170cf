import { createFixEdits, findFixableDefect } from "./fixOnSite";
import { getRunState } from "./runState";

const MEMBERSHIP = { id: "membership", userId: "aisha", role: "inspector" };
const ENTRY = {
  key: "insulation",
  itemId: "insulation",
  instanceId: null,
  item: { text: "Insulation", risk: "high", measurement: { unit: "MΩ", min: 1 } },
};
const INSPECTION = {
  id: "inspection",
  inspectorId: "aisha",
  discipline: "electrical",
  results: [{ itemId: "insulation", result: "fail", measuredValue: "0.6", version: 2 }],
  photos: [],
  voiceNotes: [],
};

function listFixEdits(defect) {
  return createFixEdits({
    workspace: { createId: () => "new-defect", clock: { now: () => new Date() } },
    createPhotoEdits: (drafts, ownerRef) => ({
      edits: drafts.map(() => ({ entity: "photo", payload: { ownerRef } })),
      uploads: [],
    }),
    runState: getRunState({ getRecord: () => INSPECTION, listRecords: () => [] }),
    entry: ENTRY,
    defect,
    failurePhotos: [],
    fix: { comment: "Replaced cable", retestValue: ">200", photos: [{}] },
  }).edits;
}

test("raises a defect, closes it through every status and keeps both readings", () => {
  expect(listFixEdits()).toMatchObject([
    {
      entity: "defect",
      payload: {
        severity: "high",
        trade: "Electrician",
        description: "Reading: 0.6 MΩ (limit: 1 MΩ or more).",
      },
    },
    { entity: "photo", payload: { ownerRef: "evidence:new-defect" } },
    { payload: { from: "open", to: "in_progress" } },
    { payload: { to: "pending_review", comment: "Replaced cable" } },
    { payload: { to: "closed" } },
    { baseVersion: 2, payload: { result: "fail", measuredValue: "0.6", retestValue: ">200" } },
  ]);
});

test("continues an existing defect from its status", () => {
  const edits = listFixEdits({ id: "defect", status: "in_progress" });

  expect(edits.map(({ entity, payload }) => payload.to ?? entity)).toEqual([
    "photo",
    "pending_review",
    "closed",
    "itemResult",
  ]);
});

test.each([
  [{ status: "open" }, true],
  [{ status: "closed" }, false],
  [{ status: "open", contractorMembershipId: "contractor" }, false],
])("whether the author can fix defect %j is %s", (defect, expected) => {
  expect(
    Boolean(findFixableDefect([{ createdByUserId: "aisha", ...defect }], MEMBERSHIP, INSPECTION)),
  ).toBe(expected);
});
