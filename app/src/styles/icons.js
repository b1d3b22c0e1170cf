export const DISCIPLINE_ICONS = {
  building: "home-outline",
  structural: "construct-outline",
  plumbing: "water-outline",
  electrical: "flash-outline",
  fire: "flame-outline",
  pool: "help-buoy-outline",
  safety: "shield-checkmark-outline",
  property: "key-outline",
};

export const RESULT_ICONS = { pass: "checkmark", fail: "close", monitor: "eye", na: "remove" };
