import { useNavigation } from "@react-navigation/native";
import { isContractor } from "@stringline/domain/permissions";
import { useEffect, useEffectEvent } from "react";
import { showError, showErrorMessage } from "../components/ui/toasts";
import { useSession } from "../context/SessionContext";
import { useWorkspace } from "../context/WorkspaceContext";
import { openTarget } from "../utils/Navigation/openTarget";
import { useConfirmDiscardAll } from "./useDiscardGuard";
import { useIsReadOnly, useMembership } from "./useMembership";

/** Switching organisation replaces every page, so the request waits here for the new ones. */
const deferredRequestsBySession = new WeakMap();

async function switchOrganisation(session, request) {
  const { orgId } = request;
  deferredRequestsBySession.set(session, request);
  if (!session.state.workspaces.has(orgId)) await session.refreshMemberships();
  if (session.state.workspaces.has(orgId)) await session.selectOrganisation(orgId);
  else
    showErrorMessage(
      "This belongs to an organisation that you haven't joined. Check that you're signed in with the right email.",
    );
}

/**
 * Returns a function that opens `{ orgId, target, notificationId? }`, switching organisation first if
 * needed, and marks that notification as read.
 */
export function useOpenTarget() {
  const navigation = useNavigation();
  const session = useSession();
  const workspace = useWorkspace();
  const membership = useMembership();
  const isReadOnly = useIsReadOnly();
  const confirmDiscardAll = useConfirmDiscardAll();

  return function openRequest(request) {
    const { orgId, target, notificationId } = request;
    if (orgId !== workspace.orgId) {
      confirmDiscardAll()
        .then((isConfirmed) => isConfirmed && switchOrganisation(session, request))
        .catch(showError);
      return;
    }
    if (notificationId && !isReadOnly)
      workspace.updateRecord("notification", notificationId, { read: true }).catch(showError);
    workspace.engine.syncRecords();
    // A contractor's list of defects is their home page.
    if (target?.entity === "defectList" && isContractor(membership)) navigation.popTo("Home");
    else openTarget(navigation, target);
  };
}

/** Finishes a request that switched to the current organisation. */
export function useDeferredTarget() {
  const session = useSession();
  const { orgId } = useWorkspace();
  const openRequest = useEffectEvent(useOpenTarget());
  useEffect(() => {
    const request = deferredRequestsBySession.get(session);
    deferredRequestsBySession.delete(session);
    if (request?.orgId === orgId) openRequest(request);
  }, [session, orgId]);
}
