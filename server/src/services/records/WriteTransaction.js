import { groupBy, indexBy } from "@stringline/domain/collections";
import { setChangeSequence, upsertRecords } from "../../database/recordTable.js";
import { getStatement, runPreparedStatement } from "../../database/statements.js";
import { createNotFoundError } from "../../errors.js";
import { RecordSet } from "./RecordSet.js";
import { WriteBatch } from "./WriteBatch.js";

const LOCK_STATEMENT = getStatement(
  "lockCounter",
  () => `UPDATE sync_counters SET change_sequence = change_sequence + 1 WHERE org_id = $1
    RETURNING change_sequence, sequence_numbers`,
);

const SEQUENCE_NUMBERS_STATEMENT = getStatement(
  "saveSequenceNumbers",
  () => "UPDATE sync_counters SET sequence_numbers = $2 WHERE org_id = $1",
);

const getEntity = ({ entity }) => entity;

/**
 * One organisation's open transaction. Its batches run one after another over one cache, so each
 * sees the changes of those before it, and their records are written together.
 */
export class WriteTransaction extends RecordSet {
  /** The locked `{ changeSequence, sequenceNumbers }`. */
  counter;
  #storedSequenceNumbers;
  #unsentBatches = [];
  /** Promises of the settled results of the statements that have been sent. */
  #sentWrites = [];

  /**
   * Locks the counter row, and must resolve before a batch runs. `lookups` are loaded in the same
   * round trip, and see the locked state.
   */
  async lockCounter(lookups = []) {
    const [[row]] = await Promise.all([
      runPreparedStatement(this.manager, LOCK_STATEMENT, [this.orgId]),
      this.loadAll(lookups),
    ]);
    if (!row) throw createNotFoundError("organisation", this.orgId);
    const [changeSequence, sequenceNumbers] = row;
    this.counter = { changeSequence: Number(changeSequence), sequenceNumbers };
    this.#storedSequenceNumbers = sequenceNumbers;
  }

  /** Returns the result of `stageChanges(batch)`, for a batch that acts as the member of `context`. */
  async runBatch(context, stageChanges) {
    const batch = new WriteBatch(context, this);
    const result = await stageChanges(batch);
    this.#unsentBatches.push(await batch.finish());
    return result;
  }

  /** Starts writing the finished batches. A statement that starts after this call sees them. */
  sendWrites() {
    const { manager, orgId, counter } = this;
    const batches = this.#unsentBatches.splice(0);
    const changesByEntity = groupBy(
      batches.flatMap(({ changes }) => changes),
      getEntity,
    );
    const touchesByEntity = groupBy(
      batches.flatMap(({ touches }) => touches),
      getEntity,
    );
    const upserts = [...changesByEntity].map(([entity, changes]) => {
      const latestRecords = indexBy(changes.map(({ after }) => after));
      return upsertRecords(manager, entity, [...latestRecords.values()]);
    });
    const updates = [...touchesByEntity].map(([entity, touches]) =>
      setChangeSequence(
        manager,
        entity,
        orgId,
        touches.flatMap(({ ids }) => ids),
        counter.changeSequence,
      ),
    );
    this.#trackWrites([...upserts, ...updates]);
  }

  #trackWrites(writes) {
    this.#sentWrites.push(Promise.allSettled(writes));
  }

  /**
   * Writes every finished batch, and rejects with the first failure. It is not async, so that a write
   * which cannot be sent throws before the caller sends its commit.
   */
  save() {
    this.sendWrites();
    const { sequenceNumbers } = this.counter;
    if (sequenceNumbers !== this.#storedSequenceNumbers)
      this.#trackWrites([
        runPreparedStatement(this.manager, SEQUENCE_NUMBERS_STATEMENT, [
          this.orgId,
          sequenceNumbers,
        ]),
      ]);
    return this.#waitForWrites();
  }

  async #waitForWrites() {
    const outcomes = (await Promise.all(this.#sentWrites)).flat();
    const failure = outcomes.find(({ status }) => status === "rejected");
    if (failure) throw failure.reason;
  }
}
