import { createHash, randomUUID } from "node:crypto";

/** The storage gateway over a Map, exposed as `values`. */
export function createMemoryStorage(values = new Map()) {
  return {
    values,
    listKeys: async (prefix) => [...values.keys()].filter((key) => key.startsWith(prefix)),
    getValues: async (keys) => keys.map((key) => values.get(key) ?? null),
    setEntries: async (entries) => entries.forEach(([key, value]) => values.set(key, value)),
    removeKeys: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}

/** The files gateway over a Map, exposed as `bytesByPath`. Transfers fail as if offline. */
export function createMemoryFiles(bytesByPath = new Map()) {
  async function writeFile(path, bytes) {
    bytesByPath.set(path, bytes);
    return { sha256: createHash("sha256").update(bytes).digest("hex"), sizeBytes: bytes.length };
  }
  const failTransfer = () => Promise.reject(new Error("no network in this test"));
  return {
    bytesByPath,
    writeFile,
    importFile: (sourceUri, path) => writeFile(path, new TextEncoder().encode(sourceUri)),
    readFile: async (path) => bytesByPath.get(path),
    getUri: async (path) => (bytesByPath.has(path) ? `memory://${path}` : null),
    deleteFile: async (path) => void bytesByPath.delete(path),
    listFiles: async (directoryPath) =>
      [...bytesByPath]
        .filter(([path]) => path.startsWith(`${directoryPath}/`))
        .map(([path, bytes]) => ({ path, sizeBytes: bytes.length, modifiedAtMs: 0 })),
    uploadFile: failTransfer,
    downloadFile: failTransfer,
  };
}

/** What a Workspace needs. */
export function createMemoryGateways({ clock, ...overrides } = {}) {
  return {
    storage: createMemoryStorage(),
    files: createMemoryFiles(),
    clock: {
      now: () => new Date(),
      getTimeZone: () => "Australia/Sydney",
      getAdjustmentMs: () => 0,
      ...clock,
    },
    createId: randomUUID,
    ...overrides,
  };
}
