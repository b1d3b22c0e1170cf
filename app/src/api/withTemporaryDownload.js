import { downloadFile } from "./transfers";

/** Saves the response of `route` at the local `path`, awaits `consumeFile(path)`, and deletes the file. */
export async function withTemporaryDownload(client, files, { route, path }, consumeFile) {
  await downloadFile(client, files, { route, path });
  try {
    await consumeFile(path);
  } finally {
    await files.deleteFile(path);
  }
}
