import { ApiError } from "../../errors.js";
import { hashAddress, isKnownAddress, saveKnownAddress } from "./knownAddresses.js";
import { verifyPassword } from "./passwords.js";
import { consumeRateLimit, resetRateLimit } from "./rateLimits.js";

// No limit counts an address alone, because a crew may share one. ACCOUNT_LIMIT bounds guessing from
// many addresses; it skips the user's known addresses, so that such guessing cannot lock them out.
const ACCOUNT_AND_ADDRESS_LIMIT = { name: "sign-in-address", points: 10, durationSeconds: 900 };
const ACCOUNT_LIMIT = { name: "sign-in", points: 100, durationSeconds: 3600 };
const SESSION_LIMIT = { name: "current-password", points: 10, durationSeconds: 900 };

export async function requireUserByCredentials(context, { email, password }, ipAddress) {
  const { manager } = context.dataSource;
  const addressHash = hashAddress(context, email, ipAddress);
  await consumeRateLimit(context, ACCOUNT_AND_ADDRESS_LIMIT, addressHash);
  if (!(await isKnownAddress(context, addressHash)))
    await consumeRateLimit(context, ACCOUNT_LIMIT, email);
  const user = await manager.findOneBy("user", { email });
  if (!(await verifyPassword(user, password)))
    throw new ApiError("invalid_credentials", "email and password do not match an account");
  await resetRateLimit(context, ACCOUNT_AND_ADDRESS_LIMIT, addressHash);
  await saveKnownAddress(context, manager, user, ipAddress);
  return user;
}

export async function clearSignInLimits(context, email, ipAddress) {
  await resetRateLimit(context, ACCOUNT_AND_ADDRESS_LIMIT, hashAddress(context, email, ipAddress));
  await resetRateLimit(context, ACCOUNT_LIMIT, email);
}

/** For a signed-in user. The error is not a 401, which clients treat as the end of the session. */
export async function assertCurrentPassword(context, password) {
  const { session, user } = context;
  await consumeRateLimit(context, SESSION_LIMIT, session.tokenHash);
  const storedUser = await context.dataSource.manager.findOneBy("user", { id: user.id });
  if (!(await verifyPassword(storedUser, password)))
    throw new ApiError("wrong_password", "password is not the user's current password");
  await resetRateLimit(context, SESSION_LIMIT, session.tokenHash);
}
