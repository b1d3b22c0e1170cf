import { randomUUID } from "node:crypto";
import { ApiError } from "../../errors.js";
import { createOrganisation } from "../organisations/createOrganisation.js";
import { hashNewPassword, verifyPassword } from "./passwords.js";
import { consumeRateLimit, resetRateLimit } from "./rateLimits.js";
import { createSession } from "./sessions.js";

// Neither limit counts an address alone, because a crew may share one. The tight limit includes the
// address, so that one remote client cannot lock the account's owner out.
const ACCOUNT_AND_ADDRESS_LIMIT = { name: "sign-in-address", points: 10, durationSeconds: 900 };
const ACCOUNT_LIMIT = { name: "sign-in", points: 100, durationSeconds: 3600 };

export function serializeUser({ id, email, name, createdAt }) {
  return { id, email, name, createdAt };
}

export async function signUp(context, { name, email, password, organisationName }) {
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
    return { token: await createSession(context, manager, user.id), user: serializeUser(user) };
  });
}

export async function signIn(context, { email, password }, ipAddress) {
  const addressKey = `${email} ${ipAddress}`;
  await consumeRateLimit(context, ACCOUNT_AND_ADDRESS_LIMIT, addressKey);
  await consumeRateLimit(context, ACCOUNT_LIMIT, email);
  const user = await context.dataSource.manager.findOneBy("user", { email });
  if (!(await verifyPassword(user, password)))
    throw new ApiError("invalid_credentials", "email and password do not match an account");
  await resetRateLimit(context, ACCOUNT_AND_ADDRESS_LIMIT, addressKey);
  await resetRateLimit(context, ACCOUNT_LIMIT, email);
  return {
    token: await createSession(context, context.dataSource.manager, user.id),
    user: serializeUser(user),
  };
}
