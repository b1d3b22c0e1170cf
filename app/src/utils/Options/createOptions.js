/** Turns a labels map, `{ value: label }`, into the options of a sheet or segmented control. */
export function createOptions(labelsByValue) {
  return Object.entries(labelsByValue).map(([value, label]) => ({ value, label }));
}

/** Options whose value is their label. */
export function createTextOptions(texts) {
  return texts.map((text) => ({ value: text, label: text }));
}
