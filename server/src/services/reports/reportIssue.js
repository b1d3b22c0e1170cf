import { randomBytes } from "node:crypto";
import { createReadStream } from "node:fs";
import { rm } from "node:fs/promises";
import { createMediaUrl } from "@stringline/domain/ownerRef";
import { getIssueGate, isIssuing } from "@stringline/domain/reportRules";
import { deriveUuid } from "../../deriveUuid.js";
import { createGeneratedMedia } from "../media/generatedMedia.js";
import { RecordSet } from "../records/RecordSet.js";
import { createSystemContext, runWriteBatch } from "../records/runWriteBatch.js";
import { loadScope } from "./loadScope.js";
import { assertCanManage, changeReport, loadSnapshotContent } from "./reportAccess.js";
import { assertNoBlockers, listIssueBlockers } from "./reportChecks.js";
import { renderReport } from "./reportPdf.js";

export const ISSUE_REPORT_JOB = "issue-report";

/** Freezes the report and queues its PDF. A repeat keeps the first request's time and token. */
export function requestIssue(context, reportId) {
  return changeReport(context, reportId, async (batch, report) => {
    assertCanManage(batch, report);
    if (report.state === "issued") return;
    if (!isIssuing(report)) {
      const gate = getIssueGate(report);
      assertNoBlockers(
        report,
        gate
          ? [{ reason: gate }]
          : await listIssueBlockers(
              batch,
              report,
              await loadScope(batch, report),
              await loadSnapshotContent(batch, reportId),
            ),
      );
      batch.update("report", reportId, {
        issueRequestedAt: batch.now,
        issueFailedAt: null,
        verificationToken: randomBytes(16).toString("base64url"),
      });
    }
    batch.enqueueJob(ISSUE_REPORT_JOB, {
      orgId: batch.orgId,
      reportId,
      membershipId: batch.membership.id,
    });
  });
}

/** Runs `stageChanges(batch, report)` unless another job has settled the issue request of `rendered`. */
function settleIssueRequest(context, rendered, stageChanges) {
  async function stageIfCurrent(batch) {
    const [report] = await batch.load("report", [rendered.id]);
    if (isIssuing(report) && report.verificationToken === rendered.verificationToken)
      await stageChanges(batch, report);
    return batch.get("report", rendered.id);
  }
  return runWriteBatch(context, stageIfCurrent, { allowLapsed: true });
}

async function recordIssue(batch, report, { id, sha256, sizeBytes }) {
  createGeneratedMedia(
    batch,
    { id, sha256, sizeBytes, kind: "document", contentType: "application/pdf" },
    { entity: "report", id: report.id },
  );
  batch.update("report", report.id, {
    state: "issued",
    issuedAt: report.issueRequestedAt,
    pdfUrl: createMediaUrl(id),
    pdfSha256: sha256,
  });
  for (const original of await batch.load("report", [report.supersededReportId]))
    batch.update("report", original.id, { supersededByReportId: report.id });
}

/** Returns a temporary file of the media store that, unlike a preview, is hashed. */
async function renderFinalFile(context, report, content) {
  const { path } = await renderReport(context, report, content, { isFinal: true });
  try {
    return await context.mediaStore.writeTemporaryFile(createReadStream(path));
  } finally {
    await rm(path, { force: true });
  }
}

/**
 * Renders and stores the PDF of an issue request. Any number of runs leave one PDF: the first to
 * commit wins, and rendering is deterministic, so the others write the same path.
 */
export async function issueReport(
  dependencies,
  { orgId, reportId, membershipId },
  { isLastAttempt },
) {
  const systemContext = await createSystemContext(dependencies, orgId);
  if (!systemContext) return;
  const recordSet = new RecordSet(systemContext);
  // The job acts as the member who asked, who therefore gets no notification.
  const [membership] = await recordSet.load("membership", [membershipId]);
  const context = { ...systemContext, membership };
  const [report] = await recordSet.load("report", [reportId]);
  if (!isIssuing(report)) return;
  try {
    const content = await loadSnapshotContent(recordSet, reportId);
    const { path, ...file } = await renderFinalFile(context, report, content);
    const media = { orgId, id: deriveUuid(reportId, report.verificationToken), ...file };
    await context.mediaStore.commitFile(path, media);
    const settled = await settleIssueRequest(context, report, (batch, current) =>
      recordIssue(batch, current, media),
    );
    if (settled.pdfSha256 !== media.sha256)
      await rm(context.mediaStore.getPath(media), { force: true });
  } catch (error) {
    if (isLastAttempt)
      await settleIssueRequest(context, report, (batch) =>
        batch.update("report", reportId, { issueRequestedAt: null, issueFailedAt: batch.now }),
      );
    throw error;
  }
}

/** Returns the public facts of the issued report with `verificationToken`, or null. */
export async function findVerification({ dataSource }, verificationToken) {
  const report = await dataSource.manager.findOneBy("report", {
    verificationToken,
    state: "issued",
  });
  if (!report) return null;
  const { sequenceNumber, issuedAt, pdfSha256, summary } = report;
  return {
    sequenceNumber,
    issuedAt,
    pdfSha256,
    issuerName: summary.issuerName,
    timeZone: summary.timeZone,
    isSuperseded: Boolean(report.supersededByReportId),
  };
}
