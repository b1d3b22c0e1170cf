import { copyFile } from "node:fs/promises";
import { drawPlanPdf } from "../../server/dev/siteDrawings.js";
import { createOwner, createSite } from "../../server/test/support/factories.js";
import { expect, test } from "../support/fixtures.js";
import { openProject, providePdf } from "../support/siteSteps.js";

test("projects, sites and the map", async ({ openPhone, demo }) => {
  const phone = await openPhone(demo.members.manager);
  await phone.openTab("Projects");
  await phone.expectText("Seaview Strata");
  await phone.capture("projects");
  await phone.tap("Map", "radio");
  await phone.expectText("GeoNames");
  await phone.capture("projects-map");
  await phone.tap("List", "radio");
  await phone.tapText("Wattle Rise, stage 2");
  await phone.expectText("Structural");
  await phone.capture("project-overview");
  await phone.tap(/^All disciplines, inspections done/);
  await phone.capture("project-inspection-list");
  await phone.tap("Back");
  await phone.tap(/^All disciplines, open defects/);
  await phone.capture("project-defect-list");
  await phone.tap("Back");
  await phone.openTab("Inspections");
  await phone.capture("project-inspections");
  await phone.openTab("Sites");
  await phone.capture("project-sites");
  await phone.tapText(/^Lot 14$/);
  await phone.capture("site-detail");
  await phone.tap("Site options");
  await phone.tapOption("Edit site");
  await phone.capture("site-form");
  await phone.tap("Pick on map");
  await phone.capture("site-coordinate-picker");
  await phone.tap("Back");
  await phone.fill("Coordinates", "150.8964, -33.6421");
  await phone.tap("Save site");
  await phone.capture("site-form-swapped");
});

test("documents and plans", async ({ openPhone, demo }) => {
  const phone = await openPhone(demo.members.manager);
  await openProject(phone, "Wattle Rise, stage 2", "Documents");
  await phone.expectText("Tie-down plan");
  await expect(phone.getText("Preparing pages")).toBeHidden({ timeout: 60_000 });
  await phone.capture("document-list");
  await phone.tapText("Tie-down plan");
  await phone.capture("document-detail");
  await phone.tap("Link to a checklist item");
  await phone.page.getByLabel("Search", { exact: true }).fill("Frame");
  await phone.tapOption(/^Frame/);
  await phone.tap(/^Approved plans/, "checkbox");
  await phone.capture("document-links");
  await phone.tap("Done");
  await phone.tap("View plan");
  const plan = phone.getControl("Plan", "img");
  await plan.waitFor();
  await phone.capture("document-plan");
  await plan.dblclick({ position: { x: 110, y: 70 } });
  await phone.capture("document-plan-zoomed");
  await phone.tap(/Tie-down straps missing/);
  await phone.getControl(/Tie-down plan, version 2/).scrollIntoViewIfNeeded();
  await phone.capture("document-defect-crop");
  await phone.tap("Back");
  await phone.page.mouse.click(200, 420, { delay: 900 });
  await phone.tapOption("Lot 14");
  await phone.getControl("Move pin").scrollIntoViewIfNeeded();
  await phone.capture("document-pin-field");
  await phone.tap("Move pin");
  await phone.getControl("Plan", "img").click({ position: { x: 190, y: 60 } });
  await phone.capture("document-pin-picker");
  await phone.tap("Use this spot");
  await phone.capture("document-pin-moved");
});

test("an empty project, and a plan that cannot be rendered", async ({ openPhone, server }) => {
  const owner = await createOwner(server);
  await createSite(owner);
  const phone = await openPhone(owner);
  await openProject(phone, "Wattle Rise", "Overview");
  await phone.capture("project-overview-empty");
  await phone.openTab("Documents");
  await phone.capture("document-list-empty");
  await providePdf(
    phone,
    "Upload a document",
    "A101_Ground_floor.pdf",
    await drawPlanPdf({ userPassword: "secret" }),
  );
  await phone.capture("document-form");
  await phone.tap("Upload");
  await expect(phone.getText("password-protected")).toBeVisible({ timeout: 60_000 });
  await phone.capture("document-protected");
});

test("inductions", async ({ openPhone, demo }) => {
  const phone = await openPhone(demo.members.inspector);
  await openProject(phone, "Wattle Rise, stage 2", "Inductions");
  await phone.capture("induction-list");
  await phone.tap("Search the register");
  await phone.capture("induction-register");
  const { path } = await phone.receiveFile(() => phone.tap("Export as PDF"));
  await copyFile(path, new URL("../../screenshots/induction-register.pdf", import.meta.url));
  await phone.tap("Hold an induction");
  await phone.capture("induction-form");
  await phone.tap("Start induction");
  await phone.capture("induction-new");
  await phone.tap("Collect signatures");
  await phone.fill("Full name", "Hol");
  await phone.capture("induction-suggestion");
  await phone.tapText("Holly Tran");
  await phone.drawSignature();
  await phone.capture("induction-signing");
  await phone.tap("Sign");
  await phone.expectText("Thanks, Holly Tran");
  await phone.capture("induction-signed");
  await phone.tap("Finish");
  await phone.capture("induction-detail");
});
