import { darkenForText } from "@stringline/domain/colour";
import { formatInteger } from "@stringline/domain/labels";
import { drawIcon } from "./chips.js";
import { COLOURS, CONTENT_WIDTH, CORNER_RADIUS, TEXT, TONES } from "./theme.js";

const TILE_GAP = 8;
const TILE_HEIGHT = 52;
/** A longer value takes a row of its own. */
const MAX_GRID_VALUE_LENGTH = 100;

export function chunkItems(items, size) {
  return Array.from({ length: Math.ceil(items.length / size) }, (value, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

export function createRule(width, colour = COLOURS.rule, lineWidth = 0.6) {
  return {
    canvas: [{ type: "line", x1: 0, y1: 0, x2: width, y2: 0, lineColor: colour, lineWidth }],
  };
}

/** Keeps `nodes` on one page, unless together they are taller than a page. */
export function keepTogether(...nodes) {
  return { stack: nodes, unbreakable: true };
}

/** Pass the result to keepTogether or createTable, so that it is never the last thing on a page. */
export function createHeading(text, branding) {
  return {
    stack: [
      { text, ...TEXT.heading, color: darkenForText(branding.colour), margin: [0, 0, 0, 3] },
      createRule(CONTENT_WIDTH, branding.colour, 1.3),
    ],
    margin: [0, 16, 0, 8],
  };
}

function createDetailRows(details, columnCount) {
  const createCell = ([label, value]) => ({
    stack: [
      { text: label, ...TEXT.label },
      { text: value, ...TEXT.value, margin: [0, 1, 0, 0] },
    ],
  });
  return chunkItems(details.map(createCell), columnCount).map((row) => ({
    columns: Array.from({ length: columnCount }, (value, index) => row[index] ?? { text: "" }),
    columnGap: 12,
    margin: [0, 5, 0, 5],
    unbreakable: true,
  }));
}

/** `details` are `[label, value]` pairs; one without a value is left out. By default, four share a row. */
export function createDetailGrid(details, columnCount) {
  const { short = [], long = [] } = Object.groupBy(
    details.filter(([, value]) => value),
    ([, value]) => (value.length > MAX_GRID_VALUE_LENGTH ? "long" : "short"),
  );
  return [
    ...createDetailRows(short, columnCount ?? (short.length === 4 ? 4 : 3)),
    ...createDetailRows(long, 1),
  ];
}

/** `tiles` are `{ count, label, tone }`. */
export function createCountTiles(tiles) {
  const width = (CONTENT_WIDTH - TILE_GAP * (tiles.length - 1)) / tiles.length;
  const createTile = ({ count, label }, tone) => ({
    color: tone.text,
    stack: [
      {
        canvas: [
          {
            type: "rect",
            x: 0,
            y: 0,
            w: width,
            h: TILE_HEIGHT,
            r: CORNER_RADIUS,
            color: tone.tint,
          },
        ],
      },
      {
        text: formatInteger(count),
        fontSize: 20,
        bold: true,
        lineHeight: 1.2,
        margin: [10, 7 - TILE_HEIGHT, 0, 0],
      },
      { text: label, ...TEXT.value, margin: [10, 0, 0, 8] },
    ],
  });
  return {
    columns: tiles.map((tile) => createTile(tile, tile.count > 0 ? tile.tone : TONES.grey)),
    columnGap: TILE_GAP,
    unbreakable: true,
  };
}

/** An outlined card with an icon. Its sides are table borders, so it grows with its text. */
export function createHeadlineCard({ title, detail, tone, icon }) {
  const radius = CORNER_RADIUS;
  const right = CONTENT_WIDTH - 0.4;
  const createCap = (sideY, edgeY) => ({
    canvas: [
      {
        type: "path",
        d: `M0.4 ${sideY} Q0.4 ${edgeY} ${radius} ${edgeY} H${right - radius} Q${right} ${edgeY} ${right} ${sideY}`,
        lineColor: tone.text,
        lineWidth: 0.8,
      },
    ],
  });
  const badge = {
    canvas: [
      { type: "ellipse", x: 9, y: 18, r1: 9, r2: 9, color: tone.text },
      ...drawIcon(icon, { x: 4.5, y: 13.5, size: 9, colour: COLOURS.page }),
    ],
  };
  const body = {
    columns: [
      { ...badge, width: 27 },
      { stack: [{ text: title, fontSize: 13.5, bold: true, color: tone.text }, detail] },
    ],
    margin: [12, 2, 12, 3],
  };
  return {
    ...keepTogether(
      createCap(radius, 0),
      {
        table: { widths: [CONTENT_WIDTH - 1.6], body: [[body]] },
        layout: {
          hLineWidth: () => 0,
          vLineWidth: () => 0.8,
          vLineColor: () => tone.text,
          paddingLeft: () => 0,
          paddingRight: () => 0,
          paddingTop: () => 0,
          paddingBottom: () => 0,
        },
      },
      createCap(0, radius),
    ),
    margin: [0, 0, 0, 8],
  };
}
