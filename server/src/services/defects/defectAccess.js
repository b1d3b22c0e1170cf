import { isAssignedContractor } from "@stringline/domain/defectRules";
import { isContractor } from "@stringline/domain/permissions";
import { createNotFoundError } from "../../errors.js";
import { addConflict } from "../sync/conflicts.js";

export function wasAssignedContractor(membership, defect) {
  return (
    isAssignedContractor(membership, defect) || defect.formerContractorIds.includes(membership.id)
  );
}

/**
 * Returns the defect that `op` targets. Returns null, after preserving the op in a conflict notice,
 * if the defect was deleted or has moved to another contractor.
 */
export function findWritableDefect(batch, op) {
  const { membership } = batch;
  const defect = batch.get("defect", op.recordId);
  if (!defect || (isContractor(membership) && !wasAssignedContractor(membership, defect)))
    throw createNotFoundError("defect", op.recordId);
  if (defect.deleted) {
    addConflict(batch, op, { kind: "deleted" });
    return null;
  }
  if (isContractor(membership) && !isAssignedContractor(membership, defect)) {
    addConflict(batch, op, { kind: "reassigned", otherUserIds: [defect.assignedByUserId] });
    return null;
  }
  return defect;
}

/** The identity of the history entry that `op` causes. */
export function createHistoryEvent(batch, op) {
  return { id: op.id, byUserId: batch.userId, byName: batch.membership.name, at: op.updatedAt };
}
