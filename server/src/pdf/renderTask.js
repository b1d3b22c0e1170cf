// The task of renderPool.js.
import { createWriteStream } from "node:fs";
import { pipeline } from "node:stream/promises";
import { MEGABYTE } from "@stringline/domain/limits";
import { layOutDocument, restrictFileAccess } from "./pdfDocument.js";
import { loadPrintImages } from "./printImages.js";

/** Writes the PDF of layouts/<layout>.js to `outputPath`, and returns its size in bytes. */
export default async function renderFile({ layout, data, imageSources, outputPath }) {
  const [images, { default: createDefinition }] = await Promise.all([
    loadPrintImages(imageSources),
    import(`./layouts/${layout}.js`),
  ]);
  restrictFileAccess([...images.values()].map(({ path }) => path));
  const pdfStream = await layOutDocument(await createDefinition(data, images));
  const destination = createWriteStream(outputPath, { highWaterMark: MEGABYTE });
  pdfStream.end();
  await pipeline(pdfStream, destination);
  return destination.bytesWritten;
}
