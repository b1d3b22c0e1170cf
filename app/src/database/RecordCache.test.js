import { createMemoryGateways } from "../../test/memoryGateways";
import { openWorkspace, storeRecords } from "../../test/openWorkspace";

const RESULTS = [{ itemId: "straps", result: "fail", note: 'Marked "X"\nat the laundry' }];

async function readAfterRelaunch(inspection) {
  const gateways = createMemoryGateways();
  await storeRecords(await openWorkspace(gateways), "inspection", [inspection]);
  return (await openWorkspace(gateways)).cache.get("inspection", inspection.id);
}

test.each([[RESULTS], [[]]])(
  "an inspection with results %j is unchanged after a relaunch",
  async (results) => {
    const inspection = { id: "a", status: "in_progress", results };

    expect({ ...(await readAfterRelaunch(inspection)) }).toStrictEqual(inspection);
  },
);

test("stored results keep their identity between reads", async () => {
  const inspection = await readAfterRelaunch({ id: "a", results: RESULTS });

  expect(inspection.results).toBe(inspection.results);
});
