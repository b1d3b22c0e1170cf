import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { readdir } from "node:fs/promises";
import { request as sendHttpRequest } from "node:http";
import { MAX_DOCUMENT_BYTES, MAX_JSON_BYTES, MAX_PHOTO_BYTES } from "@stringline/domain/limits";
import { createDefectOwnerRef, createMediaUrl } from "@stringline/domain/ownerRef";
import sharp from "sharp";
import { beforeAll, expect, test, vi } from "vitest";
import { drawSitePhoto } from "../../dev/sitePhotos.js";
import { attachPhoto, createDefect, createMember, createOwner } from "../support/factories.js";
import { setUpTestServer } from "../support/setUpTestServer.js";

const server = setUpTestServer();
const jpeg = await drawSitePhoto("frame", { width: 400, height: 300 });
let owner, inspector, defectId;

beforeAll(async () => {
  owner = await createOwner(server);
  inspector = await createMember(owner, "inspector");
  defectId = await createDefect(owner);
});

function createPhotoPayload(originalUrl) {
  return {
    ownerRef: createDefectOwnerRef(defectId),
    originalUrl,
    takenAt: new Date().toISOString(),
  };
}

async function readPhoto(photoId) {
  return (await owner.read(`/defects/${defectId}`)).photos.find(({ id }) => id === photoId);
}

/** Sends only the headers of a request that announces `contentLength` bytes. */
async function announceBody(path, contentType, contentLength) {
  const headers = {
    Authorization: `Bearer ${owner.token}`,
    "X-Organisation-Id": owner.orgId,
    "Content-Type": contentType,
    "Content-Length": contentLength,
  };
  const request = sendHttpRequest(server.url + path, { method: "POST", headers });
  request.flushHeaders();
  const [response] = await once(request, "response");
  request.destroy();
  return response;
}

test("returns the uploaded bytes unchanged", async () => {
  const response = await owner.get(await owner.upload(jpeg)).expect(200);

  expect(response.body.equals(jpeg)).toBe(true);
});

test("accepts a repeat of the same upload", async () => {
  const id = randomUUID();
  await owner.upload(jpeg, { id });

  expect(await owner.upload(jpeg, { id })).toBe(createMediaUrl(id));
});

test("answers 409 to the same id with other bytes", async () => {
  const id = randomUUID();
  await owner.upload(jpeg, { id });

  await owner.requestUpload(await drawSitePhoto("slab"), { id }).expect(409);
});

test("answers 400 when sha256 does not match the file", async () => {
  const response = await owner
    .post("/media")
    .field({ id: randomUUID(), kind: "photo", sha256: "0".repeat(64) })
    .attach("file", jpeg, "photo.jpg");

  expect(response.body.error.code).toBe("checksum_mismatch");
});

test("answers 415 to a photo that is not an image", async () => {
  await owner.requestUpload(Buffer.from("<script>alert(1)</script>")).expect(415);
});

test("answers 415 to a document that is a program", async () => {
  await owner.requestUpload(Buffer.from("MZ".padEnd(200)), { kind: "document" }).expect(415);
});

test("answers 413 to a photo over MAX_PHOTO_BYTES", async () => {
  await owner.requestUpload(Buffer.concat([jpeg], MAX_PHOTO_BYTES + 1)).expect(413);
});

test("answers 413 to a photo over MAX_PHOTO_PIXELS", async () => {
  const image = await sharp({ create: { width: 1, height: 1, channels: 3, background: "white" } })
    .jpeg()
    .toBuffer();
  const frameHeaderOffset = image.indexOf(Buffer.from([0xff, 0xc0]));
  image.writeUInt16BE(10_001, frameHeaderOffset + 5);
  image.writeUInt16BE(10_000, frameHeaderOffset + 7);

  await owner.requestUpload(image).expect(413);
});

test("answers 413 to an oversized upload before reading its body", async () => {
  expect(
    (await announceBody("/media", "multipart/form-data; boundary=x", 2 * MAX_DOCUMENT_BYTES))
      .statusCode,
  ).toBe(413);
});

test("answers 413 to a JSON body over MAX_JSON_BYTES before reading it", async () => {
  expect((await announceBody("/sync/ops", "application/json", MAX_JSON_BYTES + 1)).statusCode).toBe(
    413,
  );
});

test("leaves no temporary file after a refused upload", async () => {
  await owner.requestUpload(Buffer.from("not an image")).expect(415);

  await vi.waitFor(async () =>
    expect(await readdir(server.dependencies.mediaStore.temporaryDirectory)).toEqual([]),
  );
});

test("hides an unreferenced file from another member", async () => {
  await inspector.get(await owner.upload(jpeg)).expect(404);
});

test("serves a file to a member who may see its record", async () => {
  const { originalUrl } = await attachPhoto(owner, createDefectOwnerRef(defectId));

  await inspector.get(originalUrl).expect(200);
});

test("rejects a reference to a file that the member cannot read", async () => {
  const result = await inspector.sendOp(
    "photo",
    randomUUID(),
    createPhotoPayload(await owner.upload(jpeg)),
  );

  expect(result.error.code).toBe("not_found");
});

test("answers 409 to an upload of an id that another user referenced first", async () => {
  const id = randomUUID();
  await owner.createRecord("photo", createPhotoPayload(createMediaUrl(id)));

  await inspector.requestUpload(jpeg, { id }).expect(409);
});

test("marks a photo as uploaded when its file arrives after its record", async () => {
  const id = randomUUID();
  const photoId = await owner.createRecord("photo", createPhotoPayload(createMediaUrl(id)));
  expect((await readPhoto(photoId)).uploaded).toBe(false);

  await owner.upload(jpeg, { id });

  expect((await readPhoto(photoId)).uploaded).toBe(true);
});

test("keeps the original when markup is added", async () => {
  const { photoId, originalUrl } = await attachPhoto(owner, createDefectOwnerRef(defectId));
  const changes = {
    annotatedUrl: await owner.upload(jpeg),
    markup: [
      {
        type: "arrow",
        colour: "#F5222D",
        points: [
          [10, 10],
          [90, 60],
        ],
      },
    ],
  };

  await owner.applyOps([owner.createOp("photo", photoId, changes)]);

  expect(await readPhoto(photoId)).toMatchObject({ originalUrl, ...changes });
});

test("keeps an edit of a deleted photo in a conflict notice", async () => {
  const { photoId } = await attachPhoto(owner, createDefectOwnerRef(defectId));
  await owner.applyOps([owner.createOp("photo", photoId, {}, { op: "delete" })]);

  const { records } = await inspector.sendOps([
    inspector.createOp("photo", photoId, { caption: "North wall" }),
  ]);

  expect(records.find(({ entity }) => entity === "conflict").data).toMatchObject({
    kind: "deleted",
    replaced: { values: { caption: "North wall" } },
  });
});

test("rejects a voice note over MAX_VOICE_NOTE_SECONDS", async () => {
  const result = await owner.sendOp("voiceNote", randomUUID(), {
    ownerRef: createDefectOwnerRef(defectId),
    audioUrl: createMediaUrl(randomUUID()),
    durationSeconds: 301,
  });

  expect(result.error.code).toBe("invalid_input");
});
