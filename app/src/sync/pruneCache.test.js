import { DAY_MS } from "@stringline/domain/limits";
import { openWorkspace, storeRecords } from "../../test/openWorkspace";
import { pruneCache } from "./pruneCache";

const getPastInstant = (dayCount) => new Date(Date.now() - dayCount * DAY_MS).toISOString();
const OLD = { updatedAt: getPastInstant(31) };

test("prunes a defect only if it is closed, old, without unsent edits and not fetched since launch", async () => {
  const workspace = await openWorkspace();
  await storeRecords(workspace, "defect", [
    { id: "pruned", status: "closed", ...OLD },
    { id: "recent", status: "closed", updatedAt: getPastInstant(29) },
    { id: "open", status: "open", ...OLD },
    { id: "edited", status: "closed", ...OLD },
  ]);
  await workspace.updateRecord("defect", "edited", { title: "Unsent" });
  await workspace.requestRecords("defect", async () => ({
    id: "fetched",
    status: "closed",
    ...OLD,
  }));
  await pruneCache(workspace);
  expect(workspace.cache.listIds("defect")).toEqual(["recent", "open", "edited", "fetched"]);
});

test("keeps the parent and the template version of an unfinished inspection", async () => {
  const workspace = await openWorkspace();
  await storeRecords(workspace, "inspection", [
    { id: "pruned", status: "completed", ...OLD },
    { id: "parent", status: "completed", ...OLD },
    {
      id: "follow-up",
      status: "scheduled",
      parentInspectionId: "parent",
      templateId: "frame",
      templateVersion: 2,
      ...OLD,
    },
  ]);
  await storeRecords(
    workspace,
    "templateVersion",
    [1, 2].map((version) => ({ id: `v${version}`, templateId: "frame", version, ...OLD })),
  );
  await pruneCache(workspace);
  expect([
    ...workspace.cache.listIds("inspection"),
    ...workspace.cache.listIds("templateVersion"),
  ]).toEqual(["parent", "follow-up", "v2"]);
});
