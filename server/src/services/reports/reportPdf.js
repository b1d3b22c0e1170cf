import { pickProperties } from "@stringline/domain/collections";
import { RecordSet } from "../records/RecordSet.js";
import { loadScope } from "./loadScope.js";
import { renderPdfFile } from "./renderPdfFile.js";
import { loadSnapshotContent, loadVisibleReport } from "./reportAccess.js";
import { assertNoBlockers, listPhotoLimitBlockers, listSubmitBlockers } from "./reportChecks.js";
import { buildContent, listContentUrls } from "./reportContent.js";

/** Returns a temporary file. Unless `isFinal`, it is marked DRAFT and has no QR code. */
export function renderReport(context, report, content, { isFinal = false, blockers = [] } = {}) {
  const signOff = {
    ...pickProperties(report, ["requiredSigners", "signatures", "approval", "snapshotSha256"]),
    issuedAt: isFinal ? report.issueRequestedAt : null,
    verificationUrl: isFinal
      ? `${context.config.publicUrl}/verify/${report.verificationToken}`
      : null,
  };
  return renderPdfFile(context, {
    layout: "report",
    data: { content, signOff, blockers },
    imageUrls: [...listContentUrls(content), ...report.signatures.map(({ imageUrl }) => imageUrl)],
  });
}

/** Returns `{ report, file }`: a draft from its current records, any other state from its snapshot. */
export async function renderPreview(context, reportId) {
  const recordSet = new RecordSet(context);
  const report = await loadVisibleReport(recordSet, reportId);
  if (report.state !== "draft")
    return {
      report,
      file: await renderReport(context, report, await loadSnapshotContent(recordSet, reportId)),
    };
  const scope = await loadScope(recordSet, report);
  const content = await buildContent(recordSet, report, scope);
  assertNoBlockers(report, listPhotoLimitBlockers(content));
  const blockers = await listSubmitBlockers(recordSet, report, scope, content);
  return { report, file: await renderReport(context, report, content, { blockers }) };
}
