import { closeSync, openSync, readSync } from "node:fs";
import { imageDimensionsFromData } from "image-dimensions";
import pLimit from "p-limit";
import sharp from "sharp";
import { preparePrintImage, UndecodableImageError } from "../integrations/imageCopies.js";

const CONCURRENCY = 4;
/** A print image has no metadata, so its dimensions are within its first few hundred bytes. */
const HEADER_BYTES = 1024;

function readDimensions(path) {
  const header = new Uint8Array(HEADER_BYTES);
  const descriptor = openSync(path);
  try {
    readSync(descriptor, header);
  } finally {
    closeSync(descriptor);
  }
  const { width, height } = imageDimensionsFromData(header);
  return { width, height };
}

/** Maps the key of each source to `{ path, width, height }`, leaving out an undecodable image. */
export async function loadPrintImages(sources) {
  const images = new Map();
  sharp.cache(false);
  // One thread for each of the images that are resized at once.
  sharp.concurrency(1);
  await pLimit(CONCURRENCY).map(sources, async (source) => {
    try {
      const path = await preparePrintImage(source);
      images.set(source.key, { path, ...readDimensions(path) });
    } catch (error) {
      if (!(error instanceof UndecodableImageError)) throw error;
    }
  });
  return images;
}
