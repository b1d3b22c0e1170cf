import { isRejected, isWaitingToRetry } from "./opStates";
import { pullFeed } from "./pullFeed";
import { pushOps } from "./pushOps";

const EDIT_DELAY_MS = 800;
const POLL_INTERVAL_MS = 30_000;

/** Decides when a workspace pushes, uploads and pulls. `status` is replaced on every change. */
export class SyncEngine {
  status = { isSyncing: false, isReachable: true, error: null };
  /** Only the workspace on screen pulls; the others still send their work. */
  isActive = true;
  /** True from stop until start. Nothing is sent or pulled meanwhile. */
  isStopped = false;
  #isStarted = false;
  #timer = null;
  #timerDueAtMs = Infinity;
  #exclusiveTail = Promise.resolve();
  #queuedRecordSync = null;
  #clockAdjustmentMs;

  constructor(workspace) {
    this.workspace = workspace;
    this.#clockAdjustmentMs = workspace.clock.getAdjustmentMs();
  }

  #setStatus(changes) {
    this.status = { ...this.status, ...changes };
    this.workspace.notify();
  }

  #recordError(error) {
    this.#setStatus({ error, isReachable: error.code !== "offline" });
  }

  /** If the phone's clock was set since the last call, adds that step to each op's `clockShiftMs`. */
  recordClockAdjustment() {
    const { clock, opQueue } = this.workspace;
    const stepMs = clock.getAdjustmentMs() - this.#clockAdjustmentMs;
    if (stepMs === 0) return;
    this.#clockAdjustmentMs += stepMs;
    opQueue
      .put(opQueue.list().map((op) => ({ ...op, clockShiftMs: (op.clockShiftMs ?? 0) + stepMs })))
      .catch((error) => this.#setStatus({ error }));
  }

  /** Runs one push, pull or detail fetch at a time, so that a late response cannot undo a newer one. */
  runExclusively(task) {
    const result = this.#exclusiveTail.then(task);
    this.#exclusiveTail = Promise.allSettled([result]);
    return result;
  }

  async #pushAndPull() {
    this.#queuedRecordSync = null;
    if (this.isStopped) return;
    this.#setStatus({ isSyncing: true });
    try {
      // A lapsed plan or a failing batch stops writes only; reading continues.
      const pushError = await pushOps(this.workspace).catch((error) => error);
      if (pushError?.code === "offline") throw pushError;
      if (this.isActive && !this.isStopped) await pullFeed(this.workspace);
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

  /** Resolves when the records and the files that are due have been tried. Never rejects. */
  async sync() {
    const uploadRun = this.workspace.media.uploader.sendUploads();
    await this.syncRecords();
    this.#scheduleNextSync();
    const { sentCount, error } = await uploadRun;
    // The server marks a record as uploaded when its file arrives.
    if (sentCount > 0) await this.syncRecords();
    // Only a push or pull decides reachability: one upload can lose its connection on its own.
    if (error && !this.status.error) this.#setStatus({ error });
    this.#scheduleNextSync();
  }

  /**
   * Clears backoff and exhausted flags, then syncs: for launch, reconnection and "Retry". Rejected
   * entries are sent again only with `includesRejected`. `entryIds` limits it to those entries.
   */
  async retry({ includesRejected = false, entryIds } = {}) {
    const shouldReset = (entry) =>
      (!entryIds || entryIds.includes(entry.id)) &&
      (isRejected(entry) ? includesRejected : entry.attempts > 0);
    await this.workspace.unsentWork
      .resetEntries(shouldReset)
      .catch((error) => this.#setStatus({ error }));
    await this.sync();
  }

  #scheduleSync(delayMs) {
    const dueAtMs = performance.now() + delayMs;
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
    const delayMs = [...opQueue.list(), ...uploadQueue.list()]
      .filter((entry) => isWaitingToRetry(entry, nowMs))
      .reduce((shortestMs, entry) => Math.min(shortestMs, entry.retryAt - nowMs), POLL_INTERVAL_MS);
    this.#scheduleSync(delayMs);
  }

  handleEdit() {
    this.#scheduleSync(EDIT_DELAY_MS);
  }

  handleDisconnection() {
    this.#setStatus({ isReachable: false });
  }

  start() {
    this.#isStarted = true;
    this.isStopped = false;
    return this.retry();
  }

  /** Stops the timers, and resolves once the request in progress has ended. */
  stop() {
    this.#isStarted = false;
    this.isStopped = true;
    this.#timerDueAtMs = Infinity;
    clearTimeout(this.#timer);
    return this.#exclusiveTail;
  }
}
