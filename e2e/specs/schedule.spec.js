import { DAY_MS, HOUR_MS } from "@stringline/domain/limits";
import { CALENDAR_PROVIDER_LABELS } from "@stringline/domain/scheduling";
import {
  answerFrameItems,
  completeInspection,
  createMember,
  createOwner,
  createSite,
  scheduleInspection,
  startInspection,
} from "../../server/test/support/factories.js";
import { chooseChecklist, getSydneyDate } from "../support/bookingSteps.js";
import { allowCalendarAccess, connectCalendar } from "../support/calendarSteps.js";
import { expect, test } from "../support/fixtures.js";

async function bookFrame(phone, date, time) {
  await phone.tap("Schedule an inspection");
  await phone.choose("Project", "Wattle Rise");
  await chooseChecklist(phone, "Frame");
  await phone.pickDate("Date", date);
  await phone.pickDate("Start time", time);
  await phone.tap("Schedule inspection");
}

const readOnlyInspection = async (client) => (await client.read("/inspections")).items[0];
const readFirstReminder = async (client) => (await client.read("/reminders")).items.at(-1);

for (const [provider, label] of Object.entries(CALENDAR_PROVIDER_LABELS)) {
  test(`acceptance 9: a visit booked for tomorrow is in ${label}, with a reminder 24 hours before`, async ({
    openPhone,
    server,
  }) => {
    const owner = await createOwner(server);
    await createSite(owner);
    const phone = await openPhone(owner);
    await connectCalendar(phone, label, owner.user.email);

    // The end of tomorrow, so that its 24-hour reminder is still ahead at any time of day.
    await bookFrame(phone, getSydneyDate(1), "23:59");

    await phone.expectText(`In ${label}`);
    await phone.expectText("24 hours before");
    await phone.expectText("Queued");
    const { scheduledStart, calendarEventId } = await readOnlyInspection(owner);
    expect(server.fakes.calendar[provider].listEvents(owner.user.email)).toMatchObject([
      {
        id: calendarEventId,
        start: { dateTime: expect.stringContaining(scheduledStart.slice(0, 19)) },
      },
    ]);
    expect(await readFirstReminder(owner)).toMatchObject({
      sent: false,
      sendAt: new Date(Date.parse(scheduledStart) - DAY_MS).toISOString(),
    });
  });
}

test("a calendar failure shows Not synced with Retry, and a revocation asks to reconnect", async ({
  openPhone,
  server,
}) => {
  const { google } = server.fakes.calendar;
  const owner = await createOwner(server);
  await createSite(owner);
  const phone = await openPhone(owner);
  await connectCalendar(phone, "Google Calendar", owner.user.email);

  google.failRequests({ status: 403, reason: "quotaExceeded" });
  await bookFrame(phone, getSydneyDate(3), "09:00");
  await phone.expectText("Not synced");
  await phone.tap("Retry");
  await phone.expectText("In Google Calendar");

  google.revokeAccount(owner.user.email);
  await phone.tap("Reschedule");
  await phone.pickDate("Start time", "14:00");
  await phone.tap("Save changes");
  await phone.tap("Reconnect");
  await allowCalendarAccess(phone, owner.user.email);
  await phone.expectText("In Google Calendar");
  expect(google.listEvents(owner.user.email)).toMatchObject([
    { start: { dateTime: (await readOnlyInspection(owner)).scheduledStart } },
  ]);
});

test("failure case 9: a Sydney visit at 09:00 on 3 October 2027, booked from Brisbane, shows 9:00 am AEDT", async ({
  openPhone,
  server,
}) => {
  // Only the server's clock moves: Playwright's fake Date breaks TZDate, which extends Date.
  server.clock.setTime("2027-09-28T00:00:00Z");
  const owner = await createOwner(server);
  // A paid plan stays writable whatever the phone's date.
  await server.dependencies.dataSource.manager.update(
    "organisation",
    { id: owner.orgId },
    { plan: "professional" },
  );
  await createSite(owner);
  const phone = await openPhone(owner, { timezoneId: "Australia/Brisbane" });

  await bookFrame(phone, "2027-10-03", "09:00");

  await phone.expectText("9:00 am AEDT · 1 h");
  await phone.expectText("Queued");
  expect((await readFirstReminder(owner)).sendAt).toBe("2027-10-01T22:00:00.000Z");
});

