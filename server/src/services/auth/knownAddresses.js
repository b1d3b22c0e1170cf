import { createHmac, hkdfSync } from "node:crypto";
import { isIPv6 } from "node:net";
import { DAY_MS } from "@stringline/domain/limits";
import { MoreThan } from "typeorm";

const RETENTION_MS = 180 * DAY_MS;

/** An IPv6 client holds a whole /64 and moves within it, so that prefix is its address. */
function getNetworkAddress(ipAddress) {
  if (!isIPv6(ipAddress) || ipAddress.includes(".")) return ipAddress;
  const [head, tail = []] = ipAddress.split("::").map((part) => part.split(":").filter(Boolean));
  const groups = [...head, ...Array(8 - head.length - tail.length).fill("0"), ...tail];
  return groups.slice(0, 4).join(":");
}

/** Keyed, because addresses are few enough to recover from a plain hash. */
export function hashAddress({ config }, email, ipAddress) {
  const key = hkdfSync("sha256", config.encryptionKey, "", "address hash", 32);
  return createHmac("sha256", Buffer.from(key))
    .update(`${email} ${getNetworkAddress(ipAddress)}`)
    .digest("hex");
}

export function isKnownAddress({ dataSource, clock }, addressHash) {
  return dataSource.manager.existsBy("knownAddress", {
    addressHash,
    expiresAt: MoreThan(clock.now()),
  });
}

export async function saveKnownAddress(context, manager, user, ipAddress) {
  const knownAddress = {
    addressHash: hashAddress(context, user.email, ipAddress),
    userId: user.id,
    expiresAt: new Date(context.clock.now().getTime() + RETENTION_MS).toISOString(),
  };
  await manager.upsert("knownAddress", knownAddress, ["addressHash"]);
}

/** For a new password: an earlier address may be that of someone who knew the old one. */
export async function replaceKnownAddresses(context, manager, user, ipAddress) {
  await manager.delete("knownAddress", { userId: user.id });
  await saveKnownAddress(context, manager, user, ipAddress);
}
