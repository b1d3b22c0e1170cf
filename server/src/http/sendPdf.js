import { createReadStream } from "node:fs";
import { rm } from "node:fs/promises";
import { pipeline } from "node:stream/promises";

/** Sends a temporary file from renderPdfFile, then removes it. */
export async function sendPdf(response, file, fileName) {
  try {
    response.attachment(fileName).type("application/pdf").set("Content-Length", file.sizeBytes);
    await pipeline(createReadStream(file.path), response);
  } catch (error) {
    if (!response.destroyed) throw error;
  } finally {
    await rm(file.path, { force: true });
  }
}
