import { randomUUID } from "node:crypto";
import { DAY_MS, HOUR_MS, MAX_BATCH_OPS, MINUTE_MS } from "@stringline/domain/limits";
import { beforeAll, beforeEach, expect, test } from "vitest";
import { createUsers, createWorld, ITEM_IDS } from "../simulation/createWorld.js";
import { startInspection } from "../support/factories.js";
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

test("an op may depend on another record's op from an earlier batch", async () => {
  const project = owner.createOp("project", randomUUID(), { name: "Estate", reference: "E" });
  await owner.applyOps([project]);
  const comment = createComment("After", { dependsOn: [project.id] });
  expect(listStatuses(await owner.sendOps([comment]))).toEqual(["applied"]);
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
  await owner.sendOp("defect", defectId, { title: "Second" }, { updatedAt: getInstant(-HOUR_MS) });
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

test("a second reassignment leaves the first notice with its recipients", async () => {
  await startInspection(inspector, world.inspectionId);
  for (const [assignee, result] of [
    [owner, "pass"],
    [manager, "fail"],
  ]) {
    await manager.sendOp("inspection", world.inspectionId, { inspectorId: assignee.user.id });
    await inspector.sendOp("itemResult", world.inspectionId, { itemId: ITEM_IDS[0], result });
  }
  expect(await owner.pullRecords("conflict")).toMatchObject([{ kind: "reassigned" }]);
});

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

test("a body that is not JSON is refused with 415", async () => {
  await owner.post("/sync/ops").type("form").send({ deviceId: "phone" }).expect(415);
});
