import { rm } from "node:fs/promises";
import { join } from "node:path";
import { isContractor } from "@stringline/domain/permissions";
import { isOwner } from "@stringline/domain/teamRules";
import { ApiError } from "../../errors.js";
import { changeMembershipsOfUser } from "../team/memberships.js";

/** Ends every membership and invite of an organisation whose owner is its last member. */
async function closeOrganisation(batch, owner) {
  await batch.loadBy("membership", "orgId", [batch.orgId]);
  const others = batch
    .listAll("membership")
    .filter(({ id, removedAt }) => id !== owner.id && !removedAt);
  if (!others.every(isContractor)) {
    throw new ApiError("owner_required", `organisation ${batch.orgId} has other members`, {
      organisationName: batch.context.organisation.name,
    });
  }
  for (const { id } of others) batch.update("membership", id, { removedAt: batch.now });
  await batch.manager.delete("invite", { orgId: batch.orgId });
  await batch.manager.delete("subscription", { orgId: batch.orgId });
  await batch.load("organisation", [batch.orgId]);
  batch.update("organisation", batch.orgId, { plan: "lapsed" });
}

/** Returns false, and deletes nothing, when the organisation has an issued report. */
async function eraseOrganisation(manager, orgId) {
  if (await manager.existsBy("report", { orgId, state: "issued" })) return false;
  await manager.delete("appliedOp", { orgId });
  await manager.delete("organisation", { id: orgId });
  return true;
}

/**
 * Deletes the login and the personal details of each membership. The name stays on the records of
 * each organisation. An organisation with no other member is closed, and erased where it may be.
 */
export async function deleteAccount(dependencies, user) {
  const erasedOrgIds = [];
  await dependencies.dataSource.transaction(async (manager) => {
    const closedOrgIds = [];
    await changeMembershipsOfUser(dependencies, manager, user.id, async (batch, membership) => {
      if (isOwner(membership)) {
        await closeOrganisation(batch, membership);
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
