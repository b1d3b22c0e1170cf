import { randomUUID } from "node:crypto";
import { DAY_MS, HOUR_MS, MAX_BATCH_OPS, MINUTE_MS } from "@stringline/domain/limits";
import { beforeAll, beforeEach, describe, expect, test } from "vitest";
import { createUsers, createWorld, ITEM_IDS } from "../simulation/createWorld.js";
import { createDefect, scheduleInspection, startInspection } from "../support/factories.js";
import { setUpTestServer } from "../support/setUpTestServer.js";

const server = setUpTestServer();
let users, world, owner, manager, inspector, defectId;

beforeAll(async () => {
  users = await createUsers(server);
});

beforeEach(async () => {
  world = await createWorld(server, users);
  ({ owner, manager, inspector } = world.members);
  ({ defectId } = world);
});

const getInstant = (offsetMs) => new Date(server.clock.now().getTime() + offsetMs).toISOString();
const readDefect = () => owner.read(`/defects/${defectId}`);
const listStatuses = ({ results }) => results.map(({ status, error }) => error?.code ?? status);
const createComment = (comment, overrides) =>
  owner.createOp("defectComment", defectId, { comment }, overrides);
const createProject = (client) =>
  client.createOp("project", randomUUID(), { name: "Estate", reference: "E" });
const listIds = ({ records }, entity) =>
  records.filter((record) => record.entity === entity).map(({ id }) => id);

