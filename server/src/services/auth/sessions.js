import { DAY_MS } from "@stringline/domain/limits";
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
 * Returns `{ session, user, membership, organisation, syncCounter }` from one query, or null for an
 * unknown or expired token. The last three are null unless the user is a member of `orgId`.
 */
export async function findSession(dependencies, token, orgId) {
  const found = await dependencies.dataSource
    .createQueryBuilder("session", "session")
    .innerJoinAndMapOne("session.user", "user", "user", "user.id = session.userId")
    .leftJoinAndMapOne(
      "session.membership",
      "membership",
      "membership",
      "membership.userId = session.userId AND membership.orgId = :orgId AND membership.removedAt IS NULL",
    )
    .leftJoinAndMapOne(
      "session.organisation",
      "organisation",
      "organisation",
      "organisation.id = membership.orgId",
    )
    .leftJoinAndMapOne(
      "session.syncCounter",
      "syncCounter",
      "counter",
      "counter.orgId = membership.orgId",
    )
    .where("session.tokenHash = :tokenHash AND session.expiresAt > :now")
    .setParameters({ tokenHash: hashToken(token), now: dependencies.clock.now(), orgId })
    .getOne();
  if (!found) return null;
  const { user, membership, organisation, syncCounter, ...session } = found;
  await extendSession(dependencies, session);
  return { session, user, membership, organisation, syncCounter };
}
