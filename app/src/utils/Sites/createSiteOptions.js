export function createSiteOptions(sites) {
  return sites.map(({ id, name, address }) => ({ value: id, label: name, description: address }));
}
