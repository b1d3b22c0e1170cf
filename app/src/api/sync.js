import { AppError } from "../utils/Errors/AppError";

/** The engine counts attempts itself, and a large batch or page needs longer on a weak signal. */
const SYNC_OPTIONS = { timeout: 30_000, retriesTimeout: false };

/** A captive portal answers 200 with HTML, and a cut connection can truncate the JSON. */
function assertSyncResponse(body) {
  if (!Array.isArray(body?.records))
    throw new AppError("offline", "response body has no records array");
  return body;
}

/** @param {{ deviceId: string, sentAt: string, ops: import("./schema").components["schemas"]["SyncOp"][] }} batch */
export async function postOps(client, batch) {
  return assertSyncResponse(await client.post("/sync/ops", batch, SYNC_OPTIONS));
}

export async function fetchFeedPage(client, cursor) {
  return assertSyncResponse(await client.get("/sync", { since: cursor }, SYNC_OPTIONS));
}
