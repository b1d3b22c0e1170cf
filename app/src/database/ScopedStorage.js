import { guardStorageWrite } from "../utils/Errors/AppError";
import { ChunkedValues } from "./ChunkedValues";

/** Part of every key. A release that changes a stored shape raises it and migrates older keys. */
const FORMAT_VERSION = 1;

/** JSON values under the keys of one scope, such as a user and an organisation. */
export class ScopedStorage {
  #values;

  /** `storage` is the storage gateway. */
  constructor(storage, ...scope) {
    this.#values = new ChunkedValues(storage, `v${FORMAT_VERSION}/${scope.join("/")}/`);
  }

  async read(key) {
    const [text] = await this.#values.read([key]);
    return text ? JSON.parse(text) : null;
  }

  /** Returns the value of each key that starts with `keyPrefix`. */
  async readAll(keyPrefix, decode = JSON.parse) {
    const texts = await this.#values.read(await this.listKeys(keyPrefix));
    return texts.filter(Boolean).map((text) => decode(text));
  }

  listKeys(keyPrefix) {
    return this.#values.listKeys(keyPrefix);
  }

  /** Writes `entries`, each `[key, value]`, in one storage call. */
  async writeAll(entries, encode = JSON.stringify) {
    if (entries.length === 0) return;
    await guardStorageWrite(() =>
      this.#values.write(entries.map(([key, value]) => [key, encode(value ?? null)])),
    );
  }

  write(key, value) {
    return this.writeAll([[key, value]]);
  }

  async remove(keys) {
    if (keys.length > 0) await guardStorageWrite(() => this.#values.remove(keys));
  }
}
