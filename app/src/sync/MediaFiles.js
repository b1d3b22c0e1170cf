import { createMediaUrl, getMediaId } from "@stringline/domain/ownerRef";
import { downloadFile, uploadFile } from "../api/transfers";
import { guardStorageWrite } from "../utils/Errors/AppError";
import { isDue, isQueueWideError, markFailed, markRejected } from "./opStates";

const UPLOAD_CONCURRENCY = 3;

/** One workspace's files on the phone: saving, uploading and downloading them. */
export class MediaFiles {
  #downloadsByPath = new Map();
  /** The fraction sent of each upload in flight, by media id. Replaced on every change. */
  uploadProgress = {};

  constructor(workspace, files) {
    this.workspace = workspace;
    this.files = files;
    this.directory = `media/${workspace.user.id}/${workspace.orgId}`;
  }

  /** Relative, because iOS moves the document directory on update. */
  getPath(mediaUrl) {
    return `${this.directory}/${getMediaId(mediaUrl)}`;
  }

  /**
   * Copies `source`, `{ uri }` or `{ bytes }`, out of the system's cache. Returns `{ id, url, kind,
   * sha256, sizeBytes }`, to pass to saveEdits as an upload or to uploadNow.
   */
  async saveFile(source, kind) {
    const id = this.workspace.createId();
    const url = createMediaUrl(id);
    const path = this.getPath(url);
    const { sha256, sizeBytes } = await guardStorageWrite(() =>
      source.bytes
        ? this.files.writeFile(path, source.bytes)
        : this.files.importFile(source.uri, path),
    );
    return { id, url, kind, sha256, sizeBytes };
  }

  /** Uploads a saved file without queueing it, for an action that needs the server's answer. */
  uploadNow({ id, url, kind, sha256 }, onProgress) {
    return uploadFile(this.workspace.client, this.files, {
      route: "/media",
      path: this.getPath(url),
      fields: { id, kind, sha256 },
      onProgress,
    });
  }

  /** Returns a URI that the phone can display or play, downloading the file if it is not here. */
  async getUri(mediaUrl, onProgress) {
    const path = this.getPath(mediaUrl);
    const localUri = await this.files.getUri(path);
    if (localUri) return localUri;
    if (!this.#downloadsByPath.has(path)) {
      const download = downloadFile(this.workspace.client, this.files, {
        route: mediaUrl,
        path,
        onProgress,
      });
      this.#downloadsByPath.set(
        path,
        download.finally(() => this.#downloadsByPath.delete(path)),
      );
    }
    await this.#downloadsByPath.get(path);
    return this.files.getUri(path);
  }

  #setProgress(id, fraction) {
    const { [id]: previousFraction, ...otherProgress } = this.uploadProgress;
    this.uploadProgress = fraction === null ? otherProgress : { ...otherProgress, [id]: fraction };
    this.workspace.notify();
  }

  #findNextUpload() {
    const { uploadQueue, clock } = this.workspace;
    const dueUploads = uploadQueue
      .list()
      .filter(
        (upload) => isDue(upload, clock.now().getTime()) && !(upload.id in this.uploadProgress),
      );
    return dueUploads.find((upload) => upload.ownerRef?.startsWith("evidence:")) ?? dueUploads[0];
  }

  async #sendUpload(upload) {
    const { uploadQueue, clock } = this.workspace;
    this.#setProgress(upload.id, 0);
    try {
      await this.uploadNow(
        upload,
        (fraction) => upload.id in this.uploadProgress && this.#setProgress(upload.id, fraction),
      );
      await uploadQueue.remove([upload]);
    } catch (error) {
      if (isQueueWideError(error)) throw error;
      const isRefused =
        error.status >= 400 &&
        error.status < 500 &&
        error.code !== "checksum_mismatch" &&
        error.status !== 408;
      if (uploadQueue.get(upload.id))
        await uploadQueue.put([
          isRefused
            ? markRejected(upload, error)
            : markFailed(upload, error, clock.now().getTime()),
        ]);
    } finally {
      this.#setProgress(upload.id, null);
    }
  }

  async #runUploadWorker() {
    for (let upload = this.#findNextUpload(); upload; upload = this.#findNextUpload())
      await this.#sendUpload(upload);
  }

  /** Sends every upload that is due, evidence first. Throws an error that concerns the whole queue. */
  async sendUploads() {
    await this.workspace.waitForWrites();
    const outcomes = await Promise.allSettled(
      Array.from({ length: UPLOAD_CONCURRENCY }, () => this.#runUploadWorker()),
    );
    const failure = outcomes.find(({ status }) => status === "rejected");
    if (failure) throw failure.reason;
  }
}
