import { randomUUID } from "node:crypto";
import { beforeAll, expect, test } from "vitest";
import { createReport, drawSignature, requestSignature } from "../../dev/reportWorkflow.js";
import { drawSitePhoto } from "../../dev/sitePhotos.js";
import {
  completeInspection,
  createDefect,
  createOwner,
  createSite,
  scheduleInspection,
  startInspection,
} from "../support/factories.js";
import { setUpTestServer } from "../support/setUpTestServer.js";

// Requests here carry only the fields that the public contract requires.

const server = setUpTestServer();
let owner, site;

beforeAll(async () => {
  owner = await createOwner(server);
  site = await createSite(owner);
});

const getNow = () => server.clock.now().toISOString();

function expectProperties(record, names) {
  expect(Object.keys(record)).toEqual(expect.arrayContaining(names.split(" ")));
}

/** Completes a one-item template, with a photo whose file has not arrived. */
async function runInspection() {
  const templateId = await owner.createRecord("template", {
    name: "Deck",
    inspectionType: "final",
    sections: [{ title: "Posts", items: [{ id: "posts", text: "Posts are plumb", risk: "low" }] }],
  });
  const inspectionId = await scheduleInspection(owner, { ...site, templateId });
  const mediaId = randomUUID();
  await startInspection(owner, inspectionId);
  await owner.applyOps([
    owner.createOp("itemResult", inspectionId, { itemId: "posts", result: "pass", note: "" }),
    owner.createOp("photo", randomUUID(), {
      ownerRef: `item:${inspectionId}:posts`,
      originalUrl: `/media/${mediaId}`,
      takenAt: getNow(),
    }),
  ]);
  await completeInspection(owner, inspectionId);
  const uploadPhoto = async () =>
    owner.upload(await drawSitePhoto("frame", { width: 80, height: 60 }), { id: mediaId });
  return { templateId, inspectionId, uploadPhoto };
}

test("returns a template, an inspection, its results and its photos in the data model's names", async () => {
  const { templateId, inspectionId } = await runInspection();

  const template = await owner.read(`/templates/${templateId}?version=1`);
  const inspection = await owner.read(`/inspections/${inspectionId}`);

  expectProperties(template, "id orgId name inspectionType builtIn version sections");
  expect(template.sections[0].items[0].docIds).toEqual([]);
  expectProperties(
    inspection,
    "id orgId projectId siteId templateId templateVersion inspectorId scheduledStart durationMin status startedAt completedAt gpsLat gpsLng gpsAccuracyM calendarEventId updatedAt outcome",
  );
  expectProperties(inspection.results[0], "id inspectionId itemId result note photoIds version");
  expectProperties(
    inspection.photos[0],
    "id orgId ownerRef originalUrl annotatedUrl markup takenAt uploaded",
  );
});

test("applies a defect transition that has no previousTransitionId", async () => {
  const defectId = await createDefect(owner, { siteId: site.siteId });

  await owner.sendOp("defectTransition", defectId, { from: "open", to: "in_progress" });

  const defect = await owner.read(`/defects/${defectId}`);
  expectProperties(
    defect,
    "id orgId inspectionId itemId title description severity priority trade codeRef contractorMembershipId dueDate status evidencePhotoIds photos",
  );
  expect(defect.history.at(-1)).toMatchObject({
    from: "open",
    to: "in_progress",
    byUserId: owner.user.id,
    comment: null,
  });
});

test("issues a report through steps with empty bodies, once its photo has arrived", async () => {
  const { inspectionId, uploadPhoto } = await runInspection();
  const reportId = await createReport(owner, "inspection", { inspectionId });
  await owner.post(`/reports/${reportId}/submit`).expect(409);
  await uploadPhoto();

  await owner.post(`/reports/${reportId}/submit`).expect(200);
  await requestSignature(owner, reportId);
  await owner.post(`/reports/${reportId}/approve`).expect(200);
  await owner.post(`/reports/${reportId}/issue`).expect(200);
  await server.runJobs();

  const report = await owner.read(`/reports/${reportId}`);
  expect(report).toMatchObject({ state: "issued", approverId: owner.user.id });
  expectProperties(report.signatures[0], "userId name imageUrl at");
  await owner.get(report.pdfUrl).expect(200).expect("Content-Type", "application/pdf");
});

test("names a document version that has no fileName after its document", async () => {
  const fileUrl = await owner.upload(Buffer.from("Form 16"), { kind: "document" });

  const documentId = await owner.createRecord("document", {
    projectId: site.projectId,
    title: "Slab certificate",
    kind: "certificate",
    versions: [{ id: randomUUID(), fileUrl, sizeBytes: 7 }],
  });

  expect((await owner.read(`/documents/${documentId}`)).versions).toMatchObject([
    { n: 1, fileUrl, uploadedBy: owner.user.id, sizeBytes: 7, fileName: "Slab certificate" },
  ]);
});

test("accepts an induction that has no topics", async () => {
  const signatureUrl = await owner.upload(await drawSignature(), { kind: "signature" });
  const attendee = { id: randomUUID(), name: "Dan Ruiz", company: "Apex", signatureUrl };

  const inductionId = await owner.createRecord("induction", {
    siteId: site.siteId,
    heldAt: getNow(),
    attendees: [{ ...attendee, at: getNow() }],
  });

  expect(await owner.read(`/inductions/${inductionId}`)).toMatchObject({
    topics: [],
    attendees: [attendee],
  });
});

test("rejects a payload of a million values on its own, without validating each", async () => {
  const sections = Array(1_000_000).fill({});

  const { results } = await owner.sendOps([
    owner.createOp("template", randomUUID(), { name: "Deck", inspectionType: "final", sections }),
    owner.createOp("project", randomUUID(), { name: "Wattle Rise", reference: "" }),
  ]);

  expect(results).toMatchObject([{ error: { code: "too_large" } }, { status: "applied" }]);
});
