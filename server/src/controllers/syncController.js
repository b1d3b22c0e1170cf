import { MAX_BATCH_OPS } from "@stringline/domain/limits";
import { z } from "zod";
import { ApiError } from "../errors.js";
import { applyOps } from "../services/sync/applyOps.js";
import { readFeed } from "../services/sync/feed.js";
import { opSchema } from "../services/sync/parseOps.js";
import { fieldSchemas } from "../validation.js";

const feedEntrySchema = z
  .object({
    entity: z.string(),
    id: z.uuid(),
    deleted: z.boolean(),
    data: z.looseObject({}).nullable(),
  })
  .meta({ id: "FeedEntry" });

const opResultSchema = z.object({
  id: z.string().nullable(),
  status: z.enum(["applied", "conflict", "rejected"]),
  error: z.object({ code: z.string(), message: z.string(), details: z.unknown() }).optional(),
});

// Documented as an op but accepted as anything, so that a malformed op is rejected on its own.
const uncheckedOpSchema = z.unknown().meta({
  id: "SyncOp",
  override: z.toJSONSchema(opSchema, { io: "input", target: "openapi-3.0" }),
});

export default [
  {
    method: "get",
    path: "/sync",
    summary: "Read the changes after a cursor",
    access: "anyMember",
    query: z.object({ since: z.string().max(1000).optional() }),
    response: z.object({
      cursor: z.string(),
      hasMore: z.boolean(),
      resetCache: z.boolean(),
      records: z.array(feedEntrySchema),
    }),
    handle: ({ context, query }) => readFeed(context, query.since),
  },
  {
    method: "post",
    path: "/sync/ops",
    summary: "Apply a batch of ops in order",
    access: "anyMember",
    body: z.object({
      deviceId: z.string().regex(/^[\x20-\x7e]{1,100}$/),
      sentAt: fieldSchemas.instant,
      ops: z.array(uncheckedOpSchema),
    }),
    validatesOwnText: true,
    response: z.object({ results: z.array(opResultSchema), records: z.array(feedEntrySchema) }),
    handle({ context, body }) {
      if (body.ops.length > MAX_BATCH_OPS)
        throw new ApiError(
          "too_large",
          `op count ${body.ops.length} exceeds MAX_BATCH_OPS ${MAX_BATCH_OPS}`,
        );
      return applyOps(context, body);
    },
  },
];
