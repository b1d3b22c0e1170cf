import {
  createMember,
  createOwner,
  createSite,
  scheduleInspection,
} from "../../server/test/support/factories.js";
import { chooseChecklist, getSydneyDate } from "../support/bookingSteps.js";
import { allowCalendarAccess } from "../support/calendarSteps.js";
import { test } from "../support/fixtures.js";

test("a manager's schedule", async ({ openPhone, demo }) => {
  const phone = await openPhone(demo.members.manager);
  await phone.expectText("Slab pre-pour");
  await phone.capture("schedule-day");
  await phone.tap(/overdue visit/);
  await phone.capture("schedule-overdue");
  await phone.tap(/overdue visit/);
  await phone.tap("Week", "radio");
  await phone.capture("schedule-week");
  await phone.tap("Day", "radio");
  await phone.tapText("Slab pre-pour");
  await phone.capture("schedule-detail-completed");
  await phone.tap("Back");
  await phone.pickDate("Go to date", getSydneyDate(5));
  await phone.capture("schedule-empty-day");
  await phone.tap("Today");

  await phone.tap("Schedule an inspection");
  await phone.choose("Project", "Wattle Rise");
  await phone.choose("Site", "Lot 14");
  await chooseChecklist(phone, "Frame");
  await phone.tap(/^Inspector: /);
  await phone.capture("schedule-form-inspectors");
  await phone.tapOption("Mei Chen");
  await phone.waitForSheetToClose();
  await phone.pickDate("Date", getSydneyDate(1));
  await phone.pickDate("Start time", "10:30");
  await phone.page.mouse.wheel(0, 2000);
  await phone.capture("schedule-form-double-booked");
});

test("an inspector's schedule", async ({ openPhone, demo }) => {
  const phone = await openPhone(demo.members.plumber);
  await phone.expectText("Plumbing rough-in");
  await phone.capture("schedule-inspector");
});

test("first booking", async ({ openPhone, server }) => {
  const phone = await openPhone(await createOwner(server));
  await phone.expectText("No inspections yet");
  await phone.capture("schedule-first-run");
  await phone.tap("Schedule an inspection");
  await phone.expectText("Add your first project");
  await phone.capture("schedule-form-new");
});

test("calendar and inspection detail", async ({ openPhone, server }) => {
  const owner = await createOwner(server);
  await createMember(owner, "inspector", { name: "Mei Chen" });
  const site = await createSite(owner, {
    timeZone: "Australia/Adelaide",
    address: "8 Wattle St, Glenelg SA 5045",
    accessNotes: "Gate code 4412. Park on the street.",
  });
  await scheduleInspection(owner, {
    ...site,
    scheduledStart: `${getSydneyDate(2)}T00:00:00Z`,
    recurrenceIntervalMonths: 12,
  });
  const phone = await openPhone(owner);
  await phone.tapText("Frame");
  await phone.expectText("Connect your calendar");
  await phone.capture("schedule-detail");
  await phone.tapText("Connect your calendar");
  await phone.expectText("What leaves Australia");
  await phone.capture("schedule-calendar");

  server.fakes.calendar.outlook.failRequests({ status: 403, reason: "ErrorAccessDenied" });
  await phone.tap("Connect Outlook");
  await allowCalendarAccess(phone, owner.user.email);
  await phone.expectText(/^Since /);
  await phone.capture("schedule-calendar-connected");
  await phone.tap("Back");
  await phone.expectText("Not synced");
  await phone.getText("1 hour before").scrollIntoViewIfNeeded();
  await phone.capture("schedule-detail-not-synced");
  await phone.tap("Cancel");
  await phone.fill("Reason", "The frame isn't up yet.");
  await phone.capture("schedule-cancel");
  await phone.tap("Cancel inspection");
  await phone.expectText("Removed from Outlook");
  await phone.capture("schedule-detail-cancelled");
});
