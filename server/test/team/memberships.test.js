import { randomUUID } from "node:crypto";
import { beforeEach, describe, expect, test } from "vitest";
import { createMember, createOwner } from "../support/factories.js";
import { setUpTestServer } from "../support/setUpTestServer.js";
import { expectError } from "./support.js";

const server = setUpTestServer();
let owner;
beforeEach(async () => {
  owner = await createOwner(server);
});

const getMembershipPath = ({ membership }) => `/memberships/${membership.id}`;

describe("memberships", () => {
  test("a role change applies the role's default permissions and resets the member's cache", async () => {
    const manager = await createMember(owner, "manager");
    const { cursor } = await manager.pull();

    const { body } = await owner
      .patch(getMembershipPath(manager), { role: "inspector" })
      .expect(200);

    expect(Object.values(body.perms)).not.toContain(true);
    expect((await manager.pull(cursor)).resetCache).toBe(true);
  });

  test("a permission toggle leaves the other permissions unchanged", async () => {
    const staff = await createMember(owner, "staff");

    const { body } = await owner
      .patch(getMembershipPath(staff), { perms: { editTemplates: true } })
      .expect(200);

    expect(body.perms).toEqual({
      editTemplates: true,
      manageTeam: false,
      schedule: true,
      viewReports: false,
    });
  });

  test("a member saves their own licences", async () => {
    const inspector = await createMember(owner, "inspector");
    const licences = [{ state: "VIC", type: "Plumber", number: "104 233", expiry: "2028-01-31" }];

    await inspector.patch(getMembershipPath(inspector), { licences }).expect(200);

    expect(await owner.read(getMembershipPath(inspector))).toMatchObject({ licences });
  });

  test("rejects a licence without a number", async () => {
    await owner
      .patch(getMembershipPath(owner), {
        licences: [{ state: "VIC", type: "Plumber", number: " " }],
      })
      .expect(400);
  });

  test("answers 404 for an unknown membership", async () => {
    await owner.delete(`/memberships/${randomUUID()}`).expect(404);
  });

  test("a removed member is refused on the next request and keeps their name", async () => {
    const inspector = await createMember(owner, "inspector", { name: "Mei Chen" });

    await owner.delete(getMembershipPath(inspector)).expect(204);

    await expectError(inspector.get("/sync"), 404, "membership_not_found");
    expect(await owner.read(getMembershipPath(inspector))).toMatchObject({ name: "Mei Chen" });
  });

  test("the owner can leave only after transferring ownership", async () => {
    const successor = await createMember(owner, "inspector");
    await expectError(owner.delete(getMembershipPath(owner)), 409, "owner_required");

    await owner.post(`${getMembershipPath(successor)}/ownership`).expect(200);

    await owner.delete(getMembershipPath(owner)).expect(204);
  });

  test("concurrent transfers leave exactly one owner", async () => {
    const candidates = [await createMember(owner, "admin"), await createMember(owner, "admin")];

    await Promise.all(
      candidates.map((candidate) => owner.post(`${getMembershipPath(candidate)}/ownership`)),
    );

    expect(
      (await owner.pullRecords("membership")).filter(({ role }) => role === "owner"),
    ).toHaveLength(1);
  });

  test("a repeated request creates one further organisation", async () => {
    const organisation = { id: randomUUID(), name: "Flowrite Plumbing" };

    await owner.post("/organisations", organisation).expect(201);
    await owner.post("/organisations", organisation).expect(201);

    expect((await owner.read("/me/memberships")).items).toMatchObject([
      { orgId: owner.orgId },
      { role: "owner", organisation: { ...organisation, plan: "trial" } },
    ]);
  });

  test("rejects a new organisation with the id of another", async () => {
    const stranger = await createOwner(server);

    await stranger
      .post("/organisations", { id: owner.orgId, name: "Flowrite Plumbing" })
      .expect(400);
  });
});
