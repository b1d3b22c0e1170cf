import { getEntryKey, getReinspectionFields, isStartPayload } from "@stringline/domain/checklist";
import { mergeById, omitProperties, upsertBy } from "@stringline/domain/collections";
import { isRejected } from "../opStates";
import { createMergeProjection } from "./mergePayload";

const STATUS_FIELDS = ["status", "completedAt", "outcome", "declaration", "cancellationReason"];
const START_FIELDS = ["status", "startedAt", "templateVersion"];
const REOPENED_VALUES = { completedAt: null, outcome: null, declaration: null };

const mergeInspection = createMergeProjection(({ payload }, { getRecord }) => {
  const template = getRecord("template", payload.templateId);
  const parentInspection =
    payload.parentInspectionId && getRecord("inspection", payload.parentInspectionId);
  return {
    status: "scheduled",
    templateName: template?.name,
    discipline: (parentInspection ?? template)?.discipline,
    selfCheck: (parentInspection ?? template)?.selfCheck ?? false,
    setupValues: {},
    sectionInstances: [],
    results: [],
    photos: [],
    voiceNotes: [],
    ...(parentInspection && getReinspectionFields(parentInspection)),
  };
});

/** Returns the payload with its status fields as the server would apply them to `inspection`. */
function resolveStatusChange(inspection, op) {
  const { payload } = op;
  if (isStartPayload(payload)) {
    if (inspection.startedAt) return omitProperties(payload, START_FIELDS);
    return inspection.status === "cancelled" ? omitProperties(payload, ["status"]) : payload;
  }
  if (isRejected(op)) {
    // A rejected completion reopens the run; `completionError` carries the reason.
    const error = payload.status === "completed" && { completionError: op.flag.error };
    return { ...omitProperties(payload, STATUS_FIELDS), ...error };
  }
  return payload.status === "in_progress" ? { ...payload, ...REOPENED_VALUES } : payload;
}

function projectInspection(inspection, op, context) {
  if (!inspection) return mergeInspection(inspection, op, context);
  const payload = { ...resolveStatusChange(inspection, op) };
  if (payload.sectionInstances)
    payload.sectionInstances = mergeById(inspection.sectionInstances, payload.sectionInstances);
  if (payload.setupValues)
    payload.setupValues = { ...inspection.setupValues, ...payload.setupValues };
  if (payload.templateId)
    payload.templateName = context.getRecord("template", payload.templateId)?.name;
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
