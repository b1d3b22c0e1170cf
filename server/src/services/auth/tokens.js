import { hash, randomBytes } from "node:crypto";

export function hashToken(token) {
  return hash("sha256", token);
}

/** Returns a 256-bit secret, and the hash that is stored in its place. */
export function createToken() {
  const token = randomBytes(32).toString("base64url");
  return { token, tokenHash: hashToken(token) };
}
