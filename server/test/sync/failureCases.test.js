import { once } from "node:events";
import { readdir } from "node:fs/promises";
import { request as sendHttpRequest } from "node:http";
import { DAY_MS, MINUTE_MS } from "@stringline/domain/limits";
import { createDefectOwnerRef, createItemOwnerRef } from "@stringline/domain/ownerRef";
import { beforeAll, expect, test, vi } from "vitest";
import { drawSitePhoto } from "../../dev/sitePhotos.js";
import { createSystemContext, runWriteBatch } from "../../src/services/records/runWriteBatch.js";
import { readPreview } from "../reports/reportFixtures.js";
import { createUsers, createWorld, ITEM_IDS } from "../simulation/createWorld.js";
import { Device } from "../simulation/Device.js";
import { createPhotoBytes } from "../simulation/photoBytes.js";
import {
  createConnectionError,
  createErrorResponse,
  sendOverHttp,
} from "../simulation/transport.js";
import { setUpTestServer } from "../support/setUpTestServer.js";

// The app's real engine against the real server.

const server = setUpTestServer();
let users;

beforeAll(async () => {
  users = await createUsers(server);
});

const failConnection = () => Promise.reject(createConnectionError());

/** Returns a world, with the inspector's `device` on which the inspection has been started offline. */
async function startFieldWork() {
  const world = await createWorld(server, users);
  const device = await Device.create(world.members.inspector);
  await device.startInspection(world.inspectionId);
  const readInspection = () => world.members.owner.read(`/inspections/${world.inspectionId}`);
  const itemOwnerRef = createItemOwnerRef(world.inspectionId, { itemId: ITEM_IDS[0] });
  async function finishInspection() {
    for (const itemId of ITEM_IDS) await device.saveResult(world.inspectionId, itemId);
    await device.addPhoto(itemOwnerRef, createPhotoBytes("bracing"));
    await device.completeInspection(world.inspectionId);
  }
  return { ...world, ...world.members, device, readInspection, itemOwnerRef, finishInspection };
}

/** Sends the first half of a multipart body, and closes the connection once the server is storing it. */
async function sendHalfOfUpload({ url, headers, body }) {
  const encodedBody = new Response(body);
  const bytes = Buffer.from(await encodedBody.arrayBuffer());
  const request = sendHttpRequest(url, {
    method: "POST",
    headers: {
      ...headers,
      "Content-Type": encodedBody.headers.get("Content-Type"),
      "Content-Length": bytes.length,
    },
  });
  request.write(bytes.subarray(0, bytes.length / 2));
  await vi.waitFor(async () => expect(await listTemporaryFiles()).toHaveLength(1), 20_000);
  const [error] = await once(request.destroy(), "error");
  throw error;
}

function listTemporaryFiles() {
  return readdir(server.dependencies.mediaStore.temporaryDirectory);
}

test("failure case 2: an upload cut halfway stores nothing, and its retry gives identical bytes", async () => {
  const { device, itemOwnerRef, owner } = await startFieldWork();
  const bytes = await drawSitePhoto();
  const url = await device.addPhoto(itemOwnerRef, bytes);
  device.transport = (request) =>
    request.url.endsWith("/media") ? sendHalfOfUpload(request) : sendOverHttp(request);
  await device.sync();
  await owner.get(url).expect(404);
  await vi.waitFor(async () => expect(await listTemporaryFiles()).toEqual([]), 20_000);

  device.transport = sendOverHttp;
  await device.sync();
  expect((await owner.read(url)).equals(bytes)).toBe(true);
});

test("failure case 6: a lost response leaves one defect, one history entry and one email", async () => {
  const { device, siteId, owner, contractor } = await startFieldWork();
  const defectId = await device.createDefect({
    siteId,
    title: "Lost response",
    contractorMembershipId: contractor.membership.id,
  });
  device.transport = (request) => sendOverHttp(request).then(failConnection);
  await device.sync();
  await server.runJobs();
  device.transport = sendOverHttp;
  await device.sync();
  await server.runJobs();

  const defects = (await owner.pullRecords("defect")).filter(
    ({ title }) => title === "Lost response",
  );
  expect(defects.map(({ id }) => id)).toEqual([defectId]);
  expect(defects[0].history.map(({ type }) => type)).toEqual(["created", "assignment"]);
  expect(
    server.inbox
      .listMessagesTo(contractor.user.email)
      .filter(({ text }) => text.includes("Lost response")),
  ).toHaveLength(1);
});

