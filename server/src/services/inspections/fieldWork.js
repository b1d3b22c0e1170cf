import { canRecordResults, isAssignedInspector } from "@stringline/domain/permissions";
import { deriveUuid } from "../../deriveUuid.js";
import { assertAllowed } from "../../errors.js";
import { addConflict } from "../sync/conflicts.js";

/** Rules for results, photos and readings recorded on site, which are never discarded. */

export function isFormerAssignee(batch, inspection) {
  return (
    inspection.inspectorId !== batch.userId && inspection.formerInspectorIds.includes(batch.userId)
  );
}

export function assertAssigneeNowOrFormerly(batch, inspection, action) {
  assertAllowed(
    isAssignedInspector(batch.membership, inspection) || isFormerAssignee(batch, inspection),
    `${action} inspection ${inspection.id}`,
  );
}

export function assertMayRecord(batch, inspection) {
  assertAllowed(
    canRecordResults(batch.membership, inspection) || isFormerAssignee(batch, inspection),
    `record work on inspection ${inspection.id}`,
  );
}

/** Raises one notice per user and inspection when it was cancelled or reassigned meanwhile. */
export function noticeChangedBooking(batch, op, inspection) {
  const isCancelled = inspection.status === "cancelled";
  if (!isCancelled && !isFormerAssignee(batch, inspection)) return;
  const kind = isCancelled ? "cancelled" : "reassigned";
  const changedByUserId =
    inspection.fieldVersions[isCancelled ? "cancellationReason" : "inspectorId"]?.userId;
  addConflict(batch, op, {
    id: deriveUuid(kind, inspection.id, batch.userId),
    kind,
    entity: "inspection",
    recordId: inspection.id,
    kept: {
      userId: changedByUserId,
      values: { status: inspection.status, inspectorId: inspection.inspectorId },
    },
    replaced: { userId: batch.userId, values: {} },
    otherUserIds: [inspection.inspectorId],
  });
}

/** The completion stands; the edit is preserved in the returned notice. */
export function noticeCompleted(batch, op, inspection) {
  return addConflict(batch, op, {
    kind: "completed",
    recordId: inspection.id,
    otherUserIds: [inspection.inspectorId],
  });
}
