import { formatCount } from "./labels.js";
import { hasPermission, isAssignedInspector, isContractor, isManager } from "./permissions.js";

export const STATUTORY_DISCLAIMER =
  "This is a record of the inspection described. It is not a statutory certificate and does not replace any certificate or form required by law.";

/** People outside the organisation who may sign on a member's phone. */
export const CONTACT_ROLE_LABELS = { client: "Client", site_contact: "Site contact" };

export function isDefectReport({ type }) {
  return type === "open_defects" || type === "resolved_defects";
}

/** True from submission until the report is issued, rejected or returned to draft. */
export function isInReview(report) {
  return report.state === "awaiting_signature" || report.state === "awaiting_approval";
}

export function isIssuing(report) {
  return report.state === "awaiting_approval" && Boolean(report.issueRequestedAt);
}

/** Without viewReports, a member reports only on `inspection`, and only if it is their own. */
export function canCreateReport(membership, inspection) {
  if (hasPermission(membership, "viewReports")) return true;
  return (
    !isContractor(membership) && Boolean(inspection) && isAssignedInspector(membership, inspection)
  );
}

export function canApproveReports(membership) {
  return isManager(membership) && hasPermission(membership, "viewReports");
}

/** Covers editing, submitting, revising, deleting and issuing. */
export function canManageReport(membership, report) {
  return (
    hasPermission(membership, "viewReports") ||
    report.createdByUserId === membership.userId ||
    report.requiredSigners.some(({ userId }) => userId === membership.userId)
  );
}

export function listMissingSigners(report) {
  return report.requiredSigners.filter(
    (signer) => !report.signatures.some(({ userId }) => userId === signer.userId),
  );
}

export function needsSignatureFrom(report, membership) {
  return (
    report.state === "awaiting_signature" &&
    listMissingSigners(report).some(({ userId }) => userId === membership.userId)
  );
}

export function needsApprovalFrom(report, membership) {
  return (
    report.state === "awaiting_approval" && !report.approverId && canApproveReports(membership)
  );
}

/** Returns the gate that keeps an unissued report from being issued, or null. */
export function getIssueGate(report) {
  if (!isInReview(report)) return "not_submitted";
  if (listMissingSigners(report).length > 0) return "signature_missing";
  return report.approverId ? null : "approval_missing";
}

/** The statement that a signature attests. It is stored with the signature. */
export function getDeclarationText(report, contactRole) {
  if (contactRole)
    return "I acknowledge that I have been shown this report. I agree to sign it electronically.";
  const subject = isDefectReport(report)
    ? "the defects it lists"
    : "the inspection work I carried out";
  return `I confirm that this report is a true and accurate record of ${subject}. I agree to sign it electronically.`;
}

const ISSUE_DESCRIPTIONS = {
  not_submitted: () => "Send this report for signing first.",
  signature_missing: () => "Everyone listed must sign this report first.",
  approval_missing: () => "A manager must approve this report first.",
  no_inspections: () => "No inspection has been carried out here yet.",
  inspection_unfinished: ({ label }) => `${label} is not completed.`,
  inspection_reopened: ({ label }) => `${label} was reopened after this report was locked.`,
  photos_not_uploaded: ({ count }) =>
    `${formatCount(count, "photo has", "photos have")} not uploaded yet.`,
  declaration_not_uploaded: ({ label }) => `The signature on ${label} has not uploaded yet.`,
  too_many_photos: ({ count, limit }) =>
    `It has ${formatCount(count, "photo")}. A report can have up to ${formatCount(limit, "photo")}, so choose a smaller scope.`,
  failure_unresolved: ({ label, count }) =>
    `${label} has ${formatCount(count, "failed item that is", "failed items that are")} not resolved.`,
  defect_not_closed: ({ label }) => `${label} is not closed.`,
  all_not_applicable: ({ label }) => `Every item in ${label} is N/A.`,
  not_satisfactory: ({ label }) =>
    `${label} was not satisfactory and has no satisfactory re-inspection.`,
  already_superseded: ({ label }) =>
    `The report it corrects has already been replaced by ${label}.`,
  declaration_missing: ({ label }) => `${label} is a self-check without a signed declaration.`,
  licence_missing: ({ label }) => `${label} has no licence number on their profile.`,
  approval_number_missing: ({ label }) => `${label} has no approval number.`,
  logo_not_uploaded: () => "Your logo has not uploaded yet, so the report will go without it.",
};

/** Returns the user-facing sentence for a blocker or a warning, `{ reason, label?, count? }`. */
export function describeReportIssue(issue) {
  return ISSUE_DESCRIPTIONS[issue.reason](issue);
}
