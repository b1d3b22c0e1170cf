import { canApproveReports, isIssuing, needsSignatureFrom } from "@stringline/domain/reportRules";
import { createReport, postReportStep, updateReport } from "../api/reports";
import { AppError } from "../utils/Errors/AppError";

// The report workflow needs the server's answer, so it bypasses the op queue.

function isInScope({ view }, { entity, id }, { projectId, siteId, inspectionId }) {
  if (entity !== "inspection" && entity !== "defect")
    return entity === "organisation" || id === projectId || id === siteId;
  const record = view.getRecord(entity, id);
  // A pending delete hides its record, so its scope is unknown.
  if (!record) return true;
  if (inspectionId) return id === inspectionId || record.inspectionId === inspectionId;
  return siteId
    ? record.siteId === siteId
    : view.getRecord("site", record.siteId)?.projectId === projectId;
}

/** Counts this phone's unsent changes that `report` would print. Inspections and defects must be loaded. */
export function countUnsentInScope(workspace, report) {
  return workspace.unsentWork
    .getSummary()
    .items.filter(({ ops }) => ops.some((op) => isInScope(workspace, op.target, report))).length;
}

export function sendReportStep(workspace, report, step, body) {
  return workspace.requestRecords("report", (client) =>
    postReportStep(client, report.id, step, body),
  );
}

/** Sends queued records first, since the scope may be one of them. */
export async function createDraft(workspace, values) {
  await workspace.engine.syncRecords();
  return workspace.requestRecords("report", (client) =>
    createReport(client, { id: workspace.createId(), ...values }),
  );
}

export function createCorrection(workspace, { id, type, scope, statutoryReference }) {
  return createDraft(workspace, { type, scope, statutoryReference, supersededReportId: id });
}

export function saveStatutoryReference(workspace, report, statutoryReference) {
  return workspace.requestRecords("report", (client) =>
    updateReport(client, report.id, { statutoryReference }),
  );
}

/** Only the phone knows its unsent work, so this rule is not the server's. */
export async function submitDraft(workspace, report) {
  await Promise.all([workspace.cache.load("inspection"), workspace.cache.load("defect")]);
  if (countUnsentInScope(workspace, report) > 0) await workspace.engine.sync();
  const unsentCount = countUnsentInScope(workspace, report);
  if (unsentCount > 0)
    throw new AppError(
      "unsent_work",
      `${unsentCount} unsent items are in the scope of report ${report.id}`,
    );
  return sendReportStep(workspace, report, "submit");
}

/** Returns the newest inspection report among `reports` that covers the inspection as last completed. */
export function findInspectionReport(reports, inspection) {
  return reports
    .filter(({ type, inspectionId }) => type === "inspection" && inspectionId === inspection.id)
    .filter(({ issuedAt }) => !issuedAt || issuedAt >= inspection.completedAt)
    .sort((left, right) => right.sequenceNumber - left.sequenceNumber)[0];
}

/** Returns the inspection's report, creating it if need be: as a correction, if the inspection was redone after issue. */
export async function ensureInspectionReport(workspace, inspection) {
  const { items } = await workspace.fetchRecordPage("report", {
    type: "inspection",
    inspectionId: inspection.id,
  });
  const report = findInspectionReport(items, inspection);
  if (report) return report;
  const outdated = items.find(({ supersededByReportId }) => !supersededByReportId);
  return outdated
    ? createCorrection(workspace, outdated)
    : createDraft(workspace, { type: "inspection", scope: { inspectionId: inspection.id } });
}

/**
 * Takes a self-check's report through every step that `membership` may take, signing it with the
 * image of the self-check's declaration. It resumes from whatever state an earlier attempt reached.
 */
export async function advanceSelfCheckReport(
  workspace,
  membership,
  inspection,
  statutoryReference,
) {
  const { name, signatureUrl } = inspection.declaration;
  let report = await ensureInspectionReport(workspace, inspection);
  if (report.state === "draft")
    report = await submitDraft(
      workspace,
      await saveStatutoryReference(workspace, report, statutoryReference),
    );
  const { snapshotSha256 } = report;
  if (needsSignatureFrom(report, membership))
    report = await sendReportStep(workspace, report, "signatures", {
      name,
      imageUrl: signatureUrl,
      snapshotSha256,
    });
  if (report.state !== "awaiting_approval" || isIssuing(report)) return report;
  if (!report.approverId && canApproveReports(membership))
    report = await sendReportStep(workspace, report, "approve", { snapshotSha256 });
  return report.approverId ? sendReportStep(workspace, report, "issue") : report;
}
