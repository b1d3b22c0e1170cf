function getOrCreate(map, key, Collection) {
  if (!map.has(key)) map.set(key, new Collection());
  return map.get(key);
}

/** The records that one request or one write transaction holds, and the lookups that found them. */
export class RecordCache {
  #recordsByEntity = new Map();
  #valuesByLookup = new Map();

  /** Returns the records of `entity` by id. */
  getRecordMap(entity) {
    return getOrCreate(this.#recordsByEntity, entity, Map);
  }

  /** Returns the values for which the lookup `lookupKey` has run. */
  getLoadedValues(lookupKey) {
    return getOrCreate(this.#valuesByLookup, lookupKey, Set);
  }
}
