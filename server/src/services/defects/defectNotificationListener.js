import { groupBy } from "@stringline/domain/collections";
import { isRejection } from "@stringline/domain/defectRules";
import { formatCount, formatDefectNumber } from "@stringline/domain/labels";
import { notifyMember } from "../notifications/notifyMember.js";
import { enqueueAssignmentEmail } from "./assignmentEmails.js";
import {
  createDefectListBlocks,
  findResponsibleMember,
  formatDefectTitle,
  formatDueDate,
  getDefectsTarget,
  loadDefectMembers,
  summariseDefects,
} from "./defectMessages.js";

const MAX_QUOTED_LENGTH = 200;

/** `emailsContractor` also sends the notice by email when its recipient is the contractor. */
const HISTORY_EVENTS = {
  defect_review: { action: "is ready for review" },
  defect_sent_back: { action: "was sent back", emailsContractor: true },
  defect_reopened: { action: "was reopened", emailsContractor: true },
  defect_closed: { action: "was closed" },
  defect_comment: { action: "has a new comment" },
};

function getEventType({ type, from, to }) {
  if (type === "comment") return "defect_comment";
  if (type !== "transition") return undefined;
  if (isRejection(from, to)) return "defect_sent_back";
  return { pending_review: "defect_review", open: "defect_reopened", closed: "defect_closed" }[to];
}

function quoteComment({ byName, comment }, maxLength = Infinity) {
  const characters = [...comment];
  return `${byName}: “${characters.slice(0, maxLength).join("")}${characters.length > maxLength ? "…" : ""}”`;
}

function notifyHistoryEvent(batch, defect, entry) {
  const type = getEventType(entry);
  const { action, emailsContractor } = HISTORY_EVENTS[type];
  const contractor = batch.get("membership", defect.contractorMembershipId);
  const responsibleMember = findResponsibleMember(batch, defect);
  const recipients = {
    defect_review: [responsibleMember],
    defect_comment: [contractor, responsibleMember],
  }[type] ?? [contractor ?? responsibleMember];
  for (const recipient of recipients) {
    if (!recipient || recipient.userId === entry.byUserId) continue;
    notifyMember(batch, recipient, {
      type,
      title: `${formatDefectNumber(defect.sequenceNumber)} ${action}`,
      body: entry.comment
        ? `${defect.title}\n${quoteComment(entry, MAX_QUOTED_LENGTH)}`
        : `${defect.title} · ${entry.byName}`,
      target: getDefectsTarget([defect]),
      email: emailsContractor &&
        recipient === contractor && {
          blocks: [
            entry.comment
              ? quoteComment(entry)
              : `${entry.byName} needs more work done on this defect.`,
            ...createDefectListBlocks(batch, [defect]),
          ],
        },
    });
  }
}

/** Sends each contractor one notice for all of their `changes`. */
function notifyContractors(batch, changes, getContractorId, createNotice) {
  for (const [membershipId, ownChanges] of groupBy(changes, getContractorId)) {
    if (!membershipId) continue;
    const defects = ownChanges.map(({ after }) => after);
    notifyMember(batch, batch.get("membership", membershipId), {
      body: summariseDefects(defects),
      target: getDefectsTarget(defects),
      ...createNotice(defects),
    });
  }
}

const getContractorId = ({ after }) => after.contractorMembershipId;
const getFormerContractorId = ({ before }) => before?.contractorMembershipId;
const isUnfinished = ({ after }) => after.status !== "closed";
const isReassigned = (change) =>
  getContractorId(change) !== (getFormerContractorId(change) ?? null);

function classifyChanges(changes) {
  const liveChanges = changes.filter(({ after }) => !after.deleted);
  return {
    assigned: liveChanges.filter(
      (change) => isUnfinished(change) && isReassigned(change) && getContractorId(change),
    ),
    withdrawn: changes.filter(
      (change) =>
        isUnfinished(change) &&
        getFormerContractorId(change) &&
        !change.before.deleted &&
        (isReassigned(change) || change.after.deleted),
    ),
    rescheduled: liveChanges.filter(
      (change) =>
        isUnfinished(change) &&
        getContractorId(change) &&
        !isReassigned(change) &&
        change.after.dueDate &&
        change.after.dueDate !== change.before.dueDate,
    ),
    events: liveChanges.flatMap(({ before, after }) =>
      after.history
        .slice(before?.history.length ?? 0)
        .filter(getEventType)
        .map((entry) => ({ after, entry })),
    ),
  };
}

export default {
  entity: "defect",
  async handleChanges(batch, changes) {
    const { assigned, withdrawn, rescheduled, events } = classifyChanges(changes);
    await batch.load("membership", [
      ...[...assigned, ...rescheduled].map(getContractorId),
      ...withdrawn.map(getFormerContractorId),
    ]);
    await loadDefectMembers(
      batch,
      events.map(({ after }) => after),
    );
    await batch.load(
      "site",
      events
        .filter(({ entry }) => HISTORY_EVENTS[getEventType(entry)].emailsContractor)
        .map(({ after }) => after.siteId),
    );

    notifyContractors(batch, assigned, getContractorId, (defects) => ({
      type: "defect_assigned",
      title:
        defects.length === 1
          ? "New defect for you"
          : `${formatCount(defects.length, "new defect")} for you`,
    }));
    for (const membershipId of new Set(assigned.map(getContractorId)))
      enqueueAssignmentEmail(batch, membershipId);
    // The text is what the former contractor last saw, not what the defect says now.
    notifyContractors(
      batch,
      withdrawn.map(({ before }) => ({ after: before })),
      getContractorId,
      (defects) => ({
        type: "defect_withdrawn",
        title: `${defects.length === 1 ? "A defect is" : `${formatCount(defects.length, "defect")} are`} no longer yours`,
        target: null,
      }),
    );
    notifyContractors(batch, rescheduled, getContractorId, (defects) => ({
      type: "defect_rescheduled",
      ...(defects.length === 1
        ? { title: `Now due ${formatDueDate(defects[0])}`, body: formatDefectTitle(defects[0]) }
        : { title: `${formatCount(defects.length, "defect")} have a new due date` }),
    }));
    for (const { after, entry } of events) notifyHistoryEvent(batch, after, entry);
  },
};
