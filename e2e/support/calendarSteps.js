import { expect } from "@playwright/test";

/** Allows access on the fake provider's consent page, for a calendar account named `accountName`. */
export async function allowCalendarAccess(phone, accountName) {
  const consentPage = phone.page.getByTitle("System browser").contentFrame();
  await consentPage.getByLabel("Account").fill(accountName);
  await consentPage.getByRole("button", { name: "Allow" }).click();
  await expect(phone.page.getByTitle("System browser")).toBeHidden();
}

/** Starts and ends on the Schedule tab. */
export async function connectCalendar(phone, providerLabel, accountName) {
  await phone.openTab("More");
  await phone.tap(/Calendar/);
  await phone.tap(`Connect ${providerLabel}`);
  await allowCalendarAccess(phone, accountName);
  await expect(phone.getControl("Disconnect")).toBeVisible();
  await phone.tap("Back");
  await phone.openTab("Schedule");
}
