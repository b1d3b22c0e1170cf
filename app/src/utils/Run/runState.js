import { countResults, getEntryKey, indexResults } from "@stringline/domain/checklist";
import { groupBy } from "@stringline/domain/collections";
import { getEntryBlocker } from "@stringline/domain/completion";
import { parseOwnerRef } from "@stringline/domain/ownerRef";

const NO_RECORDS = [];
const statesByInspection = new WeakMap();

function groupAttachments(attachments) {
  return groupBy(attachments, ({ ownerRef }) => getEntryKey(parseOwnerRef(ownerRef)));
}

/** One inspection with its children indexed by entry key, so that each card reads its own in O(1). */
class RunState {
  constructor(inspection, allDefects) {
    this.inspection = inspection;
    this.allDefects = allDefects;
    this.defects = allDefects.filter((defect) => defect.inspectionId === inspection.id);
    this.resultsByKey = indexResults(inspection);
    this.photosByKey = groupAttachments(inspection.photos);
    this.voiceNotesByKey = groupAttachments(inspection.voiceNotes);
    this.defectsByKey = groupBy(this.defects, getEntryKey);
  }

  getResult({ key }) {
    return this.resultsByKey.get(key)?.result ?? null;
  }

  /** True when the entry has a defect and all of its defects are closed. */
  isFixed({ key }) {
    return this.defectsByKey.get(key)?.every(({ status }) => status === "closed") ?? false;
  }

  countResults(entries) {
    return countResults(entries, this.inspection, this.resultsByKey);
  }

  /** Leaves out server bookkeeping such as `version`, so that a sync alone changes nothing here. */
  getEntryState({ key, item }) {
    const itemResult = this.resultsByKey.get(key);
    const photos = this.photosByKey.get(key) ?? NO_RECORDS;
    const defects = this.defectsByKey.get(key) ?? NO_RECORDS;
    return {
      result: itemResult?.result ?? null,
      note: itemResult?.note ?? "",
      measuredValue: String(itemResult?.measuredValue ?? ""),
      retestValue: String(itemResult?.retestValue ?? ""),
      photos,
      voiceNotes: this.voiceNotesByKey.get(key) ?? NO_RECORDS,
      defects,
      blocker: getEntryBlocker({
        item,
        itemResult,
        hasDefect: defects.length > 0,
        hasPhoto: photos.length > 0,
      }),
    };
  }
}

/** Memoised until the inspection or a defect changes. Undefined if the phone lacks the inspection. */
export function getRunState(view, inspectionId) {
  const inspection = view.getRecord("inspection", inspectionId);
  if (!inspection) return undefined;
  const allDefects = view.listRecords("defect");
  if (statesByInspection.get(inspection)?.allDefects !== allDefects)
    statesByInspection.set(inspection, new RunState(inspection, allDefects));
  return statesByInspection.get(inspection);
}
