import { DAY_MS } from "@stringline/domain/limits";
import { createMemoryGateways } from "../../test/memoryGateways";
import { openWorkspace } from "../../test/openWorkspace";
import { AppError } from "../utils/Errors/AppError";

const START_MS = Date.UTC(2027, 0, 12);

function createClock(launchMs = START_MS) {
  const clock = {
    elapsedMs: 0,
    adjustmentMs: 0,
    now: () => new Date(launchMs + clock.elapsedMs + clock.adjustmentMs),
    getAdjustmentMs: () => clock.adjustmentMs,
  };
  return clock;
}

/** The server dates an op this long before the batch's arrival. */
function listOpAgesMs({ client }) {
  return client.post.mock.calls.flatMap(([, { sentAt, ops }]) =>
    ops.map(({ updatedAt }) => Date.parse(sentAt) - Date.parse(updatedAt)),
  );
}

test.each([DAY_MS, -DAY_MS])(
  "edits on both sides of a clock adjustment of %d ms keep their ages",
  async (adjustmentMs) => {
    const clock = createClock();
    const workspace = await openWorkspace(createMemoryGateways({ clock }));
    await workspace.createRecord("project", { name: "Before" });
    Object.assign(clock, { elapsedMs: 1000, adjustmentMs });
    await workspace.createRecord("project", { name: "After" });
    clock.elapsedMs = 5000;

    await workspace.engine.sync();

    expect(listOpAgesMs(workspace)).toEqual([5000, 4000]);
  },
);

test("an adjustment that was seen offline still applies after a relaunch", async () => {
  const clock = createClock();
  const gateways = createMemoryGateways({ clock });
  const workspace = await openWorkspace(gateways);
  workspace.client.post.mockRejectedValue(new AppError("offline", "no response"));
  await workspace.createRecord("project", { name: "Before" });
  clock.adjustmentMs = -DAY_MS;
  await workspace.engine.sync();

  const relaunched = await openWorkspace({
    ...gateways,
    clock: createClock(START_MS - DAY_MS + 5000),
  });
  await relaunched.engine.sync();

  expect(listOpAgesMs(relaunched)).toEqual([5000]);
});
