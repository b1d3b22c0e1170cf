import { pickProperties } from "@stringline/domain/collections";
import { getSeverityDefaults } from "@stringline/domain/defectDates";
import { canTransitionDefect } from "@stringline/domain/defectRules";
import { DEFECT_STATUSES } from "@stringline/domain/enums";
import { createDefectOwnerRef, createEvidenceOwnerRef } from "@stringline/domain/ownerRef";
import { createDefectDefaults, createResultEdit } from "./runEdits";

const TRADES_BY_DISCIPLINE = { electrical: "Electrician", plumbing: "Plumber" };

/** Each `{ from, to }` between `status` and closed. */
function listClosingTransitions(status) {
  const statuses = DEFECT_STATUSES.slice(DEFECT_STATUSES.indexOf(status));
  return statuses.slice(1).map((to, index) => ({ from: statuses[index], to }));
}

/** The defect among an entry's `defects` that `membership` may take all the way to closed. */
export function findFixableDefect(defects, membership, inspection) {
  const canClose = (defect) =>
    listClosingTransitions(defect.status).every(({ from, to }) =>
      canTransitionDefect(
        { ...defect, ...pickProperties(inspection, ["inspectorId"]), status: from },
        to,
        membership,
      ),
    );
  return defects.find((defect) => defect.status !== "closed" && canClose(defect));
}

/**
 * Returns `{ edits, uploads }` that take a failed entry through `defect`, or a new one, to closed.
 * The result stays failed and keeps its first reading. `fix` is `{ comment, retestValue, photos }`,
 * and `failurePhotos` are drafts of the entry's own photos.
 */
export function createFixEdits({
  workspace,
  createPhotoEdits,
  runState,
  entry,
  defect,
  failurePhotos,
  fix,
}) {
  const defectId = defect?.id ?? workspace.createId();
  const edits = [];
  if (!defect) {
    const defaults = createDefectDefaults(runState, entry);
    const { priority } = getSeverityDefaults(defaults.severity, workspace.clock.now());
    const trade = defaults.trade || TRADES_BY_DISCIPLINE[defaults.discipline] || "Builder";
    edits.push({
      entity: "defect",
      recordId: defectId,
      isCreate: true,
      payload: { ...defaults, priority, trade },
    });
    edits.push(...createPhotoEdits(failurePhotos, createDefectOwnerRef(defectId)).edits);
  }
  const evidence = createPhotoEdits(fix.photos, createEvidenceOwnerRef(defectId));
  edits.push(...evidence.edits);
  const comments = { pending_review: fix.comment || null, closed: "Fixed on site." };
  for (const { from, to } of listClosingTransitions(defect?.status ?? "open")) {
    edits.push({
      entity: "defectTransition",
      recordId: defectId,
      payload: { from, to, comment: comments[to] ?? null },
    });
  }
  if (fix.retestValue)
    edits.push(createResultEdit(runState, entry, { retestValue: fix.retestValue }));
  return { edits, uploads: evidence.uploads };
}
