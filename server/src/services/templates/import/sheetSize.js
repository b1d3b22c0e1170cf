import { createImportError } from "./importErrors.js";

/** Blank rows and cells count, because the parsers allocate them. */
export const MAX_ROW_COUNT = 50_000;
export const MAX_CELL_COUNT = 2_000_000;

const TAG_PATTERN = /<(?:\w+:)?(row|c)(?=[\s/>])([^<>]*)>/g;
const ADDRESS_PATTERN = /\sr=["']([A-Z]*)(\d+)/;
const MAX_TAG_LENGTH = 1024;

export function assertSheetSize({ rowCount = 0, cellCount = 0 }) {
  if (rowCount > MAX_ROW_COUNT || cellCount > MAX_CELL_COUNT)
    throw createImportError(
      "resource_limit",
      `row count ${rowCount} exceeds MAX_ROW_COUNT ${MAX_ROW_COUNT}, or cell count ${cellCount} exceeds MAX_CELL_COUNT ${MAX_CELL_COUNT}`,
    );
}

/** "A" is 1 and "AA" is 27. */
function parseColumnNumber(letters) {
  return [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);
}

/** Returns a function that takes a worksheet's XML chunk by chunk, and throws once it is too large. */
export function createSheetSizeCheck() {
  let [rowCount, columnCount, cellTagCount] = [0, 0, 0];
  let incompleteTag = "";

  return function checkChunk(chunk) {
    const xml = incompleteTag + chunk.toString("latin1");
    for (const [, tagName, attributes] of xml.matchAll(TAG_PATTERN)) {
      const [, letters = "", rowNumber = 0] = ADDRESS_PATTERN.exec(attributes) ?? [];
      if (tagName === "row") rowCount += 1;
      else cellTagCount += 1;
      rowCount = Math.max(rowCount, Number(rowNumber));
      // A self-closing cell holds only formatting, and does not widen the parsed rows.
      if (!attributes.endsWith("/"))
        columnCount = Math.max(columnCount, parseColumnNumber(letters));
    }
    incompleteTag = /<[^<>]*$/.exec(xml.slice(-MAX_TAG_LENGTH))?.[0] ?? "";
    assertSheetSize({ rowCount, cellCount: Math.max(cellTagCount, rowCount * columnCount) });
  };
}
