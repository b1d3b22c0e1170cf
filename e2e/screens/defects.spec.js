import { drawSitePhoto } from "../../server/dev/sitePhotos.js";
import { createMember, createOwner } from "../../server/test/support/factories.js";
import { test } from "../support/fixtures.js";

async function scrollToEnd(phone) {
  await phone.page.mouse.move(150, 400);
  await phone.page.mouse.wheel(0, 3000);
}

test("defect register and detail", async ({ openPhone, demo }) => {
  const phone = await openPhone(demo.members.manager);
  await phone.openTab("Defects");
  await phone.expectText("Truss web cut for ductwork");
  await phone.page.locator("img").nth(2).waitFor();
  await phone.capture("defects");
  await phone.tapText("Tie-down straps missing, north wall");
  await phone.capture("defect-review");
  await phone.tap("More actions");
  await phone.capture("defect-menu");
  await phone.tapOption("Edit or reassign");
  await phone.capture("defect-edit");
  await phone.tap("Back");
  await phone.tap("Back");
  await phone.tap("Select");
  await phone.tapText("Truss web cut for ductwork");
  await phone.capture("defects-selection");
  await phone.tap("Cancel");
  await phone.tap("Search");
  await phone.fill("Search defects", "asbestos");
  await phone.capture("defects-no-matches");
  await phone.tap("Close search");
  await phone.provideFiles(
    () => phone.tap("Photograph a defect"),
    [{ name: "roof.jpg", mimeType: "image/jpeg", buffer: await drawSitePhoto("roof") }],
  );
  await phone.tap("Save defect");
  await phone.capture("defect-form-invalid");
  await phone.choose("Site", "Lot 9");
  await phone.fill("Title", "Top chord split at heel");
  await phone.capture("defect-form");
  await phone.choose("Trade", "Plumber");
  await phone.tap(/^Contractor: /);
  await phone.capture("defect-form-contractors");
  await phone.tapOption("Flowrite Plumbing");
  await phone.waitForSheetToClose();
  await scrollToEnd(phone);
  await phone.capture("defect-form-end");
});

test("contractor portal and inbox", async ({ openPhone, demo }) => {
  const phone = await openPhone(demo.members.contractor);
  await phone.expectText("Lintel undersized over garage door");
  await phone.capture("portal");
  await phone.tapText("Lintel undersized over garage door");
  await phone.capture("portal-sent-back");
  await scrollToEnd(phone);
  await phone.capture("portal-history");
  await phone.tap("Back");
  await phone.tapText("Nogging missing in hallway");
  await phone.capture("portal-open");
  await phone.tap("Back");
  await phone.tap(/^Notifications/);
  await phone.capture("inbox");
});

test("no defects", async ({ openPhone, server }) => {
  const owner = await createOwner(server);
  const phone = await openPhone(owner);
  await phone.openTab("Defects");
  await phone.expectText("No open defects");
  await phone.capture("defects-empty");
  const contractorPhone = await openPhone(await createMember(owner, "contractor"));
  await contractorPhone.expectText("Nothing to fix");
  await contractorPhone.capture("portal-empty");
});
