import { formatReportNumber } from "@stringline/domain/labels";
import { canApproveReports } from "@stringline/domain/reportRules";
import { notifyMember } from "../notifications/notifyMember.js";

const isSigner = (membership, report) =>
  report.requiredSigners.some(({ userId }) => userId === membership.userId);
const isAuthorOrSigner = (membership, report) =>
  membership.userId === report.createdByUserId || isSigner(membership, report);

/** Returns who is next after a change of a report and what they are told, or null. */
function getNotice(before, after) {
  if (before?.state === after.state) {
    return after.approverId && !before.approverId
      ? {
          type: "report_approved",
          status: "is approved and ready to issue",
          isRecipient: isAuthorOrSigner,
        }
      : null;
  }
  return {
    awaiting_signature: {
      type: "report_signature",
      status: "needs your signature",
      isRecipient: isSigner,
      isEmailed: true,
    },
    awaiting_approval: {
      type: "report_approval",
      status: "needs your approval",
      isRecipient: canApproveReports,
      isEmailed: true,
    },
    rejected: {
      type: "report_rejected",
      status: "was rejected",
      isRecipient: isAuthorOrSigner,
      isEmailed: true,
    },
    issued: { type: "report_issued", status: "has been issued", isRecipient: isAuthorOrSigner },
  }[after.state];
}

function describeReport({ state, summary, rejection }) {
  if (state === "rejected") return `${rejection.name}: ${rejection.comment}`;
  return [...summary.filters, summary.site?.name, summary.projectName].filter(Boolean).join(" · ");
}

export default {
  entity: "report",
  async handleChanges(batch, changes) {
    for (const { before, after: report } of changes) {
      const notice = getNotice(before, report);
      if (!notice) continue;
      for (const membership of await batch.createQuery("membership").getMany()) {
        if (membership.userId === batch.userId || !notice.isRecipient(membership, report)) continue;
        notifyMember(batch, membership, {
          type: notice.type,
          title: `Report ${formatReportNumber(report.sequenceNumber)} ${notice.status}`,
          body: describeReport(report),
          target: { entity: "report", id: report.id },
          email: notice.isEmailed ? {} : undefined,
        });
      }
    }
  },
};
