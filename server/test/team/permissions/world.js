import { randomUUID } from "node:crypto";
import { drawSitePhoto } from "../../../dev/sitePhotos.js";
import { createSystemContext, runWriteBatch } from "../../../src/services/records/runWriteBatch.js";
import { createMembership } from "../../../src/services/team/memberships.js";
import {
  answerFrameItems,
  attachPhoto,
  completeInspection,
  createDefect,
  createMember,
  createOwner,
  createSite,
  scheduleInspection,
  startInspection,
} from "../../support/factories.js";
import { ACTORS, createPerms } from "./rules.js";

/**
 * One organisation with a client for each of ACTORS. Its records belong to `author`, a further admin,
 * so that no actor has access by authorship or assignment unless a case arranges it.
 */
export async function createWorld(server) {
  const owner = await createOwner(server);
  const actors = [];
  for (const actor of ACTORS) {
    const client =
      actor.role === "owner"
        ? owner
        : await createMember(owner, actor.role, { perms: createPerms(actor.granted) });
    actors.push({ ...actor, client, name: `${actor.role} [${actor.granted}]` });
  }
  const author = await createMember(owner, "admin");
  const site = await createSite(author);
  const photoBytes = await drawSitePhoto("frame", { width: 40, height: 30 });
  const context = await createSystemContext(server.dependencies, owner.orgId);

  async function createStartedInspection() {
    const inspectionId = await scheduleInspection(author, site);
    await startInspection(author, inspectionId);
    return inspectionId;
  }

  async function createCompletedInspection() {
    const inspectionId = await createStartedInspection();
    await answerFrameItems(author, inspectionId);
    await completeInspection(author, inspectionId);
    return inspectionId;
  }

  const defectId = await createDefect(author, { siteId: site.siteId });
  return {
    actors,
    author,
    site,
    defectId,
    photoBytes,
    orgId: owner.orgId,
    contractorId: actors.at(-1).client.membership.id,
    mediaUrl: (await attachPhoto(author, `defect:${defectId}`, { bytes: photoBytes })).originalUrl,
    startedInspectionId: await createStartedInspection(),
    completedInspectionId: await createCompletedInspection(),
    /** Stores a record directly, and returns its id. */
    insertRecord: async (entity, properties) =>
      (
        await runWriteBatch(context, (batch) =>
          batch.create(entity, { id: randomUUID(), ...properties }),
        )
      ).id,
    /** Returns the id of a new membership that has no login. */
    insertMember: async (role) =>
      (
        await runWriteBatch(context, (batch) =>
          createMembership(batch, {
            userId: randomUUID(),
            name: "Target",
            email: `${randomUUID()}@example.com`,
            role,
          }),
        )
      ).id,
  };
}
