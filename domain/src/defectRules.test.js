import { appendTransition, findReworkRequest, validateDefectTransition } from "./defectRules.js";
import { DEFECT_STATUSES } from "./enums.js";

const ACTORS = {
  owner: { role: "owner" },
  admin: { role: "admin" },
  manager: { role: "manager" },
  staff: { role: "staff" },
  inspector: { role: "inspector" },
  author: { role: "inspector", userId: "author" },
  inspectionAssignee: { role: "staff", userId: "assignee" },
  assignedContractor: { role: "contractor", id: "contractor" },
  otherContractor: { role: "contractor" },
};
const MANAGERS = ["owner", "admin", "manager"];
const STAFF = [...MANAGERS, "staff", "inspectionAssignee"];
const REVIEWERS = [...MANAGERS, "inspector", "author", "inspectionAssignee"];
const COMMON_ACTORS = {
  "pending_review>closed": REVIEWERS,
  "pending_review>in_progress": REVIEWERS,
  "in_progress>open": MANAGERS,
  "pending_review>open": MANAGERS,
  "closed>open": MANAGERS,
};

function createDefect(overrides) {
  return {
    status: "open",
    contractorMembershipId: "contractor",
    createdByUserId: "author",
    inspectorId: "assignee",
    evidencePhotoIds: ["photo-1"],
    history: [],
    ...overrides,
  };
}

function createMembership(actorName) {
  return { id: "other", userId: "other", ...ACTORS[actorName] };
}

function applyTransition(defect, toStatus, comment) {
  return { ...defect, ...appendTransition(defect, toStatus, comment, { id: "op" }) };
}

describe.each([
  [
    "with a contractor",
    "contractor",
    {
      ...COMMON_ACTORS,
      "open>in_progress": [...STAFF, "assignedContractor"],
      "in_progress>pending_review": ["assignedContractor"],
    },
  ],
  [
    "without a contractor",
    null,
    {
      ...COMMON_ACTORS,
      "open>in_progress": [...STAFF, "author"],
      "in_progress>pending_review": [...MANAGERS, "author"],
    },
  ],
])("%s", (description, contractorMembershipId, actorsByTransition) => {
  const statusPairs = DEFECT_STATUSES.flatMap((from) => DEFECT_STATUSES.map((to) => [from, to]));

  test.each(statusPairs)("%s to %s follows the table for every actor", (from, to) => {
    const defect = createDefect({ status: from, contractorMembershipId });
    const allowedActors = actorsByTransition[`${from}>${to}`];
    const mapActors = (getCode) =>
      Object.fromEntries(Object.keys(ACTORS).map((name) => [name, getCode(name)]));

    expect(
      mapActors((name) => validateDefectTransition(defect, to, createMembership(name), "Comment")),
    ).toEqual(
      mapActors((name) => {
        if (!allowedActors) return "invalid_transition";
        return allowedActors.includes(name) ? null : "forbidden";
      }),
    );
  });
});

test("rejects pending_review when evidence photo count is 0", () => {
  const defect = createDefect({ status: "in_progress", evidencePhotoIds: [] });
  expect(
    validateDefectTransition(defect, "pending_review", createMembership("assignedContractor")),
  ).toBe("evidence_required");
});

test("rejects a rejection whose comment is blank", () => {
  const defect = createDefect({ status: "pending_review" });
  expect(validateDefectTransition(defect, "in_progress", createMembership("inspector"), " ")).toBe(
    "comment_required",
  );
});

test.each([
  ["rejection", applyTransition(createDefect({ status: "pending_review" }), "in_progress", "Redo")],
  [
    "reopen",
    applyTransition(applyTransition(createDefect({ status: "closed" }), "open"), "in_progress"),
  ],
])("requires evidence added since a %s", (description, defect) => {
  const validateWith = (evidencePhotoIds) =>
    validateDefectTransition(
      { ...defect, evidencePhotoIds },
      "pending_review",
      createMembership("assignedContractor"),
    );
  expect([validateWith(["photo-1"]), validateWith(["photo-1", "photo-2"])]).toEqual([
    "evidence_required",
    null,
  ]);
});

test("reports a rework request only until the defect is sent for review again", () => {
  const rejected = applyTransition(
    createDefect({ status: "pending_review" }),
    "in_progress",
    "Redo",
  );
  expect(findReworkRequest(rejected).comment).toBe("Redo");
  expect(findReworkRequest(applyTransition(rejected, "pending_review"))).toBeUndefined();
});
