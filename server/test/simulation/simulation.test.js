import { groupBy } from "@stringline/domain/collections";
import { afterAll, beforeAll, test } from "vitest";
import { setUpTestServer } from "../support/setUpTestServer.js";
import { createUsers, createWorld } from "./createWorld.js";
import { Schedule } from "./Schedule.js";

const SCHEDULE_COUNT = Number(process.env.SIMULATION_SCHEDULES ?? 12);
const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const SEEDS = Array.from({ length: SCHEDULE_COUNT }, (value, index) => FIRST_SEED + index);
const TIMEOUT_MS = 300_000;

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

async function runSchedule(seed, options) {
  const schedule = new Schedule(seed, await createWorld(server, users), options);
  await schedule.openDevices();
  await schedule.runSteps();
  await schedule.settle();
  return { schedule, records: await schedule.verify() };
}

test.for(SEEDS)(
  "seed %i: three devices converge, and no edit is lost or repeated",
  { timeout: TIMEOUT_MS },
  async (seed) => {
    const { schedule, records } = await runSchedule(seed);
    events.push(
      ...schedule.events,
      ...records.conflict.map(({ kind }) => `conflict of kind ${kind}`),
    );
  },
);

test.for(SEEDS.filter((seed) => seed % 4 === 0))(
  "seed %i: the same holds when requests arrive together and share transactions",
  { timeout: TIMEOUT_MS },
  (seed) => runSchedule(seed, { isRealTime: true }),
);
