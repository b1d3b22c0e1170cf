// The task of runPlanRenderer.
import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { createCanvas } from "@napi-rs/canvas";
import { MAX_PLAN_PAGES } from "@stringline/domain/documents";
import { getDocument, VerbosityLevel } from "pdfjs-dist/legacy/build/pdf.mjs";
import sharp from "sharp";

/** An A1 sheet comes to 150 dpi, at which 2 mm lettering reads; Android draws bitmaps up to 100 MB. */
const MAX_EDGE_PX = 4960;
const MAX_DPI = 240;
const POINTS_PER_INCH = 72;
const THUMBNAIL_EDGE_PX = 900;
const PDFJS_DIRECTORY = fileURLToPath(new URL(".", import.meta.resolve("pdfjs-dist/package.json")));

async function writePage(image, pageNumber, outputDirectory) {
  const path = join(outputDirectory, `page-${pageNumber}.jpg`);
  const thumbnailPath = join(outputDirectory, `thumbnail-${pageNumber}.jpg`);
  const { width, height } = await image
    .flatten({ background: "white" })
    .jpeg({ quality: 80, chromaSubsampling: "4:4:4" })
    .toFile(path);
  await sharp(path)
    .resize(THUMBNAIL_EDGE_PX, THUMBNAIL_EDGE_PX, { fit: "inside", withoutEnlargement: true })
    .toFile(thumbnailPath);
  return { path, thumbnailPath, width, height };
}

async function renderImage({ inputPath, outputDirectory }) {
  const image = sharp(inputPath)
    .autoOrient()
    .resize(MAX_EDGE_PX, MAX_EDGE_PX, { fit: "inside", withoutEnlargement: true });
  return { pageCount: 1, pages: [await writePage(image, 1, outputDirectory)] };
}

async function renderPdfPage(page, canvas, outputDirectory) {
  const { width: widthPt, height: heightPt } = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({
    scale: Math.min(MAX_DPI / POINTS_PER_INCH, MAX_EDGE_PX / Math.max(widthPt, heightPt)),
  });
  const [width, height] = [viewport.width, viewport.height].map((length) =>
    Math.max(1, Math.round(length)),
  );
  // Resizing allocates a new surface, so sheets of one size share theirs.
  if (canvas.width !== width || canvas.height !== height) Object.assign(canvas, { width, height });
  canvas.getContext("2d").reset();
  await page.render({ canvas, viewport }).promise;
  page.cleanup();
  const image = sharp(canvas.data(), { raw: { width, height, channels: 4 } });
  return writePage(image, page.pageNumber, outputDirectory);
}

async function renderPdf({ inputPath, outputDirectory }) {
  const pdf = await getDocument({
    data: new Uint8Array(await readFile(inputPath)),
    verbosity: VerbosityLevel.ERRORS,
    standardFontDataUrl: join(PDFJS_DIRECTORY, "standard_fonts/"),
    cMapUrl: join(PDFJS_DIRECTORY, "cmaps/"),
    iccUrl: join(PDFJS_DIRECTORY, "iccs/"),
    wasmUrl: join(PDFJS_DIRECTORY, "wasm/"),
  }).promise;
  const canvas = createCanvas(1, 1);
  const pages = [];
  for (let pageNumber = 1; pageNumber <= Math.min(pdf.numPages, MAX_PLAN_PAGES); pageNumber += 1)
    pages.push(await renderPdfPage(await pdf.getPage(pageNumber), canvas, outputDirectory));
  if (pages.length === 0) throw new Error("PDF page count is 0");
  return { pageCount: pdf.numPages, pages };
}

function describeFailure(error) {
  // A system error, such as a full disk, is not the file's fault: the process fails and the job retries.
  if (error.syscall || /no space left/i.test(error.message)) throw error;
  const errorCode =
    error.name === "PasswordException"
      ? "password_protected"
      : /pixel limit/.test(error.message)
        ? "too_complex"
        : "damaged";
  return { errorCode, reason: error.message };
}

export default function renderPlan(request) {
  sharp.cache(false);
  const renderPages = request.contentType === "application/pdf" ? renderPdf : renderImage;
  return renderPages(request).catch(describeFailure);
}
