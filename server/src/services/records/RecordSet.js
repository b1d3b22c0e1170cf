import { groupBy } from "@stringline/domain/collections";
import { createRecordQuery, selectRecords } from "../../database/recordTable.js";
import { createNotFoundError } from "../../errors.js";

/**
 * An identity map over one organisation's records: load in bulk, then read synchronously.
 * It applies no visibility rule; see readRecords.js for that.
 */
export class RecordSet {
  #recordsByEntity = new Map();
  #loadedKeys = new Set();

  /** `context` holds the server's dependencies, `organisation` and, in a request, `membership`. */
  constructor(context, manager = context.dataSource.manager) {
    this.context = context;
    this.manager = manager;
    this.orgId = context.organisation.id;
    this.membership = context.membership;
  }

  getRecordMap(entity) {
    if (!this.#recordsByEntity.has(entity)) this.#recordsByEntity.set(entity, new Map());
    return this.#recordsByEntity.get(entity);
  }

  createQuery(entity) {
    return createRecordQuery(this.manager, entity, this.orgId);
  }

  /** Keeps a record that is already held, which may have unsaved changes. */
  addLoaded(entity, records) {
    const recordMap = this.getRecordMap(entity);
    for (const record of records) if (!recordMap.has(record.id)) recordMap.set(record.id, record);
  }

  /** Loads the records whose `property` is one of `values`, skipping null and repeated values. */
  async loadBy(entity, property, values) {
    const missingValues = [...new Set(values)].filter(
      (value) => value && !this.#loadedKeys.has(`${entity}.${property}=${value}`),
    );
    if (missingValues.length === 0) return;
    this.addLoaded(
      entity,
      await selectRecords(this.manager, entity, this.orgId, property, missingValues),
    );
    for (const value of missingValues) this.#loadedKeys.add(`${entity}.${property}=${value}`);
  }

  /** Loads records by id, and returns those that exist, deleted ones included. */
  async load(entity, ids) {
    const recordMap = this.getRecordMap(entity);
    await this.loadBy(
      entity,
      "id",
      ids.filter((id) => !recordMap.has(id)),
    );
    return [...new Set(ids)].map((id) => recordMap.get(id)).filter(Boolean);
  }

  /** Returns a loaded record, which may be deleted, or undefined. */
  get(entity, id) {
    return this.getRecordMap(entity).get(id);
  }

  /** Returns a loaded record that is not deleted, or throws not_found. */
  require(entity, id) {
    const record = this.get(entity, id);
    if (!record || record.deleted) throw createNotFoundError(entity, id);
    return record;
  }

  /** Returns the loaded records that are not deleted. */
  listAll(entity) {
    return [...this.getRecordMap(entity).values()].filter((record) => !record.deleted);
  }

  listBy(entity, property, value) {
    return this.listAll(entity).filter((record) => record[property] === value);
  }

  groupBy(entity, property) {
    return groupBy(this.listAll(entity), (record) => record[property]);
  }
}
