import { isContractor } from "@stringline/domain/permissions";
import { isUnfinished } from "@stringline/domain/scheduling";
import { patchMembership } from "../api/team";
import { useWorkspace } from "../context/WorkspaceContext";
import { useRecords } from "./useRecords";

/** Returns `saveMember(changes)`, which needs a connection and caches the result. */
export function useSaveMember(member) {
  const workspace = useWorkspace();
  return (changes) =>
    workspace.requestRecords("membership", (client) => patchMembership(client, member.id, changes));
}

/**
 * Returns `{ entity, records, createPayload(successor) }`: the unfinished inspections of a member or
 * defects of a contractor, and the payload that moves one. A null successor takes a defect over.
 */
export function useOpenWork(member) {
  const entity = isContractor(member) ? "defect" : "inspection";
  const { records } = useRecords(entity);
  if (entity === "defect") {
    return {
      entity,
      records: records.filter(
        (defect) => defect.contractorMembershipId === member.id && defect.status !== "closed",
      ),
      createPayload: (successor) => ({ contractorMembershipId: successor?.id ?? null }),
    };
  }
  return {
    entity,
    records: records.filter(
      (inspection) => inspection.inspectorId === member.userId && isUnfinished(inspection),
    ),
    createPayload: (successor) => ({ inspectorId: successor.userId }),
  };
}
