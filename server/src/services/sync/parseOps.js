import { MINUTE_MS } from "@stringline/domain/limits";
import { isContractor } from "@stringline/domain/permissions";
import { z } from "zod";
import { ApiError, assertAllowed } from "../../errors.js";
import { fieldSchemas, parseInput, parseStorableInput } from "../../validation.js";
import { getOpHandler } from "../records/registry.js";

const { id, instant } = fieldSchemas;
const MAX_DEPENDENCY_COUNT = 50_000;
const EVENT_TIME_FIELDS = ["startedAt", "completedAt", "takenAt"];

export const opSchema = z.compile(
  z.object({
    id,
    entity: z.string().regex(/^\w{1,64}$/),
    recordId: id,
    op: z.enum(["upsert", "delete"]),
    payload: z.unknown().optional(),
    updatedAt: instant,
    baseVersion: z.int32().min(0).nullish(),
    dependsOn: z.array(id).optional(),
  }),
);

/** Returns a function that moves a device's instant to the server's clock, and never past `now`. */
function createClockCorrection(sentAt, now) {
  const skewMs = now.getTime() - Date.parse(sentAt);
  const shiftMs = Math.abs(skewMs) > MINUTE_MS ? skewMs : 0;
  const nowInstant = now.toISOString();
  return (deviceInstant) => {
    if (shiftMs === 0) return deviceInstant < nowInstant ? deviceInstant : nowInstant;
    const shiftedMs = Date.parse(deviceInstant) + shiftMs;
    return new Date(Math.max(0, Math.min(shiftedMs, now.getTime()))).toISOString();
  };
}

function parseOp(rawOp, { membership, deviceId, correctInstant }) {
  if (rawOp?.dependsOn?.length > MAX_DEPENDENCY_COUNT)
    throw new ApiError(
      "too_large",
      `dependsOn length exceeds MAX_DEPENDENCY_COUNT ${MAX_DEPENDENCY_COUNT}`,
    );
  const op = parseInput(opSchema, rawOp);
  const handler = getOpHandler(op.entity);
  const apply = op.op === "delete" ? handler?.applyDelete : handler?.applyUpsert;
  if (!apply)
    throw new ApiError("invalid_input", `op ${op.op} is not supported for entity ${op.entity}`);
  assertAllowed(handler.allowsContractor || !isContractor(membership), `change ${op.entity}`);
  const payload = op.op === "delete" ? {} : parseStorableInput(handler.payloadSchema, op.payload);
  for (const field of EVENT_TIME_FIELDS)
    if (payload[field]) payload[field] = correctInstant(payload[field]);
  return {
    id: op.id,
    entity: op.entity,
    recordId: op.recordId,
    op: op.op,
    baseVersion: op.baseVersion,
    dependsOn: op.dependsOn,
    payload,
    updatedAt: correctInstant(op.updatedAt),
    deviceId,
    correctInstant,
    handler,
    apply,
    hasConflict: false,
  };
}

/** Returns each op parsed, or as `{ id, error }`, so that a malformed op does not stop the rest. */
export function parseOps({ membership, clock }, { deviceId, sentAt, ops }) {
  // Scoped to the user, so that one member cannot pass as another member's device.
  const source = {
    membership,
    deviceId: `${membership.userId}:${deviceId}`,
    correctInstant: createClockCorrection(sentAt, clock.now()),
  };
  return ops.map((rawOp) => {
    try {
      return parseOp(rawOp, source);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      return { id: typeof rawOp?.id === "string" ? rawOp.id : null, error };
    }
  });
}
