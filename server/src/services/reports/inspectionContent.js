import {
  countResults,
  getEntryKey,
  indexResults,
  listChecklistEntries,
} from "@stringline/domain/checklist";
import { groupBy, pickProperties } from "@stringline/domain/collections";
import { listUnresolvedFailures } from "@stringline/domain/completion";
import { createItemOwnerRef } from "@stringline/domain/ownerRef";
import { requireTemplate } from "../templates/templateLookup.js";
import { describePerson, describePhoto, describeSite, getClosure } from "./contentParts.js";

const INSPECTION_PROPERTIES = [
  "id",
  "status",
  "outcome",
  "discipline",
  "selfCheck",
  "scheduledStart",
  "startedAt",
  "completedAt",
  "reopenCount",
  "gpsLat",
  "gpsLng",
  "gpsAccuracyM",
  "declaration",
];

function listSetupValues(fields = [], values = {}) {
  return fields
    .filter(({ id }) => values[id])
    .map(({ id, label, type }) => ({ label, type, value: values[id] }));
}

/** Returns `{ at, method }` for a failure that is known to be resolved. */
function getRectification(key, defects, reinspections) {
  if (defects.length > 0 && defects.every(({ status }) => status === "closed")) {
    const closedAts = defects.map((defect) => getClosure(defect).at);
    return { method: "defect", at: closedAts.sort().at(-1) };
  }
  const reinspection = reinspections.find(
    (candidate) =>
      candidate.status === "completed" && indexResults(candidate).get(key)?.result === "pass",
  );
  return { method: "reinspection", at: reinspection.completedAt };
}

/** Groups checklist entries by section and instance, in checklist order. */
function groupEntries(entries, describeEntry) {
  const groups = groupBy(entries, ({ section, instance }) => instance ?? section);
  return [...groups.values()].map((sectionEntries) => {
    const [{ section, instance }] = sectionEntries;
    return {
      sectionId: section.id,
      title: section.title,
      instanceLabel: section.instanceLabel ?? null,
      instanceName: instance?.name ?? null,
      setupValues: listSetupValues(section.setupFields, instance?.setupValues),
      entries: sectionEntries.map(describeEntry),
    };
  });
}

/**
 * `ruleInput` is `{ inspection, defects, reinspections }`; `photos` are those to print. With
 * `isSummary`, an entry that neither failed nor is monitored keeps only what a count needs.
 */
export function describeInspection(recordSet, ruleInput, { photos, isSummary }) {
  const { inspection, defects, reinspections } = ruleInput;
  const template = requireTemplate(recordSet, inspection);
  const entries = listChecklistEntries(template, inspection);
  const resultsByKey = indexResults(inspection);
  const defectsByKey = groupBy(defects, getEntryKey);
  const photosByOwner = groupBy(photos, (photo) => photo.ownerRef);
  const unresolvedKeys = new Set(listUnresolvedFailures(ruleInput).map(getEntryKey));

  function describeEntry(entry) {
    const { key, item } = entry;
    const {
      result = null,
      note = "",
      measuredValue = null,
      retestValue = null,
    } = resultsByKey.get(key) ?? {};
    if (isSummary && result !== "fail" && result !== "monitor")
      return { result, codeRef: item.codeRef ?? null };
    const entryDefects = defectsByKey.get(key) ?? [];
    return {
      number: entry.number,
      text: item.text,
      instanceName: entry.instance?.name ?? null,
      codeRef: item.codeRef ?? null,
      measurement: item.measurement ?? null,
      result,
      note,
      measuredValue,
      retestValue,
      defects: entryDefects.map((defect) => pickProperties(defect, ["sequenceNumber", "status"])),
      rectification:
        result === "fail" && !unresolvedKeys.has(key)
          ? getRectification(key, entryDefects, reinspections)
          : null,
      photos: (photosByOwner.get(createItemOwnerRef(inspection.id, entry)) ?? []).map((photo) =>
        describePhoto(recordSet, photo),
      ),
    };
  }

  return {
    ...pickProperties(inspection, INSPECTION_PROPERTIES),
    isReinspection: Boolean(inspection.parentInspectionId),
    template: pickProperties(template, ["name", "version", "nccEdition"]),
    site: describeSite(recordSet.get("site", inspection.siteId)),
    inspector: describePerson(recordSet, inspection.inspectorId),
    setupValues: listSetupValues(template.setupFields, inspection.setupValues),
    counts: countResults(entries, inspection),
    sections: groupEntries(entries, describeEntry),
  };
}
