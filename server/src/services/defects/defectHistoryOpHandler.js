import {
  appendComment,
  appendTransition,
  listTransitions,
  validateDefectTransition,
} from "@stringline/domain/defectRules";
import { createEvidenceOwnerRef } from "@stringline/domain/ownerRef";
import { isContractor } from "@stringline/domain/permissions";
import {
  createDefectCommentSchema,
  createDefectTransitionSchema,
} from "@stringline/domain/schemas/defect";
import { z } from "zod";
import { ApiError } from "../../errors.js";
import { addConflict } from "../sync/conflicts.js";
import { findMembershipOfUser } from "../team/memberships.js";
import { createHistoryEvent, findWritableDefect } from "./defectAccess.js";

function getTarget(batch, op) {
  return { entity: "defect", id: op.recordId };
}

/** Adds what validateDefectTransition needs from other tables. */
function addTransitionInputs(batch, defect) {
  const evidence = batch
    .listBy("attachment", "ownerRef", createEvidenceOwnerRef(defect.id))
    .filter(({ kind }) => kind === "photo");
  return {
    ...defect,
    evidencePhotoIds: evidence.map(({ id }) => id),
    inspectorId: batch.get("inspection", defect.inspectionId)?.inspectorId,
  };
}

/** A conflict notice holds the losing comment, so it never goes to a contractor who did not write it. */
function getNoticeUserId(batch, transition) {
  const membership = transition && findMembershipOfUser(batch, transition.byUserId);
  return membership && !isContractor(membership) ? membership.userId : undefined;
}

const transitionHandler = {
  entity: "defectTransition",
  allowsContractor: true,
  payloadSchema: createDefectTransitionSchema(z),
  getTarget,
  async load(batch, ops) {
    const ids = ops.map((op) => op.recordId);
    const defects = await batch.load("defect", ids);
    await Promise.all([
      batch.load(
        "inspection",
        defects.map(({ inspectionId }) => inspectionId),
      ),
      batch.loadBy("attachment", "parentId", ids),
      batch.loadBy(
        "membership",
        "userId",
        defects.map((defect) => listTransitions(defect).at(-1)?.byUserId),
      ),
    ]);
  },
  applyUpsert(batch, op) {
    const storedDefect = findWritableDefect(batch, op);
    if (!storedDefect) return;
    const { from, to, comment, previousTransitionId } = op.payload;
    const latestTransition = listTransitions(storedDefect).at(-1);
    const isStale =
      from !== storedDefect.status ||
      (previousTransitionId !== undefined &&
        previousTransitionId !== (latestTransition?.id ?? null));
    if (isStale) {
      addConflict(batch, op, {
        kind: "transition",
        kept: {
          userId: getNoticeUserId(batch, latestTransition),
          values: { to: storedDefect.status },
        },
      });
      return;
    }
    const defect = addTransitionInputs(batch, storedDefect);
    const errorCode = validateDefectTransition(defect, to, batch.membership, comment);
    if (errorCode)
      throw new ApiError(errorCode, `transition from ${from} to ${to} is refused: ${errorCode}`);
    batch.update(
      "defect",
      defect.id,
      appendTransition(defect, to, comment, createHistoryEvent(batch, op)),
    );
  },
};

const commentHandler = {
  entity: "defectComment",
  allowsContractor: true,
  payloadSchema: createDefectCommentSchema(z),
  getTarget,
  load: (batch, ops) =>
    batch.load(
      "defect",
      ops.map((op) => op.recordId),
    ),
  applyUpsert(batch, op) {
    const defect = findWritableDefect(batch, op);
    if (defect)
      batch.update(
        "defect",
        defect.id,
        appendComment(defect, op.payload.comment, createHistoryEvent(batch, op)),
      );
  },
};

export default [transitionHandler, commentHandler];
