/** The queue changes that are in memory but not yet in storage. */
export class PendingWrites {
  #writes = new Set();

  /** Awaits the promise `write`. If it rejects, `undo` runs before anything that waits resumes. */
  async track(write, undo) {
    const trackedWrite = write.catch((error) => {
      undo();
      throw error;
    });
    this.#writes.add(trackedWrite);
    try {
      await trackedWrite;
    } finally {
      this.#writes.delete(trackedWrite);
    }
  }

  /** Runs `select` at a moment when memory and storage agree, so that nothing unsaved is sent. */
  async runWhenIdle(select) {
    while (this.#writes.size > 0) await Promise.allSettled(this.#writes);
    return select();
  }
}
