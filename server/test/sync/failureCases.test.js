import { DAY_MS, MINUTE_MS } from "@stringline/domain/limits";
import { expect, test, vi } from "vitest";
import { createSystemContext, runWriteBatch } from "../../src/services/records/runWriteBatch.js";
import { readPreview } from "../reports/reportFixtures.js";
import { ITEM_IDS } from "../simulation/createWorld.js";
import { Device } from "../simulation/Device.js";
import { createErrorResponse, sendOverHttp } from "../simulation/transport.js";
import { setUpTestServer } from "../support/setUpTestServer.js";
import { failConnection, setUpFieldWork } from "./fieldWorkFixture.js";

// The app's real engine against the real server.

const server = setUpTestServer();
const { createOrganisation, startFieldWork } = setUpFieldWork(server);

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
    const { members } = await createOrganisation();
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
