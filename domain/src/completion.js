import {
  getEntryKey,
  indexResults,
  listChecklistEntries,
  listCurrentResults,
  listSectionInstances,
} from "./checklist.js";
import { groupBy } from "./collections.js";
import { evaluateMeasurement } from "./measurement.js";
import { parseOwnerRef } from "./ownerRef.js";

/** Returns the reason that one entry blocks completion, or null. */
export function getEntryBlocker({ item, itemResult, hasDefect, hasPhoto }) {
  const result = itemResult?.result;
  if (!result) return "unanswered";
  const hasNote = Boolean(itemResult.note?.trim());
  if (result === "fail" && !hasDefect && !hasNote) return "failure_unexplained";
  if (item.photoRequired && result !== "na" && !hasPhoto) return "photo_required";
  if (item.measurement && result === "pass") {
    const { status } = evaluateMeasurement(item.measurement, itemResult.measuredValue);
    if (status === "invalid" || (status === "empty" && !item.measurement.optional))
      return "reading_required";
    if (status === "outside" && !item.measurement.guidanceOnly && !hasNote)
      return "override_unexplained";
  }
  return null;
}

/** The repeatable sections that still need an instance. A re-inspection's entries are fixed. */
export function listEmptySections(template, inspection) {
  if (inspection.includedEntryKeys) return [];
  return template.sections.filter(
    (section) => section.repeatable && listSectionInstances(inspection, section).length === 0,
  );
}

/**
 * Returns `{ reason, key }` for each entry that blocks completion, in checklist order, followed by
 * `{ reason: "instance_required", sectionId }` for each repeatable section without an instance.
 * `defects` and `photos` are those of the inspection.
 */
export function listCompletionBlockers({ template, inspection, defects, photos }) {
  const resultsByKey = indexResults(inspection);
  const keysWithDefect = new Set(defects.map(getEntryKey));
  const keysWithPhoto = new Set(photos.map((photo) => getEntryKey(parseOwnerRef(photo.ownerRef))));
  const entryBlockers = listChecklistEntries(template, inspection).flatMap(({ key, item }) => {
    const reason = getEntryBlocker({
      item,
      itemResult: resultsByKey.get(key),
      hasDefect: keysWithDefect.has(key),
      hasPhoto: keysWithPhoto.has(key),
    });
    return reason ? [{ reason, key }] : [];
  });
  const sectionBlockers = listEmptySections(template, inspection).map((section) => ({
    reason: "instance_required",
    sectionId: section.id,
  }));
  return [...entryBlockers, ...sectionBlockers];
}

/** Returns the follow-ups of one inspection at any depth, each before its own follow-ups. */
export function listReinspections(inspectionId, inspections) {
  return inspections
    .filter(({ parentInspectionId }) => parentInspectionId === inspectionId)
    .flatMap((child) => [child, ...listReinspections(child.id, inspections)]);
}

/**
 * Returns the failed results that are not resolved. `defects` are those of the inspection;
 * `reinspections` come from listReinspections.
 */
export function listUnresolvedFailures({ inspection, defects, reinspections = [] }) {
  const defectsByKey = groupBy(defects, getEntryKey);
  const passedKeys = new Set(
    reinspections
      .filter((reinspection) => reinspection.status === "completed")
      .flatMap((reinspection) => reinspection.results.filter(({ result }) => result === "pass"))
      .map(getEntryKey),
  );
  return listCurrentResults(inspection).filter((itemResult) => {
    if (itemResult.result !== "fail") return false;
    const key = getEntryKey(itemResult);
    const areDefectsClosed = defectsByKey.get(key)?.every((defect) => defect.status === "closed");
    return !areDefectsClosed && !passedKeys.has(key);
  });
}

export function isAllNotApplicable(inspection) {
  return listCurrentResults(inspection).every(({ result }) => result === "na");
}

/** Returns the reason that the outcome cannot be satisfactory, or null. */
export function getSatisfactoryBlocker({ inspection, defects, reinspections }) {
  if (listUnresolvedFailures({ inspection, defects, reinspections }).length > 0)
    return "unresolved_failure";
  return isAllNotApplicable(inspection) ? "all_not_applicable" : null;
}
