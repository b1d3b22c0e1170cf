import { mergeById, pickProperties } from "@stringline/domain/collections";
import { MAX_SECTION_INSTANCES } from "@stringline/domain/schemas/inspection";
import { ApiError } from "../../errors.js";
import { referenceOwnMedia } from "../media/mediaReferences.js";
import { listChangedFields, mergeFields } from "../sync/mergeFields.js";
import {
  assertAssigneeNowOrFormerly,
  assertMayRecord,
  noticeChangedBooking,
  noticeCompleted,
} from "./fieldWork.js";

const SITE_FIELDS = [
  "gpsLat",
  "gpsLng",
  "gpsAccuracyM",
  "setupValues",
  "sectionInstances",
  "declaration",
];
const FIELD_GROUPS = { gpsLat: "coordinates", gpsLng: "coordinates", gpsAccuracyM: "coordinates" };

/** Coordinates without gpsAccuracyM were entered manually, so they clear an earlier accuracy. */
function parseCoordinateFields({ gpsLat, gpsLng, gpsAccuracyM = null }) {
  if (typeof gpsLat !== typeof gpsLng)
    throw new ApiError(
      "invalid_input",
      `gpsLat ${gpsLat} and gpsLng ${gpsLng} must be sent together`,
    );
  return gpsLat === undefined ? {} : { gpsLat, gpsLng, gpsAccuracyM };
}

function mergeInstances(inspection, changedInstances = []) {
  const instances = mergeById(inspection.sectionInstances, changedInstances);
  if (instances.length > MAX_SECTION_INSTANCES)
    throw new ApiError(
      "too_large",
      `instance count ${instances.length} exceeds MAX_SECTION_INSTANCES ${MAX_SECTION_INSTANCES}`,
    );
  return instances;
}

function acceptDeclaration(batch, op, inspection) {
  const { declaration } = op.payload;
  assertAssigneeNowOrFormerly(batch, inspection, "change the declaration of");
  if (!declaration) return null;
  referenceOwnMedia(batch, declaration.signatureUrl, { entity: "inspection", id: inspection.id });
  return {
    ...declaration,
    signedAt: op.correctInstant(declaration.signedAt),
    userId: batch.userId,
  };
}

/** Applies the fields that are recorded on site, as opposed to booked. */
export function recordSiteFields(batch, op) {
  const { payload } = op;
  if (SITE_FIELDS.every((field) => payload[field] === undefined)) return;
  const inspection = batch.get("inspection", op.recordId);
  assertMayRecord(batch, inspection);
  const values = { ...parseCoordinateFields(payload), ...pickProperties(payload, ["declaration"]) };
  const mergedValues = {
    sectionInstances: mergeInstances(inspection, payload.sectionInstances),
    setupValues: { ...inspection.setupValues, ...payload.setupValues },
  };
  if (inspection.status === "completed") {
    if (listChangedFields(inspection, { ...values, ...mergedValues }).length > 0)
      noticeCompleted(batch, op, inspection);
    return;
  }
  noticeChangedBooking(batch, op, inspection);
  if ("declaration" in values) values.declaration = acceptDeclaration(batch, op, inspection);
  batch.update("inspection", inspection.id, mergedValues);
  mergeFields(batch, op, { entity: "inspection", values, fieldGroups: FIELD_GROUPS });
}
