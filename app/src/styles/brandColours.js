/** Suggestions for an organisation's colour, by their accessible name. */
export const BRAND_COLOURS = {
  Teal: "#0F5E66",
  Blue: "#2563EB",
  Navy: "#1E3A5F",
  Green: "#2F6B3A",
  Charcoal: "#2C3E50",
  Red: "#B3261E",
  Orange: "#E8590C",
  Yellow: "#F5B800",
  Purple: "#5B3A9E",
  Brown: "#7A4B2A",
};
