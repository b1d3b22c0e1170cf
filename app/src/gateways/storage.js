import AsyncStorage from "@react-native-async-storage/async-storage";

/** multiGet takes time quadratic in its key count. */
const READ_PAGE_SIZE = 250;

/** The listing in progress, which the reads of a launch share. A write ends the sharing. */
let keyListing = null;

function listAllKeys() {
  keyListing ??= AsyncStorage.getAllKeys().finally(() => {
    keyListing = null;
  });
  return keyListing;
}

export const storage = {
  listKeys: async (prefix) => (await listAllKeys()).filter((key) => key.startsWith(prefix)),

  async getValues(keys) {
    const values = [];
    for (let start = 0; start < keys.length; start += READ_PAGE_SIZE) {
      const entries = await AsyncStorage.multiGet(keys.slice(start, start + READ_PAGE_SIZE));
      values.push(...entries.map(([, value]) => value));
    }
    return values;
  },

  setEntries(entries) {
    keyListing = null;
    return AsyncStorage.multiSet(entries);
  },

  removeKeys(keys) {
    keyListing = null;
    return AsyncStorage.multiRemove(keys);
  },
};
