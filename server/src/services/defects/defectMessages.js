import { formatCount, formatDefectNumber, SEVERITY_LABELS } from "@stringline/domain/labels";
import { isContractor } from "@stringline/domain/permissions";
import { formatCalendarDate } from "../../dates.js";
import { findMembershipOfUser } from "../team/memberships.js";

const MAX_NAMED_DEFECTS = 3;
const MAX_EMAILED_DEFECTS = 100;

/** "D-0142 Tie-down straps missing" */
export function formatDefectTitle(defect) {
  return `${formatDefectNumber(defect.sequenceNumber)} ${defect.title}`;
}

export function formatDueDate({ dueDate }) {
  return dueDate && formatCalendarDate(dueDate, "EEE d MMM yyyy");
}

/** Names the first few of `defects` in one line. */
export function summariseDefects(defects) {
  const titles = defects.slice(0, MAX_NAMED_DEFECTS).map(formatDefectTitle).join("; ");
  const otherCount = defects.length - MAX_NAMED_DEFECTS;
  return otherCount > 0 ? `${titles} and ${otherCount} more` : titles;
}

export function getDefectsTarget(defects) {
  return defects.length === 1
    ? { entity: "defect", id: defects[0].id }
    : { entity: "defectList", id: defects[0].orgId };
}

/** The member who follows a defect up: its assigner, or else its author. Both must be loaded. */
export function findResponsibleMember(recordSet, { assignedByUserId, createdByUserId }) {
  return [assignedByUserId, createdByUserId]
    .map((userId) => userId && findMembershipOfUser(recordSet, userId))
    .find((membership) => membership && !isContractor(membership));
}

/** Loads the contractor, assigner and author of each of `defects`. */
export async function loadDefectMembers(recordSet, defects) {
  await recordSet.load(
    "membership",
    defects.map(({ contractorMembershipId }) => contractorMembershipId),
  );
  await recordSet.loadBy(
    "membership",
    "userId",
    defects.flatMap(({ assignedByUserId, createdByUserId }) => [assignedByUserId, createdByUserId]),
  );
}

function createDefectBlocks(defect, site, imageUrl, isOnlyDefect) {
  const details = [
    ["Site", `${site.name}, ${site.address}`],
    ["Location", defect.locationDescription],
    ["Severity", `${SEVERITY_LABELS[defect.severity]} · ${defect.priority}`],
    ["Due", defect.dueDate && `${formatDueDate(defect)}, 5 pm`],
    ...(isOnlyDefect
      ? [
          ["Trade", defect.trade],
          ["Code reference", defect.codeRef],
          ["Site access", site.accessNotes],
        ]
      : []),
  ];
  return [
    { heading: formatDefectTitle(defect) },
    imageUrl && { imageUrl },
    defect.description,
    { details: details.filter(([, value]) => value) },
  ].filter(Boolean);
}

/** Returns the email blocks that describe `defects`, whose sites must be loaded. */
export function createDefectListBlocks(recordSet, defects, imageUrlsByDefectId = new Map()) {
  const blocks = defects
    .slice(0, MAX_EMAILED_DEFECTS)
    .flatMap((defect) =>
      createDefectBlocks(
        defect,
        recordSet.get("site", defect.siteId),
        imageUrlsByDefectId.get(defect.id),
        defects.length === 1,
      ),
    );
  const omittedCount = defects.length - MAX_EMAILED_DEFECTS;
  return omittedCount > 0
    ? [...blocks, `The app lists ${formatCount(omittedCount, "more defect")}.`]
    : blocks;
}
