import pdfmake from "pdfmake";
import { FONT_FAMILIES, listFontPaths } from "./fonts.js";

pdfmake.setFonts(FONT_FAMILIES);
pdfmake.setUrlAccessPolicy(() => false);

/** From now on, a document can read only the fonts and `imagePaths`. */
export function restrictFileAccess(imagePaths) {
  const readablePaths = new Set([...listFontPaths(), ...imagePaths]);
  pdfmake.setLocalAccessPolicy((path) => readablePaths.has(path));
}

/** Lays out a pdfmake definition. Returns a PDFKit document, a readable stream for the caller to end. */
export function layOutDocument(definition) {
  return pdfmake.createPdf(definition).getStream();
}

export async function countDocumentPages(definition) {
  const { start, count } = (await layOutDocument(definition)).bufferedPageRange();
  return start + count;
}
