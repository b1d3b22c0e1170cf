import { randomUUID } from "node:crypto";
import { beforeAll, describe, expect, test } from "vitest";
import { createAttendee } from "../../dev/siteRecords.js";
import { parsePdf } from "../reports/reportFixtures.js";
import { createMember, createOwner, createSite } from "../support/factories.js";
import { setUpTestServer } from "../support/setUpTestServer.js";

const server = setUpTestServer();
let owner, staff, inspector, contractor, outsider;

beforeAll(async () => {
  [owner, outsider] = await Promise.all([createOwner(server), createOwner(server)]);
  [staff, inspector, contractor] = await Promise.all(
    ["staff", "inspector", "contractor"].map((role) => createMember(owner, role)),
  );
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
