import { DAY_MS, HOUR_MS } from "@stringline/domain/limits";
import { beforeAll, describe, expect, test } from "vitest";
import { closeDependencies, createDependencies } from "../../src/dependencies.js";
import { sendDueReminders } from "../../src/services/scheduling/sendDueReminders.js";
import {
  createMember,
  createOwner,
  createSite,
  scheduleInspection,
  startInspection,
} from "../support/factories.js";
import { setUpTestServer } from "../support/setUpTestServer.js";

const server = setUpTestServer();
let owner, inspector, otherInspector, site;

beforeAll(async () => {
  owner = await createOwner(server);
  inspector = await createMember(owner, "inspector", { name: "Mei Chen" });
  otherInspector = await createMember(owner, "inspector", { name: "Aisha Karim" });
  site = await createSite(owner, { accessNotes: "Gate code 4412" });
});

const getInstantAfter = (durationMs) =>
  new Date(server.clock.now().getTime() + durationMs).toISOString();
const subtractHours = (instant, hourCount) =>
  new Date(Date.parse(instant) - hourCount * HOUR_MS).toISOString();
const bookVisit = (overrides) =>
  scheduleInspection(owner, {
    ...site,
    inspectorId: inspector.user.id,
    scheduledStart: getInstantAfter(2 * DAY_MS),
    ...overrides,
  });
const changeVisit = (id, changes) => owner.patch(`/inspections/${id}`, changes).expect(200);
const sweepReminders = () => sendDueReminders(server.dependencies);

async function listReminders(inspectionId) {
  return (await owner.read(`/reminders?inspectionId=${inspectionId}`)).items
    .reverse()
    .map(({ sendAt, sent }) => ({ sendAt, sent }));
}

async function listNotifications(client, inspectionId, type) {
  const notifications = await server.dependencies.dataSource.manager.find("notification", {
    where: { membershipId: client.membership.id, ...(type && { type }) },
    order: { changeSequence: "ASC" },
  });
  return notifications.filter(({ target }) => target.id === inspectionId);
}

const countReminderNotifications = async (inspectionId, client = inspector) =>
  (await listNotifications(client, inspectionId, "inspection_reminder")).length;

describe("booking notices", () => {
  test("sends an assignment by inbox, push and email, in the site's zone", async () => {
    await inspector.put("/me/push-token", { token: "inspector-phone-token" }).expect(204);
    const id = await bookVisit({ scheduledStart: "2127-01-14T22:15:00.000Z" });
    await server.runJobs();

    expect(await listNotifications(inspector, id)).toMatchObject([
      {
        title: "New inspection: Frame",
        body: "Wed 15 Jan 2127, 9:15 am AEDT at 8 Wattle St, Box Hill NSW 2765.",
      },
    ]);
    expect(server.fakes.push.sentMessages.map(({ message }) => message.target.id)).toEqual([id]);
    expect(server.inbox.listMessagesTo(inspector.user.email)[0].text).toContain("Gate code 4412");
  });

  test("does not notify a member of their own booking", async () => {
    expect(await listNotifications(owner, await bookVisit({ inspectorId: owner.user.id }))).toEqual(
      [],
    );
  });

  test("names the former time when rescheduled", async () => {
    const id = await bookVisit({ scheduledStart: "2127-01-14T22:15:00.000Z" });
    await changeVisit(id, { scheduledStart: "2127-01-16T03:00:00.000Z" });

    expect((await listNotifications(inspector, id, "inspection_changed"))[0].body).toContain(
      "It was Wed 15 Jan 2127, 9:15 am AEDT.",
    );
  });

  test("notifies both inspectors of a reassignment", async () => {
    const id = await bookVisit();
    await changeVisit(id, { inspectorId: otherInspector.user.id });

    expect((await listNotifications(inspector, id, "inspection_unassigned"))[0].body).toContain(
      "Aisha Karim",
    );
    expect(await listNotifications(otherInspector, id)).toMatchObject([
      { type: "inspection_assigned" },
    ]);
  });

  test("gives the reason for a cancellation", async () => {
    const id = await bookVisit();
    await changeVisit(id, { status: "cancelled", cancellationReason: "Rained out" });

    expect((await listNotifications(inspector, id, "inspection_cancelled"))[0].body).toContain(
      "Reason: Rained out",
    );
  });
});

