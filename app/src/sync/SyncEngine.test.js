import { createMemoryGateways } from "../../test/memoryGateways";
import {
  createOpResponse,
  createStatusError,
  EMPTY_FEED_PAGE,
  openWorkspace,
  storeRecords,
} from "../../test/openWorkspace";
import { AppError } from "../utils/Errors/AppError";

const INVALID = { code: "invalid_input" };

function createProjects(workspace, names) {
  return workspace.saveEdits(
    names.map((name) => ({ entity: "project", recordId: name, payload: { name }, isCreate: true })),
  );
}

function listQueued(workspace) {
  return workspace.opQueue.list().map((op) => [op.recordId, op.attempts, op.flag?.reason]);
}

function rejectOps(workspace, getError) {
  workspace.client.post.mockImplementation(async (url, { ops }) => createOpResponse(ops, getError));
}

afterEach(() => jest.useRealTimers());

describe("pushing", () => {
  test.each([
    ["no connection", new AppError("offline", "no response")],
    ["429", createStatusError(429)],
    ["401", createStatusError(401)],
    ["402", createStatusError(402)],
  ])("%s counts no attempt", async (name, error) => {
    const workspace = await openWorkspace();
    await createProjects(workspace, ["a"]);
    workspace.client.post.mockRejectedValue(error);
    await workspace.engine.sync();
    expect(listQueued(workspace)).toEqual([["a", 0, undefined]]);
  });

  test("a 200 from a captive portal counts as offline", async () => {
    const workspace = await openWorkspace();
    await createProjects(workspace, ["a"]);
    workspace.client.post.mockResolvedValue("<html>");
    await workspace.engine.sync();
    expect([workspace.engine.status.isReachable, workspace.countUnsentWork()]).toEqual([false, 1]);
  });

  test.each([
    [500, ["c", 1, undefined]],
    [413, ["c", 0, "rejected"]],
  ])("status %i halves the batch until only the op at fault waits", async (status, expectedOp) => {
    const workspace = await openWorkspace();
    await createProjects(workspace, [..."abcdefgh"]);
    workspace.client.post.mockImplementation(async (url, { ops }) => {
      if (ops.some((op) => op.recordId === "c")) throw createStatusError(status);
      return createOpResponse(ops);
    });
    await workspace.engine.sync();
    expect(listQueued(workspace)).toEqual([expectedOp]);
  });

  test("a server that fails every op does not receive each one in turn", async () => {
    const workspace = await openWorkspace();
    await createProjects(
      workspace,
      Array.from({ length: 100 }, (value, index) => `p${index}`),
    );
    workspace.client.post.mockRejectedValue(createStatusError(500));
    await workspace.engine.sync();
    expect(workspace.client.post.mock.calls.length).toBeLessThan(15);
  });

  test("an op is retried after 2, 4, 8, 16 and 32 s, then flagged", async () => {
    jest.useFakeTimers({ now: 0 });
    const workspace = await openWorkspace();
    await createProjects(workspace, ["a"]);
    const sentAtSeconds = [];
    workspace.client.post.mockImplementation(async () => {
      sentAtSeconds.push(Date.now() / 1000);
      throw createStatusError(503);
    });
    await workspace.engine.start();
    await jest.advanceTimersByTimeAsync(600_000);
    expect(sentAtSeconds).toEqual([0, 2, 6, 14, 30, 62]);
    expect(listQueued(workspace)).toEqual([["a", 6, "exhausted"]]);
  });

  test("backoff ends when the phone's clock is set back", async () => {
    jest.useFakeTimers();
    const workspace = await openWorkspace();
    await createProjects(workspace, ["a"]);
    workspace.client.post.mockRejectedValueOnce(createStatusError(503));
    await workspace.engine.sync();
    jest.setSystemTime(0);
    await workspace.engine.sync();
    expect(listQueued(workspace)).toEqual([]);
  });

  test("an edit is sent without a request to sync", async () => {
    jest.useFakeTimers();
    const workspace = await openWorkspace();
    await workspace.engine.start();
    await createProjects(workspace, ["a"]);
    await jest.advanceTimersByTimeAsync(1000);
    expect(listQueued(workspace)).toEqual([]);
  });

  test("an op whose write fails is withdrawn and never sent", async () => {
    const gateways = createMemoryGateways();
    const workspace = await openWorkspace(gateways);
    jest
      .spyOn(gateways.storage, "setEntries")
      .mockImplementationOnce(
        () => new Promise((resolve, reject) => setTimeout(reject, 0, new Error("disk full"))),
      );
    const [save] = await Promise.allSettled([
      createProjects(workspace, ["a"]),
      workspace.engine.sync(),
    ]);
    expect(save.reason.code).toBe("storage_failed");
    expect(workspace.view.getRecord("project", "a")).toBeUndefined();
    expect(workspace.client.post).not.toHaveBeenCalled();
  });
});

