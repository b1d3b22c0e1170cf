import { expect, test } from "vitest";
import { ITEM_IDS } from "../simulation/createWorld.js";
import { Device } from "../simulation/Device.js";
import { createErrorResponse, sendOverHttp } from "../simulation/transport.js";
import { setUpTestServer } from "../support/setUpTestServer.js";
import { setUpFieldWork } from "./fieldWorkFixture.js";

// The app's real engine against the real server.

const server = setUpTestServer();
const { createOrganisation, startFieldWork } = setUpFieldWork(server);

test("a rejected completion reopens the run, and its correction completes the inspection", async () => {
  const { device, inspectionId, readInspection } = await startFieldWork();
  await device.saveResult(inspectionId, ITEM_IDS[0]);
  await device.completeInspection(inspectionId);
  await device.sync();
  expect(device.getRecord("inspection", inspectionId)).toMatchObject({
    status: "in_progress",
    completionError: { code: "completion_blocked" },
  });

  await device.saveResult(inspectionId, ITEM_IDS[1]);
  await device.completeInspection(inspectionId);
  await device.sync();
  expect((await readInspection()).status).toBe("completed");
  expect(device.listUnsentEntries()).toEqual([]);
});

test("a result that arrives under a pending edit is not overwritten without a notice", async () => {
  const { device, inspectionId, manager, readInspection } = await startFieldWork();
  await device.sync();
  const managerDevice = await Device.create(manager);
  await managerDevice.saveResult(inspectionId, ITEM_IDS[0], { note: "From the office" });
  await device.saveResult(inspectionId, ITEM_IDS[0], { result: "fail" });
  await device.sync();
  managerDevice.transport = async (request) =>
    request.method === "POST" ? createErrorResponse(429) : sendOverHttp(request);
  await managerDevice.sync();
  await managerDevice.saveResult(inspectionId, ITEM_IDS[0], { note: "From the office, edited" });
  managerDevice.transport = sendOverHttp;
  await managerDevice.sync();
  expect((await readInspection()).results).toMatchObject([{ result: "fail" }]);
});

test("a record deleted before the first pull leaves the phone that created it", async () => {
  const { members, siteId } = await createOrganisation();
  const device = new Device();
  await device.launch(members.inspector);
  device.workspace.engine.isActive = false;
  const defectId = await device.createDefect({ siteId });
  await device.sync();
  await members.owner.applyOps([
    members.owner.createOp("defect", defectId, undefined, { op: "delete" }),
  ]);
  device.workspace.engine.isActive = true;
  await device.sync();
  expect(device.getRecord("defect", defectId)).toBeUndefined();
});
