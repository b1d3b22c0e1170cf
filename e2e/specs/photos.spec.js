import { createSidewaysPhoto, readPixel } from "../../server/test/support/images.js";
import { expect, test } from "../support/fixtures.js";
import { drawShape, openMarkupEditor, openRunWithPhoto } from "../support/photoSteps.js";
import { tapOnItem } from "../support/runSteps.js";

/** Waits until the server holds the one uploaded attachment in `listName` that has `property`. */
async function waitForAttachment({ owner, inspectionId }, listName, property) {
  const readAttachment = async () =>
    (await owner.read(`/inspections/${inspectionId}`))[listName].find(
      (attachment) => attachment.uploaded && attachment[property],
    );
  await expect.poll(readAttachment).toBeTruthy();
  return readAttachment();
}

test("failure case 5: an arrow on a portrait photo stays upright and in place at full resolution", async ({
  openPhone,
  server,
}) => {
  const run = await openRunWithPhoto({ openPhone, server }, await createSidewaysPhoto());
  await openMarkupEditor(run.phone);

  await drawShape(run.phone, "Arrow", [
    [0.2, 0.8],
    [0.6, 0.8],
  ]);
  await run.phone.tap("Save markup");

  const photo = await waitForAttachment(run, "photos", "annotatedUrl");
  const { body: original } = await run.owner.get(photo.originalUrl);
  const { body: annotated } = await run.owner.get(photo.annotatedUrl);
  expect(photo.markup[0].points[1][0] / photo.width).toBeCloseTo(0.6, 1);
  expect(await readPixel(annotated, 0.4, 0.8)).toEqual({
    width: 1536,
    height: 2048,
    dominantChannel: "red",
  });
  expect((await readPixel(annotated, 0.4, 0.2)).dominantChannel).toBe("blue");
  expect(await readPixel(original, 0.4, 0.8)).toEqual({
    width: 1536,
    height: 2048,
    dominantChannel: "green",
  });
});

test("saved markup can be edited later, with undo and redo", async ({ openPhone, server }) => {
  const run = await openRunWithPhoto({ openPhone, server });
  const { phone } = run;
  await phone.setOffline(true);
  await openMarkupEditor(phone);
  await drawShape(phone, "Circle", [
    [0.3, 0.1],
    [0.6, 0.4],
  ]);
  await phone.tap("Save markup");
  await phone.expectText("Original");

  await phone.tap("Mark up");
  await drawShape(phone, "Arrow", [
    [0.8, 0.7],
    [0.6, 0.4],
  ]);
  await drawShape(phone, "Draw", [
    [0.1, 0.8],
    [0.3, 0.7],
    [0.5, 0.8],
  ]);
  await phone.tap("Undo");
  await phone.tap("Undo");
  await phone.tap("Redo");
  await phone.tap("Save markup");
  await phone.expectNoText("Save markup");
  await phone.setOffline(false);

  expect(
    (await waitForAttachment(run, "photos", "annotatedUrl")).markup.map(({ type }) => type),
  ).toEqual(["circle", "arrow"]);
});

test("Undo keeps a deleted photo", async ({ openPhone, server }) => {
  const run = await openRunWithPhoto({ openPhone, server });
  await run.phone.tap("Photo 1");
  await run.phone.tap("Delete");

  await run.phone.tap("Undo");
  await run.phone.tap("Photo 1");
  await run.phone.tap("Caption");
  await run.phone.page.getByRole("textbox", { name: "Caption" }).fill("North wall");
  await run.phone.tap("Save");

  expect((await waitForAttachment(run, "photos", "caption")).caption).toBe("North wall");
});

test("a voice note recorded offline syncs and plays", async ({ openPhone, server }) => {
  const run = await openRunWithPhoto({ openPhone, server });
  await run.phone.setOffline(true);

  await tapOnItem(run.phone, 1, /Voice/);
  await run.phone.expectText(/^0:0[2-9]$/);
  await run.phone.tap("Stop and save");
  await run.phone.tap("Play voice note");
  await expect(run.phone.getControl("Stop voice note")).toBeVisible();
  await run.phone.setOffline(false);

  expect((await waitForAttachment(run, "voiceNotes", "audioUrl")).durationSeconds).toBeGreaterThan(
    1,
  );
});
