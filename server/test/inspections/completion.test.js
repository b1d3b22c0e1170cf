import { createItemOwnerRef } from "@stringline/domain/ownerRef";
import { beforeEach, expect, test } from "vitest";
import {
  answerFrameItems,
  attachPhoto,
  completeInspection,
  createDefect,
  createMember,
  createOwner,
  scheduleInspection,
  startInspection,
} from "../support/factories.js";
import { setUpTestServer } from "../support/setUpTestServer.js";

const server = setUpTestServer();
let owner, inspector, inspectionId;

beforeEach(async () => {
  owner = await createOwner(server);
  inspector = await createMember(owner, "inspector");
  inspectionId = await scheduleInspection(owner, { inspectorId: inspector.user.id });
  await startInspection(inspector, inspectionId);
});

const readInspection = () => owner.read(`/inspections/${inspectionId}`);
const sendCompletion = (payload) =>
  inspector.sendOp("inspection", inspectionId, { status: "completed", ...payload });

test("defaults the outcome to satisfactory when every item passes", async () => {
  await answerFrameItems(inspector, inspectionId);
  await completeInspection(inspector, inspectionId);

  expect(await readInspection()).toMatchObject({ status: "completed", outcome: "satisfactory" });
});

test("rejects completion while an item has no result", async () => {
  await answerFrameItems(inspector, inspectionId, { bracing: { result: null } });

  expect((await sendCompletion()).error.details.blockers).toEqual([
    { reason: "unanswered", key: "bracing" },
  ]);
});

test("rejects completion when a failed item has neither a defect nor a note", async () => {
  await answerFrameItems(inspector, inspectionId, { bracing: { result: "fail" } });

  expect((await sendCompletion()).error.details.blockers).toEqual([
    { reason: "failure_unexplained", key: "bracing" },
  ]);
});

test("accepts a defect in place of a note on a failed item", async () => {
  await answerFrameItems(inspector, inspectionId, { bracing: { result: "fail" } });
  await createDefect(inspector, {
    siteId: (await readInspection()).siteId,
    inspectionId,
    itemId: "bracing",
  });

  expect((await sendCompletion()).status).toBe("applied");
});

test("rejects outcome satisfactory while a failure is unresolved", async () => {
  await answerFrameItems(inspector, inspectionId, { bracing: { result: "fail", note: "Missing" } });

  expect((await sendCompletion({ outcome: "satisfactory" })).error.code).toBe("outcome_blocked");
});

test("sends results and uploaded photos to another member through the feed", async () => {
  const { cursor } = await owner.pull();
  await answerFrameItems(inspector, inspectionId);
  const { photoId } = await attachPhoto(
    inspector,
    createItemOwnerRef(inspectionId, { itemId: "plans" }),
  );

  const [{ data }] = (await owner.pull(cursor)).records;

  expect(data.results[0]).toMatchObject({ itemId: "plans", result: "pass", photoIds: [photoId] });
  expect(data.photos).toMatchObject([{ id: photoId, uploaded: true }]);
});

test("accepts outcome satisfactory once the failure passed the re-inspection of a re-inspection", async () => {
  const failure = { result: "fail", note: "Missing" };
  await answerFrameItems(inspector, inspectionId, { bracing: failure });
  await completeInspection(inspector, inspectionId);
  const { projectId, siteId } = await readInspection();
  let parentInspectionId = inspectionId;
  for (const answer of [failure, { result: "pass" }]) {
    const id = await scheduleInspection(inspector, { projectId, siteId, parentInspectionId });
    await startInspection(inspector, id);
    await inspector.sendOp("itemResult", id, { itemId: "bracing", ...answer });
    await completeInspection(inspector, id);
    parentInspectionId = id;
  }
  await owner.sendOp("inspection", inspectionId, { status: "in_progress" });

  expect((await sendCompletion({ outcome: "satisfactory" })).status).toBe("applied");
});
