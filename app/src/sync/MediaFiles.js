import { DAY_MS } from "@stringline/domain/limits";
import { createMediaUrl, getMediaId } from "@stringline/domain/ownerRef";
import { downloadFile, uploadFile } from "../api/transfers";
import { AppError, guardStorageWrite } from "../utils/Errors/AppError";
import { listOpMediaUrls } from "./UnsentWork";
import { Uploader } from "./Uploader";

/** A key under it marks a file made on this phone that the server does not have. */
const LOCAL_FILE_PREFIX = "localFile/";
/** A file that was saved this long ago and never queued belongs to an abandoned form. */
const DRAFT_LIFETIME_MS = 30 * DAY_MS;

/** One workspace's files on the phone: saving, uploading, downloading and evicting them. */
export class MediaFiles {
  #downloadsByPath = new Map();

  constructor(workspace, files) {
    this.workspace = workspace;
    this.files = files;
    this.directory = `media/${workspace.user.id}/${workspace.orgId}`;
    this.uploader = new Uploader(workspace);
  }

  /** The fraction sent of each upload in flight, by media id. Replaced on every change. */
  get uploadProgress() {
    return this.uploader.progress;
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
    const { createId, storage, clock } = this.workspace;
    const id = createId();
    const url = createMediaUrl(id);
    const path = this.getPath(url);
    await storage.write(LOCAL_FILE_PREFIX + id, { url, savedAtMs: clock.now().getTime() });
    try {
      const { sha256, sizeBytes } = await guardStorageWrite(() =>
        source.bytes
          ? this.files.writeFile(path, source.bytes)
          : this.files.importFile(source.uri, path),
      );
      return { id, url, kind, sha256, sizeBytes };
    } catch (error) {
      // A full disk leaves a partial file.
      await Promise.allSettled([this.deleteFile(url)]);
      throw error;
    }
  }

  async deleteFile(mediaUrl) {
    await this.files.deleteFile(this.getPath(mediaUrl));
    await this.workspace.storage.remove([LOCAL_FILE_PREFIX + getMediaId(mediaUrl)]);
  }

  /** Uploads a saved file without queueing it, for an action that needs the server's answer. */
  async uploadNow({ id, url, kind, sha256 }, onProgress) {
    const { client, storage } = this.workspace;
    const path = this.getPath(url);
    if (!(await this.files.getUri(path)))
      throw new AppError("file_missing", `file ${path} does not exist`);
    const response = await uploadFile(client, this.files, {
      route: "/media",
      path,
      fields: { id, kind, sha256 },
      onProgress,
    });
    await storage.remove([LOCAL_FILE_PREFIX + id]);
    return response;
  }

  /** Returns a URI that the phone can display or play, downloading the file if it is not here. */
  getUri(mediaUrl, onProgress) {
    return this.#ensureFile({ route: mediaUrl, path: this.getPath(mediaUrl), onProgress });
  }

  /** Returns the URI of the photo itself if it is here, or else of the server's small copy. */
  async getThumbnailUri(mediaUrl) {
    const path = this.getPath(mediaUrl);
    const localUri = await this.files.getUri(path);
    if (localUri) return localUri;
    try {
      return await this.#ensureFile({
        route: `${mediaUrl}?size=thumbnail`,
        path: `${path}-thumbnail`,
      });
    } catch (error) {
      // The phone may display a format that the server cannot decode.
      if (error.status !== 415) throw error;
      return this.getUri(mediaUrl);
    }
  }

  async #ensureFile({ route, path, onProgress }) {
    const localUri = await this.files.getUri(path);
    if (localUri) return localUri;
    if (!this.#downloadsByPath.has(path)) {
      const download = downloadFile(this.workspace.client, this.files, { route, path, onProgress });
      this.#downloadsByPath.set(
        path,
        download.finally(() => this.#downloadsByPath.delete(path)),
      );
    }
    await this.#downloadsByPath.get(path);
    return this.files.getUri(path);
  }

  /** Returns the URL of every file that unsent work consists of or refers to. */
  listQueuedUrls() {
    const { opQueue, uploadQueue } = this.workspace;
    return [
      ...new Set([
        ...uploadQueue.list().map(({ url }) => url),
        ...opQueue.list().flatMap(listOpMediaUrls),
      ]),
    ];
  }

  async #listDraftUrls() {
    const { storage, clock } = this.workspace;
    const cutoffMs = clock.now().getTime() - DRAFT_LIFETIME_MS;
    return (await storage.readAll(LOCAL_FILE_PREFIX))
      .filter(({ savedAtMs }) => savedAtMs > cutoffMs)
      .map(({ url }) => url);
  }

  /**
   * Deletes the oldest files until the rest fit in `maxBytes`. Queued files, drafts and `keptUrls`
   * are never deleted, and do not count.
   */
  async evictFiles({ maxBytes, keptUrls = [] }) {
    // Listed first, so that every listed file already has its mark or its queue entry.
    const storedFiles = await this.files.listFiles(this.directory);
    const draftUrls = await this.#listDraftUrls();
    const keptPaths = new Set(
      [...keptUrls, ...draftUrls, ...this.listQueuedUrls()].map((url) => this.getPath(url)),
    );
    const newestFirst = storedFiles
      .filter(({ path }) => !keptPaths.has(path))
      .sort((left, right) => right.modifiedAtMs - left.modifiedAtMs);
    let totalBytes = 0;
    for (const { path, sizeBytes } of newestFirst) {
      totalBytes += sizeBytes;
      if (totalBytes > maxBytes)
        await this.deleteFile(createMediaUrl(path.slice(this.directory.length + 1)));
    }
  }
}
