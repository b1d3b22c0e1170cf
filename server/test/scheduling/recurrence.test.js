import pg from "pg";
import { expect, test, vi } from "vitest";
import {
  answerFrameItems,
  completeInspection,
  createOwner,
  createSite,
  scheduleInspection,
  startInspection,
} from "../support/factories.js";
import { setUpTestServer } from "../support/setUpTestServer.js";

const server = setUpTestServer();

async function completeVisit(client, id) {
  await startInspection(client, id);
  await answerFrameItems(client, id);
  await completeInspection(client, id);
}

/** Completes a visit in a new organisation at `completedAt`. */
async function completeRepeatingVisit({
  completedAt,
  timeZone = "Australia/Sydney",
  isSiteArchived = false,
  ...booking
}) {
  server.clock.setTime(completedAt ?? booking.scheduledStart);
  const client = await createOwner(server);
  const visitSite = await createSite(client, { timeZone });
  const id = await scheduleInspection(client, {
    ...visitSite,
    recurrenceIntervalMonths: 6,
    ...booking,
  });
  if (isSiteArchived)
    await client.patch(`/sites/${visitSite.siteId}`, { archived: true }).expect(200);
  await completeVisit(client, id);
  return {
    client,
    id,
    listSuccessors: async () => (await client.read("/inspections?status=scheduled")).items,
  };
}

test.each([
  ["Australia/Sydney", "2027-01-12T09:00:00+11:00", 6, "2027-07-12T09:00:00+10:00"],
  ["Australia/Adelaide", "2027-07-12T09:00:00+09:30", 6, "2028-01-12T09:00:00+10:30"],
  ["Australia/Perth", "2027-01-31T07:00:00+08:00", 1, "2027-02-28T07:00:00+08:00"],
])(
  "in %s, %s repeats after %d months at %s",
  async (timeZone, scheduledStart, recurrenceIntervalMonths, expectedStart) => {
    const { listSuccessors } = await completeRepeatingVisit({
      timeZone,
      scheduledStart,
      recurrenceIntervalMonths,
    });

    expect(await listSuccessors()).toMatchObject([
      {
        scheduledStart: new Date(expectedStart).toISOString(),
        recurrenceIntervalMonths,
        results: [],
      },
    ]);
  },
);

test("books the first future repeat when completed late, with its reminders", async () => {
  const { client, listSuccessors } = await completeRepeatingVisit({
    scheduledStart: "2027-01-12T00:00:00Z",
    completedAt: "2027-02-20T00:00:00Z",
    recurrenceIntervalMonths: 1,
  });
  const [successor] = await listSuccessors();

  expect(successor.scheduledStart).toBe("2027-03-12T00:00:00.000Z");
  expect((await client.read(`/reminders?inspectionId=${successor.id}`)).items).toHaveLength(2);
});

test("books no second successor after a reopen", async () => {
  const { client, id, listSuccessors } = await completeRepeatingVisit({
    scheduledStart: "2027-01-12T00:00:00Z",
  });
  await client.patch(`/inspections/${id}`, { status: "in_progress" }).expect(200);
  await completeInspection(client, id);

  expect(await listSuccessors()).toHaveLength(1);
});

test("ends the series at an archived site", async () => {
  const { listSuccessors } = await completeRepeatingVisit({
    scheduledStart: "2027-01-12T00:00:00Z",
    isSiteArchived: true,
  });

  expect(await listSuccessors()).toEqual([]);
});

test("running a visit that does not repeat queries no reminder or calendar table", async () => {
  const inspector = await createOwner(server);
  const id = await scheduleInspection(inspector);
  const sendQuery = vi.spyOn(pg.Client.prototype, "query");
  await completeVisit(inspector, id);
  const queries = sendQuery.mock.calls.map(([query]) => query.text ?? query);
  sendQuery.mockRestore();

  expect(queries).toContainEqual(expect.stringContaining('INSERT INTO "inspections"'));
  expect(
    queries.filter((query) => /"(reminders|calendar_events|calendar_connections)"/.test(query)),
  ).toEqual([]);
});
