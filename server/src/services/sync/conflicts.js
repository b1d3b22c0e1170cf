import { randomUUID } from "node:crypto";
import { isAssignedContractor } from "@stringline/domain/defectRules";
import { isContractor } from "@stringline/domain/permissions";
import { deriveUuid } from "../../deriveUuid.js";

/** A deleted defect leaves every phone, so its notice carries the title, except to a former contractor. */
function getRecordTitle(batch, recordId) {
  const defect = batch.get("defect", recordId);
  if (!defect?.deleted) return {};
  const { membership } = batch;
  return isContractor(membership) && !isAssignedContractor(membership, defect)
    ? {}
    : { recordTitle: defect.title };
}

/**
 * Finishes `op` with status "conflict" and a notice for the authors of both copies. `replaced`
 * defaults to the op's payload. Notices with the same `id` and recipients replace each other.
 */
export function addConflict(
  batch,
  op,
  {
    id,
    kind,
    entity = op.entity,
    recordId = op.recordId,
    kept = null,
    replaced,
    otherUserIds = [],
  },
) {
  const replacedCopy = replaced ?? { userId: batch.userId, values: op.payload };
  const userIds = [
    ...new Set([batch.userId, kept?.userId, replacedCopy.userId, ...otherUserIds].filter(Boolean)),
  ];
  op.hasConflict = true;
  return batch.create("conflict", {
    // A replacement that dropped a recipient would leave the old notice on their phone for good.
    id: id ? deriveUuid(id, ...userIds.toSorted()) : randomUUID(),
    kind,
    entity,
    recordId,
    kept,
    replaced: { ...replacedCopy, ...getRecordTitle(batch, recordId) },
    userIds,
    dismissedUserIds: [],
  });
}
