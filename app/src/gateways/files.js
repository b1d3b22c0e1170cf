import { Directory, File, Paths, UploadType } from "expo-file-system";

// Every `path` is relative to the document directory, which iOS moves on update.

export function getFile(path) {
  return new File(Paths.document, path);
}

function prepareFile(path) {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

async function describeFile(file) {
  return { sha256: await file.digest("SHA-256"), sizeBytes: file.size };
}

/** `totalBytes` is -1 when the response has no Content-Length. */
function getFraction(byteCount, totalBytes) {
  return totalBytes > 0 ? byteCount / totalBytes : 0;
}

export const files = {
  async importFile(sourceUri, path) {
    const file = prepareFile(path);
    await new File(sourceUri).copy(file, { overwrite: true });
    return describeFile(file);
  },

  async writeFile(path, bytes) {
    const file = prepareFile(path);
    await file.write(bytes);
    return describeFile(file);
  },

  appendFile: (path, bytes) => getFile(path).write(bytes, { append: true }),

  readFile: (path) => getFile(path).bytes(),

  /** Returns null if there is no such file. */
  async getUri(path) {
    const file = getFile(path);
    return file.exists ? file.uri : null;
  },

  async deleteFile(path) {
    const file = getFile(path);
    if (file.exists) file.delete();
  },

  /** Returns `{ path, sizeBytes, modifiedAtMs }` for each file directly in `directoryPath`. */
  async listFiles(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    const children = directory.exists
      ? directory.list().filter((child) => child instanceof File)
      : [];
    return children.map((file) => ({
      path: `${directoryPath}/${file.name}`,
      sizeBytes: file.size,
      modifiedAtMs: file.lastModified,
    }));
  },

  /** Resolves with `{ status, body }` for every HTTP status; rejects when no response arrives. */
  uploadFile(path, { url, headers, fields, signal, onProgress }) {
    return getFile(path).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: "file",
      parameters: fields,
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(getFraction(bytesSent, totalBytes)),
    });
  },

  /** Resolves with `{ status }` for every HTTP status. `path` never holds a partial file. */
  async downloadFile(path, { url, headers, signal, onProgress }) {
    const partialFile = new File(Paths.cache, `${path.replaceAll("/", "_")}.part`);
    const handleProgress = ({ bytesWritten, totalBytes }) =>
      onProgress(getFraction(bytesWritten, totalBytes));
    try {
      await File.downloadFileAsync(url, partialFile, {
        headers,
        signal,
        idempotent: true,
        onProgress: handleProgress,
      });
    } catch (error) {
      // The module reports an HTTP failure only in its message.
      const status = /status:? (\d{3})/.exec(error.message)?.[1];
      if (status) return { status: Number(status) };
      throw error;
    }
    await partialFile.move(prepareFile(path), { overwrite: true });
    return { status: 200 };
  },
};
