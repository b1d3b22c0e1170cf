import { decodeRecord, encodeRecord } from "./recordEncoding";

const KEY_PREFIX = "record/";

export function getRecordKey({ entity, id }) {
  return `${KEY_PREFIX}${entity}/${id}`;
}

/** The server's records as last received, one storage key each, read into memory per entity. */
export class RecordCache {
  #recordsByEntity = new Map();
  #loadsByEntity = new Map();

  /** `onChange` receives the `{ entity, id }` of each changed record. */
  constructor(storage, onChange) {
    this.storage = storage;
    this.onChange = onChange;
  }

  isLoaded(entity) {
    return this.#recordsByEntity.has(entity);
  }

  async #readEntity(entity) {
    try {
      const records = await this.storage.readAll(`${KEY_PREFIX}${entity}/`, decodeRecord);
      this.#recordsByEntity.set(entity, new Map(records.map((record) => [record.id, record])));
      this.onChange([{ entity }]);
    } catch (error) {
      this.#loadsByEntity.delete(entity);
      throw error;
    }
  }

  load(entity) {
    if (!this.#loadsByEntity.has(entity)) this.#loadsByEntity.set(entity, this.#readEntity(entity));
    return this.#loadsByEntity.get(entity);
  }

  get(entity, id) {
    return this.#recordsByEntity.get(entity)?.get(id);
  }

  listIds(entity) {
    return [...(this.#recordsByEntity.get(entity)?.keys() ?? [])];
  }

  /** Returns the `{ entity, id }` of every stored record, loaded or not. */
  async listReferences() {
    return (await this.storage.listKeys(KEY_PREFIX))
      .map((key) => key.split("/"))
      .map(([, entity, id]) => ({ entity, id }));
  }

  /** Applies feed entries, `{ entity, id, deleted, data }`, to storage and then to memory. */
  async store(entries) {
    if (entries.length === 0) return;
    await this.storage.writeAll(
      entries.filter((entry) => !entry.deleted).map((entry) => [getRecordKey(entry), entry.data]),
      encodeRecord,
    );
    await this.storage.remove(entries.filter((entry) => entry.deleted).map(getRecordKey));
    // A load that began before these writes may not have seen them.
    await Promise.allSettled(this.#loadsByEntity.values());
    for (const { entity, id, deleted, data } of entries) {
      if (deleted) this.#recordsByEntity.get(entity)?.delete(id);
      else this.#recordsByEntity.get(entity)?.set(id, data);
    }
    this.onChange(entries);
  }

  remove(references) {
    return this.store(references.map((reference) => ({ ...reference, deleted: true })));
  }
}
