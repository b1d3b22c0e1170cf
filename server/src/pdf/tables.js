import { CELL_PADDING_X, COLOURS, TONES } from "./theme.js";

const CELL_PADDING_Y = 5;
const MAX_CELL_TEXT_LENGTH = 280;
/** A row moves to the next page whole, so long text is printed as several rows of about this length. */
const TEXT_PART_PATTERN = /[^]{1,900}$|[^]{1,900}(?:\n|\.\s)|[^]{1,900}\s|[^]{1,900}/gu;

/** True if `text` is too long for one column of a table. */
export function isLongText(text) {
  return text.length > MAX_CELL_TEXT_LENGTH;
}

/** Returns long `text` as nodes that each fit a row, and nothing for other text. */
export function splitLongText(text, style) {
  if (!isLongText(text)) return [];
  return text.match(TEXT_PART_PATTERN).map((part) => ({ text: part.trim(), ...style }));
}

/** A row that joins the one above, with `node` across `colSpan` columns from `columnIndex`. */
export function createContinuationRow(node, { columnIndex = 0, colSpan }) {
  return {
    isContinuation: true,
    cells: [...Array(columnIndex).fill(""), { stack: [node], colSpan }],
  };
}

function padRow(cells, columnCount) {
  return Array.from({ length: columnCount }, (value, index) => cells[index] ?? "");
}

/**
 * `columns` are `{ label, width?, alignment? }`; one without a width shares what is left. A row is
 * an array of cells, or `{ cells, isContinuation }` to join the row above without a divider.
 * `heading` and the column labels stay with the first row and repeat on each page.
 */
export function createTable({ heading, columns, rows, paddingY = CELL_PADDING_Y }) {
  const columnCount = columns.length;
  const labelRow = columns.map(({ label }) => ({
    text: label,
    fontSize: 8,
    bold: true,
    color: TONES.grey.text,
    fillColor: COLOURS.tableHeader,
    margin: [0, 1, 0, 1],
  }));
  const headingRows = heading
    ? [
        padRow(
          [
            {
              stack: [heading],
              colSpan: columnCount,
              margin: [-CELL_PADDING_X, 0, -CELL_PADDING_X, 0],
            },
          ],
          columnCount,
        ),
      ]
    : [];
  const headerRowCount = headingRows.length + 1;
  const alignCells = (cells) =>
    cells.map((cell, index) =>
      columns[index].alignment
        ? { stack: [cell], alignment: columns[index].alignment, fillColor: cell.fillColor }
        : cell,
    );
  const isContinuation = (rowIndex) => Boolean(rows[rowIndex - headerRowCount]?.isContinuation);
  const getPadding = (rowIndex) => (rowIndex < headingRows.length ? 0 : paddingY);
  return {
    table: {
      widths: columns.map(({ width }) => width ?? "*"),
      headerRows: headerRowCount,
      keepWithHeaderRows: 1,
      dontBreakRows: true,
      body: [
        ...headingRows,
        alignCells(labelRow),
        ...rows.map((row) => alignCells(padRow(row.cells ?? row, columnCount))),
      ],
    },
    layout: {
      vLineWidth: () => 0,
      hLineWidth: (rowIndex) => (rowIndex < headerRowCount || isContinuation(rowIndex) ? 0 : 0.6),
      hLineColor: () => COLOURS.divider,
      paddingLeft: () => CELL_PADDING_X,
      paddingRight: () => CELL_PADDING_X,
      paddingTop: (rowIndex) => (isContinuation(rowIndex) ? 0 : getPadding(rowIndex)),
      paddingBottom: getPadding,
    },
  };
}
