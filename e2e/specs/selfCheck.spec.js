import { createAccount, createOwner } from "../../server/test/support/factories.js";
import { expect, test } from "../support/fixtures.js";
import {
  addInstance,
  addItemPhotos,
  answerItem,
  getItemCard,
  passItems,
  providePhotos,
  readPdfText,
  revealItem,
  startSelfCheck,
  tapOnItem,
  testCircuit,
} from "../support/runSteps.js";

async function signUpSoleTrader(phone, name, businessName) {
  const { email, password } = createAccount();
  await phone.tap("Create an account");
  await phone.fill("Your name", name);
  await phone.fill("Business name", businessName);
  await phone.fill("Email", email);
  await phone.fill("Password", password);
  await phone.tap("Start free trial");
  await phone.expectText("No inspections yet");
  await phone.waitUntilSynced();
}

async function signDeclaration(phone, licenceNumber) {
  await phone.tap("Sign and complete");
  await phone.tap("Satisfactory", "radio");
  await phone.fill("Licence number", licenceNumber);
  await phone.drawSignature();
  await phone.tap("Complete self-check");
}

/** Reconnects on the report page, and returns the text of the issued PDF. */
async function issueReport(phone) {
  await phone.expectText("Lodge your compliance certificate separately");
  await phone.setOffline(false);
  await phone.tap("Sign and issue");
  const { path } = await phone.receiveFile(() => phone.tap("Share the PDF"));
  return readPdfText(path);
}

test("a one-person electrician tests 3 circuits offline, fixes one and issues the PDF", async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await signUpSoleTrader(phone, "Aisha Karim", "Karim Electrical");
  await phone.setOffline(true);
  await startSelfCheck(phone, "Electrical verification", "Unit 3, 41 Myrtle Ave, Ryde");
  await phone.tap("Add set-up details");
  await phone.fill("Instrument serial number", "MFT-20417");
  await phone.pickDate("Calibration date", "2026-08-03");
  await phone.tap("Save set-up");
  await passItems(phone, 1, 9);
  await answerItem(phone, 10, "Pass", "0,2");
  await revealItem(phone, 11);
  await getItemCard(phone, 11).getByLabel("Reading").fill("500");
  await tapOnItem(phone, 11, "More than");
  await passItems(phone, 11, 12);

  await addInstance(phone, "Add circuit", "Lights 1", ["1.5 mm²", "10 A RCBO"]);
  await testCircuit(phone, ["0.42", ">200", "0.9"]);
  await addInstance(phone, "Add another circuit", "Oven", ["6 mm²", "32 A RCBO"]);
  await testCircuit(phone, ["0.18", ">200", "0.5"]);
  await addInstance(phone, "Add another circuit", "Kitchen power", ["2.5 mm²", "20 A RCBO"]);
  await answerItem(phone, 13, "Pass", "0.31");
  await answerItem(phone, 14, "Fail", "0.6");
  await tapOnItem(phone, 14, "Fixed on site");
  await phone.fill("Retest reading", "180");
  await providePhotos(phone, () => phone.tap("Choose from library"), ["switchboard"]);
  await expect(phone.getControl("Photo 1")).toBeVisible();
  await phone.tap("Record the fix");
  await expect(getItemCard(phone, 14)).toContainText("Retested at 180 MΩ");
  await passItems(phone, 15, 16);
  await answerItem(phone, 17, "Pass", "0.7");
  await answerItem(phone, 18, "Pass");
  await signDeclaration(phone, "000001C");

  const pdfText = await issueReport(phone);

  for (const expectedText of [
    "Karim Electrical",
    "000001C",
    "MFT-20417",
    ">500",
    "Lights 1",
    "Oven",
    "Kitchen",
    "0.6",
    "180",
  ])
    expect(pdfText).toContain(expectedText);
  expect(pdfText).not.toContain("DRAFT");
});

test("a one-person plumber pressure-tests offline and issues the PDF", async ({ openPhone }) => {
  const phone = await openPhone();
  await signUpSoleTrader(phone, "Tuan Nguyễn", "Flowrite Plumbing");
  await phone.setOffline(true);
  await startSelfCheck(phone, "Plumbing rough-in", "12 Kurrajong Cres, Penrith");
  await passItems(phone, 1, 12);
  await addInstance(phone, "Add pipe run", "Cold main", ["Cold water", "DN 20 PE-X"]);
  await answerItem(phone, 13, "Pass", "1520");
  await answerItem(phone, 14, "Pass", "30");
  await answerItem(phone, 15, "Pass", "1515");
  await answerItem(phone, 16, "Pass");
  await phone.tap("Sign and complete");
  await phone.expectText("This item needs a photo.");
  await addItemPhotos(phone, 15, ["pipes"]);
  await signDeclaration(phone, "000000C");

  const pdfText = await issueReport(phone);

  for (const expectedText of ["Flowrite Plumbing", "000000C", "Cold main", "1520", "1515"])
    expect(pdfText).toContain(expectedText);
  expect(pdfText).not.toContain("DRAFT");
});

test("a self-check remembers its instrument, and duplicates a circuit without its results", async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone(await createOwner(server));
  await startSelfCheck(phone, "Electrical verification", "1 First St");
  await phone.tap("Add set-up details");
  await phone.fill("Instrument serial number", "MFT-20417");
  await phone.tap("Save set-up");
  await expect(phone.getControl("Edit set-up")).toBeVisible();
  await phone.tap("Back");

  await startSelfCheck(phone, "Electrical verification", "2 Second St");
  await phone.expectText("MFT-20417");

  await addInstance(phone, "Add circuit", "Lights 1", ["1.5 mm²"]);
  await answerItem(phone, 13, "Pass", "0.4");
  await phone.tap("Edit Lights 1");
  await phone.tapOption("Duplicate");
  await phone.tap("Save circuit");

  await expect(phone.getControl("Circuit 2, 0 of 6 answered")).toBeVisible();
  await phone.expectText("1.5 mm²");
  await phone.tap("Edit Circuit 2");
  await phone.tapOption("Remove circuit");
  await phone.expectText("1 of 18");
  await phone.tap("Undo");
  await phone.expectText("1 of 24");
});
