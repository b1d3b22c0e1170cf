import { randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { access, rename, rm, writeFile } from "node:fs/promises";
import pLimit from "p-limit";
import sharp from "sharp";

/** About 230 dpi at the largest size that a photo is printed. */
const PRINT_EDGE_PX = 800;
const THUMBNAIL_EDGE_PX = 480;
const JPEG_QUALITY = 72;
/** sharp shares libuv's four threads with file I/O, which a list of new photos must not stall. */
const MAX_CONCURRENT_THUMBNAILS = 2;

const limitThumbnails = pLimit(MAX_CONCURRENT_THUMBNAILS);

export class UndecodableImageError extends Error {}

function resizeImage(path, edgePx) {
  return sharp(path, { failOn: "none" })
    .autoOrient()
    .resize(edgePx, edgePx, { fit: "inside", withoutEnlargement: true });
}

function encodeJpeg(image) {
  return image.flatten({ background: "white" }).jpeg({ quality: JPEG_QUALITY });
}

/** The rename is atomic, so processes that make the same copy at once each leave a whole file. */
async function writeCopy(path, copyPath, image) {
  // An unreadable original is a storage fault, which must not pass as an undecodable image.
  await access(path);
  const bytes = await image.toBuffer().catch((cause) => {
    throw new UndecodableImageError(`image ${path} cannot be decoded`, { cause });
  });
  const temporaryPath = `${copyPath}.${randomUUID()}`;
  try {
    await writeFile(temporaryPath, bytes, { flush: true });
    await rename(temporaryPath, copyPath);
  } catch (error) {
    await rm(temporaryPath, { force: true });
    throw error;
  }
}

/** Returns the path of an upright, print-sized copy, which is made once and kept beside `path`. */
export async function preparePrintImage({ kind, path }) {
  const copyPath = `${path}.print`;
  if (existsSync(copyPath)) return copyPath;
  const image = resizeImage(path, PRINT_EDGE_PX);
  if (kind === "signature") image.trim();
  const hasTransparency = kind === "logo" || kind === "signature";
  await writeCopy(path, copyPath, hasTransparency ? image.png() : encodeJpeg(image));
  return copyPath;
}

/** Returns the path of an upright JPEG thumbnail, which is made once and kept beside `path`. */
export async function prepareThumbnail(path) {
  const copyPath = `${path}.thumbnail`;
  if (existsSync(copyPath)) return copyPath;
  await limitThumbnails(async () => {
    if (!existsSync(copyPath))
      await writeCopy(path, copyPath, encodeJpeg(resizeImage(path, THUMBNAIL_EDGE_PX)));
  });
  return copyPath;
}
