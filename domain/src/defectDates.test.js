import {
  countDaysUntilDue,
  getSeverityDefaults,
  getSiteTime,
  isDefectOverdue,
} from "./defectDates.js";

const DEFECT = { status: "open", dueDate: "2027-03-15" };

test.each([
  ["Australia/Sydney", "2027-03-15T06:00:00Z"],
  ["Australia/Perth", "2027-03-15T09:00:00Z"],
  ["Australia/Eucla", "2027-03-15T08:15:00Z"],
])("a defect in %s becomes overdue at %s", (timeZone, dueInstant) => {
  const isOverdueAt = (offsetMs) =>
    isDefectOverdue(DEFECT, new Date(Date.parse(dueInstant) + offsetMs), timeZone);
  expect([isOverdueAt(-1), isOverdueAt(0)]).toEqual([false, true]);
});

test.each([{ status: "closed" }, { dueDate: null }])(
  "a defect with %j is never overdue",
  (overrides) => {
    expect(
      isDefectOverdue({ ...DEFECT, ...overrides }, new Date("2030-01-01"), "Australia/Sydney"),
    ).toBe(false);
  },
);

test("counts days from the site's date, not the UTC date", () => {
  expect(countDaysUntilDue(DEFECT, new Date("2027-03-13T20:00:00Z"), "Australia/Sydney")).toBe(1);
});

test.each([
  ["critical", { priority: "P1", dueDate: "2028-01-01" }],
  ["high", { priority: "P1", dueDate: "2028-01-03" }],
  ["medium", { priority: "P2", dueDate: "2028-01-07" }],
  ["low", { priority: "P3", dueDate: "2028-01-14" }],
])("severity %s defaults to %j", (severity, expected) => {
  expect(
    getSeverityDefaults(severity, new Date("2027-12-30T22:00:00Z"), "Australia/Sydney"),
  ).toEqual(expected);
});

test("uses the runtime's own zone when there is no time zone", () => {
  expect(getSiteTime(new Date(2027, 2, 15, 23, 30))).toEqual({ date: "2027-03-15", hour: 23 });
});
