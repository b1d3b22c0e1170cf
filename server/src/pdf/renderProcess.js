// The entry of a render process: a JSON request on stdin, the PDF on stdout.
import { json } from "node:stream/consumers";
import { pipeline } from "node:stream/promises";
import pdfmake from "pdfmake";
import { FONT_FAMILIES, listFontPaths } from "./fonts.js";
import { loadPrintImages } from "./printImages.js";

const { layout, data, imageSources } = await json(process.stdin);
const [images, { default: createDefinition }] = await Promise.all([
  loadPrintImages(imageSources),
  import(`./layouts/${layout}.js`),
]);

const readablePaths = new Set([
  ...listFontPaths(),
  ...[...images.values()].map(({ path }) => path),
]);
pdfmake.setFonts(FONT_FAMILIES);
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy((path) => readablePaths.has(path));

const pdfStream = await pdfmake.createPdf(createDefinition(data, images)).getStream();
pdfStream.end();
await pipeline(pdfStream, process.stdout);
