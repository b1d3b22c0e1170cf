import { randomUUID } from "node:crypto";
import { Not } from "typeorm";
import { ApiError } from "../../errors.js";
import { createOrganisation } from "../organisations/createOrganisation.js";
import { acceptInvite } from "../team/inviteAcceptance.js";
import { changeMembershipsOfUser } from "../team/memberships.js";
import { assertCurrentPassword, requireUserByCredentials } from "./credentials.js";
import { replaceKnownAddresses, saveKnownAddress } from "./knownAddresses.js";
import { hashNewPassword } from "./passwords.js";
import { createSession } from "./sessions.js";

export function serializeUser({ id, email, name, createdAt }) {
  return { id, email, name, createdAt };
}

/** A refused `invite` creates no account. */
export async function signUp(
  context,
  { name, email, password, organisationName, invite },
  ipAddress,
) {
  const user = {
    id: randomUUID(),
    name,
    email,
    passwordHash: await hashNewPassword(password),
    createdAt: context.clock.now().toISOString(),
  };
  return context.dataSource.transaction(async (manager) => {
    const { raw: insertedRows } = await manager
      .createQueryBuilder()
      .insert()
      .into("user")
      .values(user)
      .orIgnore()
      .returning("id")
      .execute();
    if (insertedRows.length === 0)
      throw new ApiError("email_taken", "email already belongs to an account");
    if (organisationName)
      await createOrganisation(context, manager, { name: organisationName, user });
    if (invite) await acceptInvite(context, manager, invite, user);
    await saveKnownAddress(context, manager, user, ipAddress);
    return { token: await createSession(context, manager, user.id), user: serializeUser(user) };
  });
}

export async function signIn(context, credentials, ipAddress) {
  const user = await requireUserByCredentials(context, credentials, ipAddress);
  return {
    token: await createSession(context, context.dataSource.manager, user.id),
    user: serializeUser(user),
  };
}

export function renameUser(context, name) {
  const { user } = context;
  return context.dataSource.transaction(async (manager) => {
    await manager.update("user", { id: user.id }, { name });
    await changeMembershipsOfUser(context, manager, user.id, (batch, membership) => {
      if (!membership.removedAt) batch.update("membership", membership.id, { name });
    });
    return serializeUser({ ...user, name });
  });
}

/** Ends the user's other sessions and any open reset link. */
export async function changePassword(context, { currentPassword, newPassword }, ipAddress) {
  await assertCurrentPassword(context, currentPassword);
  const passwordHash = await hashNewPassword(newPassword);
  const userId = context.user.id;
  await context.dataSource.transaction(async (manager) => {
    await manager.update("user", { id: userId }, { passwordHash });
    await manager.delete("session", { userId, tokenHash: Not(context.session.tokenHash) });
    await manager.delete("passwordReset", { userId });
    await replaceKnownAddresses(context, manager, context.user, ipAddress);
  });
}
