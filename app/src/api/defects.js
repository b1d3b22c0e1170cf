/** `query` holds `format` and the list route's filters. */
export function getDefectExportRoute(query) {
  const parameters = Object.entries(query).map(
    ([name, value]) => `${name}=${encodeURIComponent(value)}`,
  );
  return `/defects/export?${parameters.join("&")}`;
}
