export const MARKUP_COLOURS = [
  { label: "Red", colour: "#F5222D" },
  { label: "Yellow", colour: "#FFD60A" },
  { label: "Green", colour: "#22C55E" },
  { label: "Blue", colour: "#3B82F6" },
  { label: "White", colour: "#FFFFFF" },
];
