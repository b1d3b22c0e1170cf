import { readFile } from "node:fs/promises";
import {
  createMember,
  createOwner,
  FRAME_ITEM_IDS,
  scheduleInspection,
} from "../../server/test/support/factories.js";
import { expect, test } from "../support/fixtures.js";
import { startVisit } from "../support/runSteps.js";
import {
  chooseMenuOption,
  openTemplate,
  openTemplates,
  provideSpreadsheet,
} from "../support/templates.js";

const NEW_ITEM_TEXT = "Temporary braces are still in place";
const STORAGE_WRITE_MS = 1000;
const LONG_PRESS_MS = 1000;

function createFenceTemplate(owner) {
  const items = ["Posts", "Rails", "Palings"].map((text) => ({ id: text, text, risk: "low" }));
  return owner.createRecord("template", {
    name: "Fence",
    inspectionType: "Fence",
    sections: [{ title: "Boundary", items }],
  });
}

async function findTemplate(owner, name) {
  return (await owner.read("/templates")).items.find((template) => template.name === name);
}

async function listItemTexts(owner, name) {
  return (await findTemplate(owner, name))?.sections.flatMap(({ items }) =>
    items.map(({ text }) => text),
  );
}

async function editTemplate(phone, name) {
  await openTemplates(phone);
  await openTemplate(phone, name);
  await phone.tap(/^(Edit template|Continue editing)$/);
}

async function addItem(phone, sectionTitle, text) {
  await phone.tap(`Add an item to ${sectionTitle}`);
  await phone.fill("What to check", text);
  await phone.tap("Done");
}

test("acceptance 3: a manager without editTemplates sees no edit controls", async ({
  openPhone,
  server,
}) => {
  const owner = await createOwner(server);
  await createFenceTemplate(owner);
  const phone = await openPhone(await createMember(owner, "manager"));

  await openTemplates(phone);
  await expect(phone.getControl("New template")).toBeHidden();
  await openTemplate(phone, "Fence");
  await expect(phone.getControl("Edit template")).toBeHidden();
  await phone.tap("Template options");

  await phone.expectText("Version history");
  await phone.expectNoText(/^(Duplicate|Archive)$/);
});

test("acceptance 4: editing a copy of Frame saves version 2, and a started inspection keeps version 1", async ({
  openPhone,
  server,
}) => {
  const owner = await createOwner(server);
  const phone = await openPhone(owner);
  await openTemplates(phone);
  await openTemplate(phone, "Frame");
  await phone.tap("Duplicate to edit");
  await phone.fill("Name of the copy", "Our frame");
  await phone.tap("Make a copy");
  await expect.poll(() => findTemplate(owner, "Our frame")).toMatchObject({ version: 1 });
  const { id: templateId } = await findTemplate(owner, "Our frame");
  const inspectionId = await scheduleInspection(owner, {
    templateId,
    scheduledStart: server.clock.now().toISOString(),
  });
  await phone.restart();
  await startVisit(phone, "Our frame");
  await expect
    .poll(() => owner.read(`/inspections/${inspectionId}`))
    .toMatchObject({ templateVersion: 1 });
  await phone.restart();

  await editTemplate(phone, "Our frame");
  await addItem(phone, "Before you start", NEW_ITEM_TEXT);
  await phone.tap("Save as version 2");

  await phone.expectText("Version 2 saved");
  await expect.poll(() => listItemTexts(owner, "Our frame")).toContain(NEW_ITEM_TEXT);
  await phone.restart();
  await phone.tapText(/^Our frame$/);
  await phone.expectText(/· Version 1$/);
  await phone.expectText(`0 of ${FRAME_ITEM_IDS.length}`);
  await phone.expectNoText(NEW_ITEM_TEXT);
});

test("keeps a draft and a partly typed item across an offline restart", async ({
  openPhone,
  server,
}) => {
  const owner = await createOwner(server);
  await createFenceTemplate(owner);
  const phone = await openPhone(owner);
  await editTemplate(phone, "Fence");
  await phone.setOffline(true);
  await addItem(phone, "Boundary", "Gate");
  await phone.tap("Add an item to Boundary");
  await phone.fill("What to check", "Latch");
  await phone.page.waitForTimeout(STORAGE_WRITE_MS);

  await phone.restart();
  await editTemplate(phone, "Fence");
  await phone.tap("Finish the item");
  await phone.tap("Done");
  await phone.tap("Save as version 2");
  await phone.setOffline(false);

  await expect
    .poll(() => listItemTexts(owner, "Fence"))
    .toEqual(["Posts", "Rails", "Palings", "Gate", "Latch"]);
});

test("reorders items by dragging and by the menu", async ({ openPhone, server }) => {
  const owner = await createOwner(server);
  await createFenceTemplate(owner);
  const phone = await openPhone(owner);
  await editTemplate(phone, "Fence");

  const { mouse } = phone.page;
  await phone.getControl("Reorder item 1").hover();
  const { x, y, height } = await phone.getControl("Reorder item 2").boundingBox();
  await mouse.down();
  await phone.page.waitForTimeout(LONG_PRESS_MS);
  await mouse.move(x + 24, y + 0.7 * height, { steps: 20 });
  await mouse.up();
  await phone.expectText("Draft kept on this phone");
  await chooseMenuOption(phone, "Options for item 3", "Move up");
  await phone.tap("Save as version 2");

  await expect.poll(() => listItemTexts(owner, "Fence")).toEqual(["Rails", "Palings", "Posts"]);
});

test("imports a CSV file after a preview, and exports it in the same form", async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone(await createOwner(server));
  await openTemplates(phone);
  await chooseMenuOption(phone, "New template", "Import a spreadsheet");

  await provideSpreadsheet(phone, "Deck.csv", "Category;Question;Risk\nFrame;Joists;High\n;;Low\n");
  await phone.expectText("Row 3: Has no item");
  await phone.tap("Save template");
  await chooseMenuOption(phone, "Template options", "Export");
  const { fileName, path } = await phone.receiveFile(() => phone.tapOption("CSV file"));

  expect(fileName).toBe("Deck.csv");
  expect(await readFile(path, "utf8")).toContain('"Frame","Joists","High"');
});
