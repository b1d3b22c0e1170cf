import { getReinspectionFields } from "@stringline/domain/checklist";
import { pickProperties } from "@stringline/domain/collections";
import { canBookInspection, canChangeBooking, isContractor } from "@stringline/domain/permissions";
import { ApiError, assertAllowed, createNotFoundError } from "../../errors.js";
import { assertFieldsUnchanged } from "../sync/immutableFields.js";
import { listChangedFields, mergeFields } from "../sync/mergeFields.js";
import { addConflict } from "../sync/conflicts.js";
import { findMembershipOfUser } from "../team/memberships.js";
import { requireTemplate } from "../templates/templateLookup.js";

const BOOKING_FIELDS = [
  "projectId",
  "siteId",
  "templateId",
  "inspectorId",
  "scheduledStart",
  "durationMin",
  "discipline",
  "recurrenceIntervalMonths",
];
/** What is inspected, which cannot change once work has been recorded. */
const SUBJECT_FIELDS = ["projectId", "siteId", "templateId"];
const FIELD_GROUPS = {
  scheduledStart: "slot",
  durationMin: "slot",
  projectId: "site",
  siteId: "site",
};

function assertSiteInProject(batch, { siteId, projectId }) {
  if (batch.require("site", siteId).projectId !== projectId)
    throw new ApiError("invalid_input", `site ${siteId} is not in project ${projectId}`);
}

function assertAssignable(batch, inspectorId) {
  const inspector = findMembershipOfUser(batch, inspectorId);
  if (!inspector || isContractor(inspector)) throw createNotFoundError("inspector", inspectorId);
}

function getInheritedFields(parentInspection, { siteId, templateId }) {
  if (parentInspection.siteId !== siteId || parentInspection.templateId !== templateId) {
    throw new ApiError(
      "invalid_input",
      "siteId and templateId must equal those of parentInspectionId",
    );
  }
  return getReinspectionFields(parentInspection);
}

/** Stages a scheduled inspection. The caller has checked permissions and references. */
export function createScheduledInspection(batch, properties) {
  return batch.create("inspection", {
    status: "scheduled",
    selfCheck: false,
    formerInspectorIds: [],
    reopenCount: 0,
    setupValues: {},
    sectionInstances: [],
    results: [],
    ...properties,
  });
}

export function bookInspection(batch, id, values) {
  const template = requireTemplate(batch, { templateId: values.templateId });
  const parentInspection =
    values.parentInspectionId && batch.require("inspection", values.parentInspectionId);
  const selfCheck = values.selfCheck ?? parentInspection?.selfCheck ?? template.selfCheck;
  assertAllowed(
    canBookInspection(batch.membership, {
      inspectorId: values.inspectorId,
      selfCheck,
      parentInspection,
    }),
    "schedule inspections",
  );
  assertSiteInProject(batch, values);
  assertAssignable(batch, values.inspectorId);
  createScheduledInspection(batch, {
    id,
    selfCheck,
    templateName: template.name,
    discipline: parentInspection?.discipline ?? template.discipline,
    ...pickProperties(values, [...BOOKING_FIELDS, "parentInspectionId"]),
    ...(parentInspection && getInheritedFields(parentInspection, values)),
  });
}

export function changeBooking(batch, op) {
  const before = batch.get("inspection", op.recordId);
  assertFieldsUnchanged(before, op.payload, ["parentInspectionId", "selfCheck"]);
  const values = pickProperties(op.payload, BOOKING_FIELDS);
  const changedFields = listChangedFields(before, values);
  const isAllowed = canChangeBooking(batch.membership, before);
  if (changedFields.length === 0 && (!isAllowed || before.status === "completed")) return;
  assertAllowed(isAllowed, "change this booking");
  if (before.status === "completed") {
    addConflict(batch, op, { kind: "completed" });
    return;
  }
  if (before.templateVersion) assertFieldsUnchanged(before, values, SUBJECT_FIELDS);
  if (changedFields.includes("inspectorId")) {
    assertAllowed(
      canChangeBooking(batch.membership, { ...before, selfCheck: false }),
      "reassign inspections",
    );
    assertAssignable(batch, values.inspectorId);
  }

  const after = mergeFields(batch, op, { entity: "inspection", values, fieldGroups: FIELD_GROUPS });
  if (values.siteId || values.projectId) assertSiteInProject(batch, after);
  if (after.templateId !== before.templateId) {
    const template = requireTemplate(batch, after);
    batch.update("inspection", after.id, {
      templateName: template.name,
      discipline: values.discipline ?? template.discipline,
    });
  }
  if (after.inspectorId !== before.inspectorId) {
    batch.update("inspection", after.id, {
      formerInspectorIds: [...new Set([...before.formerInspectorIds, before.inspectorId])],
    });
  }
}
