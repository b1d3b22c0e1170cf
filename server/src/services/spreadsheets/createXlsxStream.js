import { DAY_MS } from "@stringline/domain/limits";
import { createZipStream } from "../exports/createZipStream.js";

// The parts of a one-sheet workbook (ECMA-376). Inline strings let the sheet be written row by row.

const DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
const SCHEMAS = "http://schemas.openxmlformats.org";
const MAIN_NAMESPACE = `${SCHEMAS}/spreadsheetml/2006/main`;
const RELATIONSHIP_NAMESPACE = `${SCHEMAS}/officeDocument/2006/relationships`;
const CONTENT_TYPE_PREFIX = "application/vnd.openxmlformats-officedocument.spreadsheetml";

const CONTENT_TYPES = `<Types xmlns="${SCHEMAS}/package/2006/content-types">
<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
<Default Extension="xml" ContentType="application/xml"/>
<Override PartName="/xl/workbook.xml" ContentType="${CONTENT_TYPE_PREFIX}.sheet.main+xml"/>
<Override PartName="/xl/styles.xml" ContentType="${CONTENT_TYPE_PREFIX}.styles+xml"/>
<Override PartName="/xl/worksheets/sheet1.xml" ContentType="${CONTENT_TYPE_PREFIX}.worksheet+xml"/>
</Types>`;

/** Indices into the cellXfs of STYLES. */
const STYLE_INDICES = { text: 0, header: 1, date: 2 };
const STYLES = `<styleSheet xmlns="${MAIN_NAMESPACE}">
<numFmts count="1"><numFmt numFmtId="164" formatCode="d mmm yyyy"/></numFmts>
<fonts count="2"><font><sz val="12"/><name val="Calibri"/></font><font><b/><sz val="12"/><name val="Calibri"/></font></fonts>
<fills count="2"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills>
<borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
<cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
<cellXfs count="3">
<xf numFmtId="0" fontId="0" fillId="0" borderId="0" xfId="0"/>
<xf numFmtId="0" fontId="1" fillId="0" borderId="0" xfId="0" applyFont="1"/>
<xf numFmtId="164" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1" applyAlignment="1"><alignment horizontal="left"/></xf>
</cellXfs>
<cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
</styleSheet>`;

const FROZEN_HEADER =
  '<sheetViews><sheetView workbookViewId="0"><pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>';

/** Day 0 of a date cell. */
const EPOCH_MS = Date.UTC(1899, 11, 30);
const NON_XML_CHARACTERS = /[^\t\n\r\x20-\uFFFD\u{10000}-\u{10FFFF}]/gu;
/** Excel reads "_x0041_" as the character U+0041 unless its underscore is escaped in the same way. */
const ESCAPE_LIKE_UNDERSCORE = /_(?=x[\da-fA-F]{4}_)/g;

function escapeText(text) {
  return text
    .replace(NON_XML_CHARACTERS, "")
    .replace(ESCAPE_LIKE_UNDERSCORE, "_x005F_")
    .replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);
}

function formatRelationships(targetsByType) {
  const relationships = Object.entries(targetsByType).map(
    ([type, target], index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIP_NAMESPACE}/${type}" Target="${target}"/>`,
  );
  return `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${relationships.join("")}</Relationships>`;
}

/** "A" for index 0, "AA" for 26. */
function getColumnName(index) {
  const letter = String.fromCharCode(65 + (index % 26));
  return index < 26 ? letter : getColumnName(Math.floor(index / 26) - 1) + letter;
}

function formatRow(values, rowNumber, styles) {
  const cells = values.map((value, index) => {
    if (!value) return "";
    const attributes = `r="${getColumnName(index)}${rowNumber}" s="${STYLE_INDICES[styles[index]]}"`;
    return styles[index] === "date"
      ? `<c ${attributes}><v>${(Date.parse(value) - EPOCH_MS) / DAY_MS}</v></c>`
      : `<c ${attributes} t="inlineStr"><is><t xml:space="preserve">${escapeText(value)}</t></is></c>`;
  });
  return `<row r="${rowNumber}">${cells.join("")}</row>`;
}

async function* generateSheet({ columns, rowPages }) {
  const widths = columns.map(
    ({ width }, index) =>
      `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`,
  );
  const styles = columns.map(({ isDate }) => (isDate ? "date" : "text"));
  let rowNumber = 1;
  yield `${DECLARATION}<worksheet xmlns="${MAIN_NAMESPACE}">${FROZEN_HEADER}<cols>${widths.join("")}</cols><sheetData>`;
  yield formatRow(
    columns.map(({ header }) => header),
    rowNumber,
    columns.map(() => "header"),
  );
  for await (const rows of rowPages)
    yield rows.map((row) => formatRow(row, (rowNumber += 1), styles)).join("");
  yield "</sheetData></worksheet>";
}

/** `table` is that of createSpreadsheetStream. */
export function createXlsxStream(table) {
  const xmlByName = {
    "[Content_Types].xml": CONTENT_TYPES,
    "_rels/.rels": formatRelationships({ officeDocument: "xl/workbook.xml" }),
    "xl/_rels/workbook.xml.rels": formatRelationships({
      worksheet: "worksheets/sheet1.xml",
      styles: "styles.xml",
    }),
    "xl/workbook.xml": `<workbook xmlns="${MAIN_NAMESPACE}" xmlns:r="${RELATIONSHIP_NAMESPACE}"><bookViews><workbookView/></bookViews><sheets><sheet name="${escapeText(table.sheetName)}" sheetId="1" r:id="rId1"/></sheets></workbook>`,
    "xl/styles.xml": STYLES,
  };
  return createZipStream([
    ...Object.entries(xmlByName).map(([name, xml]) => ({ name, content: DECLARATION + xml })),
    { name: "xl/worksheets/sheet1.xml", content: generateSheet(table) },
  ]);
}
