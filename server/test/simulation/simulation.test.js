import { groupBy } from "@stringline/domain/collections";
import { afterAll, beforeAll, test } from "vitest";
import { setUpTestServer } from "../support/setUpTestServer.js";
import { createUsers, createWorld } from "./createWorld.js";
import { Schedule } from "./Schedule.js";

const SCHEDULE_COUNT = Number(process.env.SIMULATION_SCHEDULES ?? 12);
const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);

const server = setUpTestServer();
const events = [];
let users;

beforeAll(async () => {
  users = await createUsers(server);
});

afterAll(() => {
  if (!process.env.SIMULATION_SCHEDULES) return;
  const counts = [...groupBy(events.sort(), (name) => name)].map(
    ([name, occurrences]) => `${name}: ${occurrences.length}`,
  );
  console.log(counts.join("\n"));
});

test.for(Array.from({ length: SCHEDULE_COUNT }, (value, index) => FIRST_SEED + index))(
  "seed %i: three devices converge, and no edit is lost or repeated",
  { timeout: 300_000 },
  async (seed) => {
    const schedule = new Schedule(seed, await createWorld(server, users));
    await schedule.openDevices();
    await schedule.runSteps();
    await schedule.settle();
    const records = await schedule.verify();
    events.push(
      ...schedule.events,
      ...records.conflict.map(({ kind }) => `conflict of kind ${kind}`),
    );
  },
);
