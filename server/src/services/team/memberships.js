import { randomUUID } from "node:crypto";
import { getDefaultPerms } from "@stringline/domain/permissions";
import { In, IsNull } from "typeorm";
import { serializeOrganisation } from "../organisations/organisationRecordType.js";
import { omitBookkeeping } from "../records/readRecords.js";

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
