import {
  appendComment,
  appendTransition,
  createAssignmentEntry,
  createInitialHistory,
} from "@stringline/domain/defectRules";
import { isRejected } from "../opStates";
import { createMergeProjection } from "./mergePayload";

function createHistoryEvent(op, { userId, userName }) {
  return { id: op.id, byUserId: userId, byName: userName, at: op.updatedAt };
}

function isInHistory(defect, { id }) {
  return defect.history.some((entry) => entry.id === id);
}

const mergeDefect = createMergeProjection((op, context) => ({
  sequenceNumber: null,
  projectId: context.getRecord("site", op.payload.siteId)?.projectId,
  status: "open",
  description: "",
  history: createInitialHistory(createHistoryEvent(op, context)),
  photos: [],
  voiceNotes: [],
  evidencePhotoIds: [],
}));

function projectDefect(record, op, context) {
  if (op.op === "delete" && isRejected(op)) return record;
  const defect = mergeDefect(record, op, context);
  const contractorId = defect?.contractorMembershipId ?? null;
  if (!defect || contractorId === (record?.contractorMembershipId ?? null)) return defect;
  const entry = createAssignmentEntry(
    defect,
    context.getRecord("membership", contractorId),
    createHistoryEvent(op, context),
  );
  return isInHistory(defect, entry) ? defect : { ...defect, history: [...defect.history, entry] };
}

function projectTransition(defect, op, context) {
  if (!defect || isRejected(op) || isInHistory(defect, op) || defect.status !== op.payload.from)
    return defect;
  return {
    ...defect,
    ...appendTransition(defect, op.payload.to, op.payload.comment, createHistoryEvent(op, context)),
  };
}

function projectComment(defect, op, context) {
  if (!defect || isInHistory(defect, op)) return defect;
  return {
    ...defect,
    ...appendComment(defect, op.payload.comment, createHistoryEvent(op, context)),
  };
}

export const defectProjections = {
  defect: projectDefect,
  defectTransition: projectTransition,
  defectComment: projectComment,
};
