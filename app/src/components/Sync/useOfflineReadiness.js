import { isContractor } from "@stringline/domain/permissions";
import { useQuery } from "@tanstack/react-query";
import { useWorkspace } from "../../context/WorkspaceContext";
import { useMembership } from "../../hooks/useMembership";
import { prepareOfflineUse } from "./prepareOfflineUse";

/** Returns the query whose data is the result of the latest prepareOfflineUse. */
export function useOfflineReadiness({ enabled }) {
  const workspace = useWorkspace();
  const membership = useMembership();
  return useQuery({
    queryKey: [workspace.orgId, "offlineReadiness"],
    queryFn: () => prepareOfflineUse(workspace, { isContractor: isContractor(membership) }),
    enabled,
  });
}
