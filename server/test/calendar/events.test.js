import { randomUUID } from "node:crypto";
import { HOUR_MS } from "@stringline/domain/limits";
import { afterEach, beforeAll, beforeEach, describe, expect, test } from "vitest";
import { SYNC_CALENDAR_EVENT_JOB } from "../../src/services/calendar/calendarEvents.js";
import { syncCalendarEvent } from "../../src/services/calendar/syncCalendarEvent.js";
import { decryptJson } from "../../src/services/calendar/encryption.js";
import { createMember, createOwner, createSite, scheduleInspection } from "../support/factories.js";
import { setUpTestServer } from "../support/setUpTestServer.js";
import { connectCalendar } from "./calendarFlow.js";

const START = "2127-03-03T22:00:00.000Z";
const LATER_START = "2127-03-05T03:30:00.000Z";
const PROVIDERS = [
  {
    provider: "google",
    rateLimit: { status: 403, reason: "userRateLimitExceeded" },
    refusal: { status: 403, reason: "quotaExceeded" },
  },
  {
    provider: "outlook",
    rateLimit: { status: 429 },
    refusal: { status: 403, reason: "ErrorAccessDenied" },
  },
];

const server = setUpTestServer({ logLevel: "silent" });

/** Runs the next calendar job whatever its startAfter. Returns false if there is none. */
async function runNextJob() {
  const { boss } = server.dependencies.jobQueue;
  const [job] = await boss.fetch(SYNC_CALENDAR_EVENT_JOB, { ignoreStartAfter: true });
  if (!job) return false;
  await syncCalendarEvent(server.dependencies, job.data);
  await boss.complete(SYNC_CALENDAR_EVENT_JOB, job.id);
  return true;
}

async function runCalendarJobs() {
  while (await runNextJob());
}

