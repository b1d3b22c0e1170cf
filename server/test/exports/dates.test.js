import { expect, test } from "vitest";
import { toCalendarDate } from "../../src/dates.js";

test.each([
  ["2027-01-11T12:59:59Z", "Australia/Sydney", "2027-01-11"],
  ["2027-01-11T13:00:00Z", "Australia/Sydney", "2027-01-12"],
  ["2027-07-11T14:29:59Z", "Australia/Adelaide", "2027-07-11"],
  ["2027-07-11T14:30:00Z", "Australia/Adelaide", "2027-07-12"],
  ["2027-03-15T02:00:00Z", "America/Los_Angeles", "2027-03-14"],
])("the calendar date of %s in %s is %s", (instant, timeZone, expectedDate) => {
  expect(toCalendarDate(instant, timeZone)).toBe(expectedDate);
});
