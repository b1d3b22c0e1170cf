import { isDue, isQueueWideError, markFailed, markRejected } from "./opStates";

const UPLOAD_CONCURRENCY = 3;

/** True if sending the same file again cannot succeed. */
function isRefusal({ code, status }) {
  if (code === "file_missing") return true;
  return status >= 400 && status < 500 && status !== 408 && code !== "checksum_mismatch";
}

/** Sends one workspace's upload queue, three files at a time. */
export class Uploader {
  /** The fraction sent of each upload in flight, by media id. Replaced on every change. */
  progress = {};
  #workers = new Set();

  constructor(workspace) {
    this.workspace = workspace;
  }

  #setProgress(id, fraction) {
    const { [id]: previousFraction, ...otherProgress } = this.progress;
    this.progress = fraction === null ? otherProgress : { ...otherProgress, [id]: fraction };
    this.workspace.notify();
  }

  /** Returns the next upload, evidence first, and marks it as in flight. */
  #claimUpload(triedIds) {
    const { uploadQueue, clock, engine } = this.workspace;
    if (engine.isStopped) return undefined;
    const nowMs = clock.now().getTime();
    const dueUploads = uploadQueue
      .list()
      .filter(
        (upload) =>
          isDue(upload, nowMs) && !triedIds.has(upload.id) && !(upload.id in this.progress),
      );
    const upload =
      dueUploads.find(({ ownerRef }) => ownerRef?.startsWith("evidence:")) ?? dueUploads[0];
    if (upload) {
      triedIds.add(upload.id);
      this.#setProgress(upload.id, 0);
    }
    return upload;
  }

  /** Returns true if the server has the file. Throws an error that concerns the whole queue. */
  async #sendUpload(upload) {
    const { uploadQueue, clock, media, engine } = this.workspace;
    const handleProgress = (fraction) =>
      upload.id in this.progress && this.#setProgress(upload.id, fraction);
    try {
      await media.uploadNow(upload, handleProgress);
      await uploadQueue.remove([upload]);
      return true;
    } catch (error) {
      if (isQueueWideError(error)) throw error;
      const entry = uploadQueue.get(upload.id);
      const markEntry = isRefusal(error) ? markRejected : markFailed;
      if (entry && !engine.isStopped)
        await uploadQueue.put([markEntry(entry, error, clock.now().getTime())]);
      return false;
    } finally {
      this.#setProgress(upload.id, null);
    }
  }

  async #runWorker(run) {
    const claimUpload = () =>
      this.workspace.pendingWrites.runWhenIdle(() => this.#claimUpload(run.triedIds));
    try {
      for (let upload = await claimUpload(); upload; upload = await claimUpload())
        if (await this.#sendUpload(upload)) run.sentCount += 1;
    } catch (error) {
      run.error = error;
    }
  }

  /**
   * Tries each upload that is due once, and waits for those already in flight. Resolves with
   * `{ sentCount, error }`, where `error` is one that concerns the whole queue.
   */
  async sendUploads() {
    const run = { triedIds: new Set(), sentCount: 0, error: null };
    while (this.#workers.size < UPLOAD_CONCURRENCY) {
      const worker = this.#runWorker(run).finally(() => this.#workers.delete(worker));
      this.#workers.add(worker);
    }
    await Promise.all(this.#workers);
    return run;
  }
}
