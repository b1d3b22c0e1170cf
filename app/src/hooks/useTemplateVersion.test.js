import { createMemoryGateways } from "../../test/memoryGateways";
import { Workspace } from "../sync/Workspace";
import { findTemplateVersion, getStartVersionFields } from "./useTemplateVersion";

const templateId = "template-1";
let workspace;

const storeRecord = (entity, data) => workspace.cache.store([{ entity, id: data.id, data }]);
const findName = (reference) =>
  findTemplateVersion(workspace.view, { templateId, ...reference }).name;

async function saveOffline(payload) {
  const [op] = await workspace.saveEdits([{ entity: "template", recordId: templateId, payload }]);
  return op;
}

beforeEach(async () => {
  workspace = await new Workspace({
    user: { id: "user-1" },
    orgId: "org-1",
    deviceId: "test",
    client: {},
    gateways: createMemoryGateways(),
  }).open();
  await storeRecord("template", { id: templateId, version: 1, name: "First" });
});

test("finds every version behind two unsent saves", async () => {
  await saveOffline({ name: "Second" });
  await saveOffline({ name: "Third" });

  expect([1, 2, 3].map((templateVersion) => findName({ templateVersion }))).toEqual([
    "First",
    "Second",
    "Third",
  ]);
});

test("starts on the cached version after an unsent archive", async () => {
  await saveOffline({ archived: true });

  expect(getStartVersionFields(workspace.view, { templateId })).toEqual({ templateVersion: 1 });
});

test("starts on an unsent version by the id of its op", async () => {
  const op = await saveOffline({ name: "Second" });

  expect(getStartVersionFields(workspace.view, { templateId })).toEqual({
    templateVersion: 2,
    templateSaveOpId: op.id,
  });
});

test("finds an offline save that the server gave another version", async () => {
  const op = await saveOffline({ name: "Offline" });
  const startFields = getStartVersionFields(workspace.view, { templateId });

  await storeRecord("templateVersion", { id: "version-2", templateId, version: 2, name: "Other" });
  await storeRecord("template", { id: templateId, version: 3, name: "Offline", saveOpId: op.id });
  await workspace.opQueue.remove([op]);

  expect(findName(startFields)).toBe("Offline");
});
