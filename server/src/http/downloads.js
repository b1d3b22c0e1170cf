import { createReadStream } from "node:fs";
import { rm } from "node:fs/promises";
import { pipeline } from "node:stream/promises";
import { MEGABYTE } from "@stringline/domain/limits";

/** Control and direction characters, and those that a file system reserves. */
const UNSAFE_CHARACTERS = /[\p{Cc}\p{Bidi_Control}/\\:*?"<>|]/gu;
/** Keeps a name of 4-byte characters within the 255 bytes that file systems allow. */
const MAX_NAME_LENGTH = 60;

/** Marks the response as a download. `name` may be a user's text; `extension` sets the content type. */
export function setAttachment(response, name, extension) {
  const safeName = [...name.replace(UNSAFE_CHARACTERS, "-").replace(/^\./, "-")]
    .slice(0, MAX_NAME_LENGTH)
    .join("");
  return response.attachment(`${safeName}.${extension}`);
}

export async function sendStream(response, source) {
  try {
    await pipeline(source, response);
  } catch (error) {
    // The client cancelled the download.
    if (!["ERR_STREAM_PREMATURE_CLOSE", "ERR_STREAM_UNABLE_TO_PIPE"].includes(error.code))
      throw error;
  }
}

/** Sends a temporary file from renderPdfFile, then removes it. */
export async function sendPdf(response, file, name) {
  try {
    setAttachment(response, name, "pdf").set("Content-Length", file.sizeBytes);
    await sendStream(response, createReadStream(file.path, { highWaterMark: MEGABYTE / 4 }));
  } finally {
    await rm(file.path, { force: true });
  }
}
