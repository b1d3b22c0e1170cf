import sharp from "sharp";

const JPEG = await sharp({ create: { width: 8, height: 8, channels: 3, background: "grey" } })
  .jpeg()
  .toBuffer();

/** Returns a valid JPEG whose bytes are unique to `label`. */
export function createPhotoBytes(label) {
  return Buffer.concat([JPEG, Buffer.from(String(label))]);
}
