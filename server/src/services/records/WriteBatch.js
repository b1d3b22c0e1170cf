import { groupBy } from "@stringline/domain/collections";
import { createNullRecord } from "../../database/recordTable.js";
import { RecordSet } from "./RecordSet.js";
import { listChangeListeners } from "./registry.js";

/** One actor's unit of work in a write transaction: changes are staged in memory, then saved in bulk. */
export class WriteBatch extends RecordSet {
  /** `{ entity, id, before }` for each put, in order. */
  #journal = [];
  #jobs = [];
  #touches = [];
  #transaction;

  constructor(context, transaction) {
    super(context, transaction.manager, transaction.cache);
    this.now = context.clock.now().toISOString();
    this.userId = context.membership?.userId ?? null;
    this.#transaction = transaction;
  }

  /** The query sees the transaction's earlier batches, but not what this batch has staged. */
  createQuery(entity) {
    this.#transaction.sendWrites();
    return super.createQuery(entity);
  }

  /** Stamps and stages `record`, which must be a new object. */
  #put(entity, record) {
    const recordMap = this.getRecordMap(entity);
    record.changeSequence = this.#transaction.counter.changeSequence;
    record.updatedAt = this.now;
    this.#journal.push({ entity, id: record.id, before: recordMap.get(record.id) });
    recordMap.set(record.id, record);
    return record;
  }

  /** Omitted nullable properties become null. */
  create(entity, properties) {
    return this.#put(entity, {
      ...createNullRecord(this.manager, entity),
      orgId: this.orgId,
      deleted: false,
      fieldVersions: {},
      createdByUserId: this.userId,
      createdAt: this.now,
      ...properties,
    });
  }

  /** Changes a loaded record. With no `changes`, it only sends the record through the feed again. */
  update(entity, id, changes = {}) {
    return this.#put(entity, { ...this.get(entity, id), ...changes });
  }

  /** Leaves a tombstone, so that the feed reports the deletion and later edits lose to it. */
  delete(entity, id) {
    return this.update(entity, id, { deleted: true });
  }

  /** Sends records through the feed again without loading them or telling listeners. */
  touch(entity, ids) {
    if (ids.length > 0) this.#touches.push({ entity, ids });
  }

  allocateSequenceNumber(entity) {
    const { counter } = this.#transaction;
    const sequenceNumber = (counter.sequenceNumbers[entity] ?? 0) + 1;
    counter.sequenceNumbers = { ...counter.sequenceNumbers, [entity]: sequenceNumber };
    return sequenceNumber;
  }

  /** `options` are pg-boss job options. The job commits with the batch. */
  enqueueJob(name, data, options = {}) {
    this.#jobs.push({ name, data, ...options });
  }

  /** Runs the synchronous `applyChanges`, undoing what it staged if it throws. */
  applyAtomically(applyChanges) {
    const journalLength = this.#journal.length;
    const jobCount = this.#jobs.length;
    const { sequenceNumbers } = this.#transaction.counter;
    try {
      return applyChanges();
    } catch (error) {
      for (const { entity, id, before } of this.#journal.splice(journalLength).reverse()) {
        if (before) this.getRecordMap(entity).set(id, before);
        else this.getRecordMap(entity).delete(id);
      }
      this.#jobs.length = jobCount;
      this.#transaction.counter.sequenceNumbers = sequenceNumbers;
      throw error;
    }
  }

  /** Returns `{ entity, before, after }` once per record put in a range of the journal. */
  listChanges(startIndex = 0) {
    const changesByRecord = new Map();
    for (const { entity, id, before } of this.#journal.slice(startIndex)) {
      const after = this.get(entity, id);
      if (!changesByRecord.has(after)) changesByRecord.set(after, { entity, before, after });
    }
    return [...changesByRecord.values()];
  }

  /** Listeners may stage further changes, which are passed to listeners in turn. */
  async #notifyListeners() {
    let startIndex = 0;
    while (startIndex < this.#journal.length) {
      const changesByEntity = groupBy(this.listChanges(startIndex), (change) => change.entity);
      startIndex = this.#journal.length;
      for (const listener of listChangeListeners()) {
        const changes = changesByEntity.get(listener.entity);
        if (changes) await listener.handleChanges(this, changes);
      }
    }
  }

  /** Runs the listeners and queues the jobs. Returns the `{ changes, touches }` left to write. */
  async finish() {
    await this.#notifyListeners();
    await this.context.jobQueue.enqueue(this.manager, this.#jobs);
    return { changes: this.listChanges(), touches: this.#touches };
  }
}
