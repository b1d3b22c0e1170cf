import { fetchFeedPage } from "../api/sync";
import { getRecordKey } from "../database/RecordCache";

/** A cursor that the server cannot read, as after an upgrade, is treated as a cache reset. */
async function fetchPage(client, cursor) {
  try {
    return await fetchFeedPage(client, cursor);
  } catch (error) {
    if (!cursor || error.code !== "invalid_input") throw error;
    return { ...(await fetchFeedPage(client, undefined)), resetCache: true };
  }
}

/**
 * Reads the feed into the cache, saving the cursor after each page's records. A feed that starts
 * from the beginning reports no deletions, so the records that it omits are removed at its end;
 * while there are any, the cursor is not saved, and an interrupted pull starts again.
 */
export async function pullFeed(workspace) {
  const { client, cache, clock, engine } = workspace;
  let { cursor } = workspace.syncState;
  let unconfirmedReferences = new Map();
  for (let hasMore = true; hasMore;) {
    const page = await fetchPage(client, cursor);
    if (engine.isStopped) return;
    if (page.resetCache || !cursor) {
      const references = await cache.listReferences();
      unconfirmedReferences = new Map(
        references.map((reference) => [getRecordKey(reference), reference]),
      );
    }
    ({ cursor, hasMore } = page);
    for (const record of page.records) unconfirmedReferences.delete(getRecordKey(record));
    await cache.store(page.records);
    if (hasMore && unconfirmedReferences.size === 0) await workspace.saveSyncState({ cursor });
  }
  await cache.remove([...unconfirmedReferences.values()]);
  await workspace.saveSyncState({ cursor, lastSyncedAt: clock.now().toISOString() });
}
