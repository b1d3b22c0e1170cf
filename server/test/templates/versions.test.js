import { randomUUID } from "node:crypto";
import { beforeAll, beforeEach, expect, test } from "vitest";
import {
  createMember,
  createOwner,
  FRAME_TEMPLATE,
  scheduleInspection,
  startInspection,
} from "../support/factories.js";
import { setUpTestServer } from "../support/setUpTestServer.js";

const server = setUpTestServer();
let owner, templateId;

const createSections = (...itemIds) => [
  { title: "Walls", items: itemIds.map((id) => ({ id, text: `Check ${id}`, risk: "low" })) },
];
const createPayload = (overrides) => ({
  name: "Frame QA",
  inspectionType: "Frame",
  sections: createSections("a", "b"),
  ...overrides,
});
const createSave = (baseVersion, itemIds, overrides) =>
  owner.createOp(
    "template",
    templateId,
    { sections: createSections(...itemIds) },
    { baseVersion, ...overrides },
  );
const readTemplate = (query = "") => owner.read(`/templates/${templateId}${query}`);
const listItemIds = ({ sections }) => sections.flatMap(({ items }) => items.map(({ id }) => id));

beforeAll(async () => {
  owner = await createOwner(server);
});

beforeEach(async () => {
  templateId = await owner.createRecord("template", createPayload());
});

test("creates version 1 with defaults and a section id", async () => {
  expect(await readTemplate()).toMatchObject({
    version: 1,
    builtIn: false,
    hasOutcome: true,
    archived: false,
    sections: [{ id: expect.any(String) }],
  });
});

test("keeps the superseded version after a save", async () => {
  await owner.applyOps([createSave(1, ["a", "c"])]);

  expect(listItemIds(await readTemplate())).toEqual(["a", "c"]);
  expect(listItemIds(await readTemplate("?version=1"))).toEqual(["a", "b"]);
});

test("makes no second version when a save is replayed", async () => {
  const save = createSave(1, ["a"]);

  await owner.applyOps([save]);
  await owner.applyOps([save]);

  expect((await readTemplate()).version).toBe(2);
});

test("makes no version when archiving", async () => {
  const { body } = await owner.patch(`/templates/${templateId}`, { archived: true }).expect(200);

  expect(body).toMatchObject({ version: 1, archived: true });
});

test("stores a save on a stale baseVersion as the newest version, with a conflict notice", async () => {
  await owner.applyOps([createSave(1, ["first"])]);

  const { results, records } = await owner.sendOps([createSave(1, ["second"])]);

  expect(results[0].status).toBe("conflict");
  expect(records.find(({ entity }) => entity === "conflict").data).toMatchObject({
    kind: "template",
    kept: { values: { version: 3 } },
    replaced: { values: { version: 2 } },
  });
  expect(listItemIds(await readTemplate())).toEqual(["second"]);
});

test("reports one conflict for consecutive offline saves on a stale version", async () => {
  await owner.applyOps([createSave(1, ["other"])]);
  const firstSave = createSave(1, ["a"]);

  const { results } = await owner.sendOps([
    firstSave,
    createSave(2, ["b"], { dependsOn: [firstSave.id] }),
  ]);

  expect(results.map(({ status }) => status)).toEqual(["conflict", "applied"]);
});

test("starts an inspection on the version that templateSaveOpId produced", async () => {
  const inspectionId = await scheduleInspection(owner, { templateId });
  const offlineSave = createSave(1, ["offline"]);
  await owner.sendOps([createSave(1, ["other"]), offlineSave, createSave(3, ["later"])]);

  await startInspection(owner, inspectionId, {
    templateVersion: 2,
    templateSaveOpId: offlineSave.id,
  });

  expect((await owner.read(`/inspections/${inspectionId}`)).templateVersion).toBe(3);
});

test("failure case 16: version 1 completes offline after version 2 deletes an item", async () => {
  const inspectionId = await scheduleInspection(owner, { templateId });
  await owner.applyOps([createSave(1, ["a"])]);

  await owner.applyOps([
    owner.createOp("inspection", inspectionId, { status: "in_progress", templateVersion: 1 }),
    ...["a", "b"].map((itemId) =>
      owner.createOp(
        "itemResult",
        inspectionId,
        { itemId, result: "pass", note: "" },
        { baseVersion: 0 },
      ),
    ),
    owner.createOp("inspection", inspectionId, { status: "completed" }),
  ]);

  expect(await owner.read(`/inspections/${inspectionId}`)).toMatchObject({
    status: "completed",
    templateVersion: 1,
    results: [{ itemId: "a" }, { itemId: "b" }],
  });
});

test("lists versions in descending order with their author and item count", async () => {
  await owner.applyOps([createSave(1, ["a", "b", "c"])]);

  expect((await owner.read(`/templates/${templateId}/versions`)).items).toMatchObject([
    { version: 2, itemCount: 3, savedByUserId: owner.user.id },
    { version: 1, itemCount: 2, savedByUserId: owner.user.id },
  ]);
});

test.each([
  ["a duplicate item id", createSections("a", "a")],
  [
    "a duplicate section id",
    ["a", "b"].map((itemId) => ({ ...createSections(itemId)[0], id: "walls" })),
  ],
  [
    "2,001 items",
    createSections(...Array.from({ length: 2001 }, (value, index) => `item-${index}`)),
  ],
  [
    "a minimum above the maximum",
    [
      {
        title: "Tests",
        items: [
          { id: "a", text: "Pressure", risk: "low", measurement: { unit: "kPa", min: 5, max: 1 } },
        ],
      },
    ],
  ],
])("rejects %s", async (title, sections) => {
  const { body } = await owner
    .post("/templates", createPayload({ id: randomUUID(), sections }))
    .expect(400);

  expect(body.error.code).toBe("invalid_input");
});

test.each([
  [false, 403],
  [true, 200],
])("answers a manager with editTemplates %s with status %i", async (editTemplates, status) => {
  const manager = await createMember(owner, "manager", { perms: { editTemplates } });

  expect((await manager.patch(`/templates/${templateId}`, { name: "Renamed" })).status).toBe(
    status,
  );
});

test("forbids changing a built-in template", async () => {
  const { error } = await owner.sendOp("template", FRAME_TEMPLATE.id, createPayload());

  expect(error.code).toBe("forbidden");
});

test.each(["", "/versions", "/export?format=csv"])(
  "answers 404 to another organisation at /templates/{id}%s",
  async (suffix) => {
    const outsider = await createOwner(server);

    expect((await outsider.get(`/templates/${templateId}${suffix}`)).status).toBe(404);
  },
);
