import { createItemOwnerRef } from "@stringline/domain/ownerRef";
import { beforeAll } from "vitest";
import { createUsers, createWorld, ITEM_IDS } from "../simulation/createWorld.js";
import { Device } from "../simulation/Device.js";
import { createPhotoBytes } from "../simulation/photoBytes.js";
import { createConnectionError } from "../simulation/transport.js";

export const failConnection = () => Promise.reject(createConnectionError());

/** Creates the users once per test file. Returns `{ createOrganisation, startFieldWork }`. */
export function setUpFieldWork(server) {
  let users;
  beforeAll(async () => {
    users = await createUsers(server);
  });
  const createOrganisation = () => createWorld(server, users);

  /** Returns a world, with the inspector's `device` on which the inspection has been started offline. */
  async function startFieldWork() {
    const world = await createOrganisation();
    const device = await Device.create(world.members.inspector);
    await device.startInspection(world.inspectionId);
    const readInspection = () => world.members.owner.read(`/inspections/${world.inspectionId}`);
    const itemOwnerRef = createItemOwnerRef(world.inspectionId, { itemId: ITEM_IDS[0] });
    async function finishInspection() {
      for (const itemId of ITEM_IDS) await device.saveResult(world.inspectionId, itemId);
      await device.addPhoto(itemOwnerRef, createPhotoBytes("bracing"));
      await device.completeInspection(world.inspectionId);
    }
    return { ...world, ...world.members, device, readInspection, itemOwnerRef, finishInspection };
  }

  return { createOrganisation, startFieldWork };
}
