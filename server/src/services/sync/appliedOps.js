import { indexBy } from "@stringline/domain/collections";
import { runPreparedStatement } from "../../database/statements.js";
import { selectRecords } from "../../database/recordTable.js";

/** Returns, by id, the finished ops among `ops` and among those that they depend on. */
export async function loadAppliedOps({ manager, orgId }, ops) {
  const ids = new Set(
    ops
      .flatMap((op) => [op.id, op.payload.templateSaveOpId, ...(op.dependsOn ?? [])])
      .filter(Boolean),
  );
  return indexBy(await selectRecords(manager, "appliedOp", orgId, "id", [...ids]));
}

/** `appliedOps` are `{ id, status, output }`. */
export function insertAppliedOps({ manager, orgId, now }, appliedOps) {
  return runPreparedStatement(
    manager,
    `INSERT INTO applied_ops (org_id, applied_at, id, status, output)
     SELECT $1, $2, * FROM jsonb_to_recordset($3) AS op(id uuid, status text, output jsonb)`,
    [orgId, now, JSON.stringify(appliedOps)],
  );
}
