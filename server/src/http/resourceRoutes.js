import { z } from "zod";
import { deriveUuid } from "../deriveUuid.js";
import { listRecords, readRecord } from "../services/records/readRecords.js";
import { applySingleOp } from "../services/sync/applyOps.js";
import { fieldSchemas } from "../validation.js";

const { id, instant } = fieldSchemas;

const pageQuerySchema = z.object({
  cursor: z.string().max(500).optional(),
  limit: z.coerce.number().int().min(1).max(200).default(50),
});

/** A retried create request replays its op, so it neither repeats its effect nor undoes a later edit. */
export function getCreationOpId({ user }, entity, body) {
  return deriveUuid(user.id, entity, JSON.stringify(body));
}

export function createListSchema(itemSchema) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** Describes a record in responses: its payload fields, its bookkeeping and `extraShape`. */
export function createRecordSchema(name, payloadSchema, extraShape = {}) {
  return payloadSchema
    .extend({
      id,
      orgId: id,
      createdByUserId: id.nullable(),
      createdAt: instant,
      updatedAt: instant,
      ...extraShape,
    })
    .meta({ id: name });
}

/**
 * Returns the usual routes of a record type, named in `actions`. Each write is a batch of one op.
 * `filterShape` holds the query parameters of the list, and `resolveFilters(context, query)` may
 * replace them with values that need a lookup. `readAccess` applies to list and read.
 */
export function createResourceRoutes({
  entity,
  path,
  payloadSchema,
  recordSchema,
  filterShape = {},
  resolveFilters = (context, query) => query,
  readAccess = "member",
  actions = ["list", "read", "create", "update", "delete"],
}) {
  const itemPath = `${path}/{id}`;
  async function upsertRecord(context, recordId, payload, opId) {
    await applySingleOp(context, { id: opId, entity, recordId, payload });
    return readRecord(context, entity, recordId);
  }
  const routesByAction = {
    list: {
      method: "get",
      path,
      summary: `List ${entity} records`,
      access: readAccess,
      query: pageQuerySchema.extend(z.object(filterShape).partial().shape),
      response: createListSchema(recordSchema),
      handle: async ({ context, query }) =>
        listRecords(context, entity, await resolveFilters(context, query)),
    },
    read: {
      method: "get",
      path: itemPath,
      summary: `Read one ${entity}`,
      access: readAccess,
      response: recordSchema,
      handle: ({ context, params }) => readRecord(context, entity, params.id),
    },
    create: {
      method: "post",
      path,
      summary: `Create one ${entity}`,
      status: 201,
      body: payloadSchema?.extend({ id }),
      response: recordSchema,
      handle({ context, body }) {
        const { id: recordId, ...payload } = body;
        return upsertRecord(context, recordId, payload, getCreationOpId(context, entity, body));
      },
    },
    update: {
      method: "patch",
      path: itemPath,
      summary: `Change one ${entity}`,
      body: payloadSchema?.partial(),
      response: recordSchema,
      async handle({ context, params, body }) {
        await readRecord(context, entity, params.id);
        return upsertRecord(context, params.id, body);
      },
    },
    delete: {
      method: "delete",
      path: itemPath,
      summary: `Delete one ${entity}`,
      handle: ({ context, params }) =>
        applySingleOp(context, { entity, recordId: params.id, op: "delete" }),
    },
  };
  return actions.map((action) => routesByAction[action]);
}