describe("POST /sync/ops", () => {
  test("a replay returns the first status and has no second effect", async () => {
    await manager.sendOp("defect", defectId, { title: "Later" });
    const ops = [
      createComment("Once"),
      owner.createOp("defect", defectId, { title: "Earlier" }, { updatedAt: getInstant(-HOUR_MS) }),
    ];
    expect(listStatuses(await owner.sendOps(ops))).toEqual(["applied", "conflict"]);
    const replay = await owner.sendOps(ops);
    expect(listStatuses(replay)).toEqual(["applied", "conflict"]);
    expect(replay.records).toMatchObject([
      { entity: "defect", data: { history: [{ type: "created" }, { comment: "Once" }] } },
    ]);
    expect(await owner.pullRecords("conflict")).toHaveLength(1);
  });

  test("an op is rejected with dependency_pending until its dependency is applied", async () => {
    const first = createComment("First");
    const second = createComment("Second", { dependsOn: [first.id] });
    expect(listStatuses(await owner.sendOps([second]))).toEqual(["dependency_pending"]);
    expect(listStatuses(await owner.sendOps([first, second]))).toEqual(["applied", "applied"]);
  });

  test("a malformed op is rejected without stopping the rest", async () => {
    const malformedOps = [
      null,
      { id: "1" },
      createComment("\u0000"),
      createComment("Unknown", { entity: "unknown" }),
      createComment(7),
    ];
    expect(listStatuses(await owner.sendOps([...malformedOps, createComment("Valid")]))).toEqual([
      ...malformedOps.map(() => "invalid_input"),
      "applied",
    ]);
  });

  test("a rejected op changes nothing", async () => {
    const { error } = await owner.sendOp("defect", defectId, {
      title: "Changed",
      contractorMembershipId: randomUUID(),
    });
    expect(error.code).toBe("not_found");
    expect((await readDefect()).title).toBe("Tie-down straps missing");
  });

  test("a batch above MAX_BATCH_OPS is refused with 413", async () => {
    const ops = Array.from({ length: MAX_BATCH_OPS + 1 }, () => createComment("Many"));
    await owner.post("/sync/ops", { deviceId: "phone", sentAt: getInstant(0), ops }).expect(413);
  });

  test("the later updatedAt wins per field, and the losing value is kept in a notice to both", async () => {
    await manager.sendOp("defect", defectId, { title: "Later" });
    await inspector.sendOp(
      "defect",
      defectId,
      { title: "Earlier", trade: "Roofer" },
      { updatedAt: getInstant(-HOUR_MS) },
    );
    expect(await readDefect()).toMatchObject({ title: "Later", trade: "Roofer" });
    const expectedNotice = {
      kind: "field",
      kept: { values: { title: "Later" } },
      replaced: { values: { title: "Earlier" } },
    };
    for (const member of [manager, inspector])
      expect(await member.pullRecords("conflict")).toMatchObject([expectedNotice]);
    expect(await owner.pullRecords("conflict")).toEqual([]);
  });

  test("start and duration are one field group", async () => {
    await manager.sendOp("inspection", world.inspectionId, {
      scheduledStart: getInstant(2 * DAY_MS),
    });
    const { status } = await owner.sendOp(
      "inspection",
      world.inspectionId,
      { durationMin: 15 },
      { updatedAt: getInstant(-HOUR_MS) },
    );
    expect(status).toBe("conflict");
    expect((await owner.read(`/inspections/${world.inspectionId}`)).durationMin).toBe(60);
  });

  test("a device's later op beats its own earlier one, whatever their updatedAt", async () => {
    await owner.sendOp("defect", defectId, { title: "First" });
    await owner.sendOp(
      "defect",
      defectId,
      { title: "Second" },
      { updatedAt: getInstant(-HOUR_MS) },
    );
    expect((await readDefect()).title).toBe("Second");
  });

  test("event times are shifted by the skew of sentAt", async () => {
    const skewMs = -730 * DAY_MS;
    const payload = {
      status: "in_progress",
      templateVersion: 1,
      startedAt: getInstant(skewMs - 3 * HOUR_MS),
    };
    const { records } = await inspector.sendOps(
      [inspector.createOp("inspection", world.inspectionId, payload)],
      getInstant(skewMs),
    );
    const { startedAt } = records.find(({ entity }) => entity === "inspection").data;
    expect(Math.abs(Date.parse(startedAt) - Date.parse(getInstant(-3 * HOUR_MS)))).toBeLessThan(
      MINUTE_MS,
    );
  });

  test("no event time is stored in the future", async () => {
    await owner.applyOps([createComment("Future", { updatedAt: getInstant(DAY_MS) })]);
    expect((await readDefect()).history.at(-1).at <= getInstant(0)).toBe(true);
  });

  test("a delete beats a later edit, which is preserved in a notice", async () => {
    await manager.sendOp("defect", defectId, undefined, {
      op: "delete",
      updatedAt: getInstant(-HOUR_MS),
    });
    expect(
      (await inspector.sendOp("defect", defectId, { description: "Typed on site" })).status,
    ).toBe("conflict");
    await owner.get(`/defects/${defectId}`).expect(404);
    expect(await inspector.pullRecords("conflict")).toMatchObject([
      {
        kind: "deleted",
        replaced: {
          values: { description: "Typed on site" },
          recordTitle: "Tie-down straps missing",
        },
      },
    ]);
  });

  test.for(["first", "last"])(
    "the assigned inspector's result is kept when it arrives %s",
    async (position) => {
      await startInspection(inspector, world.inspectionId);
      const copies = [
        [inspector, "fail"],
        [manager, "pass"],
      ];
      for (const [member, result] of position === "first" ? copies : copies.toReversed())
        await member.sendOp(
          "itemResult",
          world.inspectionId,
          { itemId: ITEM_IDS[0], result },
          { baseVersion: 0 },
        );
      expect((await owner.read(`/inspections/${world.inspectionId}`)).results).toMatchObject([
        { result: "fail" },
      ]);
      expect(await manager.pullRecords("conflict")).toMatchObject([
        { kept: { values: { result: "fail" } }, replaced: { values: { result: "pass" } } },
      ]);
    },
  );

  test("dismissing a notice removes it for the sender only", async () => {
    await manager.sendOp("defect", defectId, { title: "Later" });
    await inspector.sendOp(
      "defect",
      defectId,
      { title: "Earlier" },
      { updatedAt: getInstant(-HOUR_MS) },
    );
    const [{ id }] = await inspector.pullRecords("conflict");
    const dismiss = (member) =>
      member.sendOps([member.createOp("conflict", id, undefined, { op: "delete" })]);
    expect(listStatuses(await dismiss(owner))).toEqual(["not_found"]);
    expect((await dismiss(inspector)).records).toEqual([
      { entity: "conflict", id, deleted: true, data: null },
    ]);
    expect(await manager.pullRecords("conflict")).toHaveLength(1);
  });
});

describe("GET /sync", () => {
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
});
