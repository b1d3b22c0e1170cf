import { execFileSync } from "node:child_process";
import { drawSitePhoto } from "../../server/dev/sitePhotos.js";
import { expect } from "./fixtures.js";

/** Steps through an inspection run, shared by its specs and screenshots. */

export function getItemCard(phone, number) {
  return phone.page.getByRole("group", { name: new RegExp(`^Item ${number}: `) }).last();
}

export function tapOnItem(phone, number, name, role = "button") {
  return getItemCard(phone, number).getByRole(role, { name }).click();
}

/** The list is virtualised, so an element may need a scroll before it exists. */
async function scrollUntilRendered(phone, locator) {
  await expect(async () => {
    if (!(await locator.isVisible())) {
      await phone.page.mouse.move(8, 400);
      await phone.page.mouse.wheel(0, 300);
    }
    await expect(locator).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [0], timeout: 20_000 });
}

export function revealItem(phone, number) {
  return scrollUntilRendered(phone, getItemCard(phone, number));
}

export async function answerItem(phone, number, resultLabel, reading) {
  await revealItem(phone, number);
  if (reading) await getItemCard(phone, number).getByLabel("Reading").fill(reading);
  await tapOnItem(phone, number, resultLabel, "radio");
  await expect(getItemCard(phone, number).getByRole("radio", { name: resultLabel })).toBeChecked();
}

export async function passItems(phone, firstNumber, lastNumber) {
  for (let number = firstNumber; number <= lastNumber; number += 1)
    await answerItem(phone, number, "Pass");
}

export async function writeNote(phone, number, text) {
  await tapOnItem(phone, number, /^Note$/);
  await getItemCard(phone, number).getByLabel("Note text").fill(text);
}

/** Answers the photo picker that `openPicker` leads to with a drawn JPEG of each of `scenes`. */
export async function providePhotos(phone, openPicker, scenes) {
  const files = await Promise.all(
    scenes.map(async (scene, index) => ({
      name: `photo-${index}.jpg`,
      mimeType: "image/jpeg",
      buffer: await drawSitePhoto(scene, { width: 2400, height: 1800 }),
    })),
  );
  await phone.provideFiles(openPicker, files);
}

export async function addItemPhotos(phone, number, scenes) {
  await tapOnItem(phone, number, /^Photo$/);
  await providePhotos(phone, () => phone.tapOption("Choose from library"), scenes);
  await expect(getItemCard(phone, number).locator("img")).toHaveCount(scenes.length);
}

/** From Schedule, opens the scheduled inspection named `templateName` and starts it. */
export async function startVisit(phone, templateName) {
  await phone.tapText(new RegExp(`^${templateName}$`));
  await phone.tap("Start inspection");
}

export async function startSelfCheck(phone, templateName, address) {
  await phone.tap("Start a self-check");
  await phone.fill("Site address", address);
  await phone.tap(templateName, "radio");
  await phone.tap("Start self-check");
}

export async function addInstance(phone, addLabel, name, suggestions) {
  await scrollUntilRendered(phone, phone.getControl(addLabel));
  await phone.tap(addLabel);
  await phone.fill("Name", name);
  for (const suggestion of suggestions) await phone.tap(suggestion);
  await phone.tap(/^Save /);
  await expect(phone.getControl(`Edit ${name}`)).toBeVisible();
}

/** `readings` are those of earth continuity, insulation resistance and fault-loop impedance. */
export async function testCircuit(
  phone,
  [earth, insulation, faultLoop],
  insulationResult = "Pass",
) {
  await answerItem(phone, 13, "Pass", earth);
  await answerItem(phone, 14, insulationResult, insulation);
  await passItems(phone, 15, 16);
  await answerItem(phone, 17, "Pass", faultLoop);
  await answerItem(phone, 18, "Pass");
}

export function readPdfText(path) {
  return execFileSync("pdftotext", ["-layout", path, "-"], { encoding: "utf8" });
}
