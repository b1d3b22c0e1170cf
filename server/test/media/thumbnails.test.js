import { existsSync } from "node:fs";
import { readdir, stat, writeFile } from "node:fs/promises";
import { basename, dirname } from "node:path";
import { DAY_MS } from "@stringline/domain/limits";
import { getMediaId } from "@stringline/domain/ownerRef";
import sharp from "sharp";
import { beforeAll, expect, test } from "vitest";
import { drawSitePhoto } from "../../dev/sitePhotos.js";
import { removeUnreferencedMedia } from "../../src/services/media/mediaCleanUp.js";
import { createMember, createOwner } from "../support/factories.js";
import { setUpTestServer } from "../support/setUpTestServer.js";

const server = setUpTestServer();
const jpeg = await drawSitePhoto("frame", { width: 1600, height: 1200 });
let owner;

beforeAll(async () => {
  owner = await createOwner(server);
});

function requestThumbnail(url, client = owner) {
  return client.get(`${url}?size=thumbnail`);
}

async function readThumbnailMetadata(bytes, options) {
  const response = await requestThumbnail(await owner.upload(bytes, options))
    .expect(200)
    .expect("Content-Type", "image/jpeg");
  return sharp(response.body).metadata();
}

async function getOriginalPath(url) {
  const { dataSource, mediaStore } = server.dependencies;
  return mediaStore.getPath(await dataSource.manager.findOneBy("media", { id: getMediaId(url) }));
}

test("limits the longest edge to 480 px", async () => {
  expect(await readThumbnailMetadata(jpeg)).toMatchObject({ width: 480, height: 360 });
});

test("applies the EXIF orientation", async () => {
  const rotatedJpeg = await sharp(jpeg).withMetadata({ orientation: 6 }).toBuffer();

  expect(await readThumbnailMetadata(rotatedJpeg)).toMatchObject({ width: 360, height: 480 });
});

test("encodes a small PNG as JPEG without enlarging it", async () => {
  const png = await sharp(jpeg).resize(200).png().toBuffer();

  expect(await readThumbnailMetadata(png, { kind: "logo" })).toMatchObject({
    format: "jpeg",
    width: 200,
  });
});

test("reuses the stored thumbnail", async () => {
  const url = await owner.upload(jpeg);
  const thumbnailPath = `${await getOriginalPath(url)}.thumbnail`;
  await requestThumbnail(url).expect(200);
  const { ino } = await stat(thumbnailPath);

  await requestThumbnail(url).expect(200);

  expect((await stat(thumbnailPath)).ino).toBe(ino);
});

test("leaves one thumbnail after concurrent requests", async () => {
  const url = await owner.upload(jpeg);
  const path = await getOriginalPath(url);

  await Promise.all(Array.from({ length: 6 }, () => requestThumbnail(url).expect(200)));

  const copyNames = (await readdir(dirname(path))).filter((name) =>
    name.startsWith(`${basename(path)}.`),
  );
  expect(copyNames).toEqual([`${basename(path)}.thumbnail`]);
});

test("answers 404 to a member who cannot read the original", async () => {
  const url = await owner.upload(jpeg);
  await requestThumbnail(url).expect(200);

  await requestThumbnail(url, await createMember(owner, "inspector")).expect(404);
});

test("answers 415 for a document", async () => {
  await requestThumbnail(await owner.upload(jpeg, { kind: "document" })).expect(415);
});

test("answers 415 for an undecodable image", async () => {
  const url = await owner.upload(jpeg);
  await writeFile(await getOriginalPath(url), "not an image");

  await requestThumbnail(url).expect(415);
});

test("answers 400 to an unknown size", async () => {
  await owner.get(`${await owner.upload(jpeg)}?size=large`).expect(400);
});

test("removes the thumbnail with its unreferenced original", async () => {
  const url = await owner.upload(jpeg);
  const thumbnailPath = `${await getOriginalPath(url)}.thumbnail`;
  await requestThumbnail(url).expect(200);
  const clock = { now: () => new Date(Math.max(Date.now(), server.clock.now()) + 91 * DAY_MS) };

  await removeUnreferencedMedia({ ...server.dependencies, clock });

  expect(existsSync(thumbnailPath)).toBe(false);
});
