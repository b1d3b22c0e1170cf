import { groupBy } from "@stringline/domain/collections";
import { UNSENT_STATE } from "./opStates";

const mediaUrlsByOp = new WeakMap();

/** Returns each media URL in `value`, at any depth. */
function findMediaUrls(value) {
  return JSON.stringify(value).match(/\/media\/[0-9a-f-]{36}/g) ?? [];
}

export function listOpMediaUrls(op) {
  if (!mediaUrlsByOp.has(op)) mediaUrlsByOp.set(op, findMediaUrls(op.payload));
  return mediaUrlsByOp.get(op);
}

/** Each transition is a step of its own, though they share a chain. */
function getItemKey(op) {
  return op.entity === "defectTransition" ? op.id : op.chainKey;
}

function createItems(ops, uploads) {
  const unclaimedUploads = new Map(uploads.map((upload) => [upload.url, upload]));
  function claimUpload(url) {
    const upload = unclaimedUploads.get(url);
    return unclaimedUploads.delete(url) ? [upload] : [];
  }
  const opItems = [...groupBy(ops, getItemKey).values()].map((itemOps) => ({
    ops: itemOps,
    uploads: unclaimedUploads.size > 0 ? itemOps.flatMap(listOpMediaUrls).flatMap(claimUpload) : [],
  }));
  return [
    ...opItems,
    ...[...unclaimedUploads.values()].map((upload) => ({ ops: [], uploads: [upload] })),
  ];
}

/** Returns the flag of the first flagged entry of `item`, or undefined. */
export function getItemFlag({ ops, uploads }) {
  return (ops.find((op) => op.flag) ?? uploads.find((upload) => upload.flag))?.flag;
}

/**
 * Both queues as the user counts them. An item is `{ ops, uploads }`: the edits of one record or
 * checklist result, with the files that they refer to.
 */
export class UnsentWork {
  #summary = { items: [], totalCount: 0 };

  constructor({ opQueue, uploadQueue }) {
    this.opQueue = opQueue;
    this.uploadQueue = uploadQueue;
  }

  /**
   * Returns `{ items, flaggedCount, totalCount }`, the same object until a queue changes.
   * `totalCount` includes the items sent since the queues were last empty.
   */
  getSummary() {
    const [ops, uploads] = [this.opQueue.list(), this.uploadQueue.list()];
    const previous = this.#summary;
    if (previous.ops === ops && previous.uploads === uploads) return previous;
    const items = createItems(ops, uploads);
    const addedCount = Math.max(0, items.length - previous.items.length);
    const totalCount = items.length === 0 ? 0 : previous.totalCount + addedCount;
    this.#summary = {
      ops,
      uploads,
      items,
      totalCount,
      flaggedCount: items.filter(getItemFlag).length,
    };
    return this.#summary;
  }

  /** Clears the flag and the backoff of each entry that `shouldReset` accepts. */
  async resetEntries(shouldReset) {
    for (const queue of [this.opQueue, this.uploadQueue]) {
      const entries = queue.list().filter(shouldReset);
      await queue.put(entries.map((entry) => ({ ...entry, ...UNSENT_STATE })));
    }
  }

  /**
   * Removes the flagged entries of `items`. The later ops on a record go with its create; any other
   * dependent is released, to succeed or be flagged on its own.
   */
  async discardFlagged(items) {
    const listFlagged = (queue, entries) =>
      entries.map(({ id }) => queue.get(id)).filter((entry) => entry?.flag);
    const flaggedOps = listFlagged(
      this.opQueue,
      items.flatMap((item) => item.ops),
    );
    const createdIds = new Set(flaggedOps.filter((op) => op.isCreate).map((op) => op.recordId));
    const ops = this.opQueue
      .list()
      .filter(
        (op) =>
          flaggedOps.includes(op) || createdIds.has(op.recordId) || createdIds.has(op.target.id),
      );
    await this.opQueue.remove(ops);
    await this.releaseDependents(ops.map(({ id }) => id));
    await this.uploadQueue.remove(
      listFlagged(
        this.uploadQueue,
        items.flatMap((item) => item.uploads),
      ),
    );
  }

  /** Drops `opIds`, which will never be applied, from every `dependsOn`. */
  releaseDependents(opIds) {
    const idSet = new Set(opIds);
    const dependents = this.opQueue.list().filter((op) => op.dependsOn.some((id) => idSet.has(id)));
    return this.opQueue.put(
      dependents.map((op) => ({ ...op, dependsOn: op.dependsOn.filter((id) => !idSet.has(id)) })),
    );
  }
}
