import { randomUUID } from "node:crypto";
import { beforeAll, beforeEach } from "vitest";
import {
  answerFrameItems,
  completeInspection,
  createMember,
  createOwner,
  createSite,
  scheduleInspection,
  startInspection,
} from "../support/factories.js";
import { setUpTestServer } from "../support/setUpTestServer.js";

export const FAILED = { result: "fail", note: "Missing" };

// Live bindings, which setUpInspection assigns before each test of the importing file.
export let manager, inspector, colleague, contractor, site, inspectionId;

/** Schedules a new Frame inspection for `inspector` before each test. Returns the server. */
export function setUpInspection() {
  const server = setUpTestServer();
  beforeAll(async () => {
    const owner = await createOwner(server);
    [manager, inspector, colleague, contractor] = await Promise.all(
      ["manager", "inspector", "inspector", "contractor"].map((role) => createMember(owner, role)),
    );
    site = await createSite(manager);
  });

  beforeEach(async () => {
    inspectionId = await scheduleInspection(manager, { ...site, inspectorId: inspector.user.id });
  });

  return server;
}

export const readInspection = (id = inspectionId) => manager.read(`/inspections/${id}`);
export const sendChange = (client, payload) => client.sendOp("inspection", inspectionId, payload);
export const sendResult = (client, payload, baseVersion = 0) =>
  client.sendOp(
    "itemResult",
    inspectionId,
    { itemId: "bracing", note: "", ...payload },
    { baseVersion },
  );
export const readBracing = async () =>
  (await readInspection()).results.find(({ itemId }) => itemId === "bracing");
export const listConflicts = async (client) =>
  (await client.pullRecords("conflict")).filter(({ recordId }) => recordId === inspectionId);

export async function finishInspection(resultsByItemId, completion) {
  await startInspection(inspector, inspectionId);
  await answerFrameItems(inspector, inspectionId, resultsByItemId);
  await completeInspection(inspector, inspectionId, completion);
}

export function createDeclaration(client) {
  return {
    text: "True and correct.",
    name: client.user.name,
    licenceNumber: "000001C",
    signatureUrl: `/media/${randomUUID()}`,
    signedAt: client.server.clock.now().toISOString(),
  };
}
