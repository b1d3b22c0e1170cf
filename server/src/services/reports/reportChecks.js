import {
  getCertificateBlocker,
  isDefectBlockingCertificate,
} from "@stringline/domain/certificateRules";
import { indexBy } from "@stringline/domain/collections";
import { formatDefectNumber, formatReportNumber, SEVERITY_LABELS } from "@stringline/domain/labels";
import { MAX_REPORT_PHOTOS } from "@stringline/domain/limits";
import { getMediaId } from "@stringline/domain/ownerRef";
import { isDefectReport } from "@stringline/domain/reportRules";
import { ApiError } from "../../errors.js";
import { listContentPhotos } from "./reportContent.js";

// A blocker or warning is `{ reason, label?, count?, target? }`; describeReportIssue words it, and
// `target`, `{ entity, id }`, is the record in which a user resolves it.

function identifyInspection(recordSet, inspectionId) {
  const { templateName, siteId } = recordSet.get("inspection", inspectionId);
  return {
    label: `${templateName} at ${recordSet.get("site", siteId).name}`,
    target: { entity: "inspection", id: inspectionId },
  };
}

function listCertificateBlockers(recordSet, report, scope, inspections) {
  if (report.type !== "certificate") return [];
  const inspectionBlockers = inspections
    .filter(({ status }) => status === "completed")
    .flatMap((inspection) => {
      const blocker = getCertificateBlocker(scope.getRuleInput(inspection));
      return blocker ? [{ ...blocker, ...identifyInspection(recordSet, inspection.id) }] : [];
    });
  const defectBlockers = scope.siteDefects.filter(isDefectBlockingCertificate).map((defect) => ({
    reason: "defect_not_closed",
    label: `${SEVERITY_LABELS[defect.severity]} defect ${formatDefectNumber(defect.sequenceNumber)}, “${defect.title}”,`,
    target: { entity: "defect", id: defect.id },
  }));
  return [...inspectionBlockers, ...defectBlockers].map((blocker) => ({
    ...blocker,
    isCertificateRule: true,
  }));
}

export function listPhotoLimitBlockers(content) {
  const count = listContentPhotos(content).length;
  return count > MAX_REPORT_PHOTOS
    ? [{ reason: "too_many_photos", count, limit: MAX_REPORT_PHOTOS }]
    : [];
}

async function listUploadBlockers(recordSet, content) {
  const pendingCount = listContentPhotos(content).filter(({ uploaded }) => !uploaded).length;
  const blockers = pendingCount > 0 ? [{ reason: "photos_not_uploaded", count: pendingCount }] : [];
  const declared = content.inspections.filter(({ declaration }) => declaration);
  const getSignatureId = ({ declaration }) => getMediaId(declaration.signatureUrl);
  await recordSet.load("media", declared.map(getSignatureId));
  for (const inspection of declared) {
    if (!recordSet.get("media", getSignatureId(inspection))?.sha256)
      blockers.push({
        reason: "declaration_not_uploaded",
        ...identifyInspection(recordSet, inspection.id),
      });
  }
  return blockers;
}

/** `content` is current, built from `scope`. */
export async function listSubmitBlockers(recordSet, report, scope, content) {
  const isEmpty = !isDefectReport(report) && scope.inspections.length === 0;
  return [
    ...(isEmpty ? [{ reason: "no_inspections" }] : []),
    ...scope.inspections
      .filter(({ status }) => status !== "completed")
      .map(({ id }) => ({ reason: "inspection_unfinished", ...identifyInspection(recordSet, id) })),
    ...listCertificateBlockers(recordSet, report, scope, scope.inspections),
    ...listPhotoLimitBlockers(content),
    ...(await listUploadBlockers(recordSet, content)),
  ];
}

/** Only one correction of a report is issued, so that the verification page names one successor. */
async function listSupersessionBlockers(recordSet, report) {
  if (!report.supersededReportId) return [];
  await recordSet.loadBy("report", "supersededReportId", [report.supersededReportId]);
  return recordSet
    .listBy("report", "supersededReportId", report.supersededReportId)
    .filter(({ id, issueRequestedAt }) => id !== report.id && issueRequestedAt)
    .map(({ id, sequenceNumber }) => ({
      reason: "already_superseded",
      label: formatReportNumber(sequenceNumber),
      target: { entity: "report", id },
    }));
}

/** Returns what has changed since submission that forbids issue. `content` is the snapshot. */
export async function listIssueBlockers(recordSet, report, scope, content) {
  const frozenById = indexBy(content.inspections);
  const inspections = await recordSet.load("inspection", [...frozenById.keys()]);
  await recordSet.load(
    "site",
    inspections.map(({ siteId }) => siteId),
  );
  return [
    ...inspections
      .filter(({ id, reopenCount }) => reopenCount !== frozenById.get(id).reopenCount)
      .map(({ id }) => ({ reason: "inspection_reopened", ...identifyInspection(recordSet, id) })),
    // An inspection completed since submission is not printed, but its failures are in scope.
    ...listCertificateBlockers(recordSet, report, scope, [
      ...new Set([...inspections, ...scope.inspections]),
    ]),
    ...(await listSupersessionBlockers(recordSet, report)),
  ];
}

export function listWarnings(recordSet, report, { project }, content) {
  const unlicensed = content.inspections
    .filter(
      ({ inspector, declaration }) =>
        inspector.licences.length === 0 && !declaration?.licenceNumber,
    )
    .map(({ inspector }) => inspector);
  const warnings = [...indexBy(unlicensed, ({ userId }) => userId).values()].map(
    ({ userId, name }) => ({
      reason: "licence_missing",
      label: name,
      target: { entity: "user", id: userId },
    }),
  );
  for (const { id, selfCheck, status, declaration } of content.inspections) {
    if (selfCheck && status === "completed" && !declaration)
      warnings.push({ reason: "declaration_missing", ...identifyInspection(recordSet, id) });
  }
  if (!isDefectReport(report) && !project.holdsSelfChecks && project.approvalNumbers.length === 0) {
    warnings.push({
      reason: "approval_number_missing",
      label: project.name,
      target: { entity: "project", id: project.id },
    });
  }
  if (recordSet.context.organisation.logoUrl && !content.branding.logoUrl)
    warnings.push({ reason: "logo_not_uploaded" });
  return warnings;
}

export function assertNoBlockers(report, blockers) {
  if (blockers.length === 0) return;
  const code = blockers.some(({ isCertificateRule }) => isCertificateRule)
    ? "certificate_blocked"
    : "report_blocked";
  const reasons = [...new Set(blockers.map(({ reason }) => reason))].join(", ");
  throw new ApiError(code, `report ${report.id} is blocked: ${reasons}`, { blockers });
}
