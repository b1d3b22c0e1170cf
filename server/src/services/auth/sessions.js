import { DAY_MS } from "@stringline/domain/limits";
import { loadIdentity } from "./identities.js";
import { createToken, hashToken } from "./tokens.js";

const IDLE_TIMEOUT_MS = 60 * DAY_MS;
const ABSOLUTE_TIMEOUT_MS = 365 * DAY_MS;

function getExpiry(createdAt, now) {
  return new Date(
    Math.min(now.getTime() + IDLE_TIMEOUT_MS, Date.parse(createdAt) + ABSOLUTE_TIMEOUT_MS),
  ).toISOString();
}

export async function createSession({ clock }, manager, userId) {
  const { token, tokenHash } = createToken();
  const createdAt = clock.now().toISOString();
  await manager.insert("session", {
    tokenHash,
    userId,
    createdAt,
    expiresAt: getExpiry(createdAt, clock.now()),
  });
  return token;
}

export async function revokeSession({ dataSource, session }) {
  await dataSource.manager.delete("session", { tokenHash: session.tokenHash });
}

/** Moves the idle expiry forward, with at most one write a day. */
async function extendSession({ dataSource, clock }, session) {
  const expiresAt = getExpiry(session.createdAt, clock.now());
  if (Date.parse(expiresAt) - Date.parse(session.expiresAt) < DAY_MS) return;
  await dataSource.manager.update("session", { tokenHash: session.tokenHash }, { expiresAt });
}

/**
 * Returns `{ session, user, membership, organisation, syncCounter }`, or null for an
 * unknown or expired token. The last three are absent unless the user is a member of `orgId`.
 */
export async function findSession(dependencies, token, orgId) {
  const { dataSource, clock } = dependencies;
  const identity = await loadIdentity(dataSource, hashToken(token), orgId);
  if (!identity || identity.session.expiresAt <= clock.now().toISOString()) return null;
  await extendSession(dependencies, identity.session);
  return identity.membership.id ? identity : { session: identity.session, user: identity.user };
}
