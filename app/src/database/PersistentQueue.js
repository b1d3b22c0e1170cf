/**
 * Unsent work in order of `sequence`, one storage key per entry. Entries are immutable. A change
 * shows in memory at once and is undone if its write fails.
 */
export class PersistentQueue {
  #entriesById = new Map();
  #sortedEntries = null;
  #lastSequence = 0;

  /** `onChange` receives the entries that were added, changed or removed. */
  constructor({ storage, pendingWrites }, name, onChange) {
    this.storage = storage;
    this.pendingWrites = pendingWrites;
    this.keyPrefix = `${name}/`;
    this.onChange = onChange;
  }

  async load() {
    const entries = await this.storage.readAll(this.keyPrefix);
    this.#lastSequence = entries.reduce((highest, entry) => Math.max(highest, entry.sequence), 0);
    this.putInMemory(entries.sort(compareSequences));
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
    this.#sortedEntries ??= [...this.#entriesById.values()].sort(compareSequences);
    return this.#sortedEntries;
  }

  /** Sets each of `entries` to `getValue(entry, index)`, where undefined removes it. */
  #assign(entries, getValue) {
    entries.forEach((entry, index) => {
      const value = getValue(entry, index);
      if (value) this.#entriesById.set(entry.id, value);
      else this.#entriesById.delete(entry.id);
    });
    this.#sortedEntries = null;
    this.onChange(entries);
  }

  /** Returns a function that undoes the change, except where a later change has replaced it. */
  #changeInMemory(entries, getValue) {
    const previousEntries = entries.map(({ id }) => this.get(id));
    this.#assign(entries, getValue);
    return () =>
      this.#assign(entries, (entry, index) =>
        this.get(entry.id) === getValue(entry) ? previousEntries[index] : this.get(entry.id),
      );
  }

  /** Returns a function that undoes the change. */
  putInMemory(entries) {
    return this.#changeInMemory(entries, (entry) => entry);
  }

  toStorageEntries(entries) {
    return entries.map((entry) => [this.keyPrefix + entry.id, entry]);
  }

  async put(entries) {
    if (entries.length === 0) return;
    const undo = this.putInMemory(entries);
    await this.pendingWrites.track(this.storage.writeAll(this.toStorageEntries(entries)), undo);
  }

  async remove(entries) {
    if (entries.length === 0) return;
    const undo = this.#changeInMemory(entries, () => undefined);
    await this.pendingWrites.track(
      this.storage.remove(entries.map(({ id }) => this.keyPrefix + id)),
      undo,
    );
  }
}

function compareSequences(left, right) {
  return left.sequence - right.sequence;
}
