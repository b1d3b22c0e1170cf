import { once } from "node:events";
import { readdir } from "node:fs/promises";
import { request as sendHttpRequest } from "node:http";
import { createDefectOwnerRef } from "@stringline/domain/ownerRef";
import { expect, test, vi } from "vitest";
import { drawSitePhoto } from "../../dev/sitePhotos.js";
import { Device } from "../simulation/Device.js";
import { createPhotoBytes } from "../simulation/photoBytes.js";
import { sendOverHttp } from "../simulation/transport.js";
import { setUpTestServer } from "../support/setUpTestServer.js";
import { failConnection, setUpFieldWork } from "./fieldWorkFixture.js";

// The app's real engine against the real server.

const server = setUpTestServer();
const { startFieldWork } = setUpFieldWork(server);

/** Sends the first half of a multipart body, and closes the connection once the server is storing it. */
async function sendHalfOfUpload({ url, headers, body }) {
  const encodedBody = new Response(body);
  const bytes = Buffer.from(await encodedBody.arrayBuffer());
  const request = sendHttpRequest(url, {
    method: "POST",
    headers: {
      ...headers,
      "Content-Type": encodedBody.headers.get("Content-Type"),
      "Content-Length": bytes.length,
    },
  });
  request.write(bytes.subarray(0, bytes.length / 2));
  await vi.waitFor(async () => expect(await listTemporaryFiles()).toHaveLength(1), 20_000);
  const [error] = await once(request.destroy(), "error");
  throw error;
}

function listTemporaryFiles() {
  return readdir(server.dependencies.mediaStore.temporaryDirectory);
}

test("failure case 2: an upload cut halfway stores nothing, and its retry gives identical bytes", async () => {
  const { device, itemOwnerRef, owner } = await startFieldWork();
  const bytes = await drawSitePhoto();
  const url = await device.addPhoto(itemOwnerRef, bytes);
  device.transport = (request) =>
    request.url.endsWith("/media") ? sendHalfOfUpload(request) : sendOverHttp(request);
  await device.sync();
  await owner.get(url).expect(404);
  await vi.waitFor(async () => expect(await listTemporaryFiles()).toEqual([]), 20_000);

  device.transport = sendOverHttp;
  await device.sync();
  expect((await owner.read(url)).equals(bytes)).toBe(true);
});

test("failure case 21: a second phone downloads a defect's photo, and reports it when it cannot", async () => {
  const { device, siteId, manager } = await startFieldWork();
  const bytes = createPhotoBytes("defect");
  const defectId = await device.createDefect({ siteId });
  await device.addPhoto(createDefectOwnerRef(defectId), bytes);
  await device.sync();

  const secondDevice = await Device.create(manager);
  const { media } = secondDevice.workspace;
  const [{ originalUrl }] = secondDevice.getRecord("defect", defectId).photos;
  secondDevice.transport = failConnection;
  await expect(media.getUri(originalUrl)).rejects.toMatchObject({ code: "offline" });
  secondDevice.transport = sendOverHttp;
  await media.getUri(originalUrl);
  expect(await secondDevice.files.readFile(media.getPath(originalUrl))).toEqual(bytes);
});
