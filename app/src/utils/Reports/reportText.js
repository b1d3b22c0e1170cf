import {
  formatCount,
  formatInteger,
  formatReportNumber,
  REPORT_TYPE_LABELS,
} from "@stringline/domain/labels";
import {
  CONTACT_ROLE_LABELS,
  describeReportIssue,
  isIssuing,
} from "@stringline/domain/reportRules";
import { describeError } from "../Errors/describeError";
import { formatSiteLine } from "../Sites/formatSiteLine";

export const REPORT_TYPE_ICONS = {
  inspection: "clipboard-outline",
  open_defects: "warning-outline",
  resolved_defects: "checkmark-done-outline",
  certificate: "ribbon-outline",
  compliance: "shield-checkmark-outline",
};

export const SIGNER_ROLE_LABELS = {
  inspector: "Inspector",
  author: "Author",
  ...CONTACT_ROLE_LABELS,
};

const RESULT_NOUNS = { pass: "pass", fail: "fail", monitor: "monitor", na: "N/A" };

export const REPORT_ERROR_MESSAGES = {
  offline: "Reports need a connection. Your work is safe on this phone.",
  unsent_work: "Some of your work hasn’t synced yet. Check Sync status, then try again.",
  invalid_transition: "This report has changed since you opened it. Check it and try again.",
};

export function describeReportError(error) {
  const [blocker] = error.details?.blockers ?? [];
  return blocker ? describeReportIssue(blocker) : describeError(error, REPORT_ERROR_MESSAGES);
}

/** "Inspection report R-0057" */
export function formatReportTitle({ type, sequenceNumber }) {
  return `${REPORT_TYPE_LABELS[type]} ${formatReportNumber(sequenceNumber)}`;
}

/** "Frame · Lot 14, 8 Wattle St" */
export function formatReportScope({ filters, site, projectName }) {
  return [...filters, site ? formatSiteLine(site) : projectName].join(" · ");
}

/** "21 pass · 1 fail", leaving out results that nobody gave. */
export function formatResultCounts(counts) {
  return Object.entries(RESULT_NOUNS)
    .filter(([result]) => counts[result] > 0)
    .map(([result, noun]) => `${formatInteger(counts[result])} ${noun}`)
    .join(" · ");
}

export function formatContentCounts({ defectCount, photoCount }) {
  return [
    defectCount > 0 && formatCount(defectCount, "defect"),
    photoCount > 0 && formatCount(photoCount, "photo"),
  ]
    .filter(Boolean)
    .join(" · ");
}

/** Returns the `{ label, tone }` of a stage that the report's state alone does not name, or null. */
export function getStageChip(report) {
  if (report.supersededByReportId) return { label: "Superseded", tone: "grey" };
  if (isIssuing(report)) return { label: "Issuing", tone: "blue" };
  return report.state === "awaiting_approval" && report.approverId
    ? { label: "Ready to issue", tone: "blue" }
    : null;
}
