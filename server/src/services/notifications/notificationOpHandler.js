import { z } from "zod";
import { createNotFoundError } from "../../errors.js";

export default {
  entity: "notification",
  allowsContractor: true,
  payloadSchema: z.object({ read: z.boolean() }),
  load: (batch, ops) =>
    batch.load(
      "notification",
      ops.map((op) => op.recordId),
    ),
  applyUpsert(batch, op) {
    if (batch.get("notification", op.recordId)?.membershipId !== batch.membership.id)
      throw createNotFoundError("notification", op.recordId);
    batch.update("notification", op.recordId, op.payload);
  },
};
