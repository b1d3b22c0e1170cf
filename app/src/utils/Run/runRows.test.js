import { listChecklistEntries } from "@stringline/domain/checklist";
import { createListState, reduceListState } from "./listState";
import { findNextUnanswered, listRunRows } from "./runRows";
import { getRunState } from "./runState";

const template = {
  sections: [
    {
      id: "visual",
      title: "Visual",
      items: [{ id: "board" }, { id: "labels", photoRequired: true }],
    },
    { id: "circuits", title: "Circuits", repeatable: true, items: [{ id: "earth" }] },
  ],
};

function createRun(resultsByKey, options) {
  const inspection = {
    status: "in_progress",
    sectionInstances: ["lights", "oven"].map((id) => ({ id, name: id, sectionId: "circuits" })),
    results: Object.entries(resultsByKey).map(([key, result]) => ({
      itemId: key.split(":")[0],
      instanceId: key.split(":")[1],
      result,
    })),
    photos: [],
    voiceNotes: [],
  };
  const runState = getRunState({ getRecord: () => inspection, listRecords: () => [] });
  const entries = listChecklistEntries(template, inspection);
  const listEntryKeys = (listState) =>
    listRunRows({ template, inspection, entries, listState }).flatMap(
      ({ entry }) => entry?.key ?? [],
    );
  return {
    runState,
    entries,
    listEntryKeys,
    listState: createListState({ runState, entries, ...options }),
  };
}

test("collapses on opening only the passed entries that need nothing more", () => {
  const { listState } = createRun({ board: "pass", labels: "pass", "earth:lights": "fail" });

  expect([...listState.collapsedKeys]).toEqual(["board"]);
});

test("opens on the first unanswered entry, selecting its instance", () => {
  const { listState, listEntryKeys } = createRun({
    board: "fail",
    labels: "fail",
    "earth:lights": "fail",
  });

  expect(listState.scrollTarget.rowId).toBe("earth:oven");
  expect(listEntryKeys(listState)).toEqual(["board", "labels", "earth:oven"]);
});

test("prefers a requested entry to the saved position, and expands it", () => {
  const { listState } = createRun(
    { board: "pass" },
    { requestedKey: "board", savedPosition: { rowId: "labels", instanceIds: {} } },
  );

  expect(listState).toMatchObject({ scrollTarget: { rowId: "board" }, collapsedKeys: new Set() });
});

test("lists a filter's entries from every instance", () => {
  const { listState, listEntryKeys } = createRun({});
  const filter = { name: "Failed", keys: new Set(["earth:lights", "earth:oven"]) };

  expect(listEntryKeys(reduceListState(listState, { type: "setFilter", filter }))).toEqual([
    "earth:lights",
    "earth:oven",
  ]);
});

test("drops a filter that hides the entry to show", () => {
  const { listState, entries } = createRun({});
  const filteredState = { ...listState, filter: { name: "Failed", keys: new Set() } };

  expect(
    reduceListState(filteredState, { type: "showEntry", entry: entries[0] }).filter,
  ).toBeNull();
});

test.each([
  [0, "earth:oven"],
  [3, "board"],
])("finds the next unanswered entry after entry index %d", (topIndex, expectedKey) => {
  const { runState, entries } = createRun({ labels: "na", "earth:lights": "pass" });

  expect(findNextUnanswered(runState, entries, { entry: entries[topIndex] }).key).toBe(expectedKey);
});
