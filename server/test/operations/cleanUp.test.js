import { existsSync } from "node:fs";
import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { DAY_MS } from "@stringline/domain/limits";
import { createDefectOwnerRef, getMediaId } from "@stringline/domain/ownerRef";
import { beforeEach, expect, test } from "vitest";
import { seedDemoData } from "../../dev/seed/seedDemoData.js";
import { drawSitePhoto } from "../../dev/sitePhotos.js";
import cleanUpJob from "../../src/jobs/cleanUpJob.js";
import { attachPhoto, createDefect, createOwner } from "../support/factories.js";
import { setUpTestServer } from "../support/setUpTestServer.js";

const server = setUpTestServer();
let owner;

beforeEach(async () => {
  owner = await createOwner(server);
});

async function cleanUpAfterDays(dayCount) {
  server.clock.advance(dayCount * DAY_MS);
  await cleanUpJob.handle(server.dependencies);
}

async function findFilePath(url) {
  const { dataSource, mediaStore } = server.dependencies;
  return mediaStore.getPath(
    await dataSource.manager.findOneByOrFail("media", { id: getMediaId(url) }),
  );
}

async function attachDefectPhoto() {
  const defectId = await createDefect(owner);
  const { photoId, originalUrl } = await attachPhoto(owner, createDefectOwnerRef(defectId));
  return { defectId, photoId, path: await findFilePath(originalUrl) };
}

test.each([
  [59, true],
  [61, false],
])("after %d idle days, session existence is %s", async (dayCount, expectedExistence) => {
  await cleanUpAfterDays(dayCount);

  expect(
    await server.dependencies.dataSource.manager.existsBy("session", { userId: owner.user.id }),
  ).toBe(expectedExistence);
});

test.each([
  [89, true],
  [91, false],
])("after %d days, an unreferenced file's existence is %s", async (dayCount, expectedExistence) => {
  const path = await findFilePath(await owner.upload(await drawSitePhoto()));

  await cleanUpAfterDays(dayCount);

  expect(existsSync(path)).toBe(expectedExistence);
});

test("removes the file of a deleted photo", async () => {
  const { photoId, path } = await attachDefectPhoto();
  await owner.applyOps([owner.createOp("photo", photoId, {}, { op: "delete" })]);

  await cleanUpAfterDays(91);

  expect(existsSync(path)).toBe(false);
});

test("removes the photos of a deleted defect", async () => {
  const { defectId, path } = await attachDefectPhoto();
  await owner.delete(`/defects/${defectId}`).expect(204);

  await cleanUpAfterDays(91);

  expect(existsSync(path)).toBe(false);
});

test("removes an abandoned temporary file", async () => {
  const path = join(server.dependencies.mediaStore.temporaryDirectory, "abandoned");
  await writeFile(path, "partial");

  await cleanUpAfterDays(2);

  expect(existsSync(path)).toBe(false);
});

test("keeps every referenced file of the demo organisation", async () => {
  const { dataSource, mediaStore } = server.dependencies;
  const { orgId } = (await seedDemoData(server)).members.owner;
  await server.runJobs();
  const referencedMedia = (await dataSource.manager.findBy("media", { orgId })).filter(
    ({ referencedBy }) => referencedBy.length > 0,
  );

  await cleanUpAfterDays(400);

  expect(referencedMedia.length).toBeGreaterThan(0);
  expect(referencedMedia.filter((media) => !existsSync(mediaStore.getPath(media)))).toEqual([]);
});
