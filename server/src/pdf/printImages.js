import { randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { access, rename, writeFile } from "node:fs/promises";
import pLimit from "p-limit";
import sharp from "sharp";

/** About 230 dpi at the largest size that a photo is printed. */
const LONGEST_EDGE_PX = 800;
const JPEG_QUALITY = 72;
const CONCURRENCY = 4;

class UndecodableImageError extends Error {}

function encodeForPrint({ kind, path }) {
  const image = sharp(path, { failOn: "none" }).autoOrient();
  if (kind === "signature") image.trim();
  image.resize(LONGEST_EDGE_PX, LONGEST_EDGE_PX, { fit: "inside", withoutEnlargement: true });
  const encoder =
    kind === "logo" || kind === "signature"
      ? image.png()
      : image.flatten({ background: "white" }).jpeg({ quality: JPEG_QUALITY });
  return encoder.toBuffer().catch((cause) => {
    throw new UndecodableImageError(`image ${path} cannot be decoded`, { cause });
  });
}

/** Returns the path of an upright, print-sized copy, which is made once and kept beside `path`. */
export async function preparePrintImage({ kind, path }) {
  const printPath = `${path}.print`;
  if (!existsSync(printPath)) {
    // An unreadable original is a storage fault, which must not pass as an undecodable image.
    await access(path);
    const temporaryPath = `${printPath}.${randomUUID()}`;
    await writeFile(temporaryPath, await encodeForPrint({ kind, path }), { flush: true });
    await rename(temporaryPath, printPath);
  }
  return printPath;
}

/** Maps the key of each source to `{ path, width, height }`, leaving out an undecodable image. */
export async function loadPrintImages(sources) {
  const images = new Map();
  sharp.cache(false);
  await pLimit(CONCURRENCY).map(sources, async (source) => {
    try {
      const path = await preparePrintImage(source);
      const { width, height } = await sharp(path).metadata();
      images.set(source.key, { path, width, height });
    } catch (error) {
      if (!(error instanceof UndecodableImageError)) throw error;
    }
  });
  return images;
}
