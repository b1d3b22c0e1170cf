import { createItemOwnerRef } from "../../domain/src/ownerRef.js";
import {
  createMember,
  createOwner,
  FRAME_ITEM_IDS,
  scheduleInspection,
  startInspection,
} from "../../server/test/support/factories.js";

const CONTESTED_ITEM_ID = FRAME_ITEM_IDS[13];

/** Returns an organisation in which Mei Chen has a Frame inspection in progress today. */
export async function createFieldScene(server) {
  const owner = await createOwner(server);
  const manager = await createMember(owner, "manager", { name: "Priya Shah" });
  const inspector = await createMember(owner, "inspector", { name: "Mei Chen" });
  const inspectionId = await scheduleInspection(manager, {
    inspectorId: inspector.user.id,
    scheduledStart: server.clock.now().toISOString(),
  });
  await startInspection(inspector, inspectionId);
  const { projectId, siteId } = await owner.read(`/inspections/${inspectionId}`);
  return {
    owner,
    manager,
    inspector,
    inspectionId,
    projectId,
    siteId,
    itemOwnerRef: createItemOwnerRef(inspectionId, { itemId: CONTESTED_ITEM_ID }),
  };
}

/** The manager passes item 14 and the inspector fails it, neither having seen the other's result. */
export async function raiseResultConflict({ manager, inspector, inspectionId }) {
  await manager.sendOp("itemResult", inspectionId, { itemId: CONTESTED_ITEM_ID, result: "pass" });
  await inspector.sendOp("itemResult", inspectionId, { itemId: CONTESTED_ITEM_ID, result: "fail" });
}

/** From a page with the tab header. */
export function openSyncStatus(phone) {
  return phone.tap(/^(Synced|Offline|\d+ to (send|check))$/);
}
