import { createHash } from "node:crypto";

/** Returns the same version 8 UUID for the same `parts`. */
export function deriveUuid(...parts) {
  const hex = createHash("sha256").update(parts.join("\n")).digest("hex");
  return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-8${hex.slice(13, 16)}-8${hex.slice(17, 20)}-${hex.slice(20, 32)}`;
}
