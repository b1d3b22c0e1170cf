import { RESULT_FIELDS } from "@stringline/domain/checklist";
import { pickProperties } from "@stringline/domain/collections";
import { MAX_TITLE_LENGTH } from "@stringline/domain/limits";
import { formatLimit, formatReading } from "@stringline/domain/measurement";

/** A result is sent whole: `changes` over the values that the phone shows now. */
export function createResultEdit(runState, { key, itemId, instanceId }, changes) {
  const current = runState.resultsByKey.get(key) ?? {};
  return {
    entity: "itemResult",
    recordId: runState.inspection.id,
    baseVersion: current.version ?? 0,
    payload: {
      itemId,
      instanceId,
      result: null,
      note: "",
      ...pickProperties(current, RESULT_FIELDS),
      ...changes,
    },
  };
}

function describeReading({ measurement }, measuredValue) {
  if (!measurement || !measuredValue) return null;
  const limit = formatLimit(measurement);
  return `Reading: ${formatReading(measurement, measuredValue)}${limit ? ` (limit: ${limit})` : ""}.`;
}

/** The defect payload that a failed entry suggests. Each risk level is also a severity. */
export function createDefectDefaults(runState, entry) {
  const { inspection } = runState;
  const { item, itemId, instanceId, instance } = entry;
  const { note, measuredValue } = runState.getEntryState(entry);
  return {
    siteId: inspection.siteId,
    inspectionId: inspection.id,
    discipline: inspection.discipline,
    itemId,
    instanceId,
    title: (item.suggestedDefect?.title || item.text).slice(0, MAX_TITLE_LENGTH),
    description: [note.trim(), describeReading(item, measuredValue)].filter(Boolean).join("\n"),
    codeRef: item.codeRef ?? null,
    severity: item.risk,
    trade: item.suggestedDefect?.trade ?? "",
    locationDescription: instance?.name ?? null,
  };
}
