import { randomUUID } from "node:crypto";
import { beforeAll, describe, expect, test } from "vitest";
import { createAttendee } from "../../dev/siteRecords.js";
import { parsePdf } from "../reports/reportFixtures.js";
import {
  createMember,
  createOwner,
  createSite,
  scheduleInspection,
  startInspection,
} from "../support/factories.js";
import { setUpTestServer } from "../support/setUpTestServer.js";

const server = setUpTestServer();
let owner, staff, inspector, contractor, outsider;

beforeAll(async () => {
  [owner, outsider] = await Promise.all([createOwner(server), createOwner(server)]);
  [staff, inspector, contractor] = await Promise.all(
    ["staff", "inspector", "contractor"].map((role) => createMember(owner, role)),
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

describe("inductions", () => {
  async function holdInduction(attendeeNames = []) {
    const { siteId } = await createSite(staff);
    const attendees = await Promise.all(
      attendeeNames.map((name) =>
        createAttendee(inspector, name, { whiteCardNumber: "CGI0000101" }),
      ),
    );
    const inductionId = await inspector.createRecord("induction", {
      siteId,
      heldAt: server.clock.now().toISOString(),
      topics: ["Site rules"],
      attendees,
    });
    return { siteId, inductionId, attendees, path: `/inductions/${inductionId}` };
  }

  test("merges the attendees of two phones by id", async () => {
    const { path, attendees } = await holdInduction(["Dan Ruiz"]);

    await staff
      .patch(path, { attendees: [await createAttendee(staff, "Kiri Walker")] })
      .expect(200);
    const { body } = await inspector.patch(path, { attendees }).expect(200);

    expect(body.attendees.map(({ name }) => name)).toEqual(["Dan Ruiz", "Kiri Walker"]);
  });

  test("refuses to edit a signed entry", async () => {
    const { path, attendees } = await holdInduction(["Dan Ruiz"]);

    await inspector
      .patch(path, { attendees: [{ ...attendees[0], name: "Someone Else" }] })
      .expect(409);
  });

  test("changes topics only before the first signature", async () => {
    await inspector.patch((await holdInduction()).path, { topics: ["PPE"] }).expect(200);
    await inspector
      .patch((await holdInduction(["Dan Ruiz"])).path, { topics: ["PPE"] })
      .expect(409);
  });

  test("deletes an induction only before the first signature", async () => {
    await inspector.delete((await holdInduction()).path).expect(204);
    await owner.delete((await holdInduction(["Dan Ruiz"])).path).expect(409);
  });

  test("preserves a signature that arrives after deletion in a conflict notice", async () => {
    const { path, inductionId } = await holdInduction();
    await staff.delete(path).expect(204);

    await inspector.sendOp("induction", inductionId, {
      attendees: [await createAttendee(inspector, "Dan Ruiz")],
    });

    await staff.get(path).expect(404);
    expect(await inspector.pullRecords("conflict")).toMatchObject([
      { kind: "deleted", replaced: { values: { attendees: [{ name: "Dan Ruiz" }] } } },
    ]);
  });

  test("forbids reusing a signature that another member collected", async () => {
    const { path, attendees } = await holdInduction(["Dan Ruiz"]);

    await staff.patch(path, { attendees: [{ ...attendees[0], id: randomUUID() }] }).expect(403);
  });

  test("rejects an empty topic list", async () => {
    await inspector.patch((await holdInduction()).path, { topics: [] }).expect(400);
  });

  test("prints the register with the organisation's footer", async () => {
    const { siteId } = await holdInduction(["Tuấn Lê"]);
    await owner.patch("/organisation", { footer: "Registered certifiers" }).expect(200);

    const { body } = await inspector
      .get(`/sites/${siteId}/induction-register`)
      .responseType("blob")
      .expect(200);

    const { text } = await parsePdf(body);
    for (const expected of [
      "Induction register",
      "Tuấn Lê",
      "CGI0000101",
      "Site rules",
      "Registered certifiers",
    ])
      expect(text).toContain(expected);
  });

  test("withholds the register from a contractor and from another organisation", async () => {
    const { siteId } = await holdInduction();

    await contractor.get(`/sites/${siteId}/induction-register`).expect(403);
    await outsider.get(`/sites/${siteId}/induction-register`).expect(404);
  });
});
