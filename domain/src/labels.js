/** User-facing text for enum values, shared by screens, emails, exports and PDFs. */

export const ROLE_LABELS = {
  owner: "Owner",
  admin: "Admin",
  manager: "Manager",
  staff: "Staff",
  inspector: "Inspector",
  contractor: "Contractor",
};
export const DISCIPLINE_LABELS = {
  building: "Building",
  structural: "Structural",
  plumbing: "Plumbing",
  electrical: "Electrical",
  fire: "Fire",
  pool: "Pool",
  safety: "Safety",
  property: "Property",
};
export const RISK_LABELS = { low: "Low risk", medium: "Medium risk", high: "High risk" };
export const RESULT_LABELS = { pass: "Pass", fail: "Fail", monitor: "Monitor", na: "N/A" };
export const OUTCOME_LABELS = {
  satisfactory: "Satisfactory",
  not_satisfactory: "Not satisfactory",
};
export const SEVERITY_LABELS = { critical: "Critical", high: "High", medium: "Medium", low: "Low" };

/** Inspection statuses, defect statuses and report states. */
export const STATUS_LABELS = {
  scheduled: "Scheduled",
  in_progress: "In progress",
  completed: "Completed",
  cancelled: "Cancelled",
  open: "Open",
  pending_review: "Pending review",
  closed: "Closed",
  draft: "Draft",
  awaiting_signature: "Awaiting signature",
  awaiting_approval: "Awaiting approval",
  issued: "Issued",
  rejected: "Rejected",
};

export const REPORT_TYPE_LABELS = {
  inspection: "Inspection report",
  open_defects: "Open defects",
  resolved_defects: "Resolved defects",
  certificate: "Certificate",
  compliance: "Compliance report",
};

export function formatDefectNumber(sequenceNumber) {
  return `D-${String(sequenceNumber).padStart(4, "0")}`;
}

export function formatReportNumber(sequenceNumber) {
  return `R-${String(sequenceNumber).padStart(4, "0")}`;
}

/** formatCount(1, "visit") is "1 visit"; formatCount(1200, "visit") is "1,200 visits". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

export function formatInteger(value) {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ",");
}

export function formatDuration(durationMin) {
  const hours = Math.floor(durationMin / 60);
  const minutes = durationMin % 60;
  return [hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`].filter(Boolean).join(" ");
}