test("a new owner books a Frame inspection from the empty state, adding its project and site", async ({
  openPhone,
  server,
}) => {
  const owner = await createOwner(server);
  const phone = await openPhone(owner);

  await phone.tap("Schedule an inspection");
  await chooseChecklist(phone, "Frame");
  await phone.choose("Project", "Add a project");
  await phone.fill("Project name", "Wattle Rise");
  await phone.tap("Save project");
  await phone.fill("Site name", "Lot 14");
  await phone.fill("Address", "8 Wattle St, Box Hill NSW 2765");
  await phone.tap("Save site");
  await phone.tap("Schedule inspection");

  await expect(phone.getControl("Start inspection")).toBeEnabled();
  await expect
    .poll(() => readOnlyInspection(owner))
    .toMatchObject({ templateName: "Frame", inspectorId: owner.user.id });
});

test("a manager reassigns a visit, then cancels it with a reason", async ({
  openPhone,
  server,
}) => {
  const owner = await createOwner(server);
  const inspector = await createMember(owner, "inspector", { name: "Mei Chen" });
  await scheduleInspection(owner);
  const phone = await openPhone(owner);

  await phone.tapText("Frame");
  await phone.tap("Reassign");
  await phone.tapOption("Mei Chen");
  await phone.expectText("Only Mei Chen can start this inspection.");
  await phone.waitForSheetToClose();
  await phone.tap("Cancel");
  await phone.fill("Reason", "Rained out");
  await phone.tap("Cancel inspection");

  await phone.expectText("Reason for cancelling");
  await expect
    .poll(() => readOnlyInspection(owner))
    .toMatchObject({
      status: "cancelled",
      cancellationReason: "Rained out",
      inspectorId: inspector.user.id,
    });
});

test("jumping to an old date fetches its week, and a swipe moves to the next week", async ({
  openPhone,
  server,
}) => {
  const owner = await createOwner(server);
  const oldStart = `${getSydneyDate(-60)}T00:00:00.000Z`;
  const oldId = await scheduleInspection(owner, { scheduledStart: oldStart });
  await startInspection(owner, oldId, { startedAt: oldStart });
  await answerFrameItems(owner, oldId);
  await completeInspection(owner, oldId, { completedAt: oldStart });
  await scheduleInspection(owner);
  const phone = await openPhone(owner);

  await phone.pickDate("Go to date", getSydneyDate(-60));
  await phone.expectText("Satisfactory");

  const { x, y } = await phone.getControl(/^Sunday /).boundingBox();
  await phone.page.mouse.move(x + 20, y + 20);
  await phone.page.mouse.down();
  await phone.page.mouse.move(x - 200, y + 20, { steps: 10 });
  await phone.page.mouse.up();
  const expectedDay = new Date(getSydneyDate(-53)).toLocaleDateString("en-AU", {
    day: "numeric",
    month: "long",
    timeZone: "UTC",
  });
  await expect(phone.getControl(new RegExp(`^Go to date: \\w+ ${expectedDay}`))).toBeVisible();
});

test("without push, the phone reminds its inspector while offline", async ({
  openPhone,
  server,
}) => {
  const owner = await createOwner(server);
  await scheduleInspection(owner, {
    scheduledStart: new Date(Date.now() + 2 * HOUR_MS).toISOString(),
  });
  const phone = await openPhone(owner);
  await phone.expectText("Frame");
  await phone.page.clock.install();
  // Push registration fails on a launch with no connection.
  await phone.setOffline(true);
  await phone.restart();
  await phone.expectText("Frame");
  await expect.poll(() => phone.page.evaluate(() => globalThis.scheduledNotificationCount)).toBe(1);

  await phone.page.clock.fastForward(HOUR_MS);

  await phone.expectText(/Reminder: Frame/);
  await phone.tap("Open");
  await expect(phone.getControl("Start inspection")).toBeVisible();
});
