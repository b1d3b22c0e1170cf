import { HOUR_MS } from "@stringline/domain/limits";
import { afterEach, beforeAll, describe, expect, test, vi } from "vitest";
import { readCalendarProviders } from "../../src/integrations/calendar/calendarProviders.js";
import { decryptJson, encryptJson } from "../../src/services/calendar/encryption.js";
import { createOwner } from "../support/factories.js";
import { setUpTestServer } from "../support/setUpTestServer.js";
import { connectCalendar, grantAccess, startAuthorisation, submitConsent } from "./calendarFlow.js";

const server = setUpTestServer();
let owner;

beforeAll(async () => {
  owner = await createOwner(server);
});
afterEach(() => owner.delete("/me/calendar").expect(204));

const readConnection = async (client = owner) => (await client.read("/me/calendar")).connection;
const finishConnection = async (client, parameters) =>
  (await client.post("/me/calendar", parameters)).body.error?.code;
const listRefreshTokens = (provider) =>
  server.fakes.calendar[provider].getAccount(owner.user.email).refreshTokens;

describe.each(["google", "outlook"])("%s", (provider) => {
  test("connects, and stores the refresh token encrypted", async () => {
    await connectCalendar(owner, provider);
    const { encryptedTokens } = await server.dependencies.dataSource.manager.findOneBy(
      "calendarConnection",
      { userId: owner.user.id },
    );
    const refreshToken = listRefreshTokens(provider).at(-1);

    expect(await readConnection()).toMatchObject({ provider, status: "connected" });
    expect(encryptedTokens).not.toContain(refreshToken);
    expect(
      decryptJson(server.dependencies.config.encryptionKey, owner.user.id, encryptedTokens),
    ).toMatchObject({ refreshToken });
  });

  test("refuses a grant without the scope for event writes", async () => {
    expect(
      await finishConnection(
        owner,
        await grantAccess(owner, provider, { scope: "offline_access openid" }),
      ),
    ).toBe("forbidden");
    expect(await readConnection()).toBeNull();
  });
});

test("forwards a denial to the app", async () => {
  expect(await grantAccess(owner, "google", { deny: "true" })).toEqual({ error: "access_denied" });
});

test("refuses a state that another session started", async () => {
  const otherUser = await createOwner(server);

  expect(await finishConnection(otherUser, await grantAccess(owner, "google"))).toBe(
    "invalid_token",
  );
  expect(await readConnection(otherUser)).toBeNull();
});

test("refuses a state that has been used", async () => {
  const parameters = await grantAccess(owner, "google");
  await owner.post("/me/calendar", parameters).expect(200);

  expect(await finishConnection(owner, parameters)).toBe("invalid_token");
});

test("refuses a state that has expired", async () => {
  const parameters = await grantAccess(owner, "google");
  server.clock.advance(HOUR_MS);

  expect(await finishConnection(owner, parameters)).toBe("invalid_token");
});

test("refuses a code that was issued for another PKCE challenge", async () => {
  const { code } = await grantAccess(owner, "google");
  const { state } = await grantAccess(owner, "google");

  expect(await finishConnection(owner, { code, state })).toBe("invalid_token");
});

test("does not forward a callback that arrives on the other provider's route", async () => {
  const callbackUrl = await submitConsent(await startAuthorisation(owner, "google"), {
    account: owner.user.email,
  });
  const response = await fetch(callbackUrl.replace("/google", "/outlook"), { redirect: "manual" });

  expect(response.status).toBe(400);
  expect(await response.text()).toContain("This link has expired");
});

test("refuses a returnUrl that is not the app's", async () => {
  await owner
    .post("/me/calendar/authorisations", { provider: "google", returnUrl: "otherapp://calendar" })
    .expect(400);
});

test("disconnecting revokes the Google grant", async () => {
  await connectCalendar(owner, "google");
  await owner.delete("/me/calendar").expect(204);

  expect(await readConnection()).toBeNull();
  expect(listRefreshTokens("google")).toEqual([]);
});

test("does not offer a provider without credentials", async () => {
  const { calendarProviders } = server.dependencies;
  const getter = vi
    .spyOn(server.dependencies, "calendarProviders", "get")
    .mockReturnValue({ outlook: calendarProviders.outlook });
  const { providers } = await owner.read("/me/calendar");
  const { body } = await owner.post("/me/calendar/authorisations", { provider: "google" });
  getter.mockRestore();

  expect(providers).toEqual(["outlook"]);
  expect(body.error.code).toBe("calendar_unavailable");
});

test("readCalendarProviders returns only providers with both variables", () => {
  expect(
    Object.keys(
      readCalendarProviders({
        OUTLOOK_CALENDAR_CLIENT_ID: "id",
        OUTLOOK_CALENDAR_CLIENT_SECRET: "secret",
      }),
    ),
  ).toEqual(["outlook"]);
  expect(() => readCalendarProviders({ GOOGLE_CALENDAR_CLIENT_ID: "id" })).toThrow(
    "GOOGLE_CALENDAR_CLIENT_SECRET",
  );
});

test("decryptJson returns null for another key or user", () => {
  const key = Buffer.alloc(32, 1);
  const encrypted = encryptJson(key, "user-1", "token");

  expect([
    decryptJson(Buffer.alloc(32, 2), "user-1", encrypted),
    decryptJson(key, "user-2", encrypted),
  ]).toEqual([null, null]);
});
