/** Returns a row of type "heading", then a row of `type` per record. Empty `records` give no rows. */
export function createSectionRows(title, type, records) {
  if (records.length === 0) return [];
  return [
    { id: title, type: "heading", title, count: records.length },
    // An unsaved record has no id.
    ...records.map((record) => ({ id: record.id ?? "new", type, record })),
  ];
}
