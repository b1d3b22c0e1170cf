import { createAccount } from "../../server/test/support/factories.js";
import { chooseChecklist, getSydneyDate } from "../support/bookingSteps.js";
import { expect, test } from "../support/fixtures.js";
import { acceptEmailedInvite } from "../support/invites.js";
import {
  addItemPhotos,
  answerItem,
  getItemCard,
  passItems,
  providePhotos,
  tapOnItem,
  writeNote,
} from "../support/runSteps.js";

const CHECKLIST = "Pre-plaster";
const ITEM_COUNT = 18;
const NOTE = "Two studs cut through for the waste pipe.";

async function signUpBusiness(phone, { name, email, password }) {
  await phone.tap("Create an account");
  await phone.fill("Your name", name);
  await phone.fill("Business name", "Harbourline Certifiers");
  await phone.fill("Email", email);
  await phone.fill("Password", password);
  await phone.tap("Start free trial");
}

async function inviteInspector(phone, { email }) {
  await phone.openTab("More");
  await phone.tap("Team");
  await phone.tap("Invite by email");
  await phone.fill("Email", email);
  await phone.choose("Role", "Inspector");
  await phone.tap("Send invite");
}

async function bookFirstVisit(phone, inspector) {
  await phone.tap("Schedule an inspection");
  await phone.tap(/^Project: /);
  await phone.tapOption("Add a project");
  await phone.fill("Project name", "Wattle Rise");
  await phone.tap("Save project");
  await phone.fill("Site name", "Lot 14");
  await phone.fill("Address", "27 Banksia Street, Box Hill NSW 2765");
  await phone.tap("Save site");
  await chooseChecklist(phone, CHECKLIST);
  await phone.choose("Inspector", inspector.name);
  await phone.pickDate("Date", getSydneyDate(0));
  await phone.tap("Schedule inspection");
  await phone.expectText(`Only ${inspector.name} can start this inspection.`);
}

async function completeRun(phone, outcomeLabel) {
  await phone.tap("Complete");
  await phone.tap(outcomeLabel, "radio");
  await phone.tap("Complete inspection");
  await phone.expectText("Share a summary");
}

async function recordFailure(phone) {
  await answerItem(phone, 1, "Fail");
  await writeNote(phone, 1, NOTE);
  await addItemPhotos(phone, 1, ["frame"]);
  await tapOnItem(phone, 1, "Add defect");
  await phone.tap("Save defect");
  await phone.expectText("Defect saved");
}

async function assignNewContractor(phone, { email }) {
  await phone.tap("Assign");
  await phone.tapOption("Invite a contractor");
  await phone.fill("Email", email);
  await phone.fill("Company", "Apex Carpentry");
  await phone.tap("Send invite");
  await phone.expectText("Assigned to Apex Carpentry by");
}

async function fixDefect(phone) {
  await phone.tapText(/^D-0001/);
  await phone.expectText(NOTE);
  await phone.tap("Start work");
  await phone.tap("Add photo");
  await providePhotos(phone, () => phone.tapOption("Take a photo"), ["frame"]);
  await phone.tap("Send for review");
  await phone.tap("Send");
}

test("a new organisation takes a failure from booking to a satisfactory re-inspection", async ({
  openPhone,
  server,
}) => {
  const inspector = createAccount({ name: "Mei Chen" });
  const contractor = createAccount({ name: "Dan Ruiz" });
  const [managerPhone, inspectorPhone, contractorPhone] = await Promise.all([
    openPhone(),
    openPhone(),
    openPhone(),
  ]);

  await test.step("the owner signs up and an inspector joins", async () => {
    await signUpBusiness(managerPhone, createAccount());
    await inviteInspector(managerPhone, inspector);
    await acceptEmailedInvite(inspectorPhone, server, inspector);
  });

  await test.step("the owner books a first visit", async () => {
    await managerPhone.restart();
    await bookFirstVisit(managerPhone, inspector);
  });

  await test.step("the inspector records a failure offline, restarts and syncs", async () => {
    await inspectorPhone.tap("Open");
    await inspectorPhone.expectText("Start inspection");
    await inspectorPhone.setOffline(true);
    await inspectorPhone.tap("Start inspection");
    await recordFailure(inspectorPhone);
    await passItems(inspectorPhone, 2, ITEM_COUNT);
    await completeRun(inspectorPhone, "Not satisfactory");
    await inspectorPhone.restart();
    await inspectorPhone.setOffline(false);
    await inspectorPhone.waitUntilSynced();
  });

  await test.step("the owner assigns the defect to a new contractor", async () => {
    await managerPhone.restart();
    await managerPhone.openTab("Defects");
    await managerPhone.tapText(/^D-0001/);
    await assignNewContractor(managerPhone, contractor);
  });

  await test.step("the contractor joins and sends the fix for review", async () => {
    await acceptEmailedInvite(contractorPhone, server, contractor);
    await fixDefect(contractorPhone);
  });

  await test.step("the owner closes the defect", async () => {
    await managerPhone.tap("Close defect");
    await contractorPhone.expectText("Closed by Grace Holloway");
  });

  await test.step("the inspector passes the re-inspection", async () => {
    await inspectorPhone.restart();
    await inspectorPhone.tapText(CHECKLIST);
    await inspectorPhone.tap(/^Re-inspect/);
    await inspectorPhone.tapOption("Start now");
    await expect(getItemCard(inspectorPhone, 1)).toContainText(NOTE);
    await expect(getItemCard(inspectorPhone, 1)).toContainText("Closed");
    await answerItem(inspectorPhone, 1, "Pass");
    await completeRun(inspectorPhone, "Satisfactory");
  });

  await test.step("the owner sees the satisfactory outcome", async () => {
    await managerPhone.restart();
    await managerPhone.expectText(/^Satisfactory$/);
  });
});
