import { randomUUID } from "node:crypto";
import { beforeEach, expect, test } from "vitest";
import { createReport } from "../../dev/reportWorkflow.js";
import {
  attachPhoto,
  createDefect,
  createOwner,
  createSite,
  scheduleInspection,
} from "../support/factories.js";
import { setUpTestServer } from "../support/setUpTestServer.js";
import { expectError } from "../team/support.js";

const server = setUpTestServer();
let owner, projectId, siteId;

beforeEach(async () => {
  owner = await createOwner(server);
  ({ projectId, siteId } = await createSite(owner));
});

test("deletes an unused site, then its project, and reports both in the feed", async () => {
  const { cursor } = await owner.pull();

  await owner.delete(`/sites/${siteId}`).expect(204);
  await owner.delete(`/projects/${projectId}`).expect(204);

  await owner.get(`/projects/${projectId}`).expect(404);
  expect((await owner.pull(cursor)).records).toMatchObject([
    { entity: "project", id: projectId, deleted: true },
    { entity: "site", id: siteId, deleted: true },
  ]);
});

test("refuses to delete a project that has a site", () =>
  expectError(owner.delete(`/projects/${projectId}`), 409, "record_in_use"));

test("refuses to delete the self-checks project", async () => {
  const { id } = (await owner.pullRecords("project")).find(
    ({ holdsSelfChecks }) => holdsSelfChecks,
  );
  await expectError(owner.delete(`/projects/${id}`), 409, "immutable_field");
});

test.each([
  ["an inspection", () => scheduleInspection(owner, { projectId, siteId })],
  ["a defect", () => createDefect(owner, { siteId })],
  [
    "an induction",
    () => owner.createRecord("induction", { siteId, heldAt: new Date().toISOString() }),
  ],
  ["a report", () => createReport(owner, "open_defects", { siteId })],
])("refuses to delete a site that has %s", async (description, createDependent) => {
  await createDependent();
  await expectError(owner.delete(`/sites/${siteId}`), 409, "record_in_use");
});

test("refuses to delete a site that an earlier op of the batch uses", async () => {
  const { results } = await owner.sendOps([
    owner.createOp("induction", randomUUID(), { siteId, heldAt: new Date().toISOString() }),
    owner.createOp("site", siteId, undefined, { op: "delete" }),
  ]);
  expect(results.map(({ status }) => status)).toEqual(["applied", "rejected"]);
});

test.each(["site", "project"])(
  "keeps a later edit of a deleted %s in a conflict notice",
  async (entity) => {
    await owner.delete(`/sites/${siteId}`).expect(204);
    await owner.delete(`/projects/${projectId}`).expect(204);

    await owner.sendOp(entity, entity === "site" ? siteId : projectId, { name: "Renamed" });

    expect(await owner.pullRecords("conflict")).toMatchObject([
      { kind: "deleted", replaced: { values: { name: "Renamed" } } },
    ]);
  },
);

test("deleting a template archives it, so that its inspections keep their versions", async () => {
  const templateId = await owner.createRecord("template", {
    name: "Deck",
    inspectionType: "final",
    sections: [],
  });

  await owner.delete(`/templates/${templateId}`).expect(204);

  expect(await owner.read(`/templates/${templateId}`)).toMatchObject({
    archived: true,
    version: 1,
  });
});

test("refuses to delete an inspection", async () =>
  expectError(
    owner.delete(`/inspections/${await scheduleInspection(owner)}`),
    409,
    "invalid_transition",
  ));

test("refuses a defect's status in place of ignoring it", async () =>
  expectError(
    owner.patch(`/defects/${await createDefect(owner)}`, { status: "closed" }),
    400,
    "invalid_input",
  ));

test("refuses a defect that names an item without its inspection", async () => {
  const defect = {
    id: randomUUID(),
    siteId,
    itemId: "posts",
    title: "Loose",
    severity: "low",
    priority: "P3",
    trade: "Carpenter",
  };
  await expectError(owner.post("/defects", defect), 400, "invalid_input");
});

test.each(["+10:00", "+1000", "AET"])(
  "refuses the time zone %s, which is no IANA area and location",
  (timeZone) => expectError(owner.patch(`/sites/${siteId}`, { timeZone }), 400, "invalid_input"),
);

test("accepts an upper-case UUID in an ownerRef, as in any id", async () => {
  const defectId = await createDefect(owner, { siteId });

  const { photoId } = await attachPhoto(owner, `evidence:${defectId.toUpperCase()}`);

  expect((await owner.read(`/defects/${defectId}`)).evidencePhotoIds).toEqual([photoId]);
});
