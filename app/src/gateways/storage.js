import AsyncStorage from "@react-native-async-storage/async-storage";

export const storage = {
  listKeys: async (prefix) =>
    (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)),
  getValues: async (keys) =>
    keys.length === 0 ? [] : (await AsyncStorage.multiGet(keys)).map(([, value]) => value),
  setEntries: (entries) => AsyncStorage.multiSet(entries),
  removeKeys: (keys) => AsyncStorage.multiRemove(keys),
};
