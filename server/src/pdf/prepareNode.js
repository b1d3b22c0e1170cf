import { pickProperties } from "@stringline/domain/collections";
import { wrapLatinRuns } from "./latinWrapping.js";
import { hasComplexScript, wrapComplexRuns } from "./complexWrapping.js";
import { splitIntoRuns } from "./textRuns.js";
import { BASE_TEXT_STYLE, CELL_PADDING_X } from "./theme.js";

const INHERITED_PROPERTIES = ["font", "fontSize", "bold", "noWrap"];

/** Replaces each "*" with its share. pdfmake would widen such a column past the page for a long word. */
function resolveWidths(widths, availableWidth) {
  const fixedWidths = widths.filter((width) => width !== "*");
  const share =
    (availableWidth - fixedWidths.reduce((total, width) => total + width, 0)) /
    (widths.length - fixedWidths.length);
  return widths.map((width) => (width === "*" ? share : width));
}

function prepareText(text, width, style) {
  const runs = [text]
    .flat()
    .flatMap((span) =>
      typeof span === "object"
        ? splitIntoRuns(span.text, { ...style, ...span })
        : splitIntoRuns(span, style),
    );
  if (style.noWrap) return { text: runs };
  const latinRuns = wrapLatinRuns(runs, width);
  if (latinRuns?.length === 1) return { ...latinRuns[0], noWrap: true };
  if (latinRuns) return { text: latinRuns, noWrap: true };
  return hasComplexScript(runs) ? wrapComplexRuns(runs, width) : { text: runs };
}

function prepareColumns({ columns, columnGap = 0 }, width, style) {
  const widths = resolveWidths(
    columns.map((column) => column.width ?? "*"),
    width - columnGap * (columns.length - 1),
  );
  return {
    columnGap,
    columns: columns.map((column, index) => ({
      ...prepareNode(column, widths[index], style),
      width: widths[index],
    })),
  };
}

function prepareTable({ table, layout }, width, style) {
  const paddingWidth = 2 * (layout.paddingLeft?.() ?? CELL_PADDING_X);
  const widths = resolveWidths(table.widths, width - paddingWidth * table.widths.length);
  const getCellWidth = (cell, index) =>
    widths
      .slice(index, index + (cell.colSpan ?? 1))
      .reduce((total, columnWidth) => total + columnWidth + paddingWidth, -paddingWidth);
  return {
    table: {
      ...table,
      widths,
      body: table.body.map((row) =>
        row.map((cell, index) => prepareNode(cell, getCellWidth(cell, index), style)),
      ),
    },
  };
}

/**
 * Returns a pdfmake node, laid out in `outerWidth` points, whose columns have fixed widths and whose
 * text has fallback fonts and visual order. Falsy entries of a stack are dropped.
 */
export function prepareNode(input, outerWidth, parentStyle = BASE_TEXT_STYLE) {
  const node = Array.isArray(input)
    ? { stack: input }
    : typeof input === "object"
      ? input
      : { text: input };
  const [marginLeft = 0, , marginRight = marginLeft] = node.margin ?? [];
  const width = outerWidth - marginLeft - marginRight;
  const style = { ...parentStyle, ...pickProperties(node, INHERITED_PROPERTIES) };
  if (node.stack)
    return {
      ...node,
      stack: node.stack.filter(Boolean).map((child) => prepareNode(child, width, style)),
    };
  if (node.columns) return { ...node, ...prepareColumns(node, width, style) };
  if (node.table) return { ...node, ...prepareTable(node, width, style) };
  return node.text === undefined ? node : { ...node, ...prepareText(node.text, width, style) };
}
