import { createStore, delMany, getMany, promisifyRequest, setMany } from "idb-keyval";

/** IndexedDB, because AsyncStorage is localStorage in a browser and holds about 5 MB. */
const store = createStore("stringline-storage", "values");

export function listStoreKeys(objectStore, prefix) {
  return objectStore("readonly", (values) =>
    promisifyRequest(values.getAllKeys(IDBKeyRange.bound(prefix, `${prefix}\uffff`))),
  );
}

export const storage = {
  listKeys: (prefix) => listStoreKeys(store, prefix),
  getValues: (keys) => getMany(keys, store),
  setEntries: (entries) => setMany(entries, store),
  removeKeys: (keys) => delMany(keys, store),
};
