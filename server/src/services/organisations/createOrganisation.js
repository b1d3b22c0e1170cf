import { randomUUID } from "node:crypto";
import { DAY_MS, TRIAL_DAYS } from "@stringline/domain/limits";
import { IsNull } from "typeorm";
import { ApiError } from "../../errors.js";
import { omitBookkeeping } from "../records/readRecords.js";
import { createMembership } from "../team/memberships.js";
import { writeInTransaction } from "../records/runWriteBatch.js";

const DEFAULT_COLOUR = "#1F2D3B";

/** Starts the trial and returns the membership of `user`, its owner. `manager` is a transaction. */
export async function createOrganisation(dependencies, manager, { id = randomUUID(), name, user }) {
  const now = dependencies.clock.now();
  const organisation = {
    id,
    name,
    colour: DEFAULT_COLOUR,
    footer: "",
    plan: "trial",
    trialEndsAt: new Date(now.getTime() + TRIAL_DAYS * DAY_MS).toISOString(),
    changeSequence: 1,
    deleted: false,
    fieldVersions: {},
    createdByUserId: user.id,
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
  };
  await manager.insert("organisation", organisation);
  await manager.insert("syncCounter", {
    orgId: id,
    changeSequence: 1,
    epoch: randomUUID(),
    sequenceNumbers: {},
  });
  return writeInTransaction({ ...dependencies, organisation }, manager, (batch) => {
    batch.create("project", {
      id: randomUUID(),
      name: "Self-checks",
      reference: "",
      approvalNumbers: [],
      archived: false,
      holdsSelfChecks: true,
    });
    return createMembership(batch, {
      userId: user.id,
      name: user.name,
      email: user.email,
      role: "owner",
    });
  });
}

/** Creates a further organisation for the signed-in user. A repeat returns the same membership. */
export function addOrganisation(context, { id, name }) {
  const { user } = context;
  return context.dataSource.transaction(async (manager) => {
    if (!(await manager.existsBy("organisation", { id })))
      return omitBookkeeping(await createOrganisation(context, manager, { id, name, user }));
    const membership = await manager.findOneBy("membership", {
      orgId: id,
      userId: user.id,
      role: "owner",
      removedAt: IsNull(),
    });
    if (!membership) throw new ApiError("invalid_input", `organisation id ${id} is in use`);
    return omitBookkeeping(membership);
  });
}
