import { createAssignmentEntry, createInitialHistory } from "@stringline/domain/defectRules";
import { isContractor, isManager } from "@stringline/domain/permissions";
import { createDefectSchema } from "@stringline/domain/schemas/defect";
import { z } from "zod";
import { ApiError, assertAllowed, createNotFoundError } from "../../errors.js";
import { parseInput } from "../../validation.js";
import { assertDefectNotReported, loadReportedDefects } from "../reports/reportedDefects.js";
import { assertFieldsUnchanged } from "../sync/immutableFields.js";
import { mergeFields } from "../sync/mergeFields.js";
import { createHistoryEvent, findWritableDefect } from "./defectAccess.js";
import { createSearchProperties } from "./defectSearch.js";

export const defectSchema = createDefectSchema(z).extend({
  status: z.never("status changes through defectTransition").optional(),
});

function requireContractor(batch, membershipId) {
  const contractor = batch.require("membership", membershipId);
  if (!isContractor(contractor) || contractor.removedAt)
    throw createNotFoundError("contractor", membershipId);
  return contractor;
}

/** Records in the history that the defect's contractor changed from `previousContractorId`. */
function recordAssignment(batch, op, defect, previousContractorId) {
  const contractor =
    defect.contractorMembershipId && requireContractor(batch, defect.contractorMembershipId);
  const entry = createAssignmentEntry(defect, contractor, createHistoryEvent(batch, op));
  batch.update("defect", defect.id, {
    assignedByUserId: batch.userId,
    unemailedAssignmentAt: contractor && defect.status !== "closed" ? batch.now : null,
    formerContractorIds: [
      ...new Set([...defect.formerContractorIds, previousContractorId].filter(Boolean)),
    ],
    history: [...defect.history, entry],
  });
}

function createDefect(batch, op) {
  const values = parseInput(defectSchema, op.payload);
  const site = batch.require("site", values.siteId);
  const inspection = values.inspectionId && batch.require("inspection", values.inspectionId);
  if (inspection && inspection.siteId !== site.id)
    throw new ApiError("invalid_input", `inspection ${inspection.id} is not at site ${site.id}`);
  if (values.itemId && !inspection)
    throw new ApiError("invalid_input", `itemId ${values.itemId} needs an inspectionId`);
  const sequenceNumber = batch.allocateSequenceNumber("defect");
  const defect = batch.create("defect", {
    id: op.recordId,
    sequenceNumber,
    ...createSearchProperties({ ...values, sequenceNumber }),
    projectId: site.projectId,
    description: "",
    discipline: inspection?.discipline ?? batch.membership.disciplines[0] ?? "building",
    status: "open",
    formerContractorIds: [],
    history: createInitialHistory(createHistoryEvent(batch, op)),
    createdAt: op.updatedAt,
    ...values,
  });
  if (defect.contractorMembershipId) recordAssignment(batch, op, defect, null);
}

function updateDefect(batch, op) {
  const before = findWritableDefect(batch, op);
  if (!before) return;
  assertFieldsUnchanged(before, op.payload, ["siteId", "inspectionId", "itemId", "instanceId"]);
  const after = mergeFields(batch, op, { entity: "defect", values: op.payload });
  const searchProperties = createSearchProperties(after);
  if (searchProperties.searchText !== after.searchText)
    batch.update("defect", after.id, searchProperties);
  if (after.contractorMembershipId === before.contractorMembershipId) return;
  assertAllowed(
    after.contractorMembershipId || isManager(batch.membership),
    "take a defect over from its contractor",
  );
  recordAssignment(batch, op, after, before.contractorMembershipId);
}

export default {
  entity: "defect",
  payloadSchema: defectSchema.partial(),
  async load(batch, ops) {
    const payloads = ops.map((op) => op.payload);
    await Promise.all([
      loadReportedDefects(batch, ops),
      batch.load(
        "defect",
        ops.map((op) => op.recordId),
      ),
      batch.load(
        "site",
        payloads.map(({ siteId }) => siteId),
      ),
      batch.load(
        "inspection",
        payloads.map(({ inspectionId }) => inspectionId),
      ),
      batch.load(
        "membership",
        payloads.map(({ contractorMembershipId }) => contractorMembershipId),
      ),
    ]);
  },
  applyUpsert(batch, op) {
    if (batch.get("defect", op.recordId)) updateDefect(batch, op);
    else createDefect(batch, op);
  },
  applyDelete(batch, op) {
    assertAllowed(isManager(batch.membership), "delete defects");
    if (!batch.get("defect", op.recordId)) throw createNotFoundError("defect", op.recordId);
    assertDefectNotReported(batch, op.recordId);
    batch.delete("defect", op.recordId);
  },
};
