import { fetchFeedPage } from "../api/sync";
import { getRecordKey } from "../database/RecordCache";

/**
 * Reads the feed into the cache. The cursor is saved after each page's records. During a cache
 * reset it is saved only at the end, so that an interrupted reset starts again.
 */
export async function pullFeed(workspace) {
  const { client, cache } = workspace;
  let { cursor } = workspace.syncState;
  let receivedKeys = null;
  for (let hasMore = true; hasMore;) {
    const page = await fetchFeedPage(client, cursor);
    ({ cursor, hasMore } = page);
    if (page.resetCache) receivedKeys = new Set();
    for (const record of page.records) receivedKeys?.add(getRecordKey(record));
    await cache.store(page.records);
    if (hasMore && !receivedKeys) await workspace.saveSyncState({ cursor });
  }
  if (receivedKeys)
    await cache.remove(
      (await cache.listReferences()).filter(
        (reference) => !receivedKeys.has(getRecordKey(reference)),
      ),
    );
  await workspace.saveSyncState({ cursor, lastSyncedAt: workspace.clock.now().toISOString() });
}
