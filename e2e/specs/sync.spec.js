import { readFile } from "node:fs/promises";
import { strFromU8, unzipSync } from "fflate";
import { createDefectOwnerRef } from "../../domain/src/ownerRef.js";
import { attachPhoto, createDefect } from "../../server/test/support/factories.js";
import { expect, test } from "../support/fixtures.js";
import { addItemPhotos, answerItem, getItemCard } from "../support/runSteps.js";
import { createFieldScene, openSyncStatus, raiseResultConflict } from "../support/syncScenes.js";

test("offline work survives a restart, exports as a ZIP, and sends on reconnection", async ({
  openPhone,
  server,
}) => {
  const { inspector, inspectionId } = await createFieldScene(server);
  const phone = await openPhone(inspector);
  await phone.tapText(/^Frame$/);
  await phone.setOffline(true);
  await answerItem(phone, 1, "Fail");
  await addItemPhotos(phone, 1, ["frame"]);
  await phone.restart();
  await openSyncStatus(phone);
  await phone.expectText("2 waiting to send");
  await phone.expectText("Photo for item 1");

  const { path } = await phone.receiveFile(() => phone.tap("Export unsent work"));
  const entries = unzipSync(await readFile(path));
  const photoName = Object.keys(entries).find((name) => name.endsWith(".jpg"));
  expect(strFromU8(entries["summary.txt"])).toMatch(
    new RegExp(`Result: Fail[^]*File: ${photoName}`),
  );
  expect(JSON.parse(strFromU8(entries["changes.json"])).ops).toHaveLength(2);

  await phone.setOffline(false);
  await phone.expectText("Everything is sent");
  const { results, photos } = await inspector.read(`/inspections/${inspectionId}`);
  expect(results).toMatchObject([{ result: "fail" }]);
  expect((await inspector.read(photos[0].originalUrl)).equals(entries[photoName])).toBe(true);
});

test("a conflict opens its item, and is dismissed for this user only", async ({
  openPhone,
  server,
}) => {
  const scene = await createFieldScene(server);
  await raiseResultConflict(scene);
  const phone = await openPhone(scene.inspector);
  await openSyncStatus(phone);
  await phone.expectText("Replaced: Priya Shah’s");
  await phone.tap("Open the item");
  await expect(getItemCard(phone, 14)).toBeInViewport();
  await phone.tap("Back");
  await phone.tap("Dismiss");
  await expect.poll(() => scene.inspector.pullRecords("conflict")).toEqual([]);
  expect(await scene.manager.pullRecords("conflict")).toHaveLength(1);
});

test("failure case 21: offline, a photo of a coming visit's defect shows and another says that it is not downloaded", async ({
  openPhone,
  server,
}) => {
  const { inspector, manager, inspectionId, siteId } = await createFieldScene(server);
  for (const values of [{ title: "On the visit", inspectionId }, { title: "Elsewhere" }])
    await attachPhoto(
      manager,
      createDefectOwnerRef(await createDefect(manager, { siteId, ...values })),
    );
  const phone = await openPhone(inspector);
  await openSyncStatus(phone);
  await phone.expectText(/^1 visit, to /);
  await phone.setOffline(true);
  await phone.restart();
  await phone.openTab("Defects");
  await expect(phone.page.getByText("Not downloaded")).toHaveCount(1);
  await expect(phone.page.locator("img[src^='blob:']")).toHaveCount(1);
});
