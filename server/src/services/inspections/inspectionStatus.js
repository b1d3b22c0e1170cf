import { isStartPayload } from "@stringline/domain/checklist";
import {
  getSatisfactoryBlocker,
  listCompletionBlockers,
  listReinspections,
} from "@stringline/domain/completion";
import { canChangeBooking, isManager } from "@stringline/domain/permissions";
import { ApiError, assertAllowed } from "../../errors.js";
import { addConflict } from "../sync/conflicts.js";
import { mergeFields } from "../sync/mergeFields.js";
import { requireTemplate } from "../templates/templateLookup.js";
import {
  assertAssigneeNowOrFormerly,
  isFormerAssignee,
  noticeChangedBooking,
  noticeCompleted,
} from "./fieldWork.js";

function startInspection(batch, op, inspection, appliedOps) {
  assertAssigneeNowOrFormerly(batch, inspection, "start");
  noticeChangedBooking(batch, op, inspection);
  if (inspection.startedAt) return;
  const { templateSaveOpId, templateVersion, startedAt = op.updatedAt } = op.payload;
  if (templateSaveOpId && !appliedOps.has(templateSaveOpId)) {
    throw new ApiError(
      "dependency_pending",
      `templateSaveOpId ${templateSaveOpId} has not been applied`,
      { opId: templateSaveOpId },
    );
  }
  const template = requireTemplate(batch, {
    templateId: inspection.templateId,
    templateVersion:
      inspection.templateVersion ??
      appliedOps.get(templateSaveOpId)?.output?.version ??
      templateVersion,
  });
  batch.update("inspection", inspection.id, {
    status: inspection.status === "cancelled" ? "cancelled" : "in_progress",
    templateVersion: template.version,
    templateName: template.name,
    startedAt,
  });
}

function reopenInspection(batch, inspection) {
  assertAllowed(isManager(batch.membership), "reopen inspections");
  if (inspection.status === "cancelled")
    throw new ApiError("invalid_transition", "status cancelled cannot change to in_progress");
  if (inspection.status !== "completed") return;
  batch.update("inspection", inspection.id, {
    status: "in_progress",
    completedAt: null,
    outcome: null,
    declaration: null,
    reopenCount: inspection.reopenCount + 1,
  });
}

function decideOutcome(batch, inspection, defects, requestedOutcome) {
  const reinspections = listReinspections(inspection.id, batch.listAll("inspection"));
  const blocker = getSatisfactoryBlocker({ inspection, defects, reinspections });
  if (blocker && requestedOutcome === "satisfactory")
    throw new ApiError("outcome_blocked", `outcome satisfactory is refused: ${blocker}`, {
      reason: blocker,
    });
  return requestedOutcome ?? (blocker ? "not_satisfactory" : "satisfactory");
}

function completeInspection(batch, op, inspection) {
  assertAssigneeNowOrFormerly(batch, inspection, "complete");
  if (inspection.status === "scheduled")
    throw new ApiError("inspection_not_started", `inspection ${inspection.id} has not started`);
  if (inspection.status === "completed") {
    if (op.payload.outcome && op.payload.outcome !== inspection.outcome)
      noticeCompleted(batch, op, inspection);
    return;
  }
  if (inspection.status === "cancelled" || isFormerAssignee(batch, inspection)) {
    noticeChangedBooking(batch, op, inspection);
    return;
  }
  const template = requireTemplate(batch, inspection);
  const defects = batch.listBy("defect", "inspectionId", inspection.id);
  const photos = batch
    .listBy("attachment", "parentId", inspection.id)
    .filter(({ kind }) => kind === "photo");
  const blockers = listCompletionBlockers({ template, inspection, defects, photos });
  if (blockers.length > 0)
    throw new ApiError("completion_blocked", `${blockers.length} entries block completion`, {
      blockers,
    });
  batch.update("inspection", inspection.id, {
    status: "completed",
    // A declaration left by a former assignee does not vouch for this completion.
    declaration: inspection.declaration?.userId === batch.userId ? inspection.declaration : null,
    completedAt: op.payload.completedAt ?? op.updatedAt,
    outcome: template.hasOutcome
      ? decideOutcome(batch, inspection, defects, op.payload.outcome)
      : null,
  });
}

function cancelInspection(batch, op, inspection) {
  assertAllowed(canChangeBooking(batch.membership, inspection), "cancel inspections");
  if (inspection.status === "completed") {
    addConflict(batch, op, { kind: "completed" });
    return;
  }
  mergeFields(batch, op, {
    entity: "inspection",
    values: { cancellationReason: op.payload.cancellationReason ?? null },
  });
  batch.update("inspection", inspection.id, { status: "cancelled" });
}

/** Status follows its transitions, never updatedAt. */
export function changeStatus(batch, op, appliedOps) {
  const inspection = batch.get("inspection", op.recordId);
  const { status } = op.payload;
  if (status === "in_progress" && (isStartPayload(op.payload) || inspection.status === "scheduled"))
    startInspection(batch, op, inspection, appliedOps);
  else if (status === "in_progress") reopenInspection(batch, inspection);
  else if (status === "completed") completeInspection(batch, op, inspection);
  else if (status === "cancelled") cancelInspection(batch, op, inspection);
  else if (status === "scheduled" && inspection.status !== "scheduled") {
    throw new ApiError(
      "invalid_transition",
      `status ${inspection.status} cannot change to scheduled`,
    );
  }
}
