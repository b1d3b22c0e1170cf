import { addMembership, ApiClient } from "../../dev/apiClient.js";
import { createOrganisation } from "../../src/services/organisations/createOrganisation.js";
import { createDefect, createOwner, createSite, scheduleInspection } from "../support/factories.js";

export const ITEM_IDS = ["bracing", "tie-down"];

/** Signs up once, because hashing passwords would take longer than the schedules. */
export async function createUsers(server) {
  const users = {};
  for (const role of ["owner", "manager", "inspector", "contractor"])
    users[role] = await createOwner(server, { name: `Test ${role}`, organisationName: undefined });
  return users;
}

/** Returns a new organisation with few records, so that edits collide, and a client per role. */
export async function createWorld(server, users) {
  const { dependencies } = server;
  const membership = await dependencies.dataSource.transaction((manager) =>
    createOrganisation(dependencies, manager, { name: "Simulation", user: users.owner.user }),
  );
  const owner = new ApiClient(server, { ...users.owner, membership });
  const members = { owner };
  for (const role of ["manager", "inspector", "contractor"])
    members[role] = await addMembership(server, owner.orgId, users[role], { role });
  const site = await createSite(owner);
  const templateId = await owner.createRecord("template", {
    name: "Simulation",
    inspectionType: "frame",
    sections: [{ title: "Frame", items: ITEM_IDS.map((id) => ({ id, text: id, risk: "low" })) }],
  });
  const inspectionId = await scheduleInspection(owner, {
    ...site,
    templateId,
    inspectorId: members.inspector.user.id,
  });
  const defectId = await createDefect(owner, { siteId: site.siteId });
  return { server, members, inspectionId, defectId, ...site };
}
