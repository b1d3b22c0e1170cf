import { randomUUID } from "node:crypto";
import { DAY_MS } from "@stringline/domain/limits";
import { beforeAll, beforeEach, expect, test } from "vitest";
import { createUsers, createWorld } from "../simulation/createWorld.js";
import { createDefect, scheduleInspection } from "../support/factories.js";
import { setUpTestServer } from "../support/setUpTestServer.js";

const server = setUpTestServer();
let users, world, owner, manager, defectId;

beforeAll(async () => {
  users = await createUsers(server);
});

beforeEach(async () => {
  world = await createWorld(server, users);
  ({ owner, manager } = world.members);
  ({ defectId } = world);
});

const createProject = (client) =>
  client.createOp("project", randomUUID(), { name: "Estate", reference: "E" });
const listIds = ({ records }, entity) =>
  records.filter((record) => record.entity === entity).map(({ id }) => id);

test("a pull with nothing new is under 1 KB", async () => {
  const { text } = await owner
    .get("/sync")
    .query({ since: (await owner.pull()).cursor })
    .expect(200);
  expect(JSON.parse(text)).toMatchObject({ hasMore: false, resetCache: false, records: [] });
  expect(text.length).toBeLessThan(1024);
});

test("paging sends every record, and a change made between pages", async () => {
  const { cursor } = await owner.pull();
  const ops = Array.from({ length: 600 }, () => createProject(owner));
  await owner.applyOps(ops.slice(0, 400));
  await owner.applyOps(ops.slice(400));
  const { body: firstPage } = await owner.get("/sync").query({ since: cursor }).expect(200);
  expect(firstPage.hasMore).toBe(true);
  const changedId = firstPage.records[0].id;
  await owner.sendOp("project", changedId, { name: "Renamed" });
  const rest = await owner.pull(firstPage.cursor);
  expect(new Set([...listIds(firstPage, "project"), ...listIds(rest, "project")])).toEqual(
    new Set(ops.map((op) => op.recordId)),
  );
  expect(rest.records.findLast(({ id }) => id === changedId).data.name).toBe("Renamed");
});

test("only the first pull omits what finished more than 14 days ago", async () => {
  const cancelledId = await scheduleInspection(owner);
  await owner.sendOp("inspection", cancelledId, { status: "cancelled" });
  server.clock.advance(15 * DAY_MS);
  const firstPull = await owner.pull();
  expect(listIds(firstPull, "inspection")).toEqual([world.inspectionId]);
  await owner.sendOp("inspection", cancelledId, { durationMin: 30 });
  expect(listIds(await owner.pull(firstPull.cursor), "inspection")).toEqual([cancelledId]);
});

test("resetCache follows a change of role", async () => {
  const { cursor } = await manager.pull();
  await owner.patch(`/memberships/${manager.membership.id}`, { role: "inspector" }).expect(200);
  const feed = await manager.pull(cursor);
  expect(feed.resetCache).toBe(true);
  expect(listIds(feed, "defect")).toEqual([defectId]);
});

test("resetCache follows a replaced epoch", async () => {
  const { cursor } = await owner.pull();
  await server.dependencies.dataSource.manager.update(
    "syncCounter",
    { orgId: owner.orgId },
    { epoch: randomUUID() },
  );
  expect((await owner.pull(cursor)).resetCache).toBe(true);
});

test("a reader misses nothing while eight devices write", async () => {
  let { cursor } = await owner.pull();
  const receivedIds = new Set();
  async function pullChanges() {
    const feed = await owner.pull(cursor);
    ({ cursor } = feed);
    for (const id of listIds(feed, "defect")) receivedIds.add(id);
  }
  const createdIds = [];
  async function writeDefects(device) {
    for (let index = 0; index < 8; index += 1)
      createdIds.push(await createDefect(device, { siteId: world.siteId }));
  }
  let isWriting = true;
  const writes = Promise.all(
    Array.from({ length: 8 }, () => writeDefects(manager.createSecondDevice())),
  ).finally(() => {
    isWriting = false;
  });
  while (isWriting) await pullChanges();
  await writes;
  await pullChanges();
  expect(receivedIds).toEqual(new Set(createdIds));
  expect(
    new Set((await owner.pullRecords("defect")).map(({ sequenceNumber }) => sequenceNumber)).size,
  ).toBe(65);
});
