import { createInspectionSchema } from "@stringline/domain/schemas/inspection";
import { z } from "zod";
import { parseInput } from "../../validation.js";
import { loadMedia } from "../media/mediaReferences.js";
import { loadTemplates } from "../templates/templateLookup.js";
import { bookInspection, changeBooking } from "./inspectionBooking.js";
import { changeStatus } from "./inspectionStatus.js";
import { recordSiteFields } from "./siteFields.js";

const inspectionSchema = createInspectionSchema(z);

/** Loads one generation of follow-ups per query. */
async function loadReinspections(batch, parentIds) {
  if (parentIds.length === 0) return;
  await batch.loadBy("inspection", "parentInspectionId", parentIds);
  const children = parentIds.flatMap((id) => batch.listBy("inspection", "parentInspectionId", id));
  await loadReinspections(
    batch,
    children.map(({ id }) => id),
  );
}

async function loadCompletionInputs(batch, ops, allOps) {
  const ids = ops.filter((op) => op.payload.status === "completed").map((op) => op.recordId);
  await batch.loadBy("attachment", "parentId", ids);
  // Defects and follow-ups matter only to a failed result, stored or in this batch.
  const failedIds = new Set(
    allOps.filter((op) => op.payload.result === "fail").map((op) => op.recordId),
  );
  const idsWithFailure = ids.filter(
    (id) =>
      failedIds.has(id) ||
      batch.get("inspection", id)?.results.some(({ result }) => result === "fail"),
  );
  await Promise.all([
    batch.loadBy("defect", "inspectionId", idsWithFailure),
    loadReinspections(batch, idsWithFailure),
  ]);
}

export default {
  entity: "inspection",
  payloadSchema: inspectionSchema.partial(),
  async load(batch, ops, allOps) {
    const payloads = ops.map((op) => op.payload);
    const inspections = await batch.load(
      "inspection",
      ops.flatMap((op) => [op.recordId, op.payload.parentInspectionId]),
    );
    const mergedInspections = ops.map((op) => ({
      ...batch.get("inspection", op.recordId),
      ...op.payload,
    }));
    const templateIdsByRecord = new Map(
      ops.filter((op) => op.payload.templateId).map((op) => [op.recordId, op.payload.templateId]),
    );
    const startedVersions = ops.map((op, index) => ({
      templateId: templateIdsByRecord.get(op.recordId),
      ...mergedInspections[index],
    }));
    await loadTemplates(batch, [...inspections, ...startedVersions]);
    // A template saved offline may have been superseded since, at a version that only its op knows.
    await batch.loadBy(
      "templateVersion",
      "templateId",
      startedVersions.filter((start) => start.templateSaveOpId).map((start) => start.templateId),
    );
    await batch.load(
      "site",
      mergedInspections
        .filter((inspection, index) => payloads[index].siteId || payloads[index].projectId)
        .map(({ siteId }) => siteId),
    );
    await batch.loadBy(
      "membership",
      "userId",
      payloads.map(({ inspectorId }) => inspectorId),
    );
    await loadMedia(
      batch,
      payloads.map(({ declaration }) => declaration?.signatureUrl),
    );
    await loadCompletionInputs(batch, ops, allOps);
  },
  applyUpsert(batch, op, appliedOps) {
    if (batch.get("inspection", op.recordId)) changeBooking(batch, op);
    else bookInspection(batch, op.recordId, parseInput(inspectionSchema, op.payload));
    recordSiteFields(batch, op);
    changeStatus(batch, op, appliedOps);
  },
};
