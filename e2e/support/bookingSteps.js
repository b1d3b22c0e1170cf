export async function chooseChecklist(phone, name) {
  await phone.tap(/^Checklist: /);
  await phone.fill("Search", name);
  await phone.tapOption(new RegExp(`^${name}`));
  await phone.waitForSheetToClose();
}

/** Returns the calendar date in Sydney, `dayOffset` days from now. */
export function getSydneyDate(dayOffset) {
  const today = new Intl.DateTimeFormat("en-CA", { timeZone: "Australia/Sydney" }).format(
    new Date(),
  );
  const date = new Date(today);
  date.setUTCDate(date.getUTCDate() + dayOffset);
  return date.toISOString().slice(0, 10);
}
