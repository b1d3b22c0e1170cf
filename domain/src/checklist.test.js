import {
  canPassInBulk,
  countResults,
  getReinspectionFields,
  listChecklistEntries,
} from "./checklist.js";

const TEMPLATE = {
  sections: [
    { id: "visual", items: [{ id: "board" }] },
    { id: "circuits", repeatable: true, items: [{ id: "earth" }, { id: "polarity" }] },
    { id: "final", items: [{ id: "labels" }] },
  ],
};
const INSPECTION = {
  templateVersion: 3,
  sectionInstances: [
    { id: "lights", sectionId: "circuits" },
    { id: "spare", sectionId: "circuits", removed: true },
    { id: "oven", sectionId: "circuits" },
  ],
  results: [
    { itemId: "board", result: "monitor" },
    { itemId: "earth", instanceId: "lights", result: "pass" },
    { itemId: "earth", instanceId: "spare", result: "fail" },
    { itemId: "earth", instanceId: "oven", result: "fail" },
    { itemId: "labels", result: null },
  ],
};

const listNumberedKeys = (inspection) =>
  listChecklistEntries(TEMPLATE, inspection).map(({ number, key }) => `${number} ${key}`);

test("repeats a section for each instance that is not removed, with the same numbers", () => {
  expect(listNumberedKeys(INSPECTION)).toEqual([
    "1 board",
    "2 earth:lights",
    "3 polarity:lights",
    "2 earth:oven",
    "3 polarity:oven",
    "4 labels",
  ]);
});

test("keeps the template's numbers in a re-inspection", () => {
  expect(listNumberedKeys({ ...INSPECTION, includedEntryKeys: ["labels", "earth:oven"] })).toEqual([
    "2 earth:oven",
    "4 labels",
  ]);
});

test("counts neither a cleared result nor that of a removed instance", () => {
  expect(countResults(listChecklistEntries(TEMPLATE, INSPECTION), INSPECTION)).toEqual({
    pass: 1,
    fail: 1,
    monitor: 1,
    na: 0,
    answered: 3,
    total: 6,
  });
});

test("gives a re-inspection the current failed and monitored entries on the parent's version", () => {
  expect(getReinspectionFields(INSPECTION)).toMatchObject({
    templateVersion: 3,
    includedEntryKeys: ["board", "earth:oven"],
  });
});

test.each([[null], [["board"]]])(
  "repeats the parent's entries %j when it has no finding",
  (includedEntryKeys) => {
    expect(
      getReinspectionFields({ ...INSPECTION, results: [], includedEntryKeys }).includedEntryKeys,
    ).toEqual(includedEntryKeys);
  },
);

test.each([
  [{ risk: "medium" }, true],
  [{ risk: "high" }, false],
  [{ risk: "low", photoRequired: true }, false],
  [{ risk: "low", measurement: { unit: "mm", optional: true } }, false],
])("canPassInBulk(%j) is %s", (item, expected) => {
  expect(canPassInBulk(item)).toBe(expected);
});
