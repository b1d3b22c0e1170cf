import { DAY_MS } from "@stringline/domain/limits";
import { createRecordExpression } from "../../database/recordLookups.js";
import { getStatement, runPreparedStatement } from "../../database/statements.js";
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

const IDENTITY_ENTITIES = ["session", "user", "membership", "organisation", "syncCounter"];

function createIdentityQuery(dataSource) {
  const properties = IDENTITY_ENTITIES.map(
    (entity) => `'${entity}', ${createRecordExpression(dataSource.getMetadata(entity), entity)}`,
  );
  return `SELECT json_build_object(${properties})
    FROM sessions "session"
    JOIN users "user" ON "user".id = "session".user_id
    LEFT JOIN memberships membership ON membership.user_id = "user".id AND membership.org_id = $2 AND membership.removed_at IS NULL
    LEFT JOIN organisations organisation ON organisation.id = membership.org_id
    LEFT JOIN sync_counters "syncCounter" ON "syncCounter".org_id = membership.org_id
    WHERE "session".token_hash = $1 AND "session".expires_at > $3`;
}

/**
 * Returns `{ session, user, membership, organisation, syncCounter }` from one query, or null for an
 * unknown or expired token. The last three are absent unless the user is a member of `orgId`.
 */
export async function findSession(dependencies, token, orgId) {
  const { dataSource, clock } = dependencies;
  const statement = getStatement("identity", () => createIdentityQuery(dataSource));
  const [row] = await runPreparedStatement(dataSource.manager, statement, [
    hashToken(token),
    orgId,
    clock.now(),
  ]);
  if (!row) return null;
  const [identity] = row;
  await extendSession(dependencies, identity.session);
  return identity.membership.id ? identity : { session: identity.session, user: identity.user };
}