describe.each(PROVIDERS)("$provider", ({ provider, rateLimit, refusal }) => {
  let owner, colleague, site, fake, inspectionId;

  beforeAll(async () => {
    fake = server.fakes.calendar[provider];
    owner = await createOwner(server);
    colleague = await createMember(owner, "inspector");
    site = await createSite(owner, {
      timeZone: "Australia/Melbourne",
      accessNotes: "Gate code 4412",
    });
    await connectCalendar(colleague, provider);
  });
  beforeEach(() => connectCalendar(owner, provider));
  afterEach(async () => {
    fake.clearFailures();
    await changeVisit({ status: "cancelled" });
    await runCalendarJobs();
  });

  const changeVisit = (changes) => owner.patch(`/inspections/${inspectionId}`, changes).expect(200);
  const retrySync = (client = owner) => client.post(`/inspections/${inspectionId}/calendar-sync`);
  const listEvents = (client = owner) =>
    fake
      .listEvents(client.user.email)
      .filter((event) => JSON.stringify(event).includes(inspectionId));
  const listStarts = (client) =>
    listEvents(client).map(({ start }) => `${start.dateTime.slice(0, 19)}.000Z`);
  const readSyncState = async () =>
    (await owner.read(`/calendar-events?inspectionId=${inspectionId}`)).items[0];

  async function bookVisit(overrides) {
    inspectionId = await scheduleInspection(owner, {
      ...site,
      scheduledStart: START,
      ...overrides,
    });
  }

  async function bookSyncedVisit(overrides) {
    await bookVisit(overrides);
    await runCalendarJobs();
  }

  async function applySyncedChange(changes) {
    await changeVisit(changes);
    await runCalendarJobs();
  }

  test("creates an event with the type, address and time, and no client details", async () => {
    await bookSyncedVisit();
    const eventJson = JSON.stringify(listEvents());

    expect(listStarts()).toEqual([START]);
    expect(eventJson).toContain("Frame inspection");
    expect(eventJson).toContain("8 Wattle St, Box Hill NSW 2765");
    expect(eventJson).not.toMatch(/Northgate|Wattle Rise|Gate code/);
    expect((await owner.read(`/inspections/${inspectionId}`)).calendarEventId).toBe(
      listEvents()[0].id,
    );
  });

  test("moves the event when rescheduled", async () => {
    await bookSyncedVisit();
    await applySyncedChange({ scheduledStart: LATER_START });

    expect(listStarts()).toEqual([LATER_START]);
  });

  test("moves the event between calendars when reassigned, and back", async () => {
    await bookSyncedVisit();
    await applySyncedChange({ inspectorId: colleague.user.id });
    expect([listStarts(owner), listStarts(colleague)]).toEqual([[], [START]]);

    await applySyncedChange({ inspectorId: owner.user.id });
    expect([listStarts(owner), listStarts(colleague)]).toEqual([[START], []]);
  });

  test("deletes the event when cancelled", async () => {
    await bookSyncedVisit();
    await applySyncedChange({ status: "cancelled" });

    expect(listEvents()).toEqual([]);
    expect((await owner.read(`/inspections/${inspectionId}`)).calendarEventId).toBeNull();
  });

  test("follows a corrected site address", async () => {
    const newSite = await createSite(owner);
    await bookSyncedVisit(newSite);
    await owner.patch(`/sites/${newSite.siteId}`, { address: "18 Wattle St" }).expect(200);
    await runCalendarJobs();

    expect(JSON.stringify(listEvents())).toContain("18 Wattle St");
  });

  test("deletes the events of a removed member", async () => {
    const member = await createMember(owner, "inspector");
    await connectCalendar(member, provider);
    await bookSyncedVisit({ inspectorId: member.user.id });
    expect(listEvents(member)).toHaveLength(1);

    await owner.delete(`/memberships/${member.membership.id}`, {});
    await runCalendarJobs();

    expect(listEvents(member)).toEqual([]);
  });

  test("connecting adds the visits already booked", async () => {
    await owner.delete("/me/calendar").expect(204);
    await bookSyncedVisit();
    expect(listEvents()).toEqual([]);

    await connectCalendar(owner, provider);
    await runCalendarJobs();
    expect(listStarts()).toEqual([START]);
  });

  test("reconnecting updates the existing event instead of adding another", async () => {
    await bookSyncedVisit();
    await owner.delete("/me/calendar").expect(204);
    await applySyncedChange({ scheduledStart: LATER_START });
    await connectCalendar(owner, provider);
    await runCalendarJobs();

    expect(listStarts()).toEqual([LATER_START]);
  });

  test.each([
    ["no change", {}, [START]],
    ["a reschedule", { scheduledStart: LATER_START }, [LATER_START]],
    ["a cancellation", { status: "cancelled" }, []],
  ])(
    "a lost create response followed by %s leaves no duplicate",
    async (description, changes, expectedStarts) => {
      fake.failRequests({ losesResponse: true });
      await bookVisit();
      await runNextJob();
      expect([listStarts(), (await readSyncState()).status]).toEqual([[START], "failed"]);

      await applySyncedChange(changes);
      expect(listStarts()).toEqual(expectedStarts);
    },
  );

  test("recreates an event that the provider has purged", async () => {
    await bookSyncedVisit();
    fake.getAccount(owner.user.email).events.delete(listEvents()[0].id);
    await applySyncedChange({ scheduledStart: LATER_START });

    expect(listStarts()).toEqual([LATER_START]);
  });

  test("uses a new id when a create was lost and its event has since been purged", async () => {
    fake.failRequests({ losesResponse: true });
    await bookVisit();
    await runNextJob();
    fake.purgeEvent(owner.user.email, listEvents()[0].id);
    await applySyncedChange({ scheduledStart: LATER_START });

    expect(listStarts()).toEqual([LATER_START]);
  });

  test("retries a rate limit no sooner than Retry-After", async () => {
    fake.failRequests({ ...rateLimit, retryAfter: "600.5" });
    const bookedAtMs = Date.now();
    await bookVisit();
    await runNextJob();
    const [retryJob] = await server.dependencies.dataSource.query(
      "SELECT start_after FROM pgboss.job WHERE name = $1 AND state = 'created'",
      [SYNC_CALENDAR_EVENT_JOB],
    );
    await runCalendarJobs();

    expect(retryJob.start_after.getTime()).toBeGreaterThan(bookedAtMs + 600_000);
    expect(await readSyncState()).toMatchObject({ status: "synced", errorCode: null });
  });

  test("stops retrying a lasting outage, and syncs on Retry", async () => {
    fake.failRequests({ status: 503 }, 100);
    await bookSyncedVisit();
    expect(await readSyncState()).toMatchObject({ status: "failed", errorCode: "unavailable" });

    fake.clearFailures();
    await retrySync().expect(204);
    await runCalendarJobs();
    expect(listStarts()).toEqual([START]);
  });

  test("does not retry a permanent refusal", async () => {
    fake.failRequests(refusal);
    await bookSyncedVisit();

    expect(await readSyncState()).toMatchObject({ status: "failed", errorCode: "refused" });
  });

  test("refuses Retry from an unrelated inspector, and for an unknown inspection", async () => {
    await bookVisit();

    await retrySync(colleague).expect(403);
    await owner.post(`/inspections/${randomUUID()}/calendar-sync`).expect(404);
  });

  test.each([
    ["has expired", () => server.clock.advance(2 * HOUR_MS)],
    ["is refused", () => fake.expireAccessTokens(owner.user.email)],
  ])(
    "refreshes an access token that %s, and keeps the newest refresh token",
    async (description, invalidateToken) => {
      invalidateToken();
      await bookSyncedVisit();
      const { dataSource, config } = server.dependencies;
      const { encryptedTokens } = await dataSource.manager.findOneBy("calendarConnection", {
        userId: owner.user.id,
      });

      expect(listStarts()).toEqual([START]);
      expect(decryptJson(config.encryptionKey, owner.user.id, encryptedTokens).refreshToken).toBe(
        fake.getAccount(owner.user.email).refreshTokens.at(-1),
      );
    },
  );

  test("asks once to reconnect after a revocation, and catches up on reconnection", async () => {
    fake.revokeAccount(owner.user.email);
    await bookSyncedVisit();
    await applySyncedChange({ scheduledStart: LATER_START });
    expect(await readSyncState()).toMatchObject({
      status: "failed",
      errorCode: "authorisation_revoked",
    });
    expect((await owner.read("/me/calendar")).connection.status).toBe("revoked");
    expect(
      (await owner.pullRecords("notification")).filter(({ type }) => type === "calendar_revoked"),
    ).toHaveLength(1);

    await connectCalendar(owner, provider);
    await runCalendarJobs();
    expect(listStarts()).toEqual([LATER_START]);
  });
});
