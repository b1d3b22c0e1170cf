import { MEGABYTE } from "@stringline/domain/limits";
import { Zip, ZipPassThrough } from "fflate";

const MAX_BUFFERED_BYTES = 16 * MEGABYTE;

function concatenateBytes(chunks, byteCount) {
  const bytes = new Uint8Array(byteCount);
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Streams an uncompressed ZIP to `path` of the files gateway, so that its size does not bound memory. */
export class ZipFile {
  #chunks = [];
  #byteCount = 0;
  #isCreated = false;
  #zip = new Zip((error, chunk) => {
    if (error) throw error;
    this.#chunks.push(chunk);
    this.#byteCount += chunk.length;
  });

  constructor(files, path) {
    this.files = files;
    this.path = path;
  }

  async #flush() {
    const bytes = concatenateBytes(this.#chunks.splice(0), this.#byteCount);
    this.#byteCount = 0;
    if (this.#isCreated) await this.files.appendFile(this.path, bytes);
    else await this.files.writeFile(this.path, bytes);
    this.#isCreated = true;
  }

  async addEntry(name, bytes) {
    const entry = new ZipPassThrough(name);
    this.#zip.add(entry);
    entry.push(bytes, true);
    if (this.#byteCount > MAX_BUFFERED_BYTES) await this.#flush();
  }

  close() {
    this.#zip.end();
    return this.#flush();
  }
}
