import { randomUUID } from "node:crypto";
import { beforeAll, beforeEach, expect, test } from "vitest";
import { createSystemContext, runWriteBatch } from "../../src/services/records/runWriteBatch.js";
import { applyOps } from "../../src/services/sync/applyOps.js";
import { createUsers, createWorld } from "../simulation/createWorld.js";
import { setUpTestServer } from "../support/setUpTestServer.js";

const server = setUpTestServer();
let users, world, owner, manager, inspector, systemContext;

beforeAll(async () => {
  users = await createUsers(server);
});

beforeEach(async () => {
  world = await createWorld(server, users);
  ({ owner, manager, inspector } = world.members);
  systemContext = await createSystemContext(server.dependencies, owner.orgId);
});

/** Starts `tasks` behind another write, so that they wait together. Returns a promise of each. */
function startAsGroup(tasks) {
  const firstWrite = runWriteBatch(systemContext, () => undefined);
  return tasks.map((task) => Promise.all([task(), firstWrite]).then(([result]) => result));
}

function createPush(client, ...ops) {
  const request = { deviceId: client.deviceId, sentAt: server.clock.now().toISOString(), ops };
  return () => applyOps({ ...systemContext, membership: client.membership }, request);
}

function createWrite(stageChanges) {
  return () => runWriteBatch(systemContext, stageChanges, { isRepeatable: true });
}

const createProject = (client) =>
  client.createOp("project", randomUUID(), { name: "Estate", reference: "E" });
const createComment = (client, comment) =>
  client.createOp("defectComment", world.defectId, { comment });
const listStatuses = (responses) =>
  responses.flatMap(({ results }) => results.map(({ status, error }) => error?.code ?? status));
const readStored = (entity, id) =>
  systemContext.dataSource.manager.findOneBy(entity, { orgId: owner.orgId, id });
const listComments = async () =>
  (await owner.read(`/defects/${world.defectId}`)).history.filter(({ type }) => type === "comment");

test("batches that wait together commit under one change sequence", async () => {
  const ops = [createProject(owner), createProject(manager)];
  await Promise.all(startAsGroup([createPush(owner, ops[0]), createPush(manager, ops[1])]));
  const [first, second] = await Promise.all(ops.map((op) => readStored("project", op.recordId)));
  expect(second.changeSequence).toBe(first.changeSequence);
});

test("each batch of a group keeps the earlier ones' changes, under its own author", async () => {
  await Promise.all(
    startAsGroup([
      createPush(owner, createComment(owner, "First")),
      createPush(manager, createComment(manager, "Second")),
    ]),
  );
  expect(await listComments()).toMatchObject([
    { comment: "First", byUserId: owner.user.id },
    { comment: "Second", byUserId: manager.user.id },
  ]);
});

test("each batch of a group has its own member's permissions", async () => {
  const pushes = [owner, inspector].map((client) => createPush(client, createProject(client)));
  expect(listStatuses(await Promise.all(startAsGroup(pushes)))).toEqual(["applied", "forbidden"]);
});

test("a replay within a group has no second effect", async () => {
  const push = createPush(owner, createComment(owner, "Once"));
  expect(listStatuses(await Promise.all(startAsGroup([push, push])))).toEqual([
    "applied",
    "applied",
  ]);
  expect(await listComments()).toHaveLength(1);
});

test("an op may depend on another record's op from earlier in its group", async () => {
  const project = createProject(owner);
  const comment = { ...createComment(owner, "After"), dependsOn: [project.id] };
  const responses = await Promise.all(
    startAsGroup([createPush(owner, project), createPush(owner, comment)]),
  );
  expect(listStatuses(responses)).toEqual(["applied", "applied"]);
});

test("defects raised in one group get consecutive numbers", async () => {
  const { siteId, title, severity, priority, trade, sequenceNumber } = await readStored(
    "defect",
    world.defectId,
  );
  const ops = [owner, manager].map((client) =>
    client.createOp("defect", randomUUID(), { siteId, title, severity, priority, trade }),
  );
  await Promise.all(startAsGroup([createPush(owner, ops[0]), createPush(manager, ops[1])]));
  const defects = await Promise.all(ops.map((op) => readStored("defect", op.recordId)));
  expect(defects.map((defect) => defect.sequenceNumber)).toEqual([
    sequenceNumber + 1,
    sequenceNumber + 2,
  ]);
});

test("a query sees the records of earlier batches in its group", async () => {
  const project = createProject(owner);
  const findProject = (batch) =>
    batch.createQuery("project").andWhere({ id: project.recordId }).getOne();
  const [, found] = await Promise.all(
    startAsGroup([createPush(owner, project), createWrite(findProject)]),
  );
  expect(found).toMatchObject({ name: "Estate" });
});

test("a write that fails at the head of the queue changes nothing", async () => {
  const readCounter = () =>
    systemContext.dataSource.manager.findOneBy("syncCounter", { orgId: owner.orgId });
  const counter = await readCounter();
  await expect(createWrite(() => JSON.parse(""))()).rejects.toThrow(SyntaxError);
  expect(await readCounter()).toEqual(counter);
});

test.for([
  ["throws", () => JSON.parse("")],
  ["breaks a constraint", (batch) => batch.create("project", { id: randomUUID(), name: null })],
  [
    "breaks a deferred foreign key",
    async (batch) => {
      const [defect] = await batch.load("defect", [world.defectId]);
      batch.update("defect", defect.id, { siteId: randomUUID() });
    },
  ],
])(
  "a batch that %s fails alone, and the rest of its group applies once",
  async ([, stageFault]) => {
    const outcomes = await Promise.allSettled(
      startAsGroup([
        createPush(owner, createComment(owner, "Before")),
        createWrite(stageFault),
        createPush(manager, createComment(manager, "After")),
      ]),
    );
    expect(outcomes.map(({ status }) => status)).toEqual(["fulfilled", "rejected", "fulfilled"]);
    expect((await listComments()).map(({ comment }) => comment)).toEqual(["Before", "After"]);
  },
);

test("a batch with a record that cannot be sent writes none of its records", async () => {
  const write = createWrite(async (batch) => {
    await batch.load("defect", [world.defectId]);
    batch.update("defect", world.defectId, { title: "Partial" });
    batch.create("project", { id: randomUUID(), name: 1n });
  });
  await expect(write()).rejects.toThrow(TypeError);
  await createWrite(() => undefined)();
  expect((await readStored("defect", world.defectId)).title).not.toBe("Partial");
});
