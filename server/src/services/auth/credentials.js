import { ApiError } from "../../errors.js";
import { verifyPassword } from "./passwords.js";
import { consumeRateLimit, resetRateLimit } from "./rateLimits.js";

// Neither limit counts an address alone, because a crew may share one. The tight limit includes the
// address, so that one remote client cannot lock the account's owner out.
const ACCOUNT_AND_ADDRESS_LIMIT = { name: "sign-in-address", points: 10, durationSeconds: 900 };
const ACCOUNT_LIMIT = { name: "sign-in", points: 100, durationSeconds: 3600 };

/** Returns the user whose credentials these are, or null. Every password check is throttled here. */
async function findUserByCredentials(context, { email, password }, ipAddress) {
  const addressKey = `${email} ${ipAddress}`;
  await consumeRateLimit(context, ACCOUNT_AND_ADDRESS_LIMIT, addressKey);
  await consumeRateLimit(context, ACCOUNT_LIMIT, email);
  const user = await context.dataSource.manager.findOneBy("user", { email });
  if (!(await verifyPassword(user, password))) return null;
  await clearSignInLimits(context, email, ipAddress);
  return user;
}

export async function clearSignInLimits(context, email, ipAddress) {
  await resetRateLimit(context, ACCOUNT_AND_ADDRESS_LIMIT, `${email} ${ipAddress}`);
  await resetRateLimit(context, ACCOUNT_LIMIT, email);
}

export async function requireUserByCredentials(context, credentials, ipAddress) {
  const user = await findUserByCredentials(context, credentials, ipAddress);
  if (!user)
    throw new ApiError("invalid_credentials", "email and password do not match an account");
  return user;
}

/** For a signed-in user. The error is not a 401, which clients treat as the end of the session. */
export async function assertCurrentPassword(context, password, ipAddress) {
  if (!(await findUserByCredentials(context, { email: context.user.email, password }, ipAddress)))
    throw new ApiError("wrong_password", "password is not the user's current password");
}
