import { groupBy } from "@stringline/domain/collections";
import { getLookupKey, selectRecords } from "../../database/recordLookups.js";
import { createRecordQuery } from "../../database/recordTable.js";
import { createNotFoundError } from "../../errors.js";
import { RecordCache } from "./RecordCache.js";

/**
 * An identity map over one organisation's records: load in bulk, then read synchronously.
 * It applies no visibility rule; see readRecords.js for that.
 */
export class RecordSet {
  /** `context` holds the server's dependencies, `organisation` and, in a request, `membership`. */
  constructor(context, manager = context.dataSource.manager, cache = new RecordCache()) {
    this.context = context;
    this.manager = manager;
    this.cache = cache;
    this.orgId = context.organisation.id;
    this.membership = context.membership;
  }

  getRecordMap(entity) {
    return this.cache.getRecordMap(entity);
  }

  createQuery(entity) {
    return createRecordQuery(this.manager, entity, this.orgId);
  }

  /** Keeps a record that is already held, which may have unsaved changes. */
  addLoaded(entity, records) {
    const recordMap = this.getRecordMap(entity);
    for (const record of records) if (!recordMap.has(record.id)) recordMap.set(record.id, record);
  }

  /** Runs `lookups` (see recordLookups.js) in one statement, skipping null and repeated values. */
  async loadAll(lookups) {
    const missingLookups = [];
    for (const [key, sameLookups] of groupBy(lookups, getLookupKey)) {
      const loadedValues = this.cache.getLoadedValues(key);
      const missingValues = new Set();
      for (const { values } of sameLookups)
        for (const value of values) if (value && !loadedValues.has(value)) missingValues.add(value);
      if (missingValues.size > 0)
        missingLookups.push({ ...sameLookups[0], values: [...missingValues], loadedValues });
    }
    if (missingLookups.length === 0) return;
    const recordLists = await selectRecords(this.manager, this.orgId, missingLookups);
    missingLookups.forEach(({ entity, values, loadedValues }, index) => {
      this.addLoaded(entity, recordLists[index]);
      for (const value of values) loadedValues.add(value);
    });
  }

  /** Loads the records whose `property` is one of `values`. */
  loadBy(entity, property, values) {
    return this.loadAll([{ entity, property, values }]);
  }

  /** Loads records by id, and returns those that exist, deleted ones included. */
  async load(entity, ids) {
    const recordMap = this.getRecordMap(entity);
    const distinctIds = [...new Set(ids)];
    const missingIds = distinctIds.filter((id) => id && !recordMap.has(id));
    if (missingIds.length > 0) await this.loadBy(entity, "id", missingIds);
    return distinctIds.map((id) => recordMap.get(id)).filter(Boolean);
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
