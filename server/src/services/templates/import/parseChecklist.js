import { randomUUID } from "node:crypto";
import { formatInteger } from "@stringline/domain/labels";
import { MAX_TEMPLATE_ITEMS } from "@stringline/domain/limits";
import { exceedsSizeLimit, MAX_SECTIONS_BYTES } from "@stringline/domain/templates";
import { CHECKLIST_COLUMNS, findHeader } from "./columns.js";
import { createImportError } from "./importErrors.js";

const DEFAULT_SECTION_TITLE = "General";
const MAX_LISTED_WARNINGS = 2 * MAX_TEMPLATE_ITEMS;
const RISK_PATTERNS = {
  low: /^(l|low|minor)$/,
  medium: /^(m|med|medium|moderate|)$/,
  high: /^(h|high|very high|major|critical|extreme)$/,
};

function cleanText(text = "") {
  return text
    .replace(/\r\n?/g, "\n")
    .replace(/[^\P{Cc}\n\t]|[\u200B\uFEFF]/gu, "")
    .toWellFormed()
    .normalize()
    .trim();
}

function hasContent(cells) {
  return cells.some((cell) => cleanText(cell));
}

/** Ignores letter case, character width and a closing full stop or colon. */
function normaliseKeyword(text = "") {
  return text.normalize("NFKC").toLowerCase().replace(/[.:]$/, "");
}

function parseRisk(text) {
  const level = normaliseKeyword(text).replace(/\s+risk$/, "");
  return Object.keys(RISK_PATTERNS).find((risk) => RISK_PATTERNS[risk].test(level));
}

function readValues(cells, indexByField, row) {
  const values = {};
  for (const { field, header, maxLength } of CHECKLIST_COLUMNS) {
    const text = cleanText(cells[indexByField[field]]);
    values[field] = field === "guidance" ? text : text.replace(/\s+/g, " ");
    if (values[field].length > maxLength) {
      throw createImportError(
        "cell_too_long",
        `${field} length in row ${row} exceeds ${maxLength}`,
        { row, column: header, maxLength },
      );
    }
  }
  return values;
}

function parseSheet({ rows, delimiter }, { rowIndex: headerIndex, indexByField }, addWarning) {
  const headerCells = rows[headerIndex];
  const headerValues = JSON.stringify(readValues(headerCells, indexByField, headerIndex + 1));
  const sections = [];
  let itemCount = 0;

  function addRow(cells, row) {
    const values = readValues(cells, indexByField, row);
    const { section: title, text, risk, codeRef, guidance } = values;
    if (JSON.stringify(values) === headerValues)
      return addWarning(row, "Repeats the column headings, so it was left out.");
    if (title && normaliseKeyword(title) !== normaliseKeyword(sections.at(-1)?.title))
      sections.push({ row, title, items: [] });
    if (!text) {
      if (!title || risk || codeRef || guidance)
        addWarning(row, "Has no item, so it was left out.");
      return;
    }
    itemCount += 1;
    if (itemCount > MAX_TEMPLATE_ITEMS) {
      throw createImportError(
        "too_many_items",
        `item count exceeds MAX_TEMPLATE_ITEMS ${MAX_TEMPLATE_ITEMS}`,
        { maxItems: MAX_TEMPLATE_ITEMS },
      );
    }
    if (!parseRisk(risk))
      addWarning(row, `Risk “${risk}” isn't low, medium or high, so it was set to medium.`);
    if (delimiter && hasContent(cells.slice(headerCells.length))) {
      addWarning(
        row,
        `Has more cells than there are headings. Put quotation marks around text that contains “${delimiter}”.`,
      );
    }
    if (sections.length === 0) sections.push({ row, title: DEFAULT_SECTION_TITLE, items: [] });
    sections.at(-1).items.push({
      id: randomUUID(),
      text,
      risk: parseRisk(risk) ?? "medium",
      codeRef: codeRef || null,
      guidance: guidance || null,
    });
  }

  // In a CSV file with one column, a delimiter is part of the text.
  const isPlainList = delimiter && headerCells.length === 1;
  rows.forEach((cells, index) => {
    if (index > headerIndex && hasContent(cells))
      addRow(isPlainList ? [cells.join(delimiter)] : cells, index + 1);
  });
  if (itemCount === 0) throw createImportError("no_items", "item column has no values");
  for (const { row, title, items } of sections) {
    if (items.length === 0) addWarning(row, `Section “${title}” has no items, so it was left out.`);
  }
  return sections
    .filter(({ items }) => items.length > 0)
    .map(({ title, items }) => ({ id: randomUUID(), title, items }));
}

function limitWarnings(warnings) {
  const omittedCount = warnings.length - MAX_LISTED_WARNINGS;
  if (omittedCount <= 0) return warnings;
  return [
    ...warnings.slice(0, MAX_LISTED_WARNINGS),
    { row: null, message: `${formatInteger(omittedCount)} more rows have problems.` },
  ];
}

/**
 * Returns `{ sections, warnings }` from the first of `sheets` that has an item column. Each row or
 * sheet that is left out or altered has a warning, `{ row, message }`.
 */
export function parseChecklist(sheets) {
  const filledSheets = sheets.filter(({ rows }) => rows.some(hasContent));
  if (filledSheets.length === 0)
    throw createImportError("empty_file", "file has no non-empty cell");
  const sheet = filledSheets.find(({ rows }) => findHeader(rows));
  if (!sheet) throw createImportError("missing_item_column", "no header row names an item column");

  const warnings = filledSheets
    .filter((otherSheet) => otherSheet !== sheet)
    .map(({ name }) => ({
      row: null,
      message: `Sheet “${name}” was left out. Only “${sheet.name}” was read.`,
    }));
  const sections = parseSheet(sheet, findHeader(sheet.rows), (row, message) => {
    warnings.push({ row, message });
  });
  if (exceedsSizeLimit(sections))
    throw createImportError(
      "too_much_text",
      `sections exceed MAX_SECTIONS_BYTES ${MAX_SECTIONS_BYTES}`,
    );
  return {
    sections,
    warnings: limitWarnings(warnings.sort((left, right) => left.row - right.row)),
  };
}