test("failure case 7: a note edited while its op is in flight is stored as last typed", async () => {
  const { device, inspectionId, readInspection, owner } = await startFieldWork();
  await device.saveResult(inspectionId, ITEM_IDS[0], { note: "Straps" });
  device.transport = async (request) => {
    device.transport = sendOverHttp;
    await device.saveResult(inspectionId, ITEM_IDS[0], { note: "Straps missing at three studs" });
    return sendOverHttp(request);
  };
  await device.sync();
  expect((await readInspection()).results).toMatchObject([
    { note: "Straps missing at three studs" },
  ]);
  expect(await owner.pullRecords("conflict")).toEqual([]);
});

test.for([
  ["slow", "fast"],
  ["fast", "slow"],
])(
  "failure case 8: the later edit, from the slow clock, wins when %s syncs before %s",
  async (order) => {
    const { members } = await createWorld(server, users);
    const devices = {
      slow: await Device.create(members.inspector, { clockOffsetMs: -730 * DAY_MS }),
      fast: await Device.create(members.manager, { clockOffsetMs: DAY_MS }),
    };
    const [{ id }] = devices.fast.listRecords("defect");
    await devices.fast.saveEdit("defect", id, { title: "Earlier" });
    server.clock.advance(5 * MINUTE_MS);
    await devices.slow.saveEdit("defect", id, { title: "Later" });
    server.clock.advance(5 * MINUTE_MS);
    for (const name of order) await devices[name].sync();
    expect((await members.owner.read(`/defects/${id}`)).title).toBe("Later");
  },
);

test("failure case 13: waiting ops are hidden from a second user and resume for the first", async () => {
  const { device, siteId, inspector, manager, owner } = await startFieldWork();
  for (let index = 0; index < 7; index += 1)
    await device.createDefect({ siteId, title: "Waiting" });
  await device.workspace.engine.stop();
  await device.workspace.clearCache();
  const listWaiting = (defects) => defects.filter(({ title }) => title === "Waiting");

  await device.launch(manager);
  await device.retry();
  expect(device.workspace.countUnsentWork()).toBe(0);
  expect(
    listWaiting([...device.listRecords("defect"), ...(await owner.pullRecords("defect"))]),
  ).toEqual([]);

  await device.launch(inspector);
  expect(device.workspace.countUnsentWork()).toBe(8);
  await device.retry();
  expect(
    listWaiting(await owner.pullRecords("defect")).map((defect) => defect.createdByUserId),
  ).toEqual(Array(7).fill(inspector.user.id));
});

test("failure case 14: ops are flagged after 30 minutes of 503, and send at the next launch", async () => {
  const { device, readInspection } = await startFieldWork();
  const transport = vi.fn(async () => createErrorResponse(503));
  device.transport = transport;
  for (let minute = 0; minute < 30; minute += 1) {
    await device.sync();
    server.clock.advance(MINUTE_MS);
  }
  expect(transport.mock.calls.filter(([{ method }]) => method === "POST")).toHaveLength(6);
  expect(device.listUnsentEntries()).toMatchObject([{ flag: { reason: "exhausted" } }]);

  device.transport = sendOverHttp;
  await device.launch();
  await device.retry();
  expect((await readInspection()).status).toBe("in_progress");
});

test("failure case 16: version 1 completes and prints unchanged after version 2 deletes an item", async () => {
  const { device, owner, inspectionId, readInspection, finishInspection } = await startFieldWork();
  const { templateId } = device.getRecord("inspection", inspectionId);
  const { sections } = await owner.read(`/templates/${templateId}`);
  await owner.applyOps([
    owner.createOp(
      "template",
      templateId,
      { sections: [{ ...sections[0], items: sections[0].items.slice(1) }] },
      { baseVersion: 1 },
    ),
  ]);
  await finishInspection();
  await device.sync();

  const { status, templateVersion, results } = await readInspection();
  expect([status, templateVersion, results.map(({ itemId }) => itemId)]).toEqual([
    "completed",
    1,
    ITEM_IDS,
  ]);
  const cachedVersion = device.listRecords("templateVersion").find(({ version }) => version === 1);
  expect(cachedVersion.sections[0].items.map(({ id }) => id)).toEqual(ITEM_IDS);
  const report = { id: crypto.randomUUID(), type: "inspection", scope: { inspectionId } };
  await owner.post("/reports", report).expect(201);
  expect((await readPreview(owner, report.id)).text).toMatch(/bracing.*tie-down/);
});

