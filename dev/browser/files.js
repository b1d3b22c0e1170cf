import { createStore, del, get, set } from "idb-keyval";
import { listStoreKeys } from "./storage";

const store = createStore("stringline-files", "files");
const objectUrlsByPath = new Map();

export function readBlob(path) {
  return get(path, store);
}

async function writeBlob(path, blob) {
  const bytes = await blob.arrayBuffer();
  await set(path, new File([bytes], "file", { type: blob.type }), store);
  objectUrlsByPath.delete(path);
  const digest = new Uint8Array(await crypto.subtle.digest("SHA-256", bytes));
  return {
    sha256: Array.from(digest, (byte) => byte.toString(16).padStart(2, "0")).join(""),
    sizeBytes: blob.size,
  };
}

/** XMLHttpRequest, because fetch reports no upload progress. */
function sendRequest({ method, url, headers, body, responseType, signal, onProgress }) {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open(method, url);
    request.responseType = responseType;
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    (body ? request.upload : request).onprogress = ({ loaded, total }) =>
      onProgress(total ? loaded / total : 0);
    request.onload = () => resolve({ status: request.status, body: request.response });
    request.onerror = request.onabort = () =>
      reject(new Error(`${method} ${url} received no response`));
    signal.addEventListener("abort", () => request.abort());
    request.send(body);
  });
}

export const files = {
  importFile: async (sourceUri, path) => writeBlob(path, await (await fetch(sourceUri)).blob()),
  writeFile: (path, bytes) => writeBlob(path, new Blob([bytes])),
  appendFile: async (path, bytes) =>
    set(path, new File([await readBlob(path), bytes], "file"), store),
  readFile: async (path) => new Uint8Array(await (await readBlob(path)).arrayBuffer()),

  async getUri(path) {
    const blob = await readBlob(path);
    if (!blob) return null;
    if (!objectUrlsByPath.has(path)) objectUrlsByPath.set(path, URL.createObjectURL(blob));
    return objectUrlsByPath.get(path);
  },

  deleteFile: (path) => del(path, store),

  async listFiles(directoryPath) {
    const paths = await listStoreKeys(store, `${directoryPath}/`);
    const blobs = await Promise.all(paths.map(readBlob));
    return paths.map((path, index) => ({
      path,
      sizeBytes: blobs[index].size,
      modifiedAtMs: blobs[index].lastModified,
    }));
  },

  async uploadFile(path, { fields, ...options }) {
    const body = new FormData();
    for (const [name, value] of Object.entries(fields ?? {})) body.append(name, value);
    body.append("file", await readBlob(path));
    return sendRequest({ method: "POST", body, responseType: "text", ...options });
  },

  async downloadFile(path, options) {
    const { status, body } = await sendRequest({ method: "GET", responseType: "blob", ...options });
    if (status < 300) await writeBlob(path, body);
    return { status };
  },
};
