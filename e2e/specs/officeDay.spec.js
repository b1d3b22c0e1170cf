import { drawLogo } from "../../server/dev/reportWorkflow.js";
import { drawLetterPdf } from "../../server/dev/siteDrawings.js";
import { createAccount } from "../../server/test/support/factories.js";
import { expect, test } from "../support/fixtures.js";
import { acceptEmailedInvite } from "../support/invites.js";
import { openProject, providePdf } from "../support/siteSteps.js";
import { chooseMenuOption, openTemplates } from "../support/templates.js";

const PROJECT_NAME = "Banksia Road";

async function signUp(phone) {
  const { name, email, password } = createAccount();
  await phone.tap("Create an account");
  await phone.fill("Your name", name);
  await phone.fill("Business name", "Plumbline Inspections");
  await phone.fill("Email", email);
  await phone.fill("Password", password);
  await phone.tap("Start free trial");
}

async function saveBranding(phone) {
  await phone.openTab("More");
  await phone.tap(/^Branding/);
  const logo = { name: "logo.png", mimeType: "image/png", buffer: await drawLogo({ width: 400 }) };
  await phone.provideFiles(() => phone.tap("Choose a logo"), [logo]);
  await expect(phone.getControl("Remove the logo")).toBeVisible();
  await phone.tap("Save branding");
}

async function createTemplate(phone) {
  await openTemplates(phone);
  await chooseMenuOption(phone, "New template", "Start from scratch");
  await phone.fill("Template name", "Deck");
  await phone.tap("Next: add items");
  await phone.tap("Add an item to General");
  await phone.fill("What to check", "Joists match the details");
  await phone.tap("Done");
  await phone.tap("Save template");
  await phone.getControl("Template options").waitFor();
}

/** Starts on the Team page. */
async function sendInvite(phone, { name, email }, role) {
  await phone.tap("Invite by email");
  await phone.fill("Email", email);
  await phone.choose("Role", role);
  if (role === "Contractor") await phone.fill("Name", name);
  await phone.tap("Send invite");
  await phone.expectText(`Invite sent to ${email}`);
}

async function createProjectAndSite(phone) {
  await phone.openTab("Projects");
  await phone.tap("Add a project");
  await phone.fill("Project name", PROJECT_NAME);
  await phone.tap("Save project");
  await phone.tap("Add a site");
  await phone.fill("Site name", "Lot 9");
  await phone.fill("Address", "22 Banksia Rd, Kellyville NSW 2155");
  await phone.tap("Save site");
}

async function uploadTwoVersions(phone) {
  await phone.openTab("Documents");
  await providePdf(phone, "Upload a document", "Details.pdf", await drawLetterPdf("Rev A", ["A"]));
  await phone.tap("Other", "radio");
  await phone.tap("Upload");
  await phone.expectText("Version 1");
  await phone.expectNoText(/^(Waiting to upload|Still uploading|Uploading)/);

  const { promise: uploadRelease, resolve: releaseUpload } = Promise.withResolvers();
  await phone.page.route("**/media", (route) => uploadRelease.then(() => route.continue()));
  await providePdf(phone, "New version", "Details_B.pdf", await drawLetterPdf("Rev B", ["B"]));
  await phone.tap("Upload");
  await expect(phone.getControl("Upload progress", "progressbar")).toBeVisible();
  await phone.expectText(/^Uploading · \d+%$/);
  releaseUpload();
  await phone.expectNoText(/^(Waiting to upload|Still uploading|Uploading)/);
  await phone.expectText("Superseded");
}

async function linkDocumentFromTemplate(phone) {
  await openTemplates(phone);
  await phone.tapText(/^Deck$/);
  await phone.tap("Link a document");
  await phone.tap(/^Details/, "checkbox");
  await phone.tap("Done");
  await expect(phone.getControl("1 document")).toBeVisible();
}

async function raiseDefect(phone, contractorName) {
  await phone.openTab("Defects");
  await phone.tap("Raise a defect");
  await phone.fill("Title", "Joist hanger missing");
  await phone.choose("Trade", "Carpenter");
  await phone.choose("Contractor", contractorName);
  await phone.tap("Save defect");
}

async function goBack(phone, pageCount = 1) {
  for (let index = 0; index < pageCount; index += 1) await phone.tap("Back");
}

test("a new owner, staff member and admin take an empty organisation to an issued report", async ({
  openPhone,
  server,
}) => {
  const staff = createAccount({ name: "Leo Marino" });
  const admin = createAccount({ name: "Mei Chen" });
  const [ownerPhone, staffPhone, adminPhone] = await Promise.all([
    openPhone(),
    openPhone(),
    openPhone(),
  ]);

  await test.step("the owner signs up, and saves branding and a template", async () => {
    await signUp(ownerPhone);
    await saveBranding(ownerPhone);
    await createTemplate(ownerPhone);
    await goBack(ownerPhone, 2);
  });

  await test.step("the owner invites staff, an admin and two contractors", async () => {
    await ownerPhone.tap(/^Team/);
    await sendInvite(ownerPhone, staff, "Staff");
    await sendInvite(ownerPhone, admin, "Admin");
    await sendInvite(ownerPhone, createAccount({ name: "Dan Ruiz" }), "Contractor");
    await sendInvite(ownerPhone, createAccount({ name: "Kiri Walker" }), "Contractor");
  });

  await test.step("staff join, and add a project and a site", async () => {
    await acceptEmailedInvite(staffPhone, server, staff);
    await createProjectAndSite(staffPhone);
  });

  await test.step("staff upload two versions of a document and link it to the template", async () => {
    await uploadTwoVersions(staffPhone);
    await goBack(staffPhone, 2);
    await linkDocumentFromTemplate(staffPhone);
    await goBack(staffPhone, 2);
  });

  await test.step("staff raise a defect for a contractor", async () => {
    await raiseDefect(staffPhone, "Dan Ruiz");
    await staffPhone.expectText("D-0001");
  });

  await test.step("the admin joins and sees the linked document", async () => {
    await acceptEmailedInvite(adminPhone, server, admin);
    await openProject(adminPhone, PROJECT_NAME, "Documents");
    await adminPhone.tapText(/Version 2/);
    await adminPhone.expectText("Deck, item 1");
    await goBack(adminPhone, 2);
  });

  await test.step("the admin removes the contractor and reassigns the defect", async () => {
    await adminPhone.openTab("More");
    await adminPhone.tap(/^Team/);
    await adminPhone.tap(/^Dan Ruiz/);
    await adminPhone.expectText("1 open defect");
    await adminPhone.tap("Remove from team");
    await adminPhone.tapOption("Kiri Walker");
    await adminPhone.tap("Remove");
    await adminPhone.expectText("Dan Ruiz was removed");
    await goBack(adminPhone);
  });

  await test.step("the admin signs, approves, issues and shares a report", async () => {
    await adminPhone.openTab("Reports");
    await adminPhone.tap("Create a report");
    await adminPhone.tap("Open defects", "radio");
    await adminPhone.choose("Contractor", "Kiri Walker");
    await adminPhone.tap("Create draft");
    await adminPhone.expectText("1 open defect");
    await adminPhone.tap("Lock and sign");
    await adminPhone.drawSignature();
    await adminPhone.tap("Sign");
    await adminPhone.tap("Approve");
    await adminPhone.tap("Issue");
    const { fileName } = await adminPhone.receiveFile(() => adminPhone.tap("Share the PDF"));
    expect(fileName).toMatch(/^R-0001 Open defects.*\.pdf$/);
  });
});
