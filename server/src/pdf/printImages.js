import pLimit from "p-limit";
import sharp from "sharp";
import { preparePrintImage, UndecodableImageError } from "../integrations/imageCopies.js";

const CONCURRENCY = 4;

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
