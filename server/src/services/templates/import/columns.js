import { MAX_NOTE_LENGTH, MAX_TITLE_LENGTH } from "@stringline/domain/limits";

export const MAX_HEADER_ROW_NUMBER = 50;
const MAX_HEADER_COLUMN_COUNT = 500;

/** `synonyms` are normalised headings, in descending order of preference. */
export const CHECKLIST_COLUMNS = [
  {
    field: "section",
    header: "Section",
    width: 26,
    maxLength: MAX_TITLE_LENGTH,
    synonyms: [
      "section",
      "sectiontitle",
      "sectionname",
      "category",
      "categorie",
      "group",
      "heading",
      "area",
      "stage",
    ],
  },
  {
    field: "text",
    header: "Item",
    width: 64,
    maxLength: MAX_TITLE_LENGTH,
    synonyms: [
      "item",
      "itemtext",
      "checklistitem",
      "inspectionitem",
      "checkitem",
      "question",
      "check",
      "itemdescription",
      "description",
      "requirement",
      "criteria",
      "task",
      "text",
    ],
  },
  {
    field: "risk",
    header: "Risk",
    width: 10,
    maxLength: MAX_TITLE_LENGTH,
    synonyms: ["risk", "risklevel", "riskrating", "severity", "priority"],
  },
  {
    field: "codeRef",
    header: "Code reference",
    width: 28,
    maxLength: MAX_TITLE_LENGTH,
    synonyms: [
      "codereference",
      "coderef",
      "clause",
      "clausereference",
      "codeclause",
      "nccclause",
      "nccreference",
      "standard",
      "reference",
      "code",
      "ref",
    ],
  },
  {
    field: "guidance",
    header: "Guidance",
    width: 80,
    maxLength: MAX_NOTE_LENGTH,
    synonyms: [
      "guidance",
      "guidancenote",
      "instruction",
      "help",
      "helptext",
      "hint",
      "note",
      "comment",
      "description",
    ],
  },
];

const ITEM_NUMBER_PATTERN = /^[a-z]?[\d\s.)-]*$/i;

/** Ignores case, spacing, punctuation, a remark in brackets and a plural "s". */
function normaliseHeading(text) {
  return text
    .toLowerCase()
    .replace(/\([^()]*\)/g, "")
    .replace(/[^a-z]/g, "")
    .replace(/s$/, "");
}

function listCandidateIndices(headings, { synonyms }) {
  return synonyms.flatMap((synonym) =>
    headings.flatMap((heading, index) => (heading === synonym ? [index] : [])),
  );
}

/** An "Item" column often holds only item numbers, beside a "Description" column with the text. */
function holdsText(dataRows, columnIndex) {
  return dataRows.some((row) => !ITEM_NUMBER_PATTERN.test(row[columnIndex] ?? ""));
}

function mapColumns(rows, rowIndex) {
  const headings = rows[rowIndex].slice(0, MAX_HEADER_COLUMN_COUNT).map(normaliseHeading);
  const indexByField = {};
  for (const column of CHECKLIST_COLUMNS) {
    const usedIndices = Object.values(indexByField);
    const indices = listCandidateIndices(headings, column).filter(
      (index) => !usedIndices.includes(index),
    );
    if (indices.length > 0)
      indexByField[column.field] =
        indices.find((index) => holdsText(rows.slice(rowIndex + 1), index)) ?? indices[0];
  }
  return { rowIndex, indexByField, columnCount: Object.keys(indexByField).length };
}

/**
 * Returns `{ rowIndex, indexByField, columnCount }` for the first of the rows that name the most
 * known columns, an item column included, or undefined.
 */
export function findHeader(rows) {
  return rows
    .slice(0, MAX_HEADER_ROW_NUMBER)
    .map((row, rowIndex) => mapColumns(rows, rowIndex))
    .filter(({ indexByField }) => "text" in indexByField)
    .sort((left, right) => right.columnCount - left.columnCount)[0];
}
