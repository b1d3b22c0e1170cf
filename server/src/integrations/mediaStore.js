import { createHash, randomUUID } from "node:crypto";
import { createWriteStream, mkdirSync } from "node:fs";
import { mkdir, open, rename, rm } from "node:fs/promises";
import { dirname, join, resolve } from "node:path";
import { pipeline } from "node:stream/promises";

const WRITE_BUFFER_BYTES = 1024 * 1024;

/** Flushes a file's bytes, or a directory's entries, to disk. */
async function flushPath(path) {
  await using handle = await open(path, "r");
  await handle.sync();
}

/**
 * Stores files under `mediaDirectory`, which several processes may share. A path holds the file's
 * SHA-256, so two writers of one id cannot replace each other's bytes.
 */
export function createMediaStore(mediaDirectory) {
  const rootDirectory = resolve(mediaDirectory);
  const temporaryDirectory = join(rootDirectory, "tmp");
  mkdirSync(temporaryDirectory, { recursive: true });

  function getPath({ orgId, id, sha256 }) {
    return join(rootDirectory, orgId, id.slice(0, 2), `${id}-${sha256}`);
  }

  return {
    rootDirectory,
    temporaryDirectory,
    getPath,

    /** Streams `source` to disk and returns `{ path, sha256, sizeBytes }`. Leaves nothing on failure. */
    async writeTemporaryFile(source) {
      const path = join(temporaryDirectory, randomUUID());
      const hash = createHash("sha256");
      const destination = createWriteStream(path, {
        highWaterMark: WRITE_BUFFER_BYTES,
      });
      async function* hashChunks(chunks) {
        for await (const chunk of chunks) {
          hash.update(chunk);
          yield chunk;
        }
      }
      try {
        await pipeline(source, hashChunks, destination);
      } catch (error) {
        await rm(path, { force: true });
        throw error;
      }
      return { path, sha256: hash.digest("hex"), sizeBytes: destination.bytesWritten };
    },

    /**
     * Durably moves a temporary file to the path of `media`, `{ orgId, id, sha256 }`. If the promise
     * `validation` rejects, which it may do while the file is being flushed, the file is not moved.
     */
    async commitFile(temporaryPath, media, validation) {
      const path = getPath(media);
      await Promise.all([
        validation,
        flushPath(temporaryPath),
        mkdir(dirname(path), { recursive: true }),
      ]);
      await rename(temporaryPath, path);
      await flushPath(dirname(path));
    },
  };
}
