import { getLatestVersion, listPlanPages } from "@stringline/domain/documents";

/** The latest uploaded version of each document of `projectIds`. The "document" cache must be loaded. */
function listPrefetchedVersions({ view }, projectIds) {
  const projectIdSet = new Set(projectIds);
  return view
    .listRecords("document")
    .filter(({ projectId }) => projectIdSet.has(projectId))
    .map(getLatestVersion)
    .filter(({ uploaded }) => uploaded);
}

function listVersionUrls(version) {
  return [
    ...listPlanPages(version).flatMap(({ url, thumbnailUrl }) => [url, thumbnailUrl]),
    version.fileUrl,
  ];
}

/** The media URLs that prefetchDocuments downloads, which the cache must not evict. */
export function listPrefetchedUrls(workspace, projectIds) {
  return listPrefetchedVersions(workspace, projectIds).flatMap(listVersionUrls);
}

/**
 * Downloads the documents of `projectIds` with their plan pages. A failure skips that document, and
 * the next call tries it again. Resolves with `{ documentCount, readyCount }`.
 */
export async function prefetchDocuments(workspace, projectIds) {
  await workspace.cache.load("document");
  const versions = listPrefetchedVersions(workspace, projectIds);
  let readyCount = 0;
  for (const version of versions) {
    try {
      for (const url of listVersionUrls(version)) await workspace.media.getUri(url);
      readyCount += 1;
    } catch (error) {
      if (!error.code) throw error;
    }
  }
  return { documentCount: versions.length, readyCount };
}
