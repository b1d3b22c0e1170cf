import { readFile } from "node:fs/promises";
import { DAY_MS } from "@stringline/domain/limits";
import { FRAME_TEMPLATE_ID } from "../../server/dev/apiClient.js";
import { drawLetterPdf, drawPlanPdf } from "../../server/dev/siteDrawings.js";
import { createDocument } from "../../server/dev/siteRecords.js";
import {
  answerFrameItems,
  completeInspection,
  createDefect,
  createMember,
  createOwner,
  createSite,
  scheduleInspection,
  startInspection,
} from "../../server/test/support/factories.js";
import { expect, test } from "../support/fixtures.js";
import { startVisit, tapOnItem } from "../support/runSteps.js";
import { openProject, providePdf } from "../support/siteSteps.js";

const RENDER_TIMEOUT = { timeout: 60_000 };

test("adds a project and a site picked on the map, then finds it by its defect's pin", async ({
  openPhone,
  server,
}) => {
  const owner = await createOwner(server);
  const phone = await openPhone(owner);
  await phone.openTab("Projects");
  await phone.tap("Add a project");
  await phone.fill("Project name", "Banksia Road");
  await phone.tap("Save project");
  await phone.tap("Add a site");
  await phone.fill("Site name", "Lot 9");
  await phone.fill("Address", "22 Banksia Rd, Kellyville NSW 2155");
  await phone.tap("My location");
  await expect(phone.page.getByLabel("Coordinates")).toHaveValue("-33.6421, 150.8964");
  await phone.tap("Pick on map");
  await expect(phone.getControl("Zoom in")).toBeVisible();
  await phone.draw("Map", [
    [0.7, 0.7],
    [0.6, 0.6],
    [0.3, 0.3],
  ]);
  await phone.tap("Use this point");
  await phone.tap("Save site");

  await expect.poll(async () => (await owner.read("/sites")).items).toHaveLength(1);
  const [site] = (await owner.read("/sites")).items;
  expect(site.lat).toBeLessThan(-33.7);
  expect(site.lng).toBeGreaterThan(150.95);

  await createDefect(owner, { siteId: site.id });
  await phone.restart();
  await phone.openTab("Projects");
  await phone.tap("Map", "radio");
  await phone.tap("Lot 9: 1 open defect");
  await phone.tapOption("Lot 9");
  await phone.expectText("22 Banksia Rd, Kellyville NSW 2155");
});

test("the overview counts an inspection that is older than the first pull", async ({
  openPhone,
  server,
}) => {
  const owner = await createOwner(server);
  const inspectionId = await scheduleInspection(owner);
  const completedAt = new Date(Date.now() - 60 * DAY_MS).toISOString();
  await startInspection(owner, inspectionId, { startedAt: completedAt });
  await answerFrameItems(owner, inspectionId);
  await completeInspection(owner, inspectionId, { completedAt });
  expect(await owner.pullRecords("inspection")).toEqual([]);
  const phone = await openPhone(owner);

  await openProject(phone, "Wattle Rise", "Overview");
  await phone.expectText(/^Satisfactory$/);
  await phone.tap(/inspections done: 1$/);

  await phone.expectText("Finished");
});

test("queues a document offline, links it, and opens it offline from a run on another phone", async ({
  openPhone,
  server,
}) => {
  const owner = await createOwner(server);
  const inspector = await createMember(owner, "inspector");
  await scheduleInspection(owner, {
    inspectorId: inspector.user.id,
    scheduledStart: new Date().toISOString(),
  });
  const bytes = await drawLetterPdf("Engineer's details", ["Bracing to AS 1684.2."]);
  const office = await openPhone(owner);
  await openProject(office, "Wattle Rise", "Documents");
  await office.setOffline(true);
  await providePdf(office, "Upload a document", "Engineer_details.pdf", bytes);
  await office.tap("Certificate", "radio");
  await office.tap("Upload");
  await office.expectText("Waiting to upload");
  await office.tap("Link to a checklist item");
  await office.fill("Search", "Frame");
  await office.tapOption(/^Frame/);
  await office.tap(/^Approved plans/, "checkbox");
  await office.tap("Done");
  await office.setOffline(false);
  await office.expectNoText(/^(Waiting to upload|Still uploading|Uploading)/);
  expect(await owner.pullRecords("documentLink")).toMatchObject([
    { templateId: FRAME_TEMPLATE_ID, itemId: "plans" },
  ]);

  const phone = await openPhone();
  const download = phone.page.waitForEvent(
    "requestfinished",
    (request) => request.method() === "GET" && request.url().includes("/media/"),
  );
  await phone.signIn(inspector);
  await download;
  await phone.setOffline(true);
  await startVisit(phone, "Frame");
  const file = await phone.receiveFile(() => tapOnItem(phone, 1, "Engineer details"));

  expect(file.fileName).toBe("Engineer_details.pdf");
  expect(await readFile(file.path)).toEqual(bytes);
});

