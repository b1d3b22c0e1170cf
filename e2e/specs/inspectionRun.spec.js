import { readFile } from "node:fs/promises";
import {
  answerFrameItems,
  createMember,
  createOwner,
  FRAME_ITEM_IDS,
  scheduleInspection,
  startInspection,
} from "../../server/test/support/factories.js";
import { expect, test } from "../support/fixtures.js";
import {
  addItemPhotos,
  answerItem,
  getItemCard,
  passItems,
  readPdfText,
  revealItem,
  startVisit,
  tapOnItem,
  writeNote,
} from "../support/runSteps.js";

const NOTE = "Straps missing at three studs, north wall.";

/** Books a Frame inspection for an inspector, now. */
async function scheduleVisit(server) {
  const owner = await createOwner(server);
  const inspector = await createMember(owner, "inspector");
  const inspectionId = await scheduleInspection(owner, {
    inspectorId: inspector.user.id,
    scheduledStart: server.clock.now().toISOString(),
  });
  return {
    owner,
    inspector,
    inspectionId,
    readInspection: () => owner.read(`/inspections/${inspectionId}`),
  };
}

async function completeWithOutcome(phone, outcomeLabel) {
  await phone.tap("Complete");
  await phone.tap(outcomeLabel, "radio");
  await phone.tap("Complete inspection");
  await phone.expectText("Share a summary");
}

test("acceptance 5: an inspection completed offline with two photos reaches a second device", async ({
  openPhone,
  server,
}) => {
  const { owner, inspector, readInspection } = await scheduleVisit(server);
  const phone = await openPhone(inspector);
  await phone.expectText(/^Frame$/);
  await phone.waitUntilSynced();

  await phone.setOffline(true);
  await startVisit(phone, "Frame");
  await phone.expectText("Offline. Saved on this phone.");
  await answerItem(phone, 1, "Fail");
  await writeNote(phone, 1, NOTE);
  await addItemPhotos(phone, 1, ["frame", "roof"]);
  await passItems(phone, 2, FRAME_ITEM_IDS.length);
  await completeWithOutcome(phone, "Not satisfactory");
  const summary = await phone.receiveFile(() => phone.tap(/^Share a summary/));
  expect(await readFile(summary.path, "utf8")).toMatch(/not an issued report[^]*Straps missing/);
  await phone.restart();
  await phone.expectText(/\d+ to send/);
  await phone.setOffline(false);
  await phone.waitUntilSynced();

  const uploadedPhoto = { uploaded: true, width: 2048, height: 1536 };
  expect(await readInspection()).toMatchObject({
    status: "completed",
    gpsAccuracyM: 6,
    photos: [uploadedPhoto, uploadedPhoto],
  });
  const secondPhone = await openPhone(owner);
  await secondPhone.tapText("Not satisfactory");
  await secondPhone.tap("View results");
  const report = await secondPhone.receiveFile(() => secondPhone.tap("Open PDF"));
  expect(readPdfText(report.path)).toContain("Straps missing");
  await revealItem(secondPhone, 1);
  await expect(getItemCard(secondPhone, 1)).toContainText(NOTE);
  await expect(getItemCard(secondPhone, 1).locator("img")).toHaveCount(2);
});

test("acceptance 6: a failure without a defect or note blocks completion and is highlighted", async ({
  openPhone,
  server,
}) => {
  const { inspector, inspectionId, readInspection } = await scheduleVisit(server);
  await startInspection(inspector, inspectionId);
  await answerFrameItems(inspector, inspectionId, { "top-plates": { result: null } });
  const phone = await openPhone(inspector);
  await phone.tapText(/^Frame$/);
  await answerItem(phone, 18, "Fail");
  await phone.tap("Sections and filters");
  await phone.tapOption("Before you start");
  await phone.expectText("Approved plans and the engineer's details are on site");

  await phone.tap("Complete");

  await expect(
    getItemCard(phone, 18).getByText("A failed item needs a note or a defect."),
  ).toBeInViewport();
  expect((await readInspection()).status).toBe("in_progress");

  await tapOnItem(phone, 18, "Add defect");
  await phone.tap("Save defect");
  await completeWithOutcome(phone, "Not satisfactory");
  await expect.poll(async () => (await readInspection()).status).toBe("completed");
  expect((await inspector.read("/defects")).items).toMatchObject([
    { inspectionId, itemId: "top-plates", severity: "high", trade: "Carpenter" },
  ]);
});

test("acceptance 11: denying location offers manual coordinates and the inspection proceeds", async ({
  openPhone,
  server,
}) => {
  const { inspector, readInspection } = await scheduleVisit(server);
  const phone = await openPhone(inspector, { permissions: ["local-network-access"] });

  await startVisit(phone, "Frame");
  await phone.expectText("Stringline can't use your location.");
  await phone.fill("Latitude and longitude", "-33.6421, 150.8964");
  await phone.tap("Save location");
  await phone.expectText("Location entered by hand");
  await answerItem(phone, 1, "Pass");

  await expect.poll(readInspection).toMatchObject({
    status: "in_progress",
    gpsLat: -33.6421,
    gpsLng: 150.8964,
    gpsAccuracyM: null,
    results: [{ result: "pass" }],
  });
});

test("Next unanswered steps through the run, which reopens where it was left", async ({
  openPhone,
  server,
}) => {
  const { inspector, inspectionId } = await scheduleVisit(server);
  await startInspection(inspector, inspectionId);
  await answerFrameItems(inspector, inspectionId, {
    layout: { result: null },
    bracing: { result: null },
  });
  const phone = await openPhone(inspector);
  await phone.tapText(/^Frame$/);
  await expect(getItemCard(phone, 3)).toBeInViewport({ ratio: 0.9 });

  await phone.tap("Next unanswered");
  await expect(getItemCard(phone, 16)).toBeInViewport({ ratio: 0.9 });
  await phone.tap("Back");
  await phone.tapText(/^Frame$/);

  await expect(getItemCard(phone, 16)).toBeInViewport({ ratio: 0.9 });
});
