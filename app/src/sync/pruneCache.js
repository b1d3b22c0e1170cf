import { DAY_MS } from "@stringline/domain/limits";
import { isUnfinished } from "@stringline/domain/scheduling";
import { getRecordKey } from "../database/RecordCache";

/** Longer than the 14 days of the feed's first pull, which pages take to be complete. */
const RETENTION_MS = 30 * DAY_MS;

/** For each entity that grows without limit, whether a record is finished. The list routes page the rest. */
const IS_FINISHED = {
  inspection: (inspection) => !isUnfinished(inspection),
  defect: ({ status }) => status === "closed",
  report: ({ state }) => state === "issued",
  notification: () => true,
  templateVersion: () => true,
};

/** Returns the ids of the records that `inspections` need offline. */
function collectNeededIds(inspections, templateVersions) {
  const startedVersions = new Set(
    inspections.map(({ templateId, templateVersion }) => `${templateId}.${templateVersion}`),
  );
  return new Set([
    ...inspections.filter(isUnfinished).map(({ parentInspectionId }) => parentInspectionId),
    ...templateVersions
      .filter(({ templateId, version }) => startedVersions.has(`${templateId}.${version}`))
      .map(({ id }) => id),
  ]);
}

/**
 * Removes finished records that have not changed for 30 days, unless they have unsent edits, were
 * fetched since launch or are needed by a cached inspection. The feed sends one again if it changes.
 */
export function pruneCache({ cache, view, engine, clock, fetchedKeys }) {
  return engine.runExclusively(async () => {
    await Promise.all(Object.keys(IS_FINISHED).map((entity) => cache.load(entity)));
    const cutoff = new Date(clock.now().getTime() - RETENTION_MS).toISOString();
    const neededIds = collectNeededIds(
      view.listRecords("inspection"),
      view.listRecords("templateVersion"),
    );
    const isInUse = (reference) =>
      neededIds.has(reference.id) ||
      fetchedKeys.has(getRecordKey(reference)) ||
      view.listPendingOps(reference.id).length > 0;
    const references = Object.entries(IS_FINISHED).flatMap(([entity, isFinished]) =>
      view
        .listRecords(entity)
        .filter((record) => isFinished(record) && record.updatedAt < cutoff)
        .map(({ id }) => ({ entity, id })),
    );
    await cache.remove(references.filter((reference) => !isInUse(reference)));
  });
}
