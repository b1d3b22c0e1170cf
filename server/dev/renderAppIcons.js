import { join } from "node:path";
import sharp from "sharp";

// Renders app/assets/*.png from app/assets/source/*.svg: node server/dev/renderAppIcons.js

const ASSET_DIRECTORY = join(import.meta.dirname, "../../app/assets");
const TRANSPARENT = { r: 0, g: 0, b: 0, alpha: 0 };

const ICONS = [
  { name: "icon", source: "mark", size: 1024, margin: 70, background: "#2563EB" },
  // Android masks an adaptive icon to the middle two thirds.
  { name: "adaptiveIcon", source: "mark", size: 1024, margin: 210 },
  { name: "notificationIcon", source: "mark", size: 96, margin: 0 },
  { name: "splash", source: "wordmark", size: 1024, margin: 60 },
];

for (const { name, source, size, margin, background } of ICONS) {
  const image = sharp(join(ASSET_DIRECTORY, `source/${source}.svg`), { density: 400 })
    .resize(size - 2 * margin)
    .extend({
      top: margin,
      right: margin,
      bottom: margin,
      left: margin,
      background: background ?? TRANSPARENT,
    });
  await (background ? image.flatten({ background }) : image)
    .png()
    .toFile(join(ASSET_DIRECTORY, `${name}.png`));
}
