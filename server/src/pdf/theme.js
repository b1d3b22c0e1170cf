// Lengths are points. The colours are the app's design tokens.

export const PAGE_WIDTH = 595.28;
export const PAGE_MARGIN = 42;
export const CONTENT_WIDTH = PAGE_WIDTH - 2 * PAGE_MARGIN;
export const CELL_PADDING_X = 6;
export const CORNER_RADIUS = 6;
export const LINE_HEIGHT = 1.4;

export const COLOURS = {
  page: "#FFFFFF",
  text: "#1F2D3B",
  secondaryText: "#566575",
  tableHeader: "#F4F6F9",
  divider: "#E3E8EE",
  rule: "#CBD4DE",
};

export const TONES = {
  green: { text: "#256B29", tint: "#E8F5E9" },
  red: { text: "#B71C1C", tint: "#FFEBEE" },
  amber: { text: "#92400E", tint: "#FEF3C7" },
  purple: { text: "#6234C4", tint: "#F3EEFF" },
  grey: { text: "#44546A", tint: "#EDF0F4" },
};

export const BASE_TEXT_STYLE = { font: "Roboto", fontSize: 9.5, bold: false };

export const TEXT = {
  title: { fontSize: 23, bold: true, lineHeight: 1.2 },
  subtitle: { fontSize: 12, color: COLOURS.secondaryText },
  heading: { fontSize: 12, bold: true },
  subheading: { fontSize: 10.5, bold: true },
  value: { font: "RobotoMedium" },
  secondary: { color: COLOURS.secondaryText },
  caption: { fontSize: 8.5, color: COLOURS.secondaryText },
  label: { fontSize: 8, color: COLOURS.secondaryText },
};
