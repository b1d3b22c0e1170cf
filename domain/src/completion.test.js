import { getEntryBlocker, getSatisfactoryBlocker, listCompletionBlockers } from "./completion.js";

describe("getEntryBlocker", () => {
  const MEASURED = { measurement: { unit: "MΩ", min: 1 } };
  const OPTIONAL = { measurement: { unit: "ms", max: 300, optional: true } };

  test.each([
    ["no result", {}, undefined, {}, "unanswered"],
    ["a note without a result", {}, { result: null, note: "Later" }, {}, "unanswered"],
    ["a failure with a blank note", {}, { result: "fail", note: " \n" }, {}, "failure_unexplained"],
    ["a failure with a note", {}, { result: "fail", note: "Missing" }, {}, null],
    ["a failure with a defect", {}, { result: "fail" }, { hasDefect: true }, null],
    ["a missing required photo", { photoRequired: true }, { result: "pass" }, {}, "photo_required"],
    ["a required photo", { photoRequired: true }, { result: "pass" }, { hasPhoto: true }, null],
    ["N/A without its required photo", { photoRequired: true }, { result: "na" }, {}, null],
    ["a pass without a reading", MEASURED, { result: "pass" }, {}, "reading_required"],
    ["a pass without an optional reading", OPTIONAL, { result: "pass" }, {}, null],
    [
      "a pass with an invalid optional reading",
      OPTIONAL,
      { result: "pass", measuredValue: ">" },
      {},
      "reading_required",
    ],
    [
      "a pass outside the limit",
      MEASURED,
      { result: "pass", measuredValue: "0,5" },
      {},
      "override_unexplained",
    ],
    [
      "a pass with the numeric reading 0",
      MEASURED,
      { result: "pass", measuredValue: 0 },
      {},
      "override_unexplained",
    ],
    [
      "a pass outside the limit with a note",
      MEASURED,
      { result: "pass", measuredValue: "0.5", note: "Heating element" },
      {},
      null,
    ],
    [
      "a pass outside a guidance-only limit",
      { measurement: { min: 1, guidanceOnly: true } },
      { result: "pass", measuredValue: "0.5" },
      {},
      null,
    ],
  ])("%s", (title, item, itemResult, evidence, expectedBlocker) => {
    expect(getEntryBlocker({ item, itemResult, ...evidence })).toBe(expectedBlocker);
  });
});

describe("listCompletionBlockers", () => {
  const template = { sections: [{ id: "circuits", repeatable: true, items: [{ id: "earth" }] }] };
  const listBlockers = (inspection, defects = []) =>
    listCompletionBlockers({ template, inspection, defects, photos: [] });

  test("requires an instance of each repeatable section", () => {
    expect(listBlockers({ sectionInstances: [], results: [] })).toEqual([
      { reason: "instance_required", sectionId: "circuits" },
    ]);
  });

  test("does not let one instance's defect explain another's failure", () => {
    const instanceIds = ["lights", "oven"];
    const inspection = {
      sectionInstances: instanceIds.map((id) => ({ id, sectionId: "circuits" })),
      results: instanceIds.map((instanceId) => ({ itemId: "earth", instanceId, result: "fail" })),
    };

    expect(listBlockers(inspection, [{ itemId: "earth", instanceId: "lights" }])).toEqual([
      { reason: "failure_unexplained", key: "earth:oven" },
    ]);
  });
});

describe("getSatisfactoryBlocker", () => {
  const createInspection = (result, status) => ({
    status,
    sectionInstances: [],
    results: [{ itemId: "bracing", result }],
  });

  test.each([
    [[], "unresolved_failure"],
    [["closed", "pending_review"], "unresolved_failure"],
    [["closed", "closed"], null],
  ])("for a failure with defects %j is %s", (statuses, expectedBlocker) => {
    const defects = statuses.map((status) => ({ itemId: "bracing", status }));

    expect(getSatisfactoryBlocker({ inspection: createInspection("fail"), defects })).toBe(
      expectedBlocker,
    );
  });

  test.each([
    ["pass", "completed", null],
    ["pass", "in_progress", "unresolved_failure"],
    ["na", "completed", "unresolved_failure"],
  ])(
    "for a failure with result %s in a %s re-inspection is %s",
    (result, status, expectedBlocker) => {
      expect(
        getSatisfactoryBlocker({
          inspection: createInspection("fail"),
          defects: [],
          reinspections: [createInspection(result, status)],
        }),
      ).toBe(expectedBlocker);
    },
  );

  test("refuses an inspection whose every result is N/A", () => {
    expect(getSatisfactoryBlocker({ inspection: createInspection("na"), defects: [] })).toBe(
      "all_not_applicable",
    );
  });
});