describe("a rejected op", () => {
  /** Project "a" is rejected, with an edit and a site that depend on it. */
  async function openWithRejectedProject() {
    const workspace = await openWorkspace();
    await createProjects(workspace, ["a"]);
    rejectOps(workspace, (op) => (op.payload.name === "a" ? INVALID : undefined));
    await workspace.engine.sync();
    await workspace.saveEdits([
      { entity: "site", recordId: "site", payload: { projectId: "a" }, isCreate: true },
    ]);
    return workspace;
  }

  test("holds back only its dependents", async () => {
    const workspace = await openWithRejectedProject();
    await createProjects(workspace, ["b"]);
    await workspace.engine.retry();
    expect(listQueued(workspace)).toEqual([
      ["a", 0, "rejected"],
      ["site", 0, undefined],
    ]);
  });

  test("is replaced by its correction, which releases its dependents", async () => {
    const workspace = await openWithRejectedProject();
    await workspace.updateRecord("project", "a", { name: "Corrected" });
    await workspace.engine.sync();
    expect(
      workspace.client.post.mock.calls
        .slice(1)
        .flatMap(([, { ops }]) => ops.map((op) => op.payload)),
    ).toEqual([{ name: "Corrected" }, { projectId: "a" }]);
  });

  test("is discarded without discarding another record that refers to it", async () => {
    const workspace = await openWithRejectedProject();
    await workspace.unsentWork.discardFlagged(workspace.unsentWork.getSummary().items);
    expect(workspace.opQueue.list()).toMatchObject([{ recordId: "site", dependsOn: [] }]);
  });
});

describe("pulling", () => {
  const createEntry = (id) => ({ entity: "project", id, deleted: false, data: { id } });

  async function openWithCachedProjects() {
    const workspace = await openWorkspace();
    await storeRecords(workspace, "project", [{ id: "kept" }, { id: "hidden" }]);
    await workspace.saveSyncState({ cursor: "old" });
    return workspace;
  }

  test("resetCache removes the records not received, and keeps the queue", async () => {
    const workspace = await openWithCachedProjects();
    await createProjects(workspace, ["unsent"]);
    workspace.client.post.mockRejectedValue(createStatusError(402));
    workspace.client.get
      .mockResolvedValueOnce({ ...EMPTY_FEED_PAGE, resetCache: true, hasMore: true })
      .mockResolvedValueOnce({ ...EMPTY_FEED_PAGE, records: [createEntry("kept")] });
    await workspace.engine.sync();
    expect(workspace.view.listRecords("project").map(({ id }) => id)).toEqual(["kept", "unsent"]);
  });

  test("an interrupted reset removes nothing and keeps the old cursor", async () => {
    const workspace = await openWithCachedProjects();
    workspace.client.get
      .mockResolvedValueOnce({ ...EMPTY_FEED_PAGE, resetCache: true, hasMore: true })
      .mockRejectedValueOnce(createStatusError(503));
    await workspace.engine.sync();
    expect([workspace.syncState.cursor, workspace.cache.listIds("project")]).toEqual([
      "old",
      ["kept", "hidden"],
    ]);
  });

  test("a cursor that the server cannot read starts the feed again", async () => {
    const workspace = await openWithCachedProjects();
    workspace.client.get
      .mockRejectedValueOnce(createStatusError(400, "invalid_input"))
      .mockResolvedValueOnce({ ...EMPTY_FEED_PAGE, records: [createEntry("kept")] });
    await workspace.engine.sync();
    expect([workspace.syncState.cursor, workspace.cache.listIds("project")]).toEqual([
      "cursor",
      ["kept"],
    ]);
  });

  test("a stopped engine does not refill the cleared cache", async () => {
    const workspace = await openWithCachedProjects();
    workspace.client.get.mockResolvedValue({ ...EMPTY_FEED_PAGE, records: [createEntry("kept")] });
    await workspace.engine.stop();
    await workspace.clearCache();
    await workspace.engine.sync();
    expect(await workspace.cache.listReferences()).toEqual([]);
  });
});

test("failure case 12: 5,000 queued ops load in order after a restart, in small values", async () => {
  const gateways = createMemoryGateways();
  const workspace = await openWorkspace(gateways);
  const edits = Array.from({ length: 5000 }, (value, index) => ({
    entity: "itemResult",
    recordId: "inspection",
    payload: { itemId: `item-${index}`, result: "pass" },
  }));
  await workspace.saveEdits([
    ...edits.slice(1),
    { entity: "inspection", recordId: "inspection", payload: { status: "completed" } },
  ]);

  const restartedWorkspace = await openWorkspace(gateways);
  const listIds = ({ opQueue }) => opQueue.list().map(({ id }) => id);
  expect(listIds(restartedWorkspace)).toHaveLength(5000);
  expect(listIds(restartedWorkspace)).toEqual(listIds(workspace));
  expect(
    Math.max(...[...gateways.storage.values.values()].map((value) => value.length)),
  ).toBeLessThan(300_000);
  await restartedWorkspace.engine.sync();
  expect(restartedWorkspace.client.post.mock.calls.map(([, { ops }]) => ops.length)).toEqual(
    Array(10).fill(500),
  );
});
