/**
 * Unsent work in order of `sequence`, one storage key per entry. Entries are immutable. A change
 * shows in memory at once and is undone if its write fails.
 */
export class PersistentQueue {
  #entriesById = new Map();
  #sortedEntries = null;
  #lastSequence = 0;

  /** `onChange` receives the entries that were added, changed or removed. */
  constructor(storage, name, onChange) {
    this.storage = storage;
    this.keyPrefix = `${name}/`;
    this.onChange = onChange;
  }

  async load() {
    const entries = await this.storage.readAll(this.keyPrefix);
    this.#lastSequence = entries.reduce((highest, entry) => Math.max(highest, entry.sequence), 0);
    this.putInMemory(entries);
  }

  allocateSequence() {
    this.#lastSequence += 1;
    return this.#lastSequence;
  }

  get(id) {
    return this.#entriesById.get(id);
  }

  /** Returns the same array until the queue changes. */
  list() {
    this.#sortedEntries ??= [...this.#entriesById.values()].sort(
      (left, right) => left.sequence - right.sequence,
    );
    return this.#sortedEntries;
  }

  #notify(entries) {
    this.#sortedEntries = null;
    this.onChange(entries);
  }

  /** Returns a function that undoes the change. */
  putInMemory(entries) {
    const previousEntries = entries.map(({ id }) => this.get(id));
    for (const entry of entries) this.#entriesById.set(entry.id, entry);
    this.#notify(entries);
    return () => {
      entries.forEach(({ id }, index) =>
        previousEntries[index]
          ? this.#entriesById.set(id, previousEntries[index])
          : this.#entriesById.delete(id),
      );
      this.#notify(entries);
    };
  }

  toStorageEntries(entries) {
    return entries.map((entry) => [this.keyPrefix + entry.id, entry]);
  }

  async put(entries) {
    if (entries.length === 0) return;
    const undo = this.putInMemory(entries);
    try {
      await this.storage.writeAll(this.toStorageEntries(entries));
    } catch (error) {
      undo();
      throw error;
    }
  }

  async remove(entries) {
    if (entries.length === 0) return;
    await this.storage.remove(entries.map(({ id }) => this.keyPrefix + id));
    for (const { id } of entries) this.#entriesById.delete(id);
    this.#notify(entries);
  }
}
