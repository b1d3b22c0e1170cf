import { createCipheriv, createDecipheriv, randomBytes } from "node:crypto";

const ALGORITHM = "aes-256-gcm";
const IV_BYTES = 12;
const CIPHER_OPTIONS = { authTagLength: 16 };

/** `userId` is authenticated with the value, so a ciphertext is useless in another user's row. */
export function encryptJson(key, userId, value) {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(ALGORITHM, key, iv, CIPHER_OPTIONS).setAAD(Buffer.from(userId));
  const ciphertext = Buffer.concat([cipher.update(JSON.stringify(value)), cipher.final()]);
  return [iv, cipher.getAuthTag(), ciphertext].map((part) => part.toString("base64url")).join(".");
}

/** Returns null if `encrypted` does not authenticate, as after a change of ENCRYPTION_KEY. */
export function decryptJson(key, userId, encrypted) {
  const [iv, authTag, ciphertext] = encrypted
    .split(".")
    .map((part) => Buffer.from(part, "base64url"));
  const decipher = createDecipheriv(ALGORITHM, key, iv, CIPHER_OPTIONS)
    .setAAD(Buffer.from(userId))
    .setAuthTag(authTag);
  try {
    return JSON.parse(Buffer.concat([decipher.update(ciphertext), decipher.final()]));
  } catch {
    return null;
  }
}
