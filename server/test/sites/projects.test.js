import { randomUUID } from "node:crypto";
import { beforeAll, describe, expect, test } from "vitest";
import {
  createMember,
  createOwner,
  createSite,
  scheduleInspection,
  startInspection,
} from "../support/factories.js";
import { setUpTestServer } from "../support/setUpTestServer.js";

const server = setUpTestServer();
let owner, staff, inspector, outsider;

beforeAll(async () => {
  [owner, outsider] = await Promise.all([createOwner(server), createOwner(server)]);
  [staff, inspector] = await Promise.all(
    ["staff", "inspector"].map((role) => createMember(owner, role)),
  );
});

async function findSelfCheckProject() {
  return (await owner.pullRecords("project")).find(({ holdsSelfChecks }) => holdsSelfChecks);
}

describe("projects", () => {
  test("creates a project with its client, approval numbers and NCC edition", async () => {
    const project = {
      id: randomUUID(),
      name: "Banksia Road",
      reference: "BR-09",
      client: "Okafor",
      approvalNumbers: ["DA 1"],
      nccEdition: "NCC 2022",
    };

    await staff.post("/projects", project).expect(201);

    expect(await inspector.read(`/projects/${project.id}`)).toMatchObject({
      ...project,
      archived: false,
    });
  });

  test("lists an archived project only under archived=true", async () => {
    const { projectId } = await createSite(staff);
    const listIds = async (archived) =>
      (await staff.read(`/projects?archived=${archived}`)).items.map(({ id }) => id);

    await staff.patch(`/projects/${projectId}`, { archived: true }).expect(200);

    expect(await listIds(true)).toEqual([projectId]);
    expect(await listIds(false)).not.toContain(projectId);
  });

  test("rejects a blank name", () =>
    staff.post("/projects", { id: randomUUID(), name: " ", reference: "" }).expect(400));

  test("forbids an inspector to create a project", () =>
    inspector.post("/projects", { id: randomUUID(), name: "Mine", reference: "" }).expect(403));

  test("refuses to archive the self-checks project", async () => {
    await owner
      .patch(`/projects/${(await findSelfCheckProject()).id}`, { archived: true })
      .expect(409);
  });

  test("answers 404 for the project of another organisation", async () => {
    await outsider.get(`/projects/${(await createSite(staff)).projectId}`).expect(404);
  });
});

describe("sites", () => {
  test.each([
    ["lat without lng", { lat: -33.6 }],
    ["lat out of range", { lat: 150.9, lng: -33.6 }],
    ["an unknown time zone", { timeZone: "Australia/Nowhere" }],
  ])("rejects %s", async (title, changes) => {
    await staff.patch(`/sites/${(await createSite(staff)).siteId}`, changes).expect(400);
  });

  test("refuses to move a site to another project", async () => {
    const [{ siteId }, { projectId }] = [await createSite(staff), await createSite(staff)];

    await staff.patch(`/sites/${siteId}`, { projectId }).expect(409);
  });

  test("lets an inspector change only their own self-check site", async () => {
    const site = {
      projectId: (await findSelfCheckProject()).id,
      name: "Unit 3",
      address: "41 Myrtle Ave",
      timeZone: "Australia/Sydney",
    };
    const [ownId, otherId] = [
      await inspector.createRecord("site", site),
      await staff.createRecord("site", site),
    ];

    await inspector.patch(`/sites/${ownId}`, { accessNotes: "Side gate" }).expect(200);
    await inspector.patch(`/sites/${otherId}`, { accessNotes: "Side gate" }).expect(403);
  });

  test.each([
    ["fills empty coordinates at accuracy 50", {}, 50, { lat: -33.5, lng: 151 }],
    ["leaves coordinates empty at accuracy 51", {}, 51, { lat: null, lng: null }],
    ["keeps existing coordinates", { lat: -30, lng: 150 }, 5, { lat: -30, lng: 150 }],
  ])("an inspection's location %s", async (title, coordinates, gpsAccuracyM, expected) => {
    const site = await createSite(owner, coordinates);

    await startInspection(owner, await scheduleInspection(owner, site), {
      gpsLat: -33.5,
      gpsLng: 151,
      gpsAccuracyM,
    });

    expect(await owner.read(`/sites/${site.siteId}`)).toMatchObject(expected);
  });
});
