import { readFile } from "node:fs/promises";
import {
  approveAndIssue,
  createReport,
  drawLogo,
  submitAndSign,
} from "../../server/dev/reportWorkflow.js";
import {
  parsePdf,
  runElectricalSelfCheck,
  runFrameInspection,
} from "../../server/test/reports/reportFixtures.js";
import { createMember, createOwner } from "../../server/test/support/factories.js";
import { expect, test } from "../support/fixtures.js";
import { APP_ORIGIN } from "../support/Phone.js";

async function receivePdf(phone, buttonName) {
  const { fileName, path } = await phone.receiveFile(() => phone.tap(buttonName));
  return { fileName, ...(await parsePdf(await readFile(path))) };
}

test("acceptance 10: Issue is disabled until signed and approved, then the PDF has the logo and footer", async ({
  server,
  openPhone,
}) => {
  const owner = await createOwner(server);
  await runFrameInspection(owner, owner);
  const phone = await openPhone(owner);

  await phone.openTab("More");
  await phone.tapText("Branding");
  await phone.provideFiles(
    () => phone.tap("Choose a logo"),
    [{ name: "logo.png", mimeType: "image/png", buffer: await drawLogo({ width: 800 }) }],
  );
  await expect(phone.getControl("Remove the logo")).toBeVisible();
  await phone.fill("Footer text", "Level 2, 10 Quay St");
  await phone.tap("Save branding");
  await phone.expectText("Branding saved");
  await phone.waitUntilSynced();

  await phone.openTab("Reports");
  await phone.tap("Create a report");
  await phone.choose("Project", "Wattle Rise");
  await phone.choose("Inspection", "Frame");
  await phone.tap("Create draft");
  await phone.tap("Lock and sign");
  await phone.tap("Sign");
  await phone.expectText("Sign in the box first.");
  await phone.drawSignature();
  await phone.tap("Sign");

  await phone.expectText("A manager must approve this report first.");
  await expect(phone.getControl("Issue")).toBeDisabled();
  await phone.tap("Approve");
  await phone.tap("Issue");

  const pdf = await receivePdf(phone, "Share the PDF");
  expect(pdf.fileName).toBe("R-0001 Inspection report - Lot 14.pdf");
  for (const expected of [
    "Frame inspection report",
    "Level 2, 10 Quay St",
    "Grace Holloway, inspector",
    "Grace Holloway, owner",
    "Verify this report",
  ])
    expect(pdf.pages[0].text).toContain(expected);
  expect(pdf.pages[0].imageSizes).toContainEqual([800, 400]);
  expect(pdf.text).not.toContain("DRAFT");
});

test("one tap on a completed inspection opens its draft PDF and lists the report", async ({
  server,
  openPhone,
}) => {
  const owner = await createOwner(server);
  const { inspectionId } = await runFrameInspection(owner, owner);
  const phone = await openPhone(owner);
  await phone.waitUntilSynced();
  await phone.page.goto(`${APP_ORIGIN}/open/${owner.orgId}/inspection/${inspectionId}`);

  expect((await receivePdf(phone, "Open PDF")).text).toContain("DRAFT");
  await phone.tap("Back");
  await phone.openTab("Reports");
  await phone.expectText("Inspection report R-0001");
});

test("an issued PDF opens offline after a restart", async ({ server, openPhone }) => {
  const owner = await createOwner(server);
  const { inspectionId } = await runFrameInspection(owner, owner);
  const reportId = await createReport(owner, "inspection", { inspectionId });
  await submitAndSign(reportId, owner);
  await approveAndIssue(owner, reportId);
  const phone = await openPhone(owner);
  await phone.openTab("Reports");
  await phone.tapText("Inspection report R-0001");
  await phone.expectText("Saved on this phone");

  await phone.setOffline(true);
  await phone.restart();
  await phone.openTab("Reports");
  await phone.tapText("Inspection report R-0001");

  expect((await receivePdf(phone, "Open the PDF")).text).toContain("Satisfactory on");
});

test("a manager rejects a report with a comment and returns it to draft", async ({
  server,
  openPhone,
}) => {
  const owner = await createOwner(server);
  const inspector = await createMember(owner, "inspector");
  const { inspectionId } = await runFrameInspection(owner, inspector);
  await submitAndSign(await createReport(inspector, "inspection", { inspectionId }), inspector);
  const phone = await openPhone(owner);

  await phone.openTab("Reports");
  await phone.tapText("Needs your approval");
  await phone.tap("Reject");
  await phone.fill("What needs to change?", "Wrong lot");
  await phone.tap("Reject report");
  await phone.expectText("Rejected by Grace Holloway");
  await phone.tap("Revise as a draft");

  await expect(phone.getControl("Send for signing")).toBeEnabled();
  await phone.expectText("To sign");
});

test("a sole trader issues a self-check's report from one screen", async ({
  server,
  openPhone,
}) => {
  const electrician = await createOwner(server);
  const inspectionId = await runElectricalSelfCheck(electrician);
  const phone = await openPhone(electrician);
  await phone.waitUntilSynced();
  await phone.page.goto(`${APP_ORIGIN}/open/${electrician.orgId}/inspection/${inspectionId}`);

  await phone.tap("Create report");
  await phone.expectText("Lodge your compliance certificate separately");
  await phone.fill("Compliance certificate number", "CCEW 778812");
  await phone.tap("Sign and issue");

  const { text } = await receivePdf(phone, "Share the PDF");
  for (const expected of ["Schedule of test results", "CCEW 778812", "Verify this report"])
    expect(text).toContain(expected);
});
