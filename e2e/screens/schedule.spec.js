import { createOwner } from "../../server/test/support/factories.js";
import { test } from "../support/fixtures.js";

test("schedule and inspection detail", async ({ openPhone, demo }) => {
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
  await phone.tap("Schedule an inspection");
  await phone.choose("Project", "Wattle Rise");
  await phone.choose("Site", "Lot 14");
  await phone.tap(/^Checklist: /);
  await phone.capture("schedule-form-checklists");
  await phone.fill("Search", "Frame");
  await phone.tapOption(/^Frame/);
  await phone.waitForSheetToClose();
  await phone.choose("Inspector", "Mei Chen");
  await phone.pickDate("Start time", "15:30");
  await phone.capture("schedule-form");
});

test("first booking", async ({ openPhone, server }) => {
  const phone = await openPhone(await createOwner(server));
  await phone.expectText("No inspections yet");
  await phone.capture("schedule-first-run");
  await phone.tap("Schedule an inspection");
  await phone.capture("schedule-form-new");
});
