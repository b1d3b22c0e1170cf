import { createAccount, createOwner } from "../../server/test/support/factories.js";
import { expect, test } from "../support/fixtures.js";

test("acceptance 1: sign-up makes an owner with 30 trial days and an empty schedule", async ({
  openPhone,
  server,
}) => {
  const account = createAccount();
  const phone = await openPhone();

  await phone.tap("Create an account");
  await phone.fill("Your name", account.name);
  await phone.fill("Business name", "Flowrite Plumbing");
  await phone.fill("Email", account.email);
  await phone.fill("Password", account.password);
  await phone.tap("Start free trial");

  await phone.expectText("Trial: 30 days left");
  await phone.expectText("No inspections yet");
  const membership = await server.dependencies.dataSource.manager.findOneBy("membership", {
    email: account.email,
  });
  expect(membership.role).toBe("owner");
});

test("a project saved offline survives a restart and reaches a second device", async ({
  openPhone,
  server,
}) => {
  const owner = await createOwner(server);
  const phone = await openPhone(owner);
  await phone.openTab("Projects");
  await phone.expectText("No projects yet");

  await phone.setOffline(true);
  await phone.tap("Add a project");
  await phone.fill("Project name", "Wattle Rise");
  await phone.choose("NCC edition", "NCC 2022");
  await phone.tap("Save project");
  await phone.expectText("Project saved");
  await phone.restart();
  await phone.expectText("1 to send");
  await phone.setOffline(false);
  await phone.waitUntilSynced();

  const secondPhone = await openPhone(owner);
  await secondPhone.openTab("Projects");
  await secondPhone.expectText("Wattle Rise");
});
