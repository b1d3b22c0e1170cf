import { test } from "../support/fixtures.js";
import { drawShape, openMarkupEditor, openRunWithPhoto } from "../support/photoSteps.js";
import { tapOnItem } from "../support/runSteps.js";

test("photos and voice notes", async ({ openPhone, server }) => {
  const { phone } = await openRunWithPhoto({ openPhone, server });
  await tapOnItem(phone, 1, /Voice/);
  await phone.expectText(/^0:0[2-9]$/);
  await phone.capture("photos-voice-recording");
  await phone.tap("Stop and save");
  await phone.waitForSheetToClose();

  await openMarkupEditor(phone);
  await drawShape(phone, "Circle", [
    [0.4, 0.02],
    [0.58, 0.28],
  ]);
  await drawShape(phone, "Arrow", [
    [0.78, 0.56],
    [0.6, 0.3],
  ]);
  await phone.tap("Yellow", "radio");
  await drawShape(phone, "Text", [[0.9, 0.68]]);
  await phone.fill("Text on the photo", "No strap here");
  await phone.tap("Add");
  await phone.waitForSheetToClose();
  await phone.capture("photos-markup");
  await phone.tap("Save markup");
  await phone.expectText("Original");
  await phone.capture("photos-viewer");
  await phone.tap("Close");
  await phone.capture("photos-item");
});
