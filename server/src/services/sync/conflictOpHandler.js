import { createNotFoundError } from "../../errors.js";

/** Deleting a conflict notice dismisses it for the sender only. */
export default {
  entity: "conflict",
  allowsContractor: true,
  load: (batch, ops) =>
    batch.load(
      "conflict",
      ops.map((op) => op.recordId),
    ),
  applyDelete(batch, op) {
    const { userIds, dismissedUserIds } = batch.require("conflict", op.recordId);
    if (dismissedUserIds.includes(batch.userId)) return;
    if (!userIds.includes(batch.userId)) throw createNotFoundError("conflict", op.recordId);
    batch.update("conflict", op.recordId, {
      userIds: userIds.filter((userId) => userId !== batch.userId),
      dismissedUserIds: [...dismissedUserIds, batch.userId],
    });
  },
};
