import { canManageReport, isIssuing } from "@stringline/domain/reportRules";
import { ApiError, assertAllowed, createNotFoundError } from "../../errors.js";
import { listVisibleRecords, readRecord } from "../records/readRecords.js";
import { runWriteBatch } from "../records/runWriteBatch.js";

export async function loadVisibleReport(recordSet, reportId) {
  const [report] = await listVisibleRecords(recordSet, "report", [reportId]);
  if (!report) throw createNotFoundError("report", reportId);
  recordSet.addLoaded("report", [report]);
  return report;
}

export async function loadSnapshotContent(recordSet, reportId) {
  const [snapshot] = await recordSet.load("reportSnapshot", [reportId]);
  return JSON.parse(snapshot.contentJson);
}

/** Runs `stageChanges(batch, report)` in a write batch, and returns the report's API form. */
export async function changeReport(context, reportId, stageChanges) {
  await runWriteBatch(context, async (batch) =>
    stageChanges(batch, await loadVisibleReport(batch, reportId)),
  );
  return readRecord(context, "report", reportId);
}

export function assertCanManage(batch, report) {
  assertAllowed(canManageReport(batch.membership, report), `change report ${report.id}`);
}

/** A report whose PDF is rendering is as frozen as an issued one. */
export function assertState(report, states) {
  if (states.includes(report.state) && !isIssuing(report)) return;
  const state = isIssuing(report) ? "issuing" : report.state;
  throw new ApiError(
    "invalid_transition",
    `state ${state} of report ${report.id} is not one of ${states.join(", ")}`,
    { state },
  );
}
