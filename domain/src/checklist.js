import { indexBy } from "./collections.js";

/** The fields of an item result that an op sends whole. */
export const RESULT_FIELDS = ["result", "note", "measuredValue", "retestValue"];

/** Identifies an item within one section instance. Accepts an entry, a result or a defect. */
export function getEntryKey({ itemId, instanceId }) {
  return instanceId ? `${itemId}:${instanceId}` : itemId;
}

export function indexResults(inspection) {
  return indexBy(inspection.results, getEntryKey);
}

export function listSectionInstances(inspection, section) {
  return inspection.sectionInstances.filter(
    (instance) => instance.sectionId === section.id && !instance.removed,
  );
}

/**
 * Expands a template into what one inspection must answer: an entry per item, and per instance in
 * a repeatable section. `number` is the item's 1-based position in the template, so it is the same
 * in every instance and in a re-inspection.
 */
export function listChecklistEntries(template, inspection) {
  const entries = [];
  let firstNumber = 1;
  for (const section of template.sections) {
    const instances = section.repeatable ? listSectionInstances(inspection, section) : [null];
    for (const instance of instances) {
      section.items.forEach((item, itemIndex) => {
        const identity = { itemId: item.id, instanceId: instance?.id ?? null };
        entries.push({
          ...identity,
          key: getEntryKey(identity),
          number: firstNumber + itemIndex,
          item,
          section,
          instance,
        });
      });
    }
    firstNumber += section.items.length;
  }
  if (!inspection.includedEntryKeys) return entries;
  const includedKeys = new Set(inspection.includedEntryKeys);
  return entries.filter((entry) => includedKeys.has(entry.key));
}

/** Pass `resultsByKey` to reuse an index across several counts. */
export function countResults(entries, inspection, resultsByKey = indexResults(inspection)) {
  const counts = { pass: 0, fail: 0, monitor: 0, na: 0, answered: 0, total: entries.length };
  for (const entry of entries) {
    const result = resultsByKey.get(entry.key)?.result;
    if (!result) continue;
    counts[result] += 1;
    counts.answered += 1;
  }
  return counts;
}

/** Excludes results left behind by a removed section instance. */
export function listCurrentResults(inspection) {
  const removedIds = new Set(
    inspection.sectionInstances
      .filter((instance) => instance.removed)
      .map((instance) => instance.id),
  );
  return inspection.results.filter((result) => !removedIds.has(result.instanceId));
}

export function needsFollowUp(itemResult) {
  return itemResult?.result === "fail" || itemResult?.result === "monitor";
}

/**
 * The fields that a follow-up inherits from the inspection that it re-inspects. With no failed or
 * monitored result it repeats the entries of its parent.
 */
export function getReinspectionFields(parentInspection) {
  const entryKeys = listCurrentResults(parentInspection).filter(needsFollowUp).map(getEntryKey);
  return {
    templateVersion: parentInspection.templateVersion,
    templateName: parentInspection.templateName,
    sectionInstances: parentInspection.sectionInstances,
    includedEntryKeys:
      entryKeys.length > 0 ? entryKeys : (parentInspection.includedEntryKeys ?? null),
  };
}

/** "Pass the rest" skips an item that deserves its own look or needs evidence. */
export function canPassInBulk(item) {
  return item.risk !== "high" && !item.photoRequired && !item.measurement;
}

/** A start carries a template version or startedAt; a reopen carries neither. */
export function isStartPayload({ status, templateVersion, templateSaveOpId, startedAt }) {
  return status === "in_progress" && Boolean(templateVersion || templateSaveOpId || startedAt);
}
