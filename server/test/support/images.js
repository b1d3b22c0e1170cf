import sharp from "sharp";

/** A 12-megapixel portrait JPEG as a phone stores it: sideways, with EXIF orientation 6. Upright, it is blue over green. */
export function createSidewaysPhoto() {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="4000" height="3000"><rect width="4000" height="3000" fill="#00A000"/><rect width="2000" height="3000" fill="#0000C0"/></svg>`;
  return sharp(Buffer.from(svg)).withMetadata({ orientation: 6 }).jpeg().toBuffer();
}

/** Returns the upright image's size, and the strongest channel at a position given as fractions. */
export async function readPixel(image, fractionX, fractionY) {
  const { data, info } = await sharp(image)
    .autoOrient()
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const offset =
    3 * (Math.round(fractionY * info.height) * info.width + Math.round(fractionX * info.width));
  const channels = [...data.subarray(offset, offset + 3)];
  return {
    width: info.width,
    height: info.height,
    dominantChannel: ["red", "green", "blue"][channels.indexOf(Math.max(...channels))],
  };
}
