import { rm } from "node:fs/promises";
import { join } from "node:path";
import { isOwner } from "@stringline/domain/teamRules";
import { In, IsNull, Not } from "typeorm";
import { ApiError } from "../../errors.js";
import { disconnectCalendar } from "../calendar/calendarConnections.js";
import { changeMembershipsOfUser } from "../team/memberships.js";

/** Throws if a member other than its owner and its contractors depends on the organisation. */
async function assertClosable(manager, orgId) {
  const memberCondition = { orgId, role: Not(In(["owner", "contractor"])), removedAt: IsNull() };
  if (!(await manager.existsBy("membership", memberCondition))) return;
  const { name } = await manager.findOneBy("organisation", { id: orgId });
  throw new ApiError("owner_required", `organisation ${orgId} has other members`, {
    organisationName: name,
  });
}

/** Ends the contractors' memberships, the invites and the plan. */
async function closeOrganisation(batch) {
  await assertClosable(batch.manager, batch.orgId);
  await batch.loadBy("membership", "role", ["contractor"]);
  const contractors = batch
    .listBy("membership", "role", "contractor")
    .filter(({ removedAt }) => !removedAt);
  for (const { id } of contractors) batch.update("membership", id, { removedAt: batch.now });
  await batch.manager.delete("invite", { orgId: batch.orgId });
  await batch.manager.delete("subscription", { orgId: batch.orgId });
  await batch.load("organisation", [batch.orgId]);
  batch.update("organisation", batch.orgId, { plan: "lapsed" });
}

/** Returns false, and deletes nothing, when the organisation has an issued report. */
async function eraseOrganisation(manager, orgId) {
  if (await manager.existsBy("report", { orgId, state: "issued" })) return false;
  await manager.delete("opReceipt", { orgId });
  await manager.delete("organisation", { id: orgId });
  return true;
}

/**
 * Deletes the login and the personal details of each membership. The name stays on the records of
 * each organisation. An organisation with no other member is closed, and erased where it may be.
 */
export async function deleteAccount(dependencies, user) {
  // Checked first as well as under the lock, because revoking the calendar grant cannot be rolled back.
  const { dataSource } = dependencies;
  for (const { orgId } of await dataSource.manager.findBy("membership", {
    userId: user.id,
    role: "owner",
  }))
    await assertClosable(dataSource.manager, orgId);
  await disconnectCalendar({ ...dependencies, user });

  const erasedOrgIds = [];
  await dataSource.transaction(async (manager) => {
    const closedOrgIds = [];
    await changeMembershipsOfUser(dependencies, manager, user.id, async (batch, membership) => {
      if (isOwner(membership)) {
        await closeOrganisation(batch);
        closedOrgIds.push(batch.orgId);
      }
      await manager.delete("invite", { orgId: batch.orgId, email: user.email });
      batch.update("membership", membership.id, {
        email: "",
        licences: [],
        removedAt: membership.removedAt ?? batch.now,
      });
    });
    for (const orgId of closedOrgIds)
      if (await eraseOrganisation(manager, orgId)) erasedOrgIds.push(orgId);
    await manager.delete("user", { id: user.id });
  });
  for (const orgId of erasedOrgIds)
    await rm(join(dependencies.mediaStore.rootDirectory, orgId), { recursive: true, force: true });
}
