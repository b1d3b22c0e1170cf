import { readFile } from "node:fs/promises";
import {
  answerFrameItems,
  createOwner,
  createSite,
  FRAME_ITEM_IDS,
  scheduleInspection,
  startInspection,
} from "../../server/test/support/factories.js";
import { expect, test } from "../support/fixtures.js";
import {
  addInstance,
  addItemPhotos,
  answerItem,
  getItemCard,
  passItems,
  providePhotos,
  revealItem,
  startSelfCheck,
  startVisit,
  tapOnItem,
  testCircuit,
  writeNote,
} from "../support/runSteps.js";

async function scheduleToday(server) {
  const owner = await createOwner(server);
  const site = await createSite(owner);
  const inspectionId = await scheduleInspection(owner, {
    ...site,
    scheduledStart: server.clock.now().toISOString(),
  });
  return { owner, inspectionId, ...site };
}

test("start without location", async ({ openPhone, server }) => {
  const { owner, projectId } = await scheduleToday(server);
  await owner.sendOp("project", projectId, { nccEdition: "NCC 2019" });
  const phone = await openPhone(owner, { permissions: ["local-network-access"] });
  await startVisit(phone, "Frame");
  await phone.expectText("Site location");
  await phone.capture("run-01-location-denied");
  await phone.tap("Not now");
  await phone.waitForSheetToClose();
  await tapOnItem(phone, 1, "Guidance");
  await phone.capture("run-02-start");
  await phone.tap("Actions for Before you start");
  await phone.capture("run-03-section-actions");
  await phone.tapOption("Pass the rest");
  await phone.tap("Complete");
  await phone.capture("run-04-blocked");
});

test("run, completion and re-inspection", async ({ openPhone, server }) => {
  const { owner, inspectionId } = await scheduleToday(server);
  await startInspection(owner, inspectionId, { gpsLat: -33.64, gpsLng: 150.89, gpsAccuracyM: 6 });
  const unanswered = Object.fromEntries(
    FRAME_ITEM_IDS.slice(17, 20).map((itemId) => [itemId, { result: null }]),
  );
  await answerFrameItems(owner, inspectionId, {
    ...unanswered,
    plumb: { result: "monitor", note: "Bed 2 wall is 4 mm out over 2 m." },
  });
  const phone = await openPhone(owner);
  await phone.waitUntilSynced();
  await phone.setOffline(true);
  await phone.tapText(/^Frame$/);
  await answerItem(phone, 18, "Fail");
  await writeNote(phone, 18, "Straps missing at three studs, north wall.");
  await addItemPhotos(phone, 18, ["frame", "frame"]);
  await phone.capture("run-05-note");
  await phone.tap("Back");
  await phone.tapText(/^Frame$/);
  await phone.tap("Sections and filters");
  await phone.capture("run-06-index");
  await phone.tapOption("Bracing and tie-down");
  await phone.capture("run-07-offline");
  await phone.tap("Sections and filters");
  await phone.tap(/^Unanswered/, "radio");
  await phone.capture("run-08-filter");
  await passItems(phone, 19, 20);
  await phone.tap("Complete");
  await phone.capture("run-09-completion");
  await phone.tap("Not satisfactory", "radio");
  await phone.tap("Complete inspection");
  await phone.setOffline(false);
  await phone.capture("run-10-completed");
  const summary = await phone.receiveFile(() => phone.tap(/^Share a summary/));
  await phone.tap(/^Re-inspect/);
  await phone.tapOption("Start now");
  await phone.expectText("Last visit");
  await phone.waitForSheetToClose();
  await phone.capture("run-11-reinspection");
  await phone.page.setContent(await readFile(summary.path, "utf8"));
  await phone.capture("run-12-summary");
});

test("electrical self-check", async ({ openPhone, server }) => {
  const phone = await openPhone(await createOwner(server, { name: "Aisha Karim" }));
  await phone.tap("Start a self-check");
  await phone.capture("self-check-01-start");
  await phone.tap("Back");
  await startSelfCheck(phone, "Electrical verification", "Unit 3, 41 Myrtle Ave");
  await phone.capture("self-check-02-top");
  await passItems(phone, 1, 9);
  await answerItem(phone, 10, "Pass", "0.2");
  await answerItem(phone, 11, "Pass", ">200");
  await answerItem(phone, 12, "Pass");
  await phone.tap("Next unanswered");
  await phone.capture("self-check-03-no-circuits");
  await addInstance(phone, "Add circuit", "Lights 1", ["1.5 mm²", "10 A RCBO"]);
  await testCircuit(phone, ["0.42", ">200", "0.9"]);
  await phone.tap("Add another circuit");
  await phone.capture("self-check-04-circuit-form");
  await phone.tap("Back");
  await addInstance(phone, "Add another circuit", "Kitchen power", ["2.5 mm²", "20 A RCBO"]);
  await answerItem(phone, 13, "Pass", "0.31");
  await revealItem(phone, 14);
  await getItemCard(phone, 14).getByLabel("Reading").fill("0.6");
  await phone.capture("self-check-05-suggested");
  await answerItem(phone, 14, "Fail");
  await passItems(phone, 15, 16);
  await phone.tap("Sections and filters");
  await phone.tapOption("Kitchen power");
  await phone.page.waitForTimeout(1000);
  await phone.tap(/^Kitchen power, /);
  await phone.capture("self-check-06-readings");
  await tapOnItem(phone, 14, "Fixed on site");
  await phone.fill("Retest reading", ">200");
  await providePhotos(phone, () => phone.tap("Choose from library"), ["switchboard"]);
  await expect(phone.getControl("Photo 1")).toBeVisible();
  await phone.capture("self-check-07-fix");
  await phone.tap("Record the fix");
  await phone.capture("self-check-08-fixed");
  await answerItem(phone, 17, "Pass", "0.7");
  await answerItem(phone, 18, "Pass");
  await phone.tap("Sign and complete");
  await phone.tap("Satisfactory", "radio");
  await phone.capture("self-check-09-summary");
  await phone.fill("Licence number", "000001C");
  await phone.drawSignature();
  await phone.capture("self-check-10-declaration");
});

test("demo self-checks", async ({ openPhone, demo }) => {
  const plumberPhone = await openPhone(demo.members.plumber);
  await plumberPhone.tapText(/^Plumbing fit-off$/);
  await plumberPhone.capture("self-check-11-plumbing");
  await plumberPhone.tap("Edit Ensuite basin");
  await plumberPhone.capture("self-check-12-instance-actions");

  const phone = await openPhone(demo.members.electrician);
  await phone.openTab("Projects");
  await phone.tapText("Self-checks");
  await phone.openTab("Inspections");
  await phone.tapText(/^Electrical verification$/);
  await phone.tap("View results");
  await phone.capture("self-check-13-signed");
  await phone.tap("Sections and filters");
  await phone.tapOption("Kitchen power");
  await phone.capture("self-check-14-read-only");
});
