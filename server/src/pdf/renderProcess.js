// The entry of a process of renderPool.js, which sends it one request at a time.
import pdfmake from "pdfmake";
import { createMediaStore } from "../integrations/mediaStore.js";
import { FONT_FAMILIES, listFontPaths } from "./fonts.js";
import { loadPrintImages } from "./printImages.js";

async function renderFile({ layout, data, imageSources, mediaDirectory }) {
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

pdfmake.setFonts(FONT_FAMILIES);
pdfmake.setUrlAccessPolicy(() => false);

process.on("disconnect", () => process.exit());
process.on("message", async (request) => {
  const outcome = await renderFile(request).then(
    (file) => ({ file }),
    (error) => ({ errorStack: error.stack ?? String(error) }),
  );
  // The send fails only if the server has ended.
  process.send(
    { ...outcome, residentBytes: process.memoryUsage.rss() },
    (error) => error && process.exit(),
  );
});
