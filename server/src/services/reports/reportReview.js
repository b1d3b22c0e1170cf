import { getMediaId } from "@stringline/domain/ownerRef";
import {
  canApproveReports,
  getDeclarationText,
  getIssueGate,
  listMissingSigners,
  needsSignatureFrom,
} from "@stringline/domain/reportRules";
import { ApiError, assertAllowed } from "../../errors.js";
import { loadMedia, referenceOwnMedia } from "../media/mediaReferences.js";
import { assertCanManage, assertState, changeReport } from "./reportAccess.js";
import { assertNoBlockers } from "./reportChecks.js";

const REVIEW_STATES = ["awaiting_signature", "awaiting_approval"];
const MAX_CONTACT_SIGNATURES = 6;

function assertSameSnapshot(report, snapshotSha256) {
  if (snapshotSha256 && snapshotSha256 !== report.snapshotSha256)
    throw new ApiError(
      "invalid_transition",
      `snapshotSha256 ${snapshotSha256} is not the current ${report.snapshotSha256}`,
    );
}

async function referenceSignatureImage(batch, report, imageUrl) {
  await loadMedia(batch, [imageUrl]);
  referenceOwnMedia(batch, imageUrl, { entity: "report", id: report.id });
  if (!batch.get("media", getMediaId(imageUrl)).contentType?.startsWith("image/"))
    throw new ApiError("invalid_input", `imageUrl ${imageUrl} is not an uploaded image`);
}

function getSignerRole(batch, report, contactRole) {
  if (contactRole) {
    assertCanManage(batch, report);
    if (report.signatures.filter(({ userId }) => !userId).length >= MAX_CONTACT_SIGNATURES)
      throw new ApiError(
        "invalid_input",
        `contact signature count exceeds MAX_CONTACT_SIGNATURES ${MAX_CONTACT_SIGNATURES}`,
      );
    return contactRole;
  }
  const signer = report.requiredSigners.find(({ userId }) => userId === batch.userId);
  assertAllowed(Boolean(signer), `sign report ${report.id}`);
  if (!needsSignatureFrom(report, batch.membership))
    throw new ApiError(
      "invalid_transition",
      `user ${batch.userId} has already signed report ${report.id}`,
    );
  return signer.role;
}

/** A repeat with the same image has no second effect. */
export function signReport(context, reportId, { name, imageUrl, contactRole, snapshotSha256 }) {
  return changeReport(context, reportId, async (batch, report) => {
    assertState(report, REVIEW_STATES);
    assertSameSnapshot(report, snapshotSha256);
    const userId = contactRole ? null : batch.userId;
    if (
      report.signatures.some(
        (signature) => signature.imageUrl === imageUrl && signature.userId === userId,
      )
    )
      return;
    const role = getSignerRole(batch, report, contactRole);
    await referenceSignatureImage(batch, report, imageUrl);
    const signature = {
      userId,
      name,
      role,
      imageUrl,
      at: batch.now,
      collectedByUserId: batch.userId,
      declaration: getDeclarationText(report, contactRole),
      snapshotSha256: report.snapshotSha256,
    };
    const signatures = [...report.signatures, signature];
    const isFullySigned = listMissingSigners({ ...report, signatures }).length === 0;
    batch.update("report", reportId, {
      signatures,
      state: isFullySigned ? "awaiting_approval" : "awaiting_signature",
    });
  });
}

export function approveReport(context, reportId, { snapshotSha256 }) {
  return changeReport(context, reportId, (batch, report) => {
    const { name, role } = batch.membership;
    assertAllowed(canApproveReports(batch.membership), "approve reports");
    assertState(report, REVIEW_STATES);
    assertSameSnapshot(report, snapshotSha256);
    if (getIssueGate(report) === "signature_missing")
      assertNoBlockers(report, [{ reason: "signature_missing" }]);
    if (report.approverId) return;
    batch.update("report", reportId, {
      approverId: batch.userId,
      approval: { name, role, at: batch.now, snapshotSha256: report.snapshotSha256 },
    });
  });
}

export function rejectReport(context, reportId, { comment }) {
  return changeReport(context, reportId, (batch, report) => {
    assertAllowed(canApproveReports(batch.membership), "reject reports");
    assertState(report, REVIEW_STATES);
    batch.update("report", reportId, {
      state: "rejected",
      approverId: null,
      approval: null,
      rejection: { name: batch.membership.name, comment, at: batch.now },
    });
  });
}

/** Returns a rejected or submitted report to draft, which voids its signatures and approval. */
export function reviseReport(context, reportId) {
  return changeReport(context, reportId, (batch, report) => {
    assertCanManage(batch, report);
    assertState(report, ["rejected", ...REVIEW_STATES]);
    batch.update("report", reportId, {
      state: "draft",
      submittedAt: null,
      snapshotSha256: null,
      signatures: [],
      approverId: null,
      approval: null,
      issueFailedAt: null,
    });
  });
}
