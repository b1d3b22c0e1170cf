import { existsSync } from "node:fs";
import { join } from "node:path";
import { DAY_MS, HOUR_MS } from "@stringline/domain/limits";
import { beforeEach, describe, expect, test } from "vitest";
import { ApiClient } from "../../dev/apiClient.js";
import {
  attachPhoto,
  createAccount,
  createDefect,
  createMember,
  createOwner,
  createSite,
  scheduleInspection,
} from "../support/factories.js";
import { setUpTestServer } from "../support/setUpTestServer.js";
import {
  expectError,
  receiveEmail,
  requestAnonymously,
  requestSignIn,
  sendInvite,
} from "./support.js";

const NEW_PASSWORD = "true-to-the-string";

const server = setUpTestServer();
let owner;
beforeEach(async () => {
  owner = await createOwner(server);
});

const requestSignUp = (overrides) =>
  requestAnonymously(server, "post", "/auth/signup").send(createAccount(overrides));
const submitPage = (path, values) =>
  requestAnonymously(server, "post", path).type("form").send(values);
const createSecondSession = async (client) =>
  new ApiClient(server, (await requestSignIn(server, client).expect(200)).body);

describe("sign-up and sign-in", () => {
  test("sign-up with a business name starts a 30-day trial as its owner", async () => {
    const { role, organisation } = owner.membership;

    expect(role).toBe("owner");
    expect(Date.parse(organisation.trialEndsAt) - Date.parse(organisation.createdAt)).toBe(
      30 * DAY_MS,
    );
  });

  test.each([
    [{ password: "short" }, "invalid_input"],
    [{ password: "Password1" }, "common_password"],
    [{ email: "not an email" }, "invalid_input"],
    [{ name: " " }, "invalid_input"],
  ])("rejects sign-up with %o", async (overrides, expectedCode) => {
    await expectError(requestSignUp(overrides), 400, expectedCode);
  });

  test("rejects sign-up with a taken email in upper case", async () => {
    await expectError(requestSignUp({ email: owner.user.email.toUpperCase() }), 409, "email_taken");
  });

  test("a wrong password and an unknown email get the same answer", async () => {
    const wrongPassword = await requestSignIn(server, { ...owner, password: "wrong" }).expect(401);
    const unknownEmail = await requestSignIn(server, {
      user: createAccount(),
      password: "wrong",
    }).expect(401);

    expect(wrongPassword.body).toEqual(unknownEmail.body);
  });
});

describe("sessions", () => {
  test("stores neither the password nor the token", async () => {
    const { manager } = server.dependencies.dataSource;
    const storedText = JSON.stringify([
      await manager.findBy("user", { id: owner.user.id }),
      await manager.findBy("session", { userId: owner.user.id }),
    ]);

    expect(storedText).toContain("$argon2id$");
    expect(storedText).not.toContain(owner.password);
    expect(storedText).not.toContain(owner.token);
  });

  test("sign-out revokes only its own session", async () => {
    const secondSession = await createSecondSession(owner);

    await owner.post("/auth/logout").expect(204);

    await owner.get("/me/memberships").expect(401);
    await secondSession.get("/me/memberships").expect(200);
  });

  test("a session expires after 60 idle days", async () => {
    server.clock.advance(60 * DAY_MS);

    await owner.get("/me/memberships").expect(401);
  });

  test("a session in use expires after 365 days", async () => {
    const statuses = [];
    for (let requestIndex = 0; requestIndex < 7; requestIndex++) {
      server.clock.advance(55 * DAY_MS);
      statuses.push((await owner.get("/me/memberships")).status);
    }

    expect(statuses).toEqual([200, 200, 200, 200, 200, 200, 401]);
  });
});

