import { createMemoryGateways } from "../../../test/memoryGateways";
import { storeRecords } from "../../../test/openWorkspace";
import { Workspace } from "../../sync/Workspace";
import { createInspectorOptions } from "./bookingOptions";
import { createBookingPayload, createNewBookingValues, readBookingValues } from "./bookingValues";
import { listLocalReminders } from "./localReminders";
import { createPeriodRows } from "./scheduleRows";
import { formatWeekHeading, listWeekDates } from "./weeks";

test("listWeekDates runs from Monday to Sunday across the end of daylight saving", () => {
  const dates = listWeekDates("2027-04-04");

  expect([dates[0], dates[6], dates.length]).toEqual(["2027-03-29", "2027-04-04", 7]);
});

test.each([
  ["2027-01-12", "11 to 17 January"],
  ["2027-04-01", "29 Mar to 4 Apr"],
  ["2027-12-31", "27 Dec to 2 Jan 2028"],
])("formatWeekHeading of %s is %s", (date, expected) => {
  expect(formatWeekHeading(listWeekDates(date), "2027-01-12")).toBe(expected);
});

test.each([
  ["Australia/Sydney", "2027-10-02", "2027-10-01T23:00:00.000Z"],
  ["Australia/Sydney", "2027-10-03", "2027-10-02T22:00:00.000Z"],
  ["Australia/Adelaide", "2027-04-04", "2027-04-03T23:30:00.000Z"],
  ["Australia/Eucla", "2027-01-12", "2027-01-12T00:15:00.000Z"],
  ["Australia/Lord_Howe", "2027-04-04", "2027-04-03T22:30:00.000Z"],
])("09:00 in %s on %s is %s, and reads back unchanged", (timeZone, date, expectedStart) => {
  const payload = createBookingPayload({ date, time: "09:00" }, timeZone);

  expect(payload.scheduledStart).toBe(expectedStart);
  expect(readBookingValues(payload, timeZone)).toMatchObject({ date, time: "09:00" });
});

test.each([
  ["06:10", undefined, "2027-01-12", "09:00"],
  ["10:20", "2027-01-05", "2027-01-12", "11:00"],
  ["16:30", undefined, "2027-01-13", "09:00"],
  ["23:30", undefined, "2027-01-13", "09:00"],
  ["10:20", "2027-01-20", "2027-01-20", "09:00"],
])(
  "at %s with preferredDate %s, a new booking starts on %s at %s",
  (clockTime, preferredDate, date, time) => {
    const now = new Date(`2027-01-12T${clockTime}:00+08:00`);

    expect(
      createNewBookingValues({ site: { timeZone: "Australia/Perth" }, preferredDate, now }),
    ).toMatchObject({ date, time });
  },
);

test("createInspectorOptions lists members of the discipline first", () => {
  const members = [
    { userId: "aisha", name: "Aisha", role: "inspector", disciplines: ["electrical"] },
    { userId: "mei", name: "Mei", role: "inspector", disciplines: [] },
    { userId: "tuan", name: "Tuan", role: "inspector", disciplines: ["plumbing"] },
  ];

  expect(createInspectorOptions(members, "plumbing").map(({ value }) => value)).toEqual([
    "tuan",
    "aisha",
    "mei",
  ]);
});

test("createPeriodRows points an empty day to the next scheduled visit", () => {
  const visitsByDate = new Map([
    [
      "2027-01-20",
      [{ id: "later", status: "scheduled", scheduledStart: "2027-01-20T00:00:00.000Z" }],
    ],
    [
      "2027-01-13",
      [{ id: "cancelled", status: "cancelled", scheduledStart: "2027-01-13T00:00:00.000Z" }],
    ],
    [
      "2027-01-14",
      [{ id: "sooner", status: "scheduled", scheduledStart: "2027-01-14T00:00:00.000Z" }],
    ],
  ]);

  expect(
    createPeriodRows({ visitsByDate, dates: ["2027-01-12"], today: "2027-01-12" }).map(
      ({ id }) => id,
    ),
  ).toEqual(["empty", "next", "sooner"]);
});

describe("listLocalReminders", () => {
  const NOW = new Date("2027-01-10T00:00:00Z");
  const createVisit = (id, dayOfMonth, overrides) => ({
    id,
    inspectorId: "mei",
    status: "scheduled",
    templateName: "Frame",
    scheduledStart: new Date(Date.UTC(2027, 0, dayOfMonth)).toISOString(),
    ...overrides,
  });
  function createWorkspace(orgId, gateways) {
    return new Workspace({ user: { id: "mei" }, orgId, gateways });
  }
  async function openWithVisits(orgId, inspections, gateways = createMemoryGateways()) {
    const workspace = await createWorkspace(orgId, gateways).open();
    await storeRecords(workspace, "inspection", inspections);
    return workspace;
  }

  test("covers the user's own scheduled visits in every workspace, soonest first", async () => {
    const workspaces = [
      await openWithVisits("org-1", [
        createVisit("own", 20),
        createVisit("other", 12, { inspectorId: "tuan" }),
        createVisit("started", 12, { status: "in_progress" }),
      ]),
      await openWithVisits("org-2", [createVisit("own", 15)]),
    ];

    expect((await listLocalReminders(workspaces, NOW)).map(({ id }) => id)).toEqual([
      "org-2/own/1440",
      "org-2/own/60",
      "org-1/own/1440",
      "org-1/own/60",
    ]);
  });

  test("stays under the iOS limit of 64", async () => {
    const visits = Array.from({ length: 100 }, (value, index) =>
      createVisit(`visit-${index}`, 12 + index),
    );

    expect(await listLocalReminders([await openWithVisits("org-1", visits)], NOW)).toHaveLength(60);
  });

  test("keeps the future reminders of a workspace whose inspections are not loaded", async () => {
    const gateways = createMemoryGateways();
    await listLocalReminders(
      [await openWithVisits("org-1", [createVisit("own", 15)], gateways)],
      NOW,
    );

    const reminders = await listLocalReminders(
      [createWorkspace("org-1", gateways)],
      new Date("2027-01-14T12:00:00Z"),
    );

    expect(reminders.map(({ id }) => id)).toEqual(["org-1/own/60"]);
  });

  test("stores no reminder after the cache is cleared", async () => {
    const gateways = createMemoryGateways();
    const workspace = await openWithVisits("org-1", [createVisit("own", 15)], gateways);
    await listLocalReminders([workspace], NOW);

    await workspace.clearCache();

    expect(await listLocalReminders([createWorkspace("org-1", gateways)], NOW)).toEqual([]);
  });
});