test("failure case 18: work from day 30 of the trial waits on day 31, and sends once a plan is active", async () => {
  server.clock.advance(-29.5 * DAY_MS);
  const { device, owner, readInspection, finishInspection } = await startFieldWork();
  server.clock.reset();
  await finishInspection();
  const entries = device.listUnsentEntries();
  server.clock.advance(DAY_MS);
  await device.sync();
  expect(device.workspace.engine.status.error.code).toBe("plan_lapsed");
  expect(device.listUnsentEntries()).toEqual(entries);

  const context = await createSystemContext(server.dependencies, owner.orgId);
  async function activatePlan(batch) {
    await batch.load("organisation", [owner.orgId]);
    batch.update("organisation", owner.orgId, { plan: "starter" });
  }
  await runWriteBatch(context, activatePlan, { allowLapsed: true });
  await device.sync();
  expect(await readInspection()).toMatchObject({
    status: "completed",
    photos: [{ uploaded: true }],
  });
});

test("failure case 19: work on an inspection reassigned meanwhile is stored, and both sides get a notice", async () => {
  const { device, manager, inspectionId, readInspection, finishInspection } =
    await startFieldWork();
  await finishInspection();
  await manager.applyOps([
    manager.createOp("inspection", inspectionId, { inspectorId: manager.user.id }),
  ]);
  await device.sync();

  expect(await readInspection()).toMatchObject({
    results: [{ result: "pass" }, { result: "pass" }],
    photos: [{ uploaded: true }],
  });
  expect(device.listRecords("conflict")).toMatchObject([{ kind: "reassigned" }]);
  expect(await manager.pullRecords("conflict")).toMatchObject([{ kind: "reassigned" }]);
});

test("failure case 21: a second phone downloads a defect's photo, and reports it when it cannot", async () => {
  const { device, siteId, manager } = await startFieldWork();
  const bytes = createPhotoBytes("defect");
  const defectId = await device.createDefect({ siteId });
  await device.addPhoto(createDefectOwnerRef(defectId), bytes);
  await device.sync();

  const secondDevice = await Device.create(manager);
  const { media } = secondDevice.workspace;
  const [{ originalUrl }] = secondDevice.getRecord("defect", defectId).photos;
  secondDevice.transport = failConnection;
  await expect(media.getUri(originalUrl)).rejects.toMatchObject({ code: "offline" });
  secondDevice.transport = sendOverHttp;
  await media.getUri(originalUrl);
  expect(await secondDevice.files.readFile(media.getPath(originalUrl))).toEqual(bytes);
});

test("a rejected completion reopens the run, and its correction completes the inspection", async () => {
  const { device, inspectionId, readInspection } = await startFieldWork();
  await device.saveResult(inspectionId, ITEM_IDS[0]);
  await device.completeInspection(inspectionId);
  await device.sync();
  expect(device.getRecord("inspection", inspectionId)).toMatchObject({
    status: "in_progress",
    completionError: { code: "completion_blocked" },
  });

  await device.saveResult(inspectionId, ITEM_IDS[1]);
  await device.completeInspection(inspectionId);
  await device.sync();
  expect((await readInspection()).status).toBe("completed");
  expect(device.listUnsentEntries()).toEqual([]);
});

test("a result that arrives under a pending edit is not overwritten without a notice", async () => {
  const { device, inspectionId, manager, readInspection } = await startFieldWork();
  await device.sync();
  const managerDevice = await Device.create(manager);
  await managerDevice.saveResult(inspectionId, ITEM_IDS[0], { note: "From the office" });
  await device.saveResult(inspectionId, ITEM_IDS[0], { result: "fail" });
  await device.sync();
  managerDevice.transport = async (request) =>
    request.method === "POST" ? createErrorResponse(429) : sendOverHttp(request);
  await managerDevice.sync();
  await managerDevice.saveResult(inspectionId, ITEM_IDS[0], { note: "From the office, edited" });
  managerDevice.transport = sendOverHttp;
  await managerDevice.sync();
  expect((await readInspection()).results).toMatchObject([{ result: "fail" }]);
});

test("a record deleted before the first pull leaves the phone that created it", async () => {
  const { members, siteId } = await createWorld(server, users);
  const device = new Device();
  await device.launch(members.inspector);
  device.workspace.engine.isActive = false;
  const defectId = await device.createDefect({ siteId });
  await device.sync();
  await members.owner.applyOps([
    members.owner.createOp("defect", defectId, undefined, { op: "delete" }),
  ]);
  device.workspace.engine.isActive = true;
  await device.sync();
  expect(device.getRecord("defect", defectId)).toBeUndefined();
});
