import { exceedsSizeLimit, TOO_MUCH_TEXT_MESSAGE } from "@stringline/domain/templates";

// Pure operations on a template's sections. A position is `{ sectionId, index }`.

export function insertAt(elements, index, element) {
  return [...elements.slice(0, index), element, ...elements.slice(index)];
}

/** Returns a "section" row, then an "item" row per item, then an "end" row, for each section. */
export function listOutlineRows(sections) {
  let itemCount = 0;
  return sections.flatMap((section) => [
    { id: `section:${section.id}`, type: "section", section },
    ...section.items.map((item) => ({
      id: `item:${item.id}`,
      type: "item",
      section,
      item,
      number: (itemCount += 1),
    })),
    { id: `end:${section.id}`, type: "end", section },
  ]);
}

export function findItem(sections, itemId) {
  return sections.flatMap(({ items }) => items).find(({ id }) => id === itemId);
}

export function findItemPosition(sections, itemId) {
  const section = sections.find(({ items }) => items.some(({ id }) => id === itemId));
  return (
    section && { sectionId: section.id, index: section.items.findIndex(({ id }) => id === itemId) }
  );
}

export function removeItem(sections, itemId) {
  return sections.map((section) => {
    const items = section.items.filter(({ id }) => id !== itemId);
    return items.length === section.items.length ? section : { ...section, items };
  });
}

/** Puts `item` at a position, replacing any item with its id. Without `index` it goes last. */
export function placeItem(sections, item, { sectionId, index = Infinity }) {
  return removeItem(sections, item.id).map((section) =>
    section.id === sectionId
      ? { ...section, items: insertAt(section.items, index, item) }
      : section,
  );
}

/** Returns the position one `step`, -1 or 1, away, which may be in the adjacent section, or null. */
export function getAdjacentPosition(sections, { sectionId, index }, step) {
  const sectionIndex = sections.findIndex(({ id }) => id === sectionId);
  if (sections[sectionIndex].items[index + step]) return { sectionId, index: index + step };
  const adjacentSection = sections[sectionIndex + step];
  return adjacentSection
    ? { sectionId: adjacentSection.id, index: step < 0 ? adjacentSection.items.length : 0 }
    : null;
}

/** Applies the drag of an item between two indices of listOutlineRows. */
export function moveRow(sections, fromIndex, toIndex) {
  const rows = listOutlineRows(sections);
  const [{ item }] = rows.splice(fromIndex, 1);
  const precedingRows = rows.slice(0, toIndex);
  const section = precedingRows.at(-1)?.section ?? sections[0];
  const index = precedingRows.filter(
    (row) => row.type === "item" && row.section === section,
  ).length;
  return placeItem(sections, item, { sectionId: section.id, index });
}

/** Returns the reason that `sections` cannot be saved, as a sentence, or null. */
export function getSaveBlocker(sections) {
  if (sections.length === 0) return "Add a section and its items first.";
  if (exceedsSizeLimit(sections)) return TOO_MUCH_TEXT_MESSAGE;
  const emptySection = sections.find(({ items }) => items.length === 0);
  if (!emptySection) return null;
  return sections.length === 1
    ? "Add an item first."
    : `Add an item to “${emptySection.title}”, or delete that section.`;
}
