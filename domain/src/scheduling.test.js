import {
  formatRecurrence,
  isVisitOverdue,
  listOverlappingVisits,
  listUpcomingReminders,
} from "./scheduling.js";

const VISIT = {
  id: "visit-1",
  inspectorId: "mei",
  status: "scheduled",
  scheduledStart: "2027-01-12T00:00:00.000Z",
  durationMin: 60,
};

test.each([
  ["starts during it", { scheduledStart: "2027-01-12T00:59:00.000Z" }, 1],
  ["contains it", { scheduledStart: "2027-01-11T23:00:00.000Z", durationMin: 240 }, 1],
  ["is in progress", { status: "in_progress" }, 1],
  ["starts as it ends", { scheduledStart: "2027-01-12T01:00:00.000Z" }, 0],
  ["ends as it starts", { scheduledStart: "2027-01-11T23:00:00.000Z" }, 0],
  ["is cancelled", { status: "cancelled" }, 0],
  ["has another inspector", { inspectorId: "tuan" }, 0],
  ["is the booking itself", { id: VISIT.id }, 0],
])("listOverlappingVisits with a visit that %s", (description, overrides, expectedCount) => {
  expect(listOverlappingVisits(VISIT, [{ ...VISIT, id: "visit-2", ...overrides }])).toHaveLength(
    expectedCount,
  );
});

test.each([
  ["2027-01-10T23:59:00Z", [1440, 60]],
  ["2027-01-11T00:00:00Z", [60]],
  ["2027-01-11T23:00:00Z", []],
])("listUpcomingReminders at %s has leadMinutes %j", (now, expectedLeadMinutes) => {
  expect(listUpcomingReminders(VISIT, new Date(now)).map(({ leadMinutes }) => leadMinutes)).toEqual(
    expectedLeadMinutes,
  );
});

test.each([
  ["scheduled", "2027-01-12T00:30:00Z", false],
  ["scheduled", "2027-01-12T01:01:00Z", true],
  ["in_progress", "2027-01-12T01:01:00Z", false],
])("isVisitOverdue with status %s at %s is %s", (status, now, expected) => {
  expect(isVisitOverdue({ ...VISIT, status }, new Date(now))).toBe(expected);
});

test("formatRecurrence uses years for multiples of 12 months", () => {
  expect([1, 6, 12, 18, 36].map(formatRecurrence)).toEqual([
    "Every month",
    "Every 6 months",
    "Every year",
    "Every 18 months",
    "Every 3 years",
  ]);
});
