export const colours = {
  screen: "#F4F6F9",
  surface: "#FFFFFF",
  text: "#1F2D3B",
  secondaryText: "#566575",
  inverseText: "#FFFFFF",
  divider: "#E3E8EE",
  buttonBorder: "#CBD4DE",
  inputBorder: "#8795A5",
  primary: "#2563EB",
  pass: "#2E7D32",
  fail: "#DC2626",
  monitor: "#B45309",
  banner: "#2C3E50",
  bannerAction: "#A9C7FF",
  illustration: "#E0EAFF",
  illustrationLine: "#93B4F8",
  mapWater: "#CFE3F5",
  viewerBackground: "#0B1118",
  transparent: "transparent",
};

/** `text` on `tint` passes WCAG AA, and so does white on `solid`. `border` outlines a card. */
export const tones = {
  blue: { text: "#1D4ED8", tint: "#EFF6FF", solid: colours.primary, border: "#93B4F8" },
  green: { text: "#256B29", tint: "#E8F5E9", solid: colours.pass, border: "#A5D6A7" },
  red: { text: "#B71C1C", tint: "#FFEBEE", solid: colours.fail, border: "#EF9A9A" },
  amber: { text: "#92400E", tint: "#FEF3C7", solid: colours.monitor, border: "#F5CF7A" },
  purple: { text: "#6234C4", tint: "#F3EEFF", solid: "#6234C4", border: "#C4B0F0" },
  grey: {
    text: "#44546A",
    tint: "#EDF0F4",
    solid: colours.secondaryText,
    border: colours.buttonBorder,
  },
};

/** The tone of each status, result, outcome, risk and severity. */
export const TONE_BY_VALUE = {
  scheduled: "blue",
  pass: "green",
  completed: "green",
  closed: "green",
  issued: "green",
  satisfactory: "green",
  fail: "red",
  open: "red",
  rejected: "red",
  not_satisfactory: "red",
  critical: "red",
  high: "red",
  monitor: "amber",
  in_progress: "amber",
  medium: "amber",
  pending_review: "purple",
  awaiting_signature: "purple",
  awaiting_approval: "purple",
  na: "grey",
  draft: "grey",
  cancelled: "grey",
  low: "grey",
};

export const typography = {
  display: { fontSize: 28, lineHeight: 34, fontWeight: "700" },
  title: { fontSize: 20, lineHeight: 26, fontWeight: "700" },
  heading: { fontSize: 17, lineHeight: 22, fontWeight: "700" },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 16 },
};

export const fontWeights = { regular: "400", medium: "500", bold: "700" };
export const radii = { card: 12, control: 10, round: 999 };
export const spacing = { edge: 16, card: 14, xs: 4, sm: 8, md: 10, lg: 12, xl: 20 };
export const shadows = {
  card: "0 1px 2px rgba(31, 45, 59, 0.06)",
  floating: "0 6px 16px rgba(37, 99, 235, 0.35)",
};

export const MIN_TOUCH_SIZE = 48;
/** The largest font scale of a label that has a fixed share of a row, so that no word is split. */
export const MAX_FITTED_FONT_SCALE = 1.4;
export const PRESSED_OPACITY = 0.6;
