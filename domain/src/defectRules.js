import { hasRoleAtLeast, isContractor, isManager } from "./permissions.js";

export function isAssignedContractor(membership, defect) {
  return defect.contractorMembershipId === membership.id;
}

function isAuthorOfOwnWork(membership, defect) {
  return (
    !defect.contractorMembershipId &&
    !isContractor(membership) &&
    defect.createdByUserId === membership.userId
  );
}

function canReview(membership, defect) {
  if (isContractor(membership)) return false;
  return (
    membership.role === "inspector" ||
    isManager(membership) ||
    defect.inspectorId === membership.userId
  );
}

const TRANSITION_ACTORS = {
  "open>in_progress": (membership, defect) =>
    isAssignedContractor(membership, defect) ||
    hasRoleAtLeast(membership, "staff") ||
    isAuthorOfOwnWork(membership, defect),
  "in_progress>pending_review": (membership, defect) =>
    isAssignedContractor(membership, defect) ||
    isAuthorOfOwnWork(membership, defect) ||
    (!defect.contractorMembershipId && isManager(membership)),
  "pending_review>closed": canReview,
  "pending_review>in_progress": canReview,
  "in_progress>open": isManager,
  "pending_review>open": isManager,
  "closed>open": isManager,
};

/** History entries that changed the status, oldest first, without the entry of creation. */
export function listTransitions(defect) {
  return defect.history.filter((entry) => entry.type === "transition");
}

/** Returns the transition that closed `defect`, or undefined if it is not closed. */
export function findClosure(defect) {
  return defect.status === "closed" ? listTransitions(defect).at(-1) : undefined;
}

/**
 * Evidence photos added since the latest rejection or reopen. Each such history entry records the
 * evidence that existed then, so the comparison needs no device clock.
 */
export function listNewEvidencePhotoIds(defect) {
  const staleIds = new Set(defect.history.flatMap((entry) => entry.staleEvidencePhotoIds ?? []));
  return defect.evidencePhotoIds.filter((photoId) => !staleIds.has(photoId));
}

export function canTransitionDefect(defect, toStatus, membership) {
  return TRANSITION_ACTORS[`${defect.status}>${toStatus}`]?.(membership, defect) ?? false;
}

/**
 * Returns the error code that refuses the transition, or null. `defect` carries `evidencePhotoIds`
 * and `inspectorId`, the assignee of its inspection.
 */
export function validateDefectTransition(defect, toStatus, membership, comment) {
  if (!TRANSITION_ACTORS[`${defect.status}>${toStatus}`]) return "invalid_transition";
  if (!canTransitionDefect(defect, toStatus, membership)) return "forbidden";
  if (toStatus === "pending_review" && listNewEvidencePhotoIds(defect).length === 0)
    return "evidence_required";
  if (isRejection(defect.status, toStatus) && !comment?.trim()) return "comment_required";
  return null;
}

export function isRejection(fromStatus, toStatus) {
  return fromStatus === "pending_review" && toStatus === "in_progress";
}

/** `event` is `{ id, byUserId, byName, at }`. */
export function appendTransition(defect, toStatus, comment, event) {
  const entry = {
    ...event,
    type: "transition",
    from: defect.status,
    to: toStatus,
    comment: comment ?? null,
  };
  if (toStatus === "open" || isRejection(defect.status, toStatus))
    entry.staleEvidencePhotoIds = defect.evidencePhotoIds;
  return { status: toStatus, history: [...defect.history, entry] };
}

export function appendComment(defect, comment, event) {
  return {
    history: [
      ...defect.history,
      { ...event, type: "comment", from: defect.status, to: defect.status, comment },
    ],
  };
}

export function createInitialHistory(event) {
  return [{ ...event, type: "created", from: null, to: "open", comment: null }];
}

export function getContractorName(membership) {
  return membership.company || membership.name;
}

/** The history entry of giving `defect` to the membership `contractor`, or of taking it over. */
export function createAssignmentEntry(defect, contractor, event) {
  return {
    ...event,
    id: `${event.id}:assignment`,
    type: "assignment",
    from: defect.status,
    to: defect.status,
    comment: null,
    contractorMembershipId: contractor?.id ?? null,
    contractorName: contractor ? getContractorName(contractor) : null,
  };
}

/** Returns the rejection or reopen that the defect's current work answers, if there is one. */
export function findReworkRequest(defect) {
  if (defect.status !== "open" && defect.status !== "in_progress") return undefined;
  return listTransitions(defect).findLast(({ from, to }) => to === "open" || isRejection(from, to));
}
