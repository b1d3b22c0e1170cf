import { createMemoryStorage } from "../../test/memoryGateways";
import { ScopedStorage } from "./ScopedStorage";

const HUGE_VALUE = { note: "検査😀".repeat(600_000) };

function getLargestByteCount(storage) {
  return Math.max(
    ...[...storage.values.values()].map((value) => new TextEncoder().encode(value).length),
  );
}

test("every key carries the format version and the scope", async () => {
  const storage = createMemoryStorage();
  await new ScopedStorage(storage, "user", "org").write("syncState", {});
  expect([...storage.values.keys()]).toEqual(["v1/user/org/syncState"]);
});

test("a value of 6 MB is stored as well-formed values under 1 MB, and read back whole", async () => {
  const storage = createMemoryStorage();
  await new ScopedStorage(storage, "scope").write("record/a", { prefix: "a", ...HUGE_VALUE });
  expect(getLargestByteCount(storage)).toBeLessThan(1_000_000);
  expect([...storage.values.values()].every((value) => value.isWellFormed())).toBe(true);
  const [{ note }] = await new ScopedStorage(storage, "scope").readAll("record/");
  expect(note === HUGE_VALUE.note).toBe(true);
});

test("replacing or removing a chunked value leaves no chunk", async () => {
  const storage = createMemoryStorage();
  await new ScopedStorage(storage, "scope").writeAll([
    ["a", HUGE_VALUE],
    ["b", HUGE_VALUE],
  ]);
  const restartedStorage = new ScopedStorage(storage, "scope");
  await restartedStorage.write("a", "short");
  await restartedStorage.remove(["b"]);
  expect([...storage.values.keys()]).toEqual(["v1/scope/a"]);
});

test("a write interrupted between two chunks leaves the previous value readable", async () => {
  const storage = createMemoryStorage();
  await new ScopedStorage(storage, "scope").write("a", { ...HUGE_VALUE, version: 1 });
  const setEntries = (entries) =>
    storage.setEntries(entries.slice(0, 2)).then(() => Promise.reject(new Error("killed")));
  await expect(
    new ScopedStorage({ ...storage, setEntries }, "scope").write("a", {
      version: 2,
      ...HUGE_VALUE,
    }),
  ).rejects.toMatchObject({ code: "storage_failed" });
  expect((await new ScopedStorage(storage, "scope").read("a")).version).toBe(1);
});

test("a read that overlaps a replacement returns the new value", async () => {
  const storage = createMemoryStorage();
  const writer = new ScopedStorage(storage, "scope");
  await writer.write("a", HUGE_VALUE);
  async function getValues(keys) {
    if (keys.length > 1) await writer.write("a", "replaced");
    return storage.getValues(keys);
  }
  expect(await new ScopedStorage({ ...storage, getValues }, "scope").read("a")).toBe("replaced");
});
