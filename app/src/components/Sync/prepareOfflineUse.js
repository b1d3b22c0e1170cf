import { DAY_MS, HOUR_MS, MEGABYTE, OFFLINE_WINDOW_DAYS } from "@stringline/domain/limits";
import { isUnfinished } from "@stringline/domain/scheduling";
import { findTemplateVersion } from "../../hooks/useTemplateVersion";
import { pruneCache } from "../../sync/pruneCache";
import { AppError } from "../../utils/Errors/AppError";
import { listPrefetchedUrls, prefetchDocuments } from "../Document/DocumentPrefetch";

/** For the files that the server has and that no coming visit needs. */
const MAX_SPARE_FILE_BYTES = 300 * MEGABYTE;
const PRUNE_INTERVAL_MS = HOUR_MS;

/** Runs `fetchResource` and returns whether it succeeded. The next preparation tries a failure again. */
async function tryFetch(fetchResource) {
  try {
    await fetchResource();
    return true;
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    return false;
  }
}

function listImageUrls({ photos, planPosition }) {
  const photoUrls = photos
    .filter(({ uploaded }) => uploaded)
    .map(({ annotatedUrl, originalUrl }) => annotatedUrl ?? originalUrl);
  return planPosition?.cropUrl ? [...photoUrls, planPosition.cropUrl] : photoUrls;
}

/** Fetches the checklist and the earlier inspection of `visit`. Returns whether both are here. */
function prepareVisit(workspace, visit) {
  const { view } = workspace;
  return tryFetch(async () => {
    if (!findTemplateVersion(view, visit)) await workspace.fetchTemplateVersion(visit);
    if (visit.parentInspectionId && !view.getRecord("inspection", visit.parentInspectionId))
      await workspace.fetchRecord("inspection", visit.parentInspectionId);
  });
}

/** A contractor's unclosed defects, or those of `inspections`. */
function listNeededDefects(view, inspections, isContractor) {
  const inspectionIds = new Set(inspections.map(({ id }) => id));
  return view
    .listRecords("defect")
    .filter(
      ({ status, inspectionId }) =>
        status !== "closed" && (isContractor || inspectionIds.has(inspectionId)),
    );
}

async function pruneWhenDue(workspace, keptUrls) {
  const nowMs = workspace.clock.now().getTime();
  if (Math.abs(nowMs - (workspace.syncState.prunedAtMs ?? 0)) < PRUNE_INTERVAL_MS) return;
  await workspace.media.evictFiles({ maxBytes: MAX_SPARE_FILE_BYTES, keptUrls });
  await pruneCache(workspace);
  await workspace.engine.runExclusively(() => workspace.saveSyncState({ prunedAtMs: nowMs }));
}

/**
 * Downloads what the member's next 14 days of visits need, or a contractor's defects, then prunes
 * the rest. Returns `{ until, visitCount, documentCount, defectCount, missingCount }`.
 */
export async function prepareOfflineUse(workspace, { isContractor }) {
  const { cache, view, media, user, clock } = workspace;
  await Promise.all(["inspection", "defect"].map((entity) => cache.load(entity)));
  const until = new Date(clock.now().getTime() + OFFLINE_WINDOW_DAYS * DAY_MS).toISOString();
  const visits = view
    .listRecords("inspection")
    .filter(
      (inspection) =>
        inspection.inspectorId === user.id &&
        isUnfinished(inspection) &&
        inspection.scheduledStart <= until,
    );

  let missingCount = 0;
  for (const visit of visits) if (!(await prepareVisit(workspace, visit))) missingCount += 1;
  const projectIds = visits.map(({ projectId }) => projectId);
  const { documentCount, readyCount } = await prefetchDocuments(workspace, projectIds);
  missingCount += documentCount - readyCount;

  const parentInspections = visits
    .map(({ parentInspectionId }) => view.getRecord("inspection", parentInspectionId))
    .filter(Boolean);
  const inspections = [...visits, ...parentInspections];
  const defects = listNeededDefects(view, inspections, isContractor);
  const imageUrls = [...new Set([...inspections, ...defects].flatMap(listImageUrls))];
  for (const url of imageUrls) if (!(await tryFetch(() => media.getUri(url)))) missingCount += 1;

  await pruneWhenDue(workspace, [...imageUrls, ...listPrefetchedUrls(workspace, projectIds)]);
  return {
    until,
    visitCount: visits.length,
    documentCount,
    defectCount: defects.length,
    missingCount,
  };
}
