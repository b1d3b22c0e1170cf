import { groupBy } from "@stringline/domain/collections";
import { DAY_MS, OFFLINE_WINDOW_DAYS } from "@stringline/domain/limits";
import { hasPermission } from "@stringline/domain/permissions";
import { z } from "zod";
import { decodeCursor, encodeCursor, fieldSchemas } from "../../validation.js";
import {
  addCondition,
  getVisibility,
  listVisibleRecords,
  serializeRecords,
} from "../records/readRecords.js";
import { RecordSet } from "../records/RecordSet.js";
import { getRecordType, listFeedRecordTypes } from "../records/registry.js";
import { BUILT_IN_CATALOGUE_HASH, listBuiltInFeedEntries } from "../templates/builtInTemplates.js";

const PAGE_SIZE = 500;

// A round sends every record changed after `since`, one entity at a time. A record that changes
// during the round has a sequence above `roundStart`, so the next round sends it again.
const cursorSchema = z.object({
  scope: z.string(),
  catalogue: z.string(),
  since: z.int().min(0),
  round: z
    .object({
      roundStart: z.int().min(0),
      feedOrder: z.number(),
      lastSequence: z.int().min(0),
      lastId: fieldSchemas.id,
    })
    .optional(),
});

/** A cursor from another scope describes a cache that may hold records the member must not keep. */
function getScope({ syncCounter, membership }) {
  return [
    syncCounter.epoch,
    membership.id,
    membership.role,
    hasPermission(membership, "viewReports"),
  ].join(":");
}

/**
 * Returns the feed entries of `references`, each `{ entity, id }`. One that does not exist, or that
 * the member may not see, is reported as deleted only if the member may have held it.
 */
export async function readFeedEntries(recordSet, references) {
  const entries = [];
  for (const [entity, entityReferences] of groupBy(references, (reference) => reference.entity)) {
    if (getRecordType(entity)?.feedOrder === undefined) continue;
    const ids = [...new Set(entityReferences.map((reference) => reference.id))];
    const records = await listVisibleRecords(recordSet, entity, ids);
    entries.push(...(await createEntries(recordSet, entity, records)));
    if (records.length === ids.length) continue;
    const visibleIds = new Set(records.map((record) => record.id));
    const hiddenIds = ids.filter((id) => !visibleIds.has(id));
    const hiddenRecords = await createFeedQuery(recordSet, entity)
      .andWhere("record.id = ANY(:hiddenIds)", { hiddenIds })
      .getMany();
    entries.push(...hiddenRecords.map(({ id }) => createTombstone(entity, id)));
  }
  return entries;
}

function createTombstone(entity, id) {
  return { entity, id, deleted: true, data: null };
}

async function createEntries(recordSet, entity, records) {
  return (await serializeRecords(recordSet, entity, records)).map((data) => ({
    entity,
    id: data.id,
    deleted: false,
    data,
  }));
}

/** Selects the records that the member may see or formerly could, deleted ones included. */
function createFeedQuery(recordSet, entity) {
  const visibility = getVisibility(entity, recordSet.membership);
  const formerVisibility = getRecordType(entity).getFormerVisibility?.(recordSet.membership);
  if (!formerVisibility) return addCondition(recordSet.createQuery(entity), visibility);
  return addCondition(recordSet.createQuery(entity), {
    sql: `(${visibility.sql}) OR (${formerVisibility.sql})`,
    parameters: { ...visibility.parameters, ...formerVisibility.parameters },
  });
}

async function findChangedRecords(recordSet, recordType, { since, position, limit }) {
  const query = createFeedQuery(recordSet, recordType.entity);
  if (position)
    query.andWhere("(record.changeSequence, record.id) > (:lastSequence, :lastId)", position);
  else query.andWhere("record.changeSequence > :since", { since });
  if (since === 0) {
    const cutoff = new Date(
      recordSet.context.clock.now().getTime() - OFFLINE_WINDOW_DAYS * DAY_MS,
    ).toISOString();
    query.andWhere("NOT record.deleted");
    if (recordType.firstPullCondition)
      query.andWhere(`(${recordType.firstPullCondition})`, { cutoff });
  }
  return query.orderBy("record.changeSequence").addOrderBy("record.id").limit(limit).getMany();
}

async function createChangeEntries(recordSet, recordType, records) {
  const { entity } = recordType;
  recordSet.addLoaded(entity, records);
  const visibleRecords = recordType.getFormerVisibility?.(recordSet.membership)
    ? await listVisibleRecords(
        recordSet,
        entity,
        records.map((record) => record.id),
      )
    : records.filter((record) => !record.deleted);
  const visibleIds = new Set(visibleRecords.map((record) => record.id));
  const tombstones = records
    .filter(({ id }) => !visibleIds.has(id))
    .map(({ id }) => createTombstone(entity, id));
  return [...(await createEntries(recordSet, entity, visibleRecords)), ...tombstones];
}

/** Returns one page of a round, and the position from which it continues unless it has ended. */
async function readPage(context, since, round) {
  const recordSet = new RecordSet(context);
  const entries = [];
  for (const recordType of listFeedRecordTypes()) {
    const { entity, feedOrder, feedPageSize = PAGE_SIZE } = recordType;
    if (feedOrder < round?.feedOrder || getVisibility(entity, context.membership) === false)
      continue;
    const limit = Math.min(feedPageSize, PAGE_SIZE - entries.length);
    const records = await findChangedRecords(recordSet, recordType, {
      since,
      position: feedOrder === round?.feedOrder ? round : null,
      limit,
    });
    if (records.length > 0)
      entries.push(...(await createChangeEntries(recordSet, recordType, records)));
    if (records.length === limit) {
      return {
        entries,
        position: {
          feedOrder,
          lastSequence: records.at(-1).changeSequence,
          lastId: records.at(-1).id,
        },
      };
    }
  }
  return { entries };
}

export async function readFeed(context, encodedCursor) {
  const scope = getScope(context);
  const latestSequence = context.syncCounter.changeSequence;
  const received = encodedCursor ? decodeCursor(cursorSchema, encodedCursor) : null;
  const resetCache =
    received !== null && (received.scope !== scope || received.since > latestSequence);
  const { since, round, catalogue } = received && !resetCache ? received : { since: 0 };

  const isCurrent = !round && since === latestSequence;
  const { entries, position } = isCurrent ? { entries: [] } : await readPage(context, since, round);
  const builtInEntries =
    catalogue === BUILT_IN_CATALOGUE_HASH ? [] : listBuiltInFeedEntries(context.membership);
  const roundStart = round?.roundStart ?? latestSequence;
  const progress = position ? { since, round: { roundStart, ...position } } : { since: roundStart };
  return {
    cursor: encodeCursor({ scope, catalogue: BUILT_IN_CATALOGUE_HASH, ...progress }),
    hasMore: Boolean(position) || roundStart < latestSequence,
    resetCache,
    records: [...builtInEntries, ...entries],
  };
}