describe("profile and password", () => {
  async function receiveResetPath({ user: { email } }) {
    await requestAnonymously(server, "post", "/auth/password-reset").send({ email }).expect(204);
    return /\/account\/password\?token=\S+/.exec((await receiveEmail(server, email)).text)[0];
  }

  test("a new name reaches the membership", async () => {
    await owner.patch("/me", { name: "Grace Okafor" }).expect(200);

    expect(await owner.pullRecords("membership")).toMatchObject([{ name: "Grace Okafor" }]);
  });

  test("a password change ends only the other sessions", async () => {
    const secondSession = await createSecondSession(owner);

    await owner
      .post("/me/password", { currentPassword: owner.password, newPassword: NEW_PASSWORD })
      .expect(204);

    await secondSession.get("/me/memberships").expect(401);
    await owner.get("/me/memberships").expect(200);
    await requestSignIn(server, { ...owner, password: NEW_PASSWORD }).expect(200);
  });

  test("rejects a password change with a wrong current password", async () => {
    await expectError(
      owner.post("/me/password", { currentPassword: "wrong", newPassword: NEW_PASSWORD }),
      400,
      "wrong_password",
    );
  });

  test("a reset link sets the password once and ends every session", async () => {
    const path = await receiveResetPath(owner);

    await submitPage(path, { password: NEW_PASSWORD }).expect(200, /Password changed/);

    await owner.get("/me/memberships").expect(401);
    await requestSignIn(server, { ...owner, password: NEW_PASSWORD }).expect(200);
    await submitPage(path, { password: `${NEW_PASSWORD}-2` }).expect(400, /has expired/);
  });

  test("a refused password leaves the reset link usable", async () => {
    const path = await receiveResetPath(owner);

    await submitPage(path, { password: "password1" }).expect(400, /too easy to guess/);

    await submitPage(path, { password: NEW_PASSWORD }).expect(200);
  });

  test("a reset link expires after an hour", async () => {
    const path = await receiveResetPath(owner);
    server.clock.advance(HOUR_MS);

    await submitPage(path, { password: NEW_PASSWORD }).expect(400, /has expired/);
  });

  test("a reset request for an unknown email succeeds and sends nothing", async () => {
    const { email } = createAccount();

    await requestAnonymously(server, "post", "/auth/password-reset").send({ email }).expect(204);

    expect(await receiveEmail(server, email)).toBeUndefined();
  });
});

describe("account deletion", () => {
  const requestDeletion = (client) => client.post("/me/deletion", { password: client.password });

  test("removes the login, email and licences, and keeps the name", async () => {
    const inspector = await createMember(owner, "inspector", {
      name: "Mei Chen",
      licences: [{ state: "NSW", type: "Plumber", number: "1", expiry: null }],
    });

    await requestDeletion(inspector).expect(204);

    await requestSignIn(server, inspector).expect(401);
    expect(await owner.read(`/memberships/${inspector.membership.id}`)).toMatchObject({
      name: "Mei Chen",
      email: "",
      licences: [],
      removedAt: expect.any(String),
    });
  });

  test("rejects a wrong password", async () => {
    await expectError(owner.post("/me/deletion", { password: "wrong" }), 400, "wrong_password");
  });

  test("rejects the owner of an organisation with other members", async () => {
    await createMember(owner, "staff");

    await expectError(requestDeletion(owner), 409, "owner_required");
    await owner.get("/organisation").expect(200);
  });

  test("erases the records and files of a sole owner's organisation", async () => {
    const { dataSource, mediaStore } = server.dependencies;
    const { invite } = await sendInvite(owner, { role: "contractor" });
    await scheduleInspection(owner);
    await attachPhoto(
      owner,
      `defect:${await createDefect(owner, { contractorMembershipId: invite.membershipId })}`,
    );

    await requestDeletion(owner).expect(204);

    const ownedTables = dataSource.entityMetadatas.filter((metadata) =>
      metadata.findColumnWithPropertyName("orgId"),
    );
    for (const { name } of ownedTables)
      expect([name, await dataSource.manager.countBy(name, { orgId: owner.orgId })]).toEqual([
        name,
        0,
      ]);
    expect(existsSync(join(mediaStore.rootDirectory, owner.orgId))).toBe(false);
    await server.runJobs();
  });

  test("closes a sole owner's organisation that has an issued report, and keeps the report", async () => {
    const { manager } = server.dependencies.dataSource;
    const { projectId } = await createSite(owner);
    const id = crypto.randomUUID();
    await owner.post("/reports", { id, type: "open_defects", scope: { projectId } }).expect(201);
    await manager.update("report", { orgId: owner.orgId, id }, { state: "issued" });

    await requestDeletion(owner).expect(204);

    expect(await manager.existsBy("report", { orgId: owner.orgId, id })).toBe(true);
    expect(await manager.findOneBy("organisation", { id: owner.orgId })).toMatchObject({
      plan: "lapsed",
    });
  });

  test("the web page deletes an account only with its password", async () => {
    const { email } = owner.user;
    await submitPage("/account/delete", { email, password: "wrong" }).expect(
      401,
      /don&#39;t match/,
    );

    await submitPage("/account/delete", { email, password: owner.password }).expect(
      200,
      /Account deleted/,
    );

    await owner.get("/me/memberships").expect(401);
  });
});
