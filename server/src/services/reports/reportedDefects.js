import { ApiError } from "../../errors.js";

const reportNumbersByBatch = new WeakMap();

/** Loads what assertDefectNotReported needs for the deletes among the defect `ops`. */
export async function loadReportedDefects(batch, ops) {
  const defectIds = ops.filter(({ op }) => op === "delete").map(({ recordId }) => recordId);
  if (defectIds.length === 0) return;
  const rows = await batch.manager.query(
    `SELECT defect_id AS "defectId", min(reports.sequence_number) AS "sequenceNumber"
     FROM reports
     JOIN report_snapshots USING (org_id, id)
     JOIN unnest($2::text[]) AS defect_id ON report_snapshots.defect_ids ? defect_id
     WHERE org_id = $1 AND reports.state IN ('awaiting_signature', 'awaiting_approval', 'issued')
     GROUP BY defect_id`,
    [batch.orgId, defectIds],
  );
  reportNumbersByBatch.set(batch, new Map(rows.map((row) => [row.defectId, row.sequenceNumber])));
}

export function assertDefectNotReported(batch, defectId) {
  const sequenceNumber = reportNumbersByBatch.get(batch).get(defectId);
  if (sequenceNumber)
    throw new ApiError(
      "defect_in_report",
      `defect ${defectId} is in the submitted or issued report ${sequenceNumber}`,
      { sequenceNumber },
    );
}