test("a long press on a plan raises a pinned defect offline, and its contractor sees the crop", async ({
  openPhone,
  server,
}) => {
  const owner = await createOwner(server);
  const contractor = await createMember(owner, "contractor", { trade: "Carpenter" });
  const { projectId } = await createSite(owner);
  await createDocument(owner, { projectId, bytes: await drawPlanPdf() });
  const phone = await openPhone(owner);
  await openProject(phone, "Wattle Rise", "Documents");
  await phone.tapText("Ground floor plan");
  await phone.getControl("View plan").click(RENDER_TIMEOUT);
  const plan = phone.getControl("Plan", "img");
  await plan.waitFor();
  const { width, height } = await plan.boundingBox();
  await phone.setOffline(true);
  await plan.click({ position: { x: 0.25 * width, y: 0.6 * height }, delay: 1000 });
  await phone.tap("Move pin");
  const pickerPlan = phone.getControl("Plan", "img");
  const pin = phone.getControl("The pin");
  const { x: initialLeft } = await pin.boundingBox();
  await pickerPlan.click({ position: { x: 0.75 * width, y: 0.6 * height } });
  await expect
    .poll(async () => (await pin.boundingBox()).x - initialLeft)
    .toBeCloseTo(0.5 * width, -1);
  await phone.tap("Use this spot");
  await phone.fill("Title", "Lintel undersized");
  await phone.choose("Trade", "Carpenter");
  await phone.tap(/^(Save|Raise) defect$/);
  await phone.tap("New defect, Lintel undersized, Open");
  await expect(phone.getControl("The plan around the pin", "img")).toBeVisible();
  await phone.setOffline(false);

  const readPosition = async () => (await owner.read("/defects")).items[0]?.planPosition;
  await expect.poll(readPosition, RENDER_TIMEOUT).toMatchObject({
    x: expect.closeTo(0.75),
    y: expect.closeTo(0.6),
    cropUrl: expect.any(String),
  });
  const [{ id }] = (await owner.read("/defects")).items;
  await owner
    .patch(`/defects/${id}`, { contractorMembershipId: contractor.membership.id })
    .expect(200);
  const contractorPhone = await openPhone(contractor);
  await contractorPhone.tapText("Lintel undersized");
  await expect(
    contractorPhone.getControl("The plan around the pin", "img").locator("img"),
  ).toBeVisible();
});

test("an induction signed offline survives a restart and reaches the register", async ({
  openPhone,
  server,
}) => {
  const owner = await createOwner(server);
  await createSite(owner);
  const phone = await openPhone(await createMember(owner, "inspector"));
  await openProject(phone, "Wattle Rise", "Inductions");
  await phone.setOffline(true);
  await phone.tap("Hold an induction");
  await phone.tap("Start induction");
  await phone.tap("Collect signatures");
  for (const name of ["Dan Ruiz", "Kiri Walker"]) {
    await phone.fill("Full name", name);
    await phone.fill("White card number", "CGI0000101");
    await phone.drawSignature();
    await phone.tap("Sign");
    await phone.tap("Next person");
  }
  await phone.restart();
  await openProject(phone, "Wattle Rise", "Inductions");
  await phone.tap("Search the register");
  await phone.fill("Name, company or card", "kiri");
  await phone.expectText("Kiri Walker");
  await phone.expectNoText("Dan Ruiz");
  await phone.setOffline(false);
  const file = await phone.receiveFile(() => phone.tap("Export as PDF"));

  expect(file.fileName).toBe("Induction register Lot 14.pdf");
  const [{ attendees }] = (await owner.read("/inductions")).items;
  expect(attendees.map(({ name }) => name)).toEqual(["Dan Ruiz", "Kiri Walker"]);
  await owner.get(attendees[1].signatureUrl).expect(200).expect("Content-Type", "image/png");
});
