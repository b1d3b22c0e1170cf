/** At most 750 KB of UTF-8. Android cannot read a value of about 2 MB. */
const MAX_CHUNK_LENGTH = 250_000;
/** No JSON text starts with it. */
const HEADER_MARK = "#";
const CHUNK_PREFIX = "chunk/";

function splitText(text) {
  const chunks = [];
  for (let start = 0; start < text.length; start += chunks.at(-1).length) {
    const chunk = text.slice(start, start + MAX_CHUNK_LENGTH);
    // Half of a surrogate pair has no UTF-8 encoding.
    chunks.push(/[\ud800-\udbff]/.test(chunk.at(-1)) ? chunk.slice(0, -1) : chunk);
  }
  return chunks;
}

/**
 * JSON texts of any length under `prefix`. A long text is stored as chunks under new keys, then a
 * header that names them, so an interrupted write leaves the previous text readable.
 */
export class ChunkedValues {
  #chunkKeysLoad = null;
  #writeCount = 0;

  /** `storage` is the storage gateway. */
  constructor(storage, prefix) {
    this.storage = storage;
    this.prefix = prefix;
  }

  async listKeys(keyPrefix) {
    return (await this.storage.listKeys(this.prefix + keyPrefix)).map((key) =>
      key.slice(this.prefix.length),
    );
  }

  #getValues(keys) {
    return this.storage.getValues(keys.map((key) => this.prefix + key));
  }

  /** Resolves with the set of every chunk key, those of interrupted writes included. */
  #loadChunkKeys() {
    this.#chunkKeysLoad ??= this.listKeys(CHUNK_PREFIX).then(
      (keys) => new Set(keys),
      (error) => {
        this.#chunkKeysLoad = null;
        throw error;
      },
    );
    return this.#chunkKeysLoad;
  }

  async #joinChunks(key, value) {
    if (!value?.startsWith(HEADER_MARK)) return value;
    const chunks = await this.#getValues(JSON.parse(value.slice(HEADER_MARK.length)));
    if (chunks.every(Boolean)) return chunks.join("");
    // A concurrent write or removal has deleted the chunks.
    const [currentValue] = await this.#getValues([key]);
    if (currentValue === value) throw new Error(`a chunk of storage key ${key} is missing`);
    return this.#joinChunks(key, currentValue);
  }

  async read(keys) {
    const values = await this.#getValues(keys);
    for (const [index, value] of values.entries())
      if (value?.startsWith(HEADER_MARK))
        values[index] = await this.#joinChunks(keys[index], value);
    return values;
  }

  #toStoredEntries([key, text]) {
    if (text.length <= MAX_CHUNK_LENGTH) return [[key, text]];
    const writeId = `${Date.now()}-${this.#writeCount++}`;
    const chunkEntries = splitText(text).map((chunk, index) => [
      `${CHUNK_PREFIX}${key}/${writeId}-${index}`,
      chunk,
    ]);
    return [
      ...chunkEntries,
      [key, HEADER_MARK + JSON.stringify(chunkEntries.map(([chunkKey]) => chunkKey))],
    ];
  }

  /** Runs `change(chunkKeys)`, then deletes the chunks that `keys` had before it. */
  async #replaceValues(keys, change) {
    const chunkKeys = await this.#loadChunkKeys();
    const keySet = new Set(keys);
    const staleKeys = [...chunkKeys].filter((chunkKey) =>
      keySet.has(chunkKey.slice(CHUNK_PREFIX.length, chunkKey.lastIndexOf("/"))),
    );
    await change(chunkKeys);
    if (staleKeys.length === 0) return;
    // The change has succeeded. Chunks that outlast a failure here go with the key's next change.
    const [{ status }] = await Promise.allSettled([this.#removeKeys(staleKeys)]);
    if (status === "fulfilled") for (const staleKey of staleKeys) chunkKeys.delete(staleKey);
  }

  #removeKeys(keys) {
    return this.storage.removeKeys(keys.map((key) => this.prefix + key));
  }

  /** `entries` are `[key, text]`. */
  write(entries) {
    const storedEntries = entries.flatMap((entry) => this.#toStoredEntries(entry));
    return this.#replaceValues(
      entries.map(([key]) => key),
      (chunkKeys) => {
        for (const [key] of storedEntries) if (key.startsWith(CHUNK_PREFIX)) chunkKeys.add(key);
        return this.storage.setEntries(
          storedEntries.map(([key, value]) => [this.prefix + key, value]),
        );
      },
    );
  }

  remove(keys) {
    return this.#replaceValues(keys, () => this.#removeKeys(keys));
  }
}
