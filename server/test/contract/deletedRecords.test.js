import { randomUUID } from "node:crypto";
import { beforeAll, expect, test } from "vitest";
import { FRAME_TEMPLATE_ID } from "../../dev/apiClient.js";
import { createDocument, uploadVersion } from "../../dev/siteRecords.js";
import {
  attachPhoto,
  createDefect,
  createMember,
  createOwner,
  createSite,
} from "../support/factories.js";
import { setUpTestServer } from "../support/setUpTestServer.js";

const server = setUpTestServer();
const TEXT_BYTES = Buffer.from("Certificate of compliance");
let owner, staff, projectId, siteId;

beforeAll(async () => {
  owner = await createOwner(server);
  staff = await createMember(owner, "staff");
  ({ projectId, siteId } = await createSite(owner));
});

const createCertificate = () =>
  createDocument(owner, { projectId, kind: "certificate", bytes: TEXT_BYTES });

test("answers 404 for a deleted defect's photo, except to its uploader", async () => {
  const defectId = await createDefect(owner, { siteId });
  const { originalUrl } = await attachPhoto(owner, `defect:${defectId}`);
  await staff.get(originalUrl).expect(200);

  await owner.delete(`/defects/${defectId}`).expect(204);

  await staff.get(originalUrl).expect(404);
  await owner.get(originalUrl).expect(200);
});

test("reports a conflict when a deleted link's id is reused", async () => {
  const { documentId } = await createCertificate();
  const link = { documentId, templateId: FRAME_TEMPLATE_ID, itemId: "bracing" };
  const linkId = await staff.createRecord("documentLink", link);
  await staff.delete(`/document-links/${linkId}`).expect(204);

  expect((await staff.sendOp("documentLink", linkId, link)).status).toBe("conflict");
});

test("references the file of a version that lost to a deletion from its conflict notice", async () => {
  const { documentId } = await createCertificate();
  await owner.delete(`/documents/${documentId}`).expect(204);
  const version = await uploadVersion(staff, TEXT_BYTES);

  await staff.sendOp("document", documentId, { versions: [version] });

  const { referencedBy } = await server.dependencies.dataSource.manager.findOneBy("media", {
    id: version.fileUrl.replace("/media/", ""),
  });
  expect(referencedBy).toMatchObject([{ entity: "conflict" }]);
});

test("keeps a defect deleted when its id is created again", async () => {
  const id = randomUUID();
  const defect = { siteId, title: "Gap", severity: "low", priority: "P3", trade: "Painter" };
  await owner.post("/defects", { id, ...defect }).expect(201);
  await owner.delete(`/defects/${id}`).expect(204);

  expect((await owner.sendOp("defect", id, defect)).status).toBe("conflict");
  await owner.get(`/defects/${id}`).expect(404);
});
