import { createHash, randomUUID } from "node:crypto";
import { readdir, stat } from "node:fs/promises";
import { join } from "node:path";
import { PassThrough } from "node:stream";
import { MAX_DOCUMENT_BYTES, MEGABYTE } from "@stringline/domain/limits";
import { beforeAll, describe, expect, test } from "vitest";
import { FRAME_TEMPLATE_ID } from "../../dev/apiClient.js";
import { createDocument, uploadVersion } from "../../dev/siteRecords.js";
import { createMember, createOwner, createSite } from "../support/factories.js";
import { setUpTestServer } from "../support/setUpTestServer.js";

const server = setUpTestServer();
const TEXT_BYTES = Buffer.from("Certificate of compliance");
let staff, manager, inspector, projectId;

beforeAll(async () => {
  const owner = await createOwner(server);
  [staff, manager, inspector] = await Promise.all(
    ["staff", "manager", "inspector"].map((role) => createMember(owner, role)),
  );
  ({ projectId } = await createSite(staff));
});

function createCertificate() {
  return createDocument(staff, { projectId, kind: "certificate", bytes: TEXT_BYTES });
}

async function readVersion(documentId) {
  return (await inspector.read(`/documents/${documentId}`)).versions.at(-1);
}

describe("documents", () => {
  test("numbers versions in order of arrival, with their uploader", async () => {
    const { documentId } = await createCertificate();

    const { body } = await manager
      .patch(`/documents/${documentId}`, { versions: [await uploadVersion(manager, TEXT_BYTES)] })
      .expect(200);

    expect(body.versions).toMatchObject([
      { n: 1, uploadedBy: staff.user.id, uploaded: true },
      { n: 2, uploadedBy: manager.user.id, rendering: null },
    ]);
  });

  test("marks a version as uploaded when its file arrives after it", async () => {
    const mediaId = randomUUID();
    const version = {
      id: randomUUID(),
      fileUrl: `/media/${mediaId}`,
      fileName: "a.txt",
      sizeBytes: 1,
    };
    const documentId = await staff.createRecord("document", {
      projectId,
      title: "Late",
      kind: "other",
      versions: [version],
    });
    expect(await readVersion(documentId)).toMatchObject({ uploaded: false });

    await staff.upload(TEXT_BYTES, { kind: "document", id: mediaId });

    expect(await readVersion(documentId)).toMatchObject({
      uploaded: true,
      sizeBytes: TEXT_BYTES.length,
    });
  });

  test("rejects a document without a version", () =>
    staff
      .post("/documents", {
        id: randomUUID(),
        projectId,
        title: "Empty",
        kind: "other",
        versions: [],
      })
      .expect(400));

  test("lets an inspector read the file but not change the document", async () => {
    const { documentId, fileUrl } = await createCertificate();

    await inspector.get(fileUrl).expect(200);
    await inspector.patch(`/documents/${documentId}`, { title: "Mine" }).expect(403);
  });

  test("preserves a version added after deletion in a conflict notice", async () => {
    const { documentId } = await createCertificate();
    await manager.delete(`/documents/${documentId}`).expect(204);

    const result = await staff.sendOp("document", documentId, {
      versions: [await uploadVersion(staff, TEXT_BYTES)],
    });

    expect(result.status).toBe("conflict");
  });
});

describe("links", () => {
  const createLink = (documentId, itemId) => ({
    id: randomUUID(),
    documentId,
    templateId: FRAME_TEMPLATE_ID,
    itemId,
  });

  test("derives docIds of a built-in template's item, until the document is deleted", async () => {
    const { documentId } = await createCertificate();
    const readDocIds = async () =>
      (await inspector.read(`/templates/${FRAME_TEMPLATE_ID}`)).sections
        .flatMap(({ items }) => items)
        .find(({ id }) => id === "bracing").docIds;

    await staff.post("/document-links", createLink(documentId, "bracing")).expect(201);
    expect(await readDocIds()).toEqual([documentId]);

    await staff.delete(`/documents/${documentId}`).expect(204);
    expect(await readDocIds()).toEqual([]);
  });

  test("rejects an item that the template lacks", async () => {
    await staff
      .post("/document-links", createLink((await createCertificate()).documentId, "absent"))
      .expect(409);
  });

  test("answers 404 for an unknown document", () =>
    staff.post("/document-links", createLink(randomUUID(), "bracing")).expect(404));

  test("forbids an inspector to link", async () => {
    await inspector
      .post("/document-links", createLink((await createCertificate()).documentId, "bracing"))
      .expect(403);
  });
});

describe("file size", () => {
  async function measureTemporaryBytes() {
    const { temporaryDirectory } = server.dependencies.mediaStore;
    const names = await readdir(temporaryDirectory);
    return names.length > 0 ? (await stat(join(temporaryDirectory, names[0]))).size : 0;
  }

  test("writes a file of exactly MAX_DOCUMENT_BYTES to disk while it is still arriving", async () => {
    const bytes = Buffer.alloc(MAX_DOCUMENT_BYTES);
    const sha256 = createHash("sha256").update(bytes).digest("hex");
    const file = new PassThrough();
    const response = staff
      .post("/media")
      .field({ id: randomUUID(), kind: "document", sha256 })
      .attach("file", file, "upload")
      .then(({ status }) => status);

    file.write(bytes.subarray(0, -1));
    await expect
      .poll(measureTemporaryBytes, { timeout: 30_000 })
      .toBeGreaterThan(MAX_DOCUMENT_BYTES - MEGABYTE);
    file.end(bytes.subarray(-1));

    expect(await response).toBe(201);
  });

  test("refuses one byte more", () =>
    staff.requestUpload(Buffer.alloc(MAX_DOCUMENT_BYTES + 1), { kind: "document" }).expect(413));
});
