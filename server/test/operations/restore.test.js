import { execFile } from "node:child_process";
import { cp, mkdtempDisposable } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";
import { createDefectOwnerRef } from "@stringline/domain/ownerRef";
import { afterAll, beforeAll, expect, test } from "vitest";
import { createApiClient } from "../../../app/src/api/client.js";
import { Workspace } from "../../../app/src/sync/Workspace.js";
import { createMemoryGateways } from "../../../app/test/memoryGateways.js";
import { ApiClient } from "../../dev/apiClient.js";
import { createThrowawayDatabase } from "../../dev/databases.js";
import { startDevServer } from "../../dev/startDevServer.js";
import { attachPhoto, createDefect, createOwner } from "../support/factories.js";
import { setUpTestServer } from "../support/setUpTestServer.js";

// The procedure in docs/deployment.md, with a phone that synced after the backup was taken.

const runCommand = promisify(execFile);
const server = setUpTestServer();
const resources = new AsyncDisposableStack();
const gateways = createMemoryGateways();
let restoredOwner, photoUrl, workspace;

async function openWorkspace({ server: { url }, token, user, orgId }) {
  const client = createApiClient({ baseUrl: url, token, orgId });
  const opened = await new Workspace({ user, orgId, deviceId: "phone", client, gateways }).open();
  await opened.cache.load("defect");
  return opened;
}

async function restoreBackup(dumpPath, mediaDirectory) {
  const { databaseUrl, drop } = await createThrowawayDatabase({ isMigrated: false });
  resources.defer(drop);
  await runCommand("pg_restore", ["--no-owner", "--dbname", databaseUrl, dumpPath]);
  await runCommand(
    process.execPath,
    [join(import.meta.dirname, "../../src/cli/resetSyncEpochs.js")],
    { env: { DATABASE_URL: databaseUrl } },
  );
  const restoredServer = await startDevServer({
    databaseUrl,
    mediaDirectory,
    smtpUrl: server.inbox.smtpUrl,
  });
  resources.defer(restoredServer.close);
  return restoredServer;
}

beforeAll(async () => {
  const { databaseUrl, mediaDirectory } = server.dependencies.config;
  const backup = resources.use(await mkdtempDisposable(join(tmpdir(), "stringline-backup-")));
  const owner = await createOwner(server);
  const defectId = await createDefect(owner, { title: "Before the backup" });
  ({ originalUrl: photoUrl } = await attachPhoto(owner, createDefectOwnerRef(defectId)));
  await runCommand("pg_dump", [
    "--format",
    "custom",
    "--file",
    join(backup.path, "dump"),
    databaseUrl,
  ]);
  await cp(mediaDirectory, join(backup.path, "media"), { recursive: true });

  await createDefect(owner, { title: "After the backup" });
  const earlierWorkspace = await openWorkspace(owner);
  await earlierWorkspace.engine.sync();
  await earlierWorkspace.updateRecord("defect", defectId, { description: "Unsent edit" });

  restoredOwner = new ApiClient(
    await restoreBackup(join(backup.path, "dump"), join(backup.path, "media")),
    owner,
  );
  workspace = await openWorkspace(restoredOwner);
  await workspace.engine.sync();
});

afterAll(() => resources.disposeAsync());

test("the phone's cache holds only the restored records", () => {
  expect(workspace.view.listRecords("defect").map(({ title }) => title)).toEqual([
    "Before the backup",
  ]);
});

test("the phone's unsent edit reaches the restored server", async () => {
  expect((await restoredOwner.read("/defects")).items[0].description).toBe("Unsent edit");
});

test("the restored server serves the restored files", async () => {
  await restoredOwner.get(photoUrl).expect(200);
});
