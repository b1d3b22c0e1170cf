/** The engine counts attempts itself, and a large batch or page needs longer on a weak signal. */
const SYNC_OPTIONS = { timeout: 30_000, retriesTimeout: false };

/** @param {{ deviceId: string, sentAt: string, ops: import("./schema").components["schemas"]["SyncOp"][] }} batch */
export function postOps(client, batch) {
  return client.post("/sync/ops", batch, SYNC_OPTIONS);
}

export function fetchFeedPage(client, cursor) {
  return client.get("/sync", { since: cursor }, SYNC_OPTIONS);
}
