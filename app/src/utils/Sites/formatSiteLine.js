/** "Lot 14, 8 Wattle St, Box Hill": the site's name and address, without the state and postcode. */
export function formatSiteLine(site) {
  if (!site) return "";
  const address = site.address.replace(/,?\s+(NSW|VIC|QLD|SA|WA|TAS|NT|ACT)(\s+\d{4})?$/i, "");
  return address.startsWith(site.name) || site.name === site.address
    ? address
    : `${site.name}, ${address}`;
}
