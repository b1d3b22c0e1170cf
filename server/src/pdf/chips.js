import {
  OUTCOME_LABELS,
  RESULT_LABELS,
  SEVERITY_LABELS,
  STATUS_LABELS,
} from "@stringline/domain/labels";
import { measureText } from "./textRuns.js";
import { COLOURS, TONES } from "./theme.js";

const CHIP_HEIGHT = 16;
const CHIP_PADDING = 6.5;
const CHIP_TEXT = { fontSize: 8.5, bold: true };
const ICON_SIZE = 8;
const ICON_GAP = 3;

/** Each icon is a list of polylines on a unit square. */
const ICON_STROKES = {
  check: [[0.1, 0.55, 0.38, 0.82, 0.9, 0.2]],
  cross: [
    [0.18, 0.18, 0.82, 0.82],
    [0.82, 0.18, 0.18, 0.82],
  ],
  dash: [[0.15, 0.5, 0.85, 0.5]],
  alert: [
    [0.5, 0.1, 0.5, 0.55],
    [0.5, 0.88, 0.5, 0.9],
  ],
  eye: [
    [0, 0.5, 0.25, 0.24, 0.5, 0.17, 0.75, 0.24, 1, 0.5, 0.75, 0.76, 0.5, 0.83, 0.25, 0.76, 0, 0.5],
    [0.44, 0.5, 0.5, 0.44, 0.56, 0.5, 0.5, 0.56, 0.44, 0.5],
  ],
  flag: [
    [0.15, 1, 0.15, 0.08, 0.85, 0.08, 0.85, 0.58, 0.15, 0.58],
    [0.15, 0.2, 0.85, 0.2, 0.85, 0.33, 0.15, 0.33, 0.15, 0.46, 0.85, 0.46],
  ],
};

export const APPEARANCES = {
  pass: { tone: TONES.green, icon: "check" },
  fail: { tone: TONES.red, icon: "cross" },
  monitor: { tone: TONES.amber, icon: "eye" },
  na: { tone: TONES.grey, icon: "dash" },
  satisfactory: { tone: TONES.green, icon: "check" },
  not_satisfactory: { tone: TONES.red, icon: "cross" },
  completed: { tone: TONES.grey, icon: "check" },
  closed: { tone: TONES.green, icon: "check" },
  open: { tone: TONES.red },
  in_progress: { tone: TONES.amber },
  pending_review: { tone: TONES.purple },
  critical: { tone: TONES.red },
  high: { tone: TONES.red },
  medium: { tone: TONES.amber },
  low: { tone: TONES.grey },
};

/** Returns the canvas vectors of an icon whose top left corner is at `x`, `y`. */
export function drawIcon(name, { x, y, size, colour }) {
  return ICON_STROKES[name].map((coordinates) => ({
    type: "polyline",
    points: Array.from({ length: coordinates.length / 2 }, (value, index) => ({
      x: x + coordinates[2 * index] * size,
      y: y + coordinates[2 * index + 1] * size,
    })),
    lineColor: colour,
    lineWidth: size / 7,
    lineCap: "round",
    lineJoin: "round",
  }));
}

/** `variant` is "tinted", "outlined" or "solid". The node carries its own `width`. */
export function createChip(label, { tone = TONES.grey, icon, variant = "tinted" } = {}) {
  const textX = CHIP_PADDING + (icon ? ICON_SIZE + ICON_GAP : 0);
  const width = textX + measureText(label, CHIP_TEXT) + CHIP_PADDING;
  const colour = variant === "solid" ? COLOURS.page : tone.text;
  const fill = {
    tinted: { color: tone.tint },
    solid: { color: tone.text },
    outlined: { lineColor: tone.text, lineWidth: 0.7 },
  }[variant];
  const iconVectors = icon
    ? drawIcon(icon, { x: CHIP_PADDING, y: (CHIP_HEIGHT - ICON_SIZE) / 2, size: ICON_SIZE, colour })
    : [];
  return {
    width,
    stack: [
      {
        canvas: [
          { type: "rect", x: 0, y: 0, w: width, h: CHIP_HEIGHT, r: CHIP_HEIGHT / 2, ...fill },
          ...iconVectors,
        ],
      },
      {
        text: label,
        ...CHIP_TEXT,
        color: colour,
        noWrap: true,
        margin: [textX, 2 - CHIP_HEIGHT, -CHIP_PADDING, 2],
      },
    ],
  };
}

/** `value` is an item result, an outcome, or the status of an inspection or a defect. */
export function createStatusChip(value) {
  return createChip(
    RESULT_LABELS[value] ?? OUTCOME_LABELS[value] ?? STATUS_LABELS[value] ?? "No result",
    APPEARANCES[value],
  );
}

export function createSeverityChip(severity) {
  return createChip(SEVERITY_LABELS[severity], {
    ...APPEARANCES[severity],
    icon: "flag",
    variant: severity === "critical" ? "solid" : "outlined",
  });
}
