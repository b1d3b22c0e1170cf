import {
  findItemPosition,
  getAdjacentPosition,
  getSaveBlocker,
  moveRow,
  placeItem,
} from "./outline";

const createSection = (id, itemIds) => ({
  id,
  title: id,
  items: itemIds.map((itemId) => ({ id: itemId })),
});
const listItemIds = (sections) => sections.map(({ items }) => items.map(({ id }) => id).join(""));

// Row indices: 0 walls, 1 a, 2 b, 3 end, 4 roof, 5 c, 6 end.
const SECTIONS = [createSection("walls", ["a", "b"]), createSection("roof", ["c"])];

test.each([
  ["within its section", 1, 2, ["ba", "c"]],
  ["above the first heading", 5, 0, ["cab", ""]],
  ["between two sections", 1, 3, ["ba", "c"]],
  ["under the next heading", 1, 4, ["b", "ac"]],
  ["below the last row", 1, 6, ["b", "ca"]],
])("moves an item that is dropped %s", (title, fromIndex, toIndex, expectedIds) => {
  expect(listItemIds(moveRow(SECTIONS, fromIndex, toIndex))).toEqual(expectedIds);
});

test.each([
  ["a", 1, ["ba", "c"]],
  ["b", 1, ["a", "bc"]],
  ["c", -1, ["abc", ""]],
])("moves item %s by step %i", (itemId, step, expectedIds) => {
  const position = getAdjacentPosition(SECTIONS, findItemPosition(SECTIONS, itemId), step);

  expect(listItemIds(placeItem(SECTIONS, { id: itemId }, position))).toEqual(expectedIds);
});

test("has no position above the first item", () => {
  expect(getAdjacentPosition(SECTIONS, findItemPosition(SECTIONS, "a"), -1)).toBeNull();
});

test("blocks a save while a section has no item", () => {
  expect(getSaveBlocker([...SECTIONS, createSection("Garage", [])])).toContain("“Garage”");
});
