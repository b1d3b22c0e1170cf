import { Workspace } from "../src/sync/Workspace";
import { AppError } from "../src/utils/Errors/AppError";
import { createMemoryGateways } from "./memoryGateways";

export const EMPTY_FEED_PAGE = { cursor: "cursor", hasMore: false, resetCache: false, records: [] };

export function createStatusError(status, code = "http_error") {
  return new AppError(code, `request failed with status ${status}`, { status });
}

/** Answers POST /sync/ops, rejecting each op for which `getError` returns an error. */
export function createOpResponse(ops, getError = () => undefined) {
  return {
    records: [],
    results: ops.map((op) => ({
      id: op.id,
      error: getError(op),
      status: getError(op) ? "rejected" : "applied",
    })),
  };
}

/** Returns a Workspace whose engine is not started, over a mock client that accepts every op. */
export async function openWorkspace(gateways = createMemoryGateways()) {
  const client = {
    baseUrl: "https://api.example",
    headers: {},
    get: jest.fn(async () => EMPTY_FEED_PAGE),
    post: jest.fn(async (url, { ops }) => createOpResponse(ops)),
  };
  const workspace = await new Workspace({
    user: { id: "user", name: "Mei Chen" },
    orgId: "org",
    deviceId: "test",
    client,
    gateways,
  }).open();
  await Promise.all(["inspection", "defect"].map((entity) => workspace.cache.load(entity)));
  return workspace;
}

export function storeRecords(workspace, entity, records) {
  return workspace.cache.store(records.map((data) => ({ entity, id: data.id, data })));
}

/** Queues a photo whose bytes are `content`. Returns its upload. */
export async function addPhoto(workspace, ownerRef, content = "photo") {
  const upload = await workspace.media.saveFile(
    { bytes: new TextEncoder().encode(content) },
    "photo",
  );
  await workspace.createRecord("photo", { ownerRef, originalUrl: upload.url }, [
    { ...upload, ownerRef },
  ]);
  return upload;
}
