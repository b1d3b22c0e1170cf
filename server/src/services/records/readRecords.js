import { isContractor } from "@stringline/domain/permissions";
import { z } from "zod";
import { createNotFoundError } from "../../errors.js";
import { decodeCursor, encodeCursor, fieldSchemas } from "../../validation.js";
import { RecordSet } from "./RecordSet.js";
import { getRecordType } from "./registry.js";

const pageCursorSchema = z.tuple([fieldSchemas.instant, fieldSchemas.id]);

/** Returns true, false, or `{ sql, parameters }` over the alias "record". */
export function getVisibility(entity, membership) {
  return getRecordType(entity).getVisibility?.(membership) ?? !isContractor(membership);
}

export function addCondition(query, condition) {
  if (condition === true) return query;
  return condition === false
    ? query.andWhere("false")
    : query.andWhere(`(${condition.sql})`, condition.parameters);
}

/** Returns a query over the records of `entity` that the member may see and that are not deleted. */
export function createVisibleQuery(recordSet, entity) {
  return addCondition(
    recordSet.createQuery(entity).andWhere("NOT record.deleted"),
    getVisibility(entity, recordSet.membership),
  );
}

export function omitBookkeeping({ changeSequence, deleted, fieldVersions, ...data }) {
  return data;
}

/** Returns the API form of `records`, loading their children in bulk. */
export async function serializeRecords(recordSet, entity, records) {
  const plainRecords = records.map(omitBookkeeping);
  const { serialize } = getRecordType(entity);
  return serialize && records.length > 0 ? serialize(recordSet, plainRecords) : plainRecords;
}

export async function listVisibleRecords(recordSet, entity, ids) {
  if (getVisibility(entity, recordSet.membership) === true) {
    return (await recordSet.load(entity, ids)).filter((record) => !record.deleted);
  }
  return createVisibleQuery(recordSet, entity).andWhere("record.id = ANY(:ids)", { ids }).getMany();
}

/** Returns the API form of one record, or throws not_found if the member may not see it. */
export async function readRecord(context, entity, id) {
  const recordSet = new RecordSet(context);
  const [data] = await serializeRecords(
    recordSet,
    entity,
    await listVisibleRecords(recordSet, entity, [id]),
  );
  if (!data) throw createNotFoundError(entity, id);
  return data;
}

/**
 * Returns `{ items, nextCursor }`, in descending order of the instant `sortProperty`. The record
 * type's `filters` maps a name in `filterValues` to a condition; any other name must equal the
 * property of that name.
 */
export async function listRecords(context, entity, { cursor, limit, ...filterValues }) {
  const { sortProperty = "createdAt", filters = {} } = getRecordType(entity);
  const recordSet = new RecordSet(context);
  const query = createVisibleQuery(recordSet, entity);
  applyFilters(query, filters, filterValues, context);
  if (cursor) {
    const [sortValue, lastId] = decodeCursor(pageCursorSchema, cursor);
    query.andWhere(`(record.${sortProperty}, record.id) < (:sortValue, :lastId)`, {
      sortValue,
      lastId,
    });
  }
  const records = await query
    .orderBy(`record.${sortProperty}`, "DESC")
    .addOrderBy("record.id", "DESC")
    .limit(limit + 1)
    .getMany();
  const page = records.slice(0, limit);
  return {
    items: await serializeRecords(recordSet, entity, page),
    nextCursor:
      records.length > limit ? encodeCursor([page.at(-1)[sortProperty], page.at(-1).id]) : null,
  };
}

/** The names in `filterValues` come from a route's query schema, never from the client. */
export function applyFilters(query, filters, filterValues, context) {
  for (const [name, value] of Object.entries(filterValues)) {
    if (value === undefined) continue;
    addCondition(
      query,
      filters[name]?.(value, context) ?? {
        sql: `record.${name} = :${name}`,
        parameters: { [name]: value },
      },
    );
  }
}