describe("reminders", () => {
  test("queues reminders 24 hours and 1 hour before the start", async () => {
    const scheduledStart = getInstantAfter(2 * DAY_MS);

    expect(await listReminders(await bookVisit({ scheduledStart }))).toEqual([
      { sendAt: subtractHours(scheduledStart, 24), sent: false },
      { sendAt: subtractHours(scheduledStart, 1), sent: false },
    ]);
  });

  test("omits a reminder whose time has passed", async () => {
    const scheduledStart = getInstantAfter(3 * HOUR_MS);

    expect(await listReminders(await bookVisit({ scheduledStart }))).toEqual([
      { sendAt: subtractHours(scheduledStart, 1), sent: false },
    ]);
  });

  test("sends each reminder when it is due, and not before", async () => {
    const id = await bookVisit();
    const counts = [];
    for (const hourCount of [23, 1.1, 1, 22]) {
      server.clock.advance(hourCount * HOUR_MS);
      await sweepReminders();
      counts.push(await countReminderNotifications(id));
    }

    expect(counts).toEqual([0, 1, 1, 2]);
  });

  test("regenerates a sent reminder when rescheduled", async () => {
    const id = await bookVisit();
    server.clock.advance(25 * HOUR_MS);
    await sweepReminders();
    const scheduledStart = getInstantAfter(5 * DAY_MS);
    await changeVisit(id, { scheduledStart });

    expect(await listReminders(id)).toEqual([
      { sendAt: subtractHours(scheduledStart, 24), sent: false },
      { sendAt: subtractHours(scheduledStart, 1), sent: false },
    ]);
  });

  test("removes the reminders of a cancelled visit", async () => {
    const id = await bookVisit();
    await changeVisit(id, { status: "cancelled" });

    expect(await listReminders(id)).toEqual([]);
  });

  test("sends nothing for a visit that has started", async () => {
    const id = await bookVisit();
    await startInspection(inspector, id);
    server.clock.advance(25 * HOUR_MS);
    await sweepReminders();

    expect(await countReminderNotifications(id)).toBe(0);
  });

  test("reminds only the current inspector after a reassignment", async () => {
    const id = await bookVisit();
    await changeVisit(id, { inspectorId: otherInspector.user.id });
    server.clock.advance(25 * HOUR_MS);
    await sweepReminders();

    expect([
      await countReminderNotifications(id),
      await countReminderNotifications(id, otherInspector),
    ]).toEqual([0, 1]);
  });

  test.each([
    [47.5, 1],
    [49, 0],
  ])(
    "after an outage of %d hours, sends %d of the two overdue reminders",
    async (hourCount, expectedCount) => {
      const id = await bookVisit();
      server.clock.advance(hourCount * HOUR_MS);
      await sweepReminders();

      expect(await countReminderNotifications(id)).toBe(expectedCount);
    },
  );

  test("sends once when two servers sweep together and one sweeps again", async () => {
    const id = await bookVisit();
    const secondServer = await createDependencies(server.dependencies.config, {
      clock: server.clock,
    });
    server.clock.advance(25 * HOUR_MS);
    await Promise.all([sweepReminders(), sendDueReminders(secondServer)]);
    await sendDueReminders(secondServer);
    await closeDependencies(secondServer);

    expect(await countReminderNotifications(id)).toBe(1);
  });

  test("hides reminders from contractors and other organisations", async () => {
    const id = await bookVisit();

    await (await createMember(owner, "contractor")).get("/reminders").expect(403);
    expect((await (await createOwner(server)).read(`/reminders?inspectionId=${id}`)).items).toEqual(
      [],
    );
  });

  test("failure case 9: the 24-hour reminder of 09:00 Sydney on 3 October 2027 is at 2027-10-01T22:00Z", async () => {
    server.clock.setTime("2027-09-28T00:00:00Z");
    const client = await createOwner(server);
    const id = await scheduleInspection(client, { scheduledStart: "2027-10-03T09:00:00+11:00" });

    expect((await client.read(`/reminders?inspectionId=${id}`)).items.at(-1).sendAt).toBe(
      "2027-10-01T22:00:00.000Z",
    );
  });
});
