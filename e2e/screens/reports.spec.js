import { runElectricalSelfCheck } from "../../server/test/reports/reportFixtures.js";
import { createOwner } from "../../server/test/support/factories.js";
import { test } from "../support/fixtures.js";
import { APP_ORIGIN } from "../support/Phone.js";

async function captureReport(phone, title, expectedText, name) {
  await phone.tapText(title);
  await phone.expectText(expectedText);
  await phone.capture(name);
  await phone.tap("Back");
}

test("reports as the owner", async ({ openPhone, demo }) => {
  const phone = await openPhone(demo.members.owner);
  await phone.openTab("Reports");
  await phone.expectText("Needs your approval");
  await phone.capture("reports-list");
  await captureReport(
    phone,
    "Inspection report R-0007",
    "Ready for your approval",
    "report-approval",
  );
  await captureReport(phone, "Certificate R-0003", "To resolve first", "report-blocked");
  await phone.fill("Search reports", "Inspection report");
  await captureReport(phone, "Inspection report R-0002", "Rejected by", "report-rejected");
  await captureReport(phone, "Inspection report R-0001", "Saved on this phone", "report-issued");
  await phone.fill("Search reports", "zzz");
  await phone.capture("reports-no-matches");
  await phone.tap("Clear filters");
  await phone.tap("Create a report");
  await phone.tap("Open defects", "radio");
  await phone.choose("Project", "Wattle Rise");
  await phone.capture("report-form");
  await phone.tap("Create draft");
  await phone.expectText("Lock and sign");
  await phone.capture("report-draft");
  await phone.tap("Lock and sign");
  await phone.drawSignature();
  await phone.capture("report-sign");
  await phone.tap("Back");
  await phone.setOffline(true);
  await phone.expectText("You need a connection for this step.");
  await phone.capture("report-offline");
  await phone.setOffline(false);
  await phone.tap("Back");
  await phone.openTab("More");
  await phone.tapText("Branding");
  await phone.capture("report-branding");
});

test("reports as a sole trader", async ({ openPhone, server }) => {
  const electrician = await createOwner(server, {
    name: "Aisha Karim",
    organisationName: "Karim Electrical",
  });
  const inspectionId = await runElectricalSelfCheck(electrician);
  const phone = await openPhone(electrician);
  await phone.openTab("Reports");
  await phone.expectText("No reports yet");
  await phone.capture("reports-empty");
  await phone.page.goto(`${APP_ORIGIN}/open/${electrician.orgId}/inspection/${inspectionId}`);
  await phone.tap("Create report");
  await phone.capture("report-self-check");
  await phone.tap("Sign and issue");
  await phone.getControl("Share the PDF").waitFor();
  await phone.capture("report-self-check-issued");
});
