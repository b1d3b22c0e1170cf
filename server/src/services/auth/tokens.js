import { createHash, randomBytes } from "node:crypto";

export function hashToken(token) {
  return createHash("sha256").update(token).digest("hex");
}

/** Returns a 256-bit secret, and the hash that is stored in its place. */
export function createToken() {
  const token = randomBytes(32).toString("base64url");
  return { token, tokenHash: hashToken(token) };
}
