import { groupBy } from "@stringline/domain/collections";
import { projectOp } from "./projections";

/** What pages show: each cached record with its pending ops on top. Results are memoised. */
export class RecordView {
  /** `{ cachedRecord, ops, record }` by id, for the records that have pending ops. */
  #projectionsById = new Map();
  #recordsByEntity = new Map();
  #listsByEntity = new Map();
  #groupedOps = { ops: null, byTargetId: null };

  constructor({ cache, opQueue, user }) {
    this.cache = cache;
    this.opQueue = opQueue;
    this.projectionContext = {
      userId: user.id,
      userName: user.name,
      getRecord: (entity, id) => this.getRecord(entity, id),
    };
  }

  /** Each reference is `{ entity, id }`; without `id` it covers the entity. */
  invalidate(references) {
    for (const { entity, id } of references) {
      this.#listsByEntity.delete(entity);
      if (id) this.#recordsByEntity.get(entity)?.delete(id);
      else this.#recordsByEntity.delete(entity);
    }
  }

  listPendingOps(id) {
    const ops = this.opQueue.list();
    if (this.#groupedOps.ops !== ops)
      this.#groupedOps = { ops, byTargetId: groupBy(ops, (op) => op.target.id) };
    return this.#groupedOps.byTargetId.get(id) ?? [];
  }

  #listOrderedOps(entity, id) {
    const ops = this.listPendingOps(id).filter((op) => op.target.entity === entity);
    // A corrected create has a later sequence than the ops that depend on it.
    return [
      ...ops.filter((op) => op.isCreate && op.recordId === id),
      ...ops.filter((op) => !op.isCreate || op.recordId !== id),
    ];
  }

  /** After an edit only the new ops are projected, so the rest of the record keeps its identity. */
  #projectRecord(entity, id) {
    const cachedRecord = this.cache.get(entity, id);
    const ops = this.#listOrderedOps(entity, id);
    const previous = this.#projectionsById.get(id);
    const isExtension =
      previous &&
      previous.cachedRecord === cachedRecord &&
      previous.ops.every((op, index) => op === ops[index]);
    const record = ops
      .slice(isExtension ? previous.ops.length : 0)
      .reduce(
        (projected, op) => projectOp(projected, op, this.projectionContext),
        isExtension ? previous.record : cachedRecord,
      );
    if (ops.length > 0) this.#projectionsById.set(id, { cachedRecord, ops, record });
    else this.#projectionsById.delete(id);
    return record;
  }

  getRecord(entity, id) {
    if (!this.cache.isLoaded(entity)) return undefined;
    if (!this.#recordsByEntity.has(entity)) this.#recordsByEntity.set(entity, new Map());
    const records = this.#recordsByEntity.get(entity);
    if (!records.has(id)) records.set(id, this.#projectRecord(entity, id));
    return records.get(id);
  }

  /** Returns the same array until a record of `entity` changes. */
  listRecords(entity) {
    if (!this.#listsByEntity.has(entity)) {
      const pendingIds = this.opQueue
        .list()
        .filter((op) => op.target.entity === entity)
        .map((op) => op.target.id);
      const ids = new Set([...this.cache.listIds(entity), ...pendingIds]);
      this.#listsByEntity.set(
        entity,
        [...ids].map((id) => this.getRecord(entity, id)).filter(Boolean),
      );
    }
    return this.#listsByEntity.get(entity);
  }
}
