import DataLoader from "dataloader";
import { createRecordExpression } from "../../database/recordLookups.js";
import { getStatement, runPreparedStatement } from "../../database/statements.js";

const IDENTITY_ENTITIES = ["session", "user", "membership", "organisation", "syncCounter"];

const loadersByDataSource = new WeakMap();

/** Gives one row for each token hash in $1 and organisation id in $2, in their order. */
function createIdentityQuery(dataSource) {
  const properties = IDENTITY_ENTITIES.map(
    (entity) => `'${entity}', ${createRecordExpression(dataSource.getMetadata(entity), entity)}`,
  );
  return `SELECT (
      SELECT json_build_object(${properties})
      FROM sessions "session"
      JOIN users "user" ON "user".id = "session".user_id
      LEFT JOIN memberships membership ON membership.user_id = "user".id AND membership.org_id = request.org_id AND membership.removed_at IS NULL
      LEFT JOIN organisations organisation ON organisation.id = membership.org_id
      LEFT JOIN sync_counters "syncCounter" ON "syncCounter".org_id = membership.org_id
      WHERE "session".token_hash = request.token_hash
    )
    FROM unnest((SELECT $1::text[]), (SELECT $2::uuid[])) WITH ORDINALITY request(token_hash, org_id)
    ORDER BY ordinality`;
}

async function selectIdentities(dataSource, requests) {
  const rows = await runPreparedStatement(
    dataSource.manager,
    getStatement("identities", () => createIdentityQuery(dataSource)),
    [requests.map(({ tokenHash }) => tokenHash), requests.map(({ orgId }) => orgId)],
  );
  return rows.map(([identity]) => identity);
}

/**
 * Returns `{ session, user, membership, organisation, syncCounter }`, or null for an unknown
 * `tokenHash`. The last three hold nulls unless the user is a member of `orgId`. Requests that
 * arrive in one turn of the event loop share a query; nothing is cached.
 */
export function loadIdentity(dataSource, tokenHash, orgId) {
  if (!loadersByDataSource.has(dataSource)) {
    const options = { cache: false, batchScheduleFn: (dispatch) => setImmediate(dispatch) };
    loadersByDataSource.set(
      dataSource,
      new DataLoader((requests) => selectIdentities(dataSource, requests), options),
    );
  }
  return loadersByDataSource.get(dataSource).load({ tokenHash, orgId });
}
