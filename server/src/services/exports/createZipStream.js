import { once } from "node:events";
import { Readable } from "node:stream";
import { ZipArchive } from "archiver";

async function appendEntries(archive, entries) {
  const controller = new AbortController();
  archive.once("close", () => controller.abort());
  for await (const { content, ...options } of entries) {
    const source =
      content instanceof Readable ? content : Readable.from(content, { objectMode: false });
    source.on("error", (error) => archive.destroy(error));
    try {
      archive.append(source, options);
      await once(archive, "entry", { signal: controller.signal });
    } finally {
      source.destroy();
    }
  }
  await archive.finalize();
}

/**
 * Returns a ZIP file as a readable stream. Each of the (async) iterable `entries` is `{ name,
 * content, store? }`, and `content` a string, a stream or an async iterable. An entry is read only as
 * fast as the stream is consumed, and reading stops when the stream is destroyed.
 */
export function createZipStream(entries) {
  const archive = new ZipArchive();
  appendEntries(archive, entries).catch((error) => archive.destroy(error));
  return archive;
}
