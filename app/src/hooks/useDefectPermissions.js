import { canTransitionDefect, isAssignedContractor } from "@stringline/domain/defectRules";
import { isContractor, isManager } from "@stringline/domain/permissions";
import { useIsReadOnly, useMembership } from "./useMembership";
import { useRecord } from "./useRecords";

/** What the member may do with `defect` now. Everything is false in a read-only organisation. */
export function useDefectPermissions(defect) {
  const membership = useMembership();
  const isWritable = !useIsReadOnly();
  const isMember = !isContractor(membership);
  const { record: inspection } = useRecord("inspection", isMember ? defect.inspectionId : null);
  const subject = { ...defect, inspectorId: inspection?.inspectorId };
  const canMove = (fromStatus, toStatus) =>
    isWritable &&
    defect.status === fromStatus &&
    canTransitionDefect(subject, toStatus, membership);
  const isBeingFixed = defect.status === "open" || defect.status === "in_progress";
  const canManage = isWritable && isManager(membership);

  return {
    canStart: canMove("open", "in_progress"),
    canSendForReview: canMove("in_progress", "pending_review"),
    canReview: canMove("pending_review", "closed"),
    canReopen: canMove(defect.status, "open"),
    canAddEvidence:
      isWritable &&
      isBeingFixed &&
      canTransitionDefect({ ...subject, status: "in_progress" }, "pending_review", membership),
    canComment: isWritable,
    canEdit: isWritable && isMember && defect.status !== "closed",
    canAssign: isWritable && isMember && defect.status === "open" && !defect.contractorMembershipId,
    canDispute: isWritable && isBeingFixed && isAssignedContractor(membership, defect),
    canTakeOver: canManage && isBeingFixed && Boolean(defect.contractorMembershipId),
    canDelete: canManage,
  };
}
