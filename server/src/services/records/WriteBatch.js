import { groupBy } from "@stringline/domain/collections";
import { runPreparedStatement } from "../../database/statements.js";
import { createNullRecord, setChangeSequence, upsertRecords } from "../../database/recordTable.js";
import { createNotFoundError } from "../../errors.js";
import { RecordSet } from "./RecordSet.js";
import { listChangeListeners } from "./registry.js";

/** The unit of work of one write transaction: changes are staged in memory, then saved in bulk. */
export class WriteBatch extends RecordSet {
  /** `{ entity, id, before }` for each put, in order. */
  #journal = [];
  #jobs = [];
  #statements = [];
  #sequenceNumbers;

  constructor(context, manager) {
    super(context, manager);
    this.now = context.clock.now().toISOString();
    this.userId = context.membership?.userId ?? null;
  }

  /** Must resolve before a change is staged. Loads that start after this call see the locked state. */
  async lockCounter() {
    [this.counter] = await runPreparedStatement(
      this.manager,
      `UPDATE sync_counters SET change_sequence = change_sequence + 1 WHERE org_id = $1
       RETURNING change_sequence AS "changeSequence", sequence_numbers AS "sequenceNumbers"`,
      [this.orgId],
    );
    if (!this.counter) throw createNotFoundError("organisation", this.orgId);
    this.#sequenceNumbers = this.counter.sequenceNumbers;
  }

  #put(entity, record) {
    const stamped = { ...record, changeSequence: this.counter.changeSequence, updatedAt: this.now };
    this.#journal.push({ entity, id: record.id, before: this.get(entity, record.id) });
    this.getRecordMap(entity).set(record.id, stamped);
    return stamped;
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
    if (ids.length > 0)
      this.addStatement(() =>
        setChangeSequence(this.manager, entity, this.orgId, ids, this.counter.changeSequence),
      );
  }

  /** `startStatement` must start one statement of database/statements.js. It runs when the batch is saved. */
  addStatement(startStatement) {
    this.#statements.push(startStatement);
  }

  allocateSequenceNumber(entity) {
    const sequenceNumber = (this.#sequenceNumbers[entity] ?? 0) + 1;
    this.#sequenceNumbers = { ...this.#sequenceNumbers, [entity]: sequenceNumber };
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
    const sequenceNumbers = this.#sequenceNumbers;
    try {
      return applyChanges();
    } catch (error) {
      for (const { entity, id, before } of this.#journal.splice(journalLength).reverse()) {
        if (before) this.getRecordMap(entity).set(id, before);
        else this.getRecordMap(entity).delete(id);
      }
      this.#jobs.length = jobCount;
      this.#sequenceNumbers = sequenceNumbers;
      throw error;
    }
  }

  /** Returns `{ entity, before, after }` once per record put in a range of the journal. */
  listChanges(startIndex = 0) {
    const changes = new Map();
    for (const { entity, id, before } of this.#journal.slice(startIndex)) {
      const key = `${entity}:${id}`;
      if (!changes.has(key)) changes.set(key, { entity, before, after: this.get(entity, id) });
    }
    return [...changes.values()];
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

  /**
   * Saves the batch. `commit`, if given, is sent right behind the writes; PostgreSQL turns it into a
   * rollback if one of them fails.
   */
  async flush(commit) {
    await this.#notifyListeners();
    if (this.#sequenceNumbers !== this.counter.sequenceNumbers) {
      await this.manager.update(
        "syncCounter",
        { orgId: this.orgId },
        { sequenceNumbers: this.#sequenceNumbers },
      );
    }
    await this.context.jobQueue.enqueue(this.manager, this.#jobs);
    const upserts = [...groupBy(this.listChanges(), (change) => change.entity)].map(
      ([entity, changes]) =>
        upsertRecords(
          this.manager,
          entity,
          changes.map((change) => change.after),
        ),
    );
    await Promise.all([
      ...upserts,
      ...this.#statements.map((startStatement) => startStatement()),
      commit?.(),
    ]);
  }
}
