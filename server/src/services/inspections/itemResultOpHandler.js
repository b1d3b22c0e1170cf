import { RESULT_FIELDS } from "@stringline/domain/checklist";
import { pickProperties } from "@stringline/domain/collections";
import { createItemResultSchema } from "@stringline/domain/schemas/inspection";
import { z } from "zod";
import { ApiError } from "../../errors.js";
import { addConflict } from "../sync/conflicts.js";
import { loadTemplates, requireTemplate } from "../templates/templateLookup.js";
import { assertMayRecord, noticeChangedBooking, noticeCompleted } from "./fieldWork.js";

const COPY_FIELDS = ["itemId", "instanceId", ...RESULT_FIELDS];

const sectionsByItemIdCache = new WeakMap();

function getResultValues({
  itemId,
  instanceId = null,
  result,
  note = "",
  measuredValue = null,
  retestValue = null,
}) {
  return { itemId, instanceId, result, note, measuredValue, retestValue };
}

function findSectionOfItem({ sections }, itemId) {
  if (!sectionsByItemIdCache.has(sections)) {
    sectionsByItemIdCache.set(
      sections,
      new Map(sections.flatMap((section) => section.items.map((item) => [item.id, section]))),
    );
  }
  return sectionsByItemIdCache.get(sections).get(itemId);
}

function assertEntryExists(batch, inspection, { itemId, instanceId }) {
  const section = findSectionOfItem(requireTemplate(batch, inspection), itemId);
  const hasInstance = () =>
    inspection.sectionInstances.some(
      ({ id, sectionId }) => id === instanceId && sectionId === section.id,
    );
  if (!section || (section.repeatable ? !hasInstance() : instanceId !== null)) {
    throw new ApiError(
      "unknown_item",
      `itemId ${itemId} with instanceId ${instanceId} is not in inspection ${inspection.id}`,
    );
  }
}

/** Raises the notice, and returns true if the arriving copy is the field copy. */
function resolveConflict(batch, op, inspection, stored, values) {
  const storedCopy = { userId: stored.userId, values: pickProperties(stored, COPY_FIELDS) };
  const arrivingCopy = { userId: batch.userId, values };
  const keepsStored =
    stored.userId === inspection.inspectorId && batch.userId !== inspection.inspectorId;
  const [kept, replaced] = keepsStored ? [storedCopy, arrivingCopy] : [arrivingCopy, storedCopy];
  addConflict(batch, op, { kind: "itemResult", kept, replaced });
  return !keepsStored;
}

export default {
  entity: "itemResult",
  payloadSchema: createItemResultSchema(z),
  getTarget: (batch, op) => ({ entity: "inspection", id: op.recordId }),
  async load(batch, ops) {
    await loadTemplates(
      batch,
      await batch.load(
        "inspection",
        ops.map((op) => op.recordId),
      ),
    );
  },
  applyUpsert(batch, op) {
    const inspection = batch.require("inspection", op.recordId);
    assertMayRecord(batch, inspection);
    if (!inspection.startedAt)
      throw new ApiError("inspection_not_started", `inspection ${inspection.id} has not started`);
    const values = getResultValues(op.payload);
    assertEntryExists(batch, inspection, values);

    const { results } = inspection;
    const storedIndex = results.findIndex(
      ({ itemId, instanceId }) => itemId === values.itemId && instanceId === values.instanceId,
    );
    const stored = storedIndex === -1 ? undefined : results[storedIndex];
    if (stored && RESULT_FIELDS.every((field) => stored[field] === values[field])) return;
    if (inspection.status === "completed") {
      noticeCompleted(batch, op, inspection);
      return;
    }
    noticeChangedBooking(batch, op, inspection);
    const isConcurrent =
      stored && stored.version > (op.baseVersion ?? 0) && stored.deviceId !== op.deviceId;
    if (isConcurrent && !resolveConflict(batch, op, inspection, stored, values)) return;

    const itemResult = {
      ...values,
      id: stored?.id ?? op.id,
      version: (stored?.version ?? 0) + 1,
      userId: batch.userId,
      deviceId: op.deviceId,
      updatedAt: op.updatedAt,
    };
    batch.update("inspection", inspection.id, {
      results: stored ? results.with(storedIndex, itemResult) : [...results, itemResult],
    });
  },
};
