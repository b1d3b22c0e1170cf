/** Returns `items` with `item` merged into the element whose key matches, or appended. */
export function upsertBy(items, item, getKey = (element) => element.id) {
  const key = getKey(item);
  const index = items.findIndex((element) => getKey(element) === key);
  if (index === -1) return [...items, item];
  return items.map((element, elementIndex) =>
    elementIndex === index ? { ...element, ...item } : element,
  );
}

export function mergeById(items, changedItems) {
  return changedItems.reduce((merged, item) => upsertBy(merged, item), items);
}

/** Hermes has no Map.groupBy. */
export function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function indexBy(items, getKey = (item) => item.id) {
  return new Map(items.map((item) => [getKey(item), item]));
}

export function pickProperties(object, properties) {
  return Object.fromEntries(
    properties.filter((name) => object[name] !== undefined).map((name) => [name, object[name]]),
  );
}

export function omitProperties(object, properties) {
  return Object.fromEntries(Object.entries(object).filter(([name]) => !properties.includes(name)));
}

/** Compares by code unit, which orders ISO 8601 UTC instants chronologically. */
export function compareValues(left, right) {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}
