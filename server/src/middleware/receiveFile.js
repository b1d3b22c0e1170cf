import { rm } from "node:fs/promises";
import { promisify } from "node:util";
import multer from "multer";
import { ApiError } from "../errors.js";

/** Allowance for the multipart boundaries and text fields around a file. */
const MULTIPART_OVERHEAD_BYTES = 16 * 1024;

function createStorageEngine(mediaStore) {
  return {
    _handleFile(request, file, callback) {
      // A dropped connection does not end the part's stream, which would leave the file open.
      const abortFile = () =>
        request.complete || file.stream.destroy(new Error("request closed before its end"));
      request.once("close", abortFile);
      mediaStore.writeTemporaryFile(file.stream).then((stored) => callback(null, stored), callback);
    },
    _removeFile(request, file, callback) {
      if (file.path) rm(file.path, { force: true }).then(() => callback(null), callback);
      else callback(null);
    },
  };
}

function createTooLargeError(maxBytes) {
  return new ApiError("too_large", `file size exceeds the limit of ${maxBytes} bytes`, {
    maxBytes,
  });
}

/**
 * Streams the multipart field "file" to a temporary file, and returns `{ path, sha256, sizeBytes,
 * originalname }`. The caller removes the file.
 */
export async function receiveFile({ mediaStore }, request, response, maxBytes) {
  if (Number(request.get("Content-Length")) > maxBytes + MULTIPART_OVERHEAD_BYTES)
    throw createTooLargeError(maxBytes);
  // The parser may flag a file on reaching fileSize, so the exact limit is checked afterwards.
  const limits = { fileSize: maxBytes + 1, files: 1, fields: 10, fieldSize: 1024 };
  const parseBody = multer({
    storage: createStorageEngine(mediaStore),
    defParamCharset: "utf8",
    limits,
  }).single("file");
  try {
    await promisify(parseBody)(request, response);
  } catch (error) {
    if (error.code === "LIMIT_FILE_SIZE") throw createTooLargeError(maxBytes);
    if (error.syscall && error.path) throw error;
    throw new ApiError("invalid_input", `multipart body is invalid: ${error.message}`);
  }
  if (!request.file) throw new ApiError("invalid_input", "multipart field file is required");
  if (request.file.sizeBytes > maxBytes) {
    await rm(request.file.path);
    throw createTooLargeError(maxBytes);
  }
  return request.file;
}
