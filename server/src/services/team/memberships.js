import { randomUUID } from "node:crypto";
import { getDefaultPerms } from "@stringline/domain/permissions";
import { In, IsNull } from "typeorm";
import { serializeOrganisation } from "../organisations/organisationRecordType.js";
import { omitBookkeeping } from "../records/readRecords.js";
import { writeInTransaction } from "../records/runWriteBatch.js";

/** `properties` must hold name, email and role. */
export function createMembership(batch, properties) {
  return batch.create("membership", {
    id: randomUUID(),
    perms: getDefaultPerms(properties.role),
    disciplines: [],
    licences: [],
    ...properties,
  });
}

/** Returns the loaded, current membership of a user, or undefined. */
export function findMembershipOfUser(recordSet, userId) {
  return recordSet
    .listBy("membership", "userId", userId)
    .find((membership) => !membership.removedAt);
}

export async function listMembershipsOfUser({ dataSource, clock }, userId) {
  const memberships = await dataSource.manager.find("membership", {
    where: { userId, removedAt: IsNull() },
    order: { createdAt: "ASC" },
  });
  const organisations = await dataSource.manager.findBy("organisation", {
    id: In(memberships.map(({ orgId }) => orgId)),
  });
  return memberships.map((membership) => {
    const organisation = omitBookkeeping(organisations.find(({ id }) => id === membership.orgId));
    return {
      ...omitBookkeeping(membership),
      organisation: serializeOrganisation(organisation, membership, clock.now()),
    };
  });
}

/** Calls `stageChanges(batch, membership)` for each membership of a user, removed ones included. */
export async function changeMembershipsOfUser(dependencies, manager, userId, stageChanges) {
  // A fixed order of locks prevents a deadlock between two such transactions.
  const memberships = await manager.find("membership", {
    where: { userId },
    order: { orgId: "ASC" },
  });
  for (const { id, orgId } of memberships) {
    const organisation = await manager.findOneBy("organisation", { id: orgId });
    await writeInTransaction({ ...dependencies, organisation }, manager, async (batch) => {
      const [membership] = await batch.load("membership", [id]);
      await stageChanges(batch, membership);
    });
  }
}

export async function loadOpenInvites(batch, email) {
  await batch.loadBy("invite", "email", [email]);
  return batch.listBy("invite", "email", email).filter(({ acceptedAt }) => !acceptedAt);
}

/** Returns the invites that it deleted. */
export async function deleteOpenInvites(batch, email) {
  return (await loadOpenInvites(batch, email)).map(({ id }) => batch.delete("invite", id));
}

/** The record stays, so that the member's name stays on their work. */
export async function endMembership(batch, { id, email }) {
  await deleteOpenInvites(batch, email);
  batch.update("membership", id, { removedAt: batch.now });
}
