import { createOwner } from "../../server/test/support/factories.js";
import { test } from "../support/fixtures.js";

test("first launch", async ({ openPhone, server }) => {
  const phone = await openPhone();
  await phone.expectText("Stringline");
  await phone.capture("sign-in");
  await phone.signIn(await createOwner(server));
  await phone.expectText("No inspections yet");
  await phone.capture("schedule-empty");
  await phone.openTab("Projects");
  await phone.tap("Add a project");
  await phone.tap("Save project");
  await phone.capture("project-form-invalid");
  await phone.tap(/^NCC edition/);
  await phone.capture("option-sheet");
});
