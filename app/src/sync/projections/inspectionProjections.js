import { getEntryKey, getReinspectionFields } from "@stringline/domain/checklist";
import { mergeById, omitProperties, upsertBy } from "@stringline/domain/collections";
import { isRejected } from "../opStates";
import { createMergeProjection } from "./mergePayload";

const COMPLETION_FIELDS = ["status", "completedAt", "outcome", "declaration"];

const mergeInspection = createMergeProjection(({ payload }, { getRecord }) => {
  const template = getRecord("template", payload.templateId);
  const parentInspection =
    payload.parentInspectionId && getRecord("inspection", payload.parentInspectionId);
  return {
    status: "scheduled",
    templateName: template?.name,
    discipline: template?.discipline,
    selfCheck: template?.selfCheck ?? false,
    setupValues: {},
    sectionInstances: [],
    results: [],
    photos: [],
    voiceNotes: [],
    ...(parentInspection && getReinspectionFields(parentInspection)),
  };
});

function projectInspection(inspection, op, context) {
  // A rejected completion reopens the run; `completionError` carries the reason.
  const isRejectedCompletion = isRejected(op) && op.payload.status === "completed";
  const payload = isRejectedCompletion
    ? { ...omitProperties(op.payload, COMPLETION_FIELDS), completionError: op.flag.error }
    : { ...op.payload };
  if (inspection) {
    if (payload.sectionInstances)
      payload.sectionInstances = mergeById(inspection.sectionInstances, payload.sectionInstances);
    if (payload.setupValues)
      payload.setupValues = { ...inspection.setupValues, ...payload.setupValues };
    if (payload.templateId)
      payload.templateName = context.getRecord("template", payload.templateId)?.name;
    if (payload.status === "in_progress")
      Object.assign(payload, { completedAt: null, outcome: null, declaration: null });
  }
  return mergeInspection(inspection, { ...op, payload }, context);
}

function projectItemResult(inspection, op) {
  return (
    inspection && { ...inspection, results: upsertBy(inspection.results, op.payload, getEntryKey) }
  );
}

export const inspectionProjections = {
  inspection: projectInspection,
  itemResult: projectItemResult,
};
