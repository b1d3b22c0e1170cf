import { test } from "../support/fixtures.js";
import {
  chooseMenuOption,
  openTemplate,
  openTemplates,
  provideSpreadsheet,
} from "../support/templates.js";

const CSV = `Northgate pre-handover list

Category,Question,Risk,Clause,Notes
Kitchen,Benchtop joins are flush and sealed,Low,,Run a fingernail across each join.
,Rangehood is ducted outside,Medium,HP 10.8.2,
,,High,,Ask Tony
Bathroom,Shower screen does not leak,Urgent,,
`;

test("library and preview", async ({ openPhone, demo }) => {
  const phone = await openPhone(demo.members.owner);
  await openTemplates(phone);
  await phone.capture("templates-library");
  await phone.fill("Search templates", "lift shaft");
  await phone.capture("templates-no-matches");
  await openTemplate(phone, "Electrical verification");
  await phone.capture("templates-ready-made");
  await phone.tap("Duplicate to edit");
  await phone.capture("templates-duplicate");
  await phone.tap("Close");
  await phone.tap("Back");
  await openTemplate(phone, "Northgate frame QA");
  await phone.tap("Template options");
  await phone.capture("templates-menu");
  await phone.tapOption("Version history");
  await phone.capture("templates-history");
  await phone.tapText("Version 1");
  await phone.capture("templates-earlier-version");
});

test("editor", async ({ openPhone, demo }) => {
  const phone = await openPhone(demo.members.owner);
  await openTemplates(phone);
  await openTemplate(phone, "Dilapidation survey");
  await phone.tap("Edit template");
  await phone.capture("templates-editor");
  await phone.tap("Options for item 2");
  await phone.capture("templates-item-menu");
  await phone.tapOption("Delete item");
  await phone.capture("templates-editor-deleted");
  await phone.tap("Undo");
  await phone.tapText("Walls facing the site");
  await phone.capture("templates-item-form");
  await phone.fill("Minimum", "5");
  await phone.fill("Maximum", "2");
  await phone.tap("Done");
  await phone.getText("Reading is optional").scrollIntoViewIfNeeded();
  await phone.capture("templates-item-form-invalid");
  await phone.fill("Minimum", "");
  await phone.tap("Done");
  await chooseMenuOption(phone, "Options for section Neighbouring properties", "Edit section");
  await phone.capture("templates-section-form");
  await phone.tap("Back");
  await phone.tap("Back");
  await phone.capture("templates-unsaved");
  await phone.tap("Back");
  await chooseMenuOption(phone, "New template", "Start from scratch");
  await phone.fill("Template name", "Retaining wall");
  await phone.capture("templates-details-form");
  await phone.tap("Next: add items");
  await phone.capture("templates-editor-empty");
});

test("import", async ({ openPhone, demo }) => {
  const phone = await openPhone(demo.members.owner);
  await openTemplates(phone);
  await chooseMenuOption(phone, "New template", "Import a spreadsheet");
  await phone.capture("templates-import");
  await provideSpreadsheet(phone, "contacts.csv", "Name,Phone\nTony,0400 000 000");
  await phone.expectText("No column is headed");
  await phone.capture("templates-import-error");
  await provideSpreadsheet(phone, "Pre-handover.csv", CSV);
  await phone.expectText("Found 3 items");
  await phone.capture("templates-import-preview");
});
