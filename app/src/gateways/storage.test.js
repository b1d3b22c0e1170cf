import AsyncStorage from "@react-native-async-storage/async-storage";
import { storage } from "./storage";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.clearAllMocks();
});

test("getValues returns values in key order, null for a missing key, in pages", async () => {
  const keys = Array.from({ length: 600 }, (value, index) => `key/${index}`);
  await storage.setEntries(keys.map((key) => [key, `value of ${key}`]));
  expect(await storage.getValues([...keys, "missing"])).toEqual([
    ...keys.map((key) => `value of ${key}`),
    null,
  ]);
  expect(AsyncStorage.multiGet.mock.calls.map(([pageKeys]) => pageKeys.length)).toEqual([
    250, 250, 101,
  ]);
});

test("concurrent listings share one native call", async () => {
  await storage.setEntries([
    ["a/1", "1"],
    ["b/1", "1"],
  ]);
  expect(await Promise.all([storage.listKeys("a/"), storage.listKeys("b/")])).toEqual([
    ["a/1"],
    ["b/1"],
  ]);
  expect(AsyncStorage.getAllKeys).toHaveBeenCalledTimes(1);
});

test("a listing that follows a removal does not share an earlier one", async () => {
  await storage.setEntries([["a/1", "1"]]);
  const [, , keys] = await Promise.all([
    storage.listKeys("a/"),
    storage.removeKeys(["a/1"]),
    storage.listKeys("a/"),
  ]);
  expect(keys).toEqual([]);
});
