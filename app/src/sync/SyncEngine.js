import { isExhausted, isRejected, UNSENT_STATE } from "./opStates";
import { pullFeed } from "./pullFeed";
import { pushOps } from "./pushOps";

const EDIT_DELAY_MS = 800;
const POLL_INTERVAL_MS = 30_000;

/** Decides when a workspace pushes, uploads and pulls. `status` is replaced on every change. */
export class SyncEngine {
  status = { isSyncing: false, isReachable: true, error: null };
  /** Only the workspace on screen pulls; the others still send their work. */
  isActive = true;
  #isStarted = false;
  #timer = null;
  #timerDueAtMs = Infinity;
  #exclusiveTail = Promise.resolve();
  #queuedRecordSync = null;
  #uploadRun = null;

  constructor(workspace) {
    this.workspace = workspace;
  }

  #setStatus(changes) {
    this.status = { ...this.status, ...changes };
    this.workspace.notify();
  }

  #recordError(error) {
    this.#setStatus({ error, isReachable: error.code !== "offline" });
  }

  /** Runs one push, pull or detail fetch at a time, so that a late response cannot undo a newer one. */
  runExclusively(task) {
    const result = this.#exclusiveTail.then(task);
    this.#exclusiveTail = Promise.allSettled([result]);
    return result;
  }

  async #pushAndPull() {
    this.#queuedRecordSync = null;
    this.#setStatus({ isSyncing: true });
    try {
      // A lapsed plan or a failing batch stops writes only; reading continues.
      const pushError = await pushOps(this.workspace).catch((error) => error);
      if (pushError?.code === "offline") throw pushError;
      if (this.isActive) await pullFeed(this.workspace);
      this.#setStatus({ isReachable: true, error: pushError ?? null });
    } catch (error) {
      this.#recordError(error);
    } finally {
      this.#setStatus({ isSyncing: false });
    }
  }

  /** Pushes and pulls. Calls made before it begins share one run. Never rejects; see `status.error`. */
  syncRecords() {
    this.#queuedRecordSync ??= this.runExclusively(() => this.#pushAndPull());
    return this.#queuedRecordSync;
  }

  async #uploadFiles() {
    const { media, uploadQueue } = this.workspace;
    const uploadIds = uploadQueue.list().map(({ id }) => id);
    await media.sendUploads().catch((error) => this.#recordError(error));
    this.#uploadRun = null;
    // The server marks a record as uploaded when its file arrives.
    if (uploadIds.some((id) => !uploadQueue.get(id))) await this.syncRecords();
  }

  /** Resolves when the records and the files that are due have been tried. */
  async sync() {
    this.#uploadRun ??= this.#uploadFiles();
    const uploadRun = this.#uploadRun;
    await this.syncRecords();
    this.#scheduleNextSync();
    await uploadRun;
    this.#scheduleNextSync();
  }

  /** Clears backoff and exhausted flags, then syncs: for launch, reconnection and "Retry". */
  async retry({ includesRejected = false } = {}) {
    const shouldReset = (entry) =>
      isRejected(entry) ? includesRejected : isExhausted(entry) || entry.attempts > 0;
    try {
      for (const queue of [this.workspace.opQueue, this.workspace.uploadQueue]) {
        await queue.put(
          queue
            .list()
            .filter(shouldReset)
            .map((entry) => ({ ...entry, ...UNSENT_STATE })),
        );
      }
    } catch (error) {
      this.#recordError(error);
    }
    await this.sync();
  }

  #scheduleSync(delayMs) {
    const dueAtMs = Date.now() + delayMs;
    if (!this.#isStarted || dueAtMs >= this.#timerDueAtMs) return;
    clearTimeout(this.#timer);
    this.#timerDueAtMs = dueAtMs;
    this.#timer = setTimeout(() => {
      this.#timerDueAtMs = Infinity;
      this.sync();
    }, delayMs);
  }

  #scheduleNextSync() {
    const { opQueue, uploadQueue, clock } = this.workspace;
    const nowMs = clock.now().getTime();
    const retryDelays = [...opQueue.list(), ...uploadQueue.list()]
      .filter((entry) => !entry.flag && entry.retryAt > nowMs)
      .map((entry) => entry.retryAt - nowMs);
    this.#scheduleSync(
      retryDelays.reduce((shortest, delayMs) => Math.min(shortest, delayMs), POLL_INTERVAL_MS),
    );
  }

  handleEdit() {
    this.#scheduleSync(EDIT_DELAY_MS);
  }

  handleDisconnection() {
    this.#setStatus({ isReachable: false });
  }

  start() {
    this.#isStarted = true;
    return this.retry();
  }

  /** Stops the timers, and resolves once the push or pull in progress has ended. */
  stop() {
    this.#isStarted = false;
    this.#timerDueAtMs = Infinity;
    clearTimeout(this.#timer);
    return this.#exclusiveTail;
  }
}
