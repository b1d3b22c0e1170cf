import { createHash } from "node:crypto";
import { getMediaId } from "@stringline/domain/ownerRef";
import { canCreateReport, isInReview } from "@stringline/domain/reportRules";
import { ApiError, assertAllowed } from "../../errors.js";
import { warmUpRenderPool } from "../../pdf/renderPool.js";
import { readRecord } from "../records/readRecords.js";
import { RecordSet } from "../records/RecordSet.js";
import { runWriteBatch } from "../records/runWriteBatch.js";
import { loadScope, loadScopeRecords } from "./loadScope.js";
import {
  assertCanManage,
  assertState,
  changeReport,
  loadSnapshotContent,
  loadVisibleReport,
} from "./reportAccess.js";
import {
  assertNoBlockers,
  listIssueBlockers,
  listSubmitBlockers,
  listWarnings,
} from "./reportChecks.js";
import { buildContent, listContentUrls, summariseContent } from "./reportContent.js";
import { addViewers, listRequiredSigners } from "./reportSigners.js";

/** Returns the report's current content, and the properties of the report that derive from it. */
async function evaluateDraft(recordSet, report) {
  const scope = await loadScope(recordSet, report);
  const content = await buildContent(recordSet, report, scope);
  const requiredSigners = listRequiredSigners(recordSet, report, scope);
  const viewerUserIds = addViewers(
    report,
    requiredSigners.map(({ userId }) => userId),
  );
  return {
    scope,
    content,
    derived: { summary: summariseContent(content), requiredSigners, viewerUserIds },
  };
}

async function assertSupersedable(batch, { type, supersededReportId }, project) {
  if (!supersededReportId) return;
  const original = await loadVisibleReport(batch, supersededReportId);
  assertCanManage(batch, original);
  assertState(original, ["issued"]);
  if (original.supersededByReportId)
    throw new ApiError("invalid_transition", `report ${original.id} is already superseded`);
  if (original.type !== type || original.projectId !== project.id)
    throw new ApiError(
      "invalid_input",
      `type and project must equal those of report ${original.id}`,
    );
}

/** A repeat with the same id returns the existing report. */
export async function createReport(context, values) {
  await runWriteBatch(context, async (batch) => {
    if ((await batch.load("report", [values.id])).length > 0) return;
    const { project, site, inspection } = await loadScopeRecords(batch, values);
    assertAllowed(canCreateReport(batch.membership, inspection), "create a report of this scope");
    await assertSupersedable(batch, values, project);
    const report = batch.create("report", {
      ...values,
      sequenceNumber: batch.allocateSequenceNumber("report"),
      projectId: project.id,
      siteId: site?.id ?? null,
      inspectionId: inspection?.id ?? null,
      state: "draft",
      signatures: [],
      viewerUserIds: [],
    });
    batch.update("report", report.id, (await evaluateDraft(batch, report)).derived);
  });
  return readRecord(context, "report", values.id);
}

export function updateDraft(context, reportId, changes) {
  return changeReport(context, reportId, (batch, report) => {
    assertCanManage(batch, report);
    assertState(report, ["draft"]);
    batch.update("report", reportId, changes);
  });
}

export function deleteDraft(context, reportId) {
  return runWriteBatch(context, async (batch) => {
    const report = await loadVisibleReport(batch, reportId);
    assertCanManage(batch, report);
    assertState(report, ["draft", "rejected"]);
    batch.delete("report", reportId);
  });
}

/** The reference keeps a file from clean-up, whatever happens to the photo or logo that named it. */
async function retainFiles(batch, reportId, urls) {
  for (const { id, referencedBy } of await batch.load("media", urls.map(getMediaId))) {
    if (!referencedBy.some((reference) => reference.id === reportId))
      batch.update("media", id, {
        referencedBy: [...referencedBy, { entity: "report", id: reportId }],
      });
  }
}

export function submitReport(context, reportId) {
  return changeReport(context, reportId, async (batch, report) => {
    assertCanManage(batch, report);
    assertState(report, ["draft"]);
    const { scope, content, derived } = await evaluateDraft(batch, report);
    assertNoBlockers(report, await listSubmitBlockers(batch, report, scope, content));
    const contentJson = JSON.stringify(content);
    batch.create("reportSnapshot", {
      id: reportId,
      contentJson,
      defectIds: content.defects.map(({ id }) => id),
    });
    await retainFiles(batch, reportId, listContentUrls(content));
    batch.update("report", reportId, {
      ...derived,
      state: "awaiting_signature",
      submittedAt: batch.now,
      snapshotSha256: createHash("sha256").update(contentJson).digest("hex"),
      rejection: null,
    });
  });
}

/** Returns what stops the report's next step, and for a draft its current summary and signers. */
export async function readReadiness(context, reportId) {
  const recordSet = new RecordSet(context);
  const report = await loadVisibleReport(recordSet, reportId);
  // The app asks this when it opens a report, moments before a preview or an issue.
  if (report.state !== "issued")
    warmUpRenderPool().catch((error) =>
      context.logger.warn({ err: error }, "render process did not warm up"),
    );
  if (report.state === "draft") {
    const { scope, content, derived } = await evaluateDraft(recordSet, report);
    return {
      summary: derived.summary,
      requiredSigners: derived.requiredSigners,
      blockers: await listSubmitBlockers(recordSet, report, scope, content),
      warnings: listWarnings(recordSet, report, scope, content),
    };
  }
  const blockers = isInReview(report)
    ? await listIssueBlockers(
        recordSet,
        report,
        await loadScope(recordSet, report),
        await loadSnapshotContent(recordSet, reportId),
      )
    : [];
  return {
    summary: report.summary,
    requiredSigners: report.requiredSigners,
    blockers,
    warnings: [],
  };
}
