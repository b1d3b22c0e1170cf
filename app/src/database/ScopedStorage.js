import { guardStorageWrite } from "../utils/Errors/AppError";

/** Part of every key. A release that changes a stored shape raises it and migrates older keys. */
const FORMAT_VERSION = 1;

/** JSON values under the keys of one scope, such as a user and an organisation. */
export class ScopedStorage {
  /** `storage` is the storage gateway. */
  constructor(storage, ...scope) {
    this.storage = storage;
    this.prefix = `v${FORMAT_VERSION}/${scope.join("/")}/`;
  }

  async read(key) {
    const [value] = await this.storage.getValues([this.prefix + key]);
    return value ? JSON.parse(value) : null;
  }

  /** Returns the value of each key that starts with `keyPrefix`. */
  async readAll(keyPrefix) {
    const keys = await this.storage.listKeys(this.prefix + keyPrefix);
    return (await this.storage.getValues(keys)).filter(Boolean).map((value) => JSON.parse(value));
  }

  async listKeys(keyPrefix) {
    return (await this.storage.listKeys(this.prefix + keyPrefix)).map((key) =>
      key.slice(this.prefix.length),
    );
  }

  /** Writes `entries`, each `[key, value]`, in one storage call. */
  async writeAll(entries) {
    if (entries.length === 0) return;
    await guardStorageWrite(() =>
      this.storage.setEntries(
        entries.map(([key, value]) => [this.prefix + key, JSON.stringify(value)]),
      ),
    );
  }

  write(key, value) {
    return this.writeAll([[key, value]]);
  }

  async remove(keys) {
    if (keys.length > 0)
      await guardStorageWrite(() => this.storage.removeKeys(keys.map((key) => this.prefix + key)));
  }
}
