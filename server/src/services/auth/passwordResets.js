import { HOUR_MS } from "@stringline/domain/limits";
import { MoreThan } from "typeorm";
import { ApiError } from "../../errors.js";
import { createEmailJob } from "../email/emails.js";
import { clearSignInLimits } from "./credentials.js";
import { replaceKnownAddresses } from "./knownAddresses.js";
import { hashNewPassword } from "./passwords.js";
import { consumeRateLimit } from "./rateLimits.js";
import { createToken, hashToken } from "./tokens.js";

export const SEND_PASSWORD_RESET_JOB = "send-password-reset";

const RESET_REQUEST_LIMIT = { name: "password-reset", points: 5, durationSeconds: 3600 };

/** A job looks the account up, so that neither the response nor its timing reveals one. */
export async function requestPasswordReset(context, email) {
  await consumeRateLimit(context, RESET_REQUEST_LIMIT, email);
  await context.jobQueue.enqueue(context.dataSource.manager, [
    { name: SEND_PASSWORD_RESET_JOB, data: { email } },
  ]);
}

export function sendPasswordReset({ dataSource, jobQueue, clock, config }, { email }) {
  return dataSource.transaction(async (manager) => {
    const user = await manager.findOneBy("user", { email });
    if (!user) return;
    const { token, tokenHash } = createToken();
    const expiresAt = new Date(clock.now().getTime() + HOUR_MS).toISOString();
    await manager.upsert("passwordReset", { userId: user.id, tokenHash, expiresAt }, ["userId"]);
    await jobQueue.enqueue(manager, [
      createEmailJob({
        to: email,
        subject: "Reset your Stringline password",
        heading: "Reset your password",
        blocks: [
          "Use the button to choose a new password. The link works once, for one hour.",
          "If you didn't ask for this, ignore this email. Your password stays as it is.",
        ],
        action: {
          label: "Choose a new password",
          url: `${config.publicUrl}/account/password?token=${token}`,
        },
      }),
    ]);
  });
}

export function findPasswordReset({ dataSource, clock }, token) {
  return dataSource.manager.findOneBy("passwordReset", {
    tokenHash: hashToken(token),
    expiresAt: MoreThan(clock.now()),
  });
}

/** Uses up `token` and ends every session of its user. */
export async function resetPassword(context, { token, password }, ipAddress) {
  const createTokenError = () => new ApiError("invalid_token", "token is unknown, used or expired");
  const reset = await findPasswordReset(context, token);
  if (!reset) throw createTokenError();
  const { userId, tokenHash } = reset;
  const passwordHash = await hashNewPassword(password);
  const { email } = await context.dataSource.transaction(async (manager) => {
    const { affected: deletedCount } = await manager.delete("passwordReset", { tokenHash });
    if (deletedCount === 0) throw createTokenError();
    await manager.update("user", { id: userId }, { passwordHash });
    await manager.delete("session", { userId });
    const user = await manager.findOneBy("user", { id: userId });
    await replaceKnownAddresses(context, manager, user, ipAddress);
    return user;
  });
  await clearSignInLimits(context, email, ipAddress);
}
