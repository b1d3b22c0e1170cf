import { createStore, delMany, promisifyRequest, setMany } from "idb-keyval";

/** IndexedDB, because AsyncStorage is localStorage in a browser and holds about 5 MB. */
const store = createStore("stringline-storage", "values");

export function listStoreKeys(objectStore, prefix) {
  return objectStore("readonly", (values) =>
    promisifyRequest(values.getAllKeys(IDBKeyRange.bound(prefix, `${prefix}\uffff`))),
  );
}

/** One range read, as multiGet is one call on a phone. A request per key is several times slower. */
async function getValues(keys) {
  if (keys.length === 0) return [];
  const sortedKeys = keys.toSorted();
  const range = IDBKeyRange.bound(sortedKeys[0], sortedKeys.at(-1));
  const [storedKeys, storedValues] = await store("readonly", (values) =>
    Promise.all([values.getAllKeys(range), values.getAll(range)].map(promisifyRequest)),
  );
  const valuesByKey = new Map(storedKeys.map((key, index) => [key, storedValues[index]]));
  return keys.map((key) => valuesByKey.get(key) ?? null);
}

export const storage = {
  listKeys: (prefix) => listStoreKeys(store, prefix),
  getValues,
  setEntries: (entries) => setMany(entries, store),
  removeKeys: (keys) => delMany(keys, store),
};
