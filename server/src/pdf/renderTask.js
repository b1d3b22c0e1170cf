// The task of renderPool.js.
import pdfmake from "pdfmake";
import { createMediaStore } from "../integrations/mediaStore.js";
import { FONT_FAMILIES, listFontPaths } from "./fonts.js";
import { loadPrintImages } from "./printImages.js";

pdfmake.setFonts(FONT_FAMILIES);
pdfmake.setUrlAccessPolicy(() => false);

export default async function renderFile({ layout, data, imageSources, mediaDirectory }) {
  const [images, { default: createDefinition }] = await Promise.all([
    loadPrintImages(imageSources),
    import(`./layouts/${layout}.js`),
  ]);
  const readablePaths = new Set([
    ...listFontPaths(),
    ...[...images.values()].map(({ path }) => path),
  ]);
  pdfmake.setLocalAccessPolicy((path) => readablePaths.has(path));
  const pdfStream = await pdfmake.createPdf(createDefinition(data, images)).getStream();
  pdfStream.end();
  return createMediaStore(mediaDirectory).writeTemporaryFile(pdfStream);
}
