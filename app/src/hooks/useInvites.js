import { listGrantableRoles } from "@stringline/domain/teamRules";
import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useRef } from "react";
import { deleteInvite, fetchInvites, postInvite, postInviteResend } from "../api/team";
import { showToast } from "../components/ui/toasts";
import { useWorkspace } from "../context/WorkspaceContext";
import { useAction } from "./useAction";
import { useMembership } from "./useMembership";

const POLL_INTERVAL_MS = 30_000;

/** Options of useAppForm for a form that sends an invite. */
export const INVITE_FORM_ERRORS = {
  fieldsByErrorCode: { already_member: "email" },
  messagesByCode: {
    already_member: "Someone with this email is already on your team.",
    offline: "Sending an invite needs a connection. What you typed is kept.",
  },
};

function useInviteRefresh() {
  const { orgId } = useWorkspace();
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: [orgId, "invites"] });
}

/** Returns `{ invites, error, refetch }`: the unaccepted invites that the member may manage. */
export function useInvites() {
  const { orgId, client } = useWorkspace();
  const canInvite = listGrantableRoles(useMembership()).length > 0;
  const { data, error, refetch } = useQuery({
    queryKey: [orgId, "invites"],
    queryFn: () => fetchInvites(client),
    enabled: canInvite,
    refetchInterval: POLL_INTERVAL_MS,
  });
  return { invites: (canInvite && data) || [], error, refetch };
}

/** Returns `sendInvite(values)`. For a contractor it resolves with the new membership, cached. */
export function useSendInvite() {
  const workspace = useWorkspace();
  const refreshInvites = useInviteRefresh();
  // A second attempt reuses the id, in case only the response to the first was lost.
  const idsByRecipientRef = useRef(new Map());

  return async function sendInvite(values) {
    const recipientKey = `${values.role} ${values.email}`;
    const id = idsByRecipientRef.current.get(recipientKey) ?? workspace.createId();
    idsByRecipientRef.current.set(recipientKey, id);
    const { membershipId } = await postInvite(workspace.client, { ...values, id });
    const membership = membershipId && (await workspace.fetchRecord("membership", membershipId));
    refreshInvites();
    showToast(`Invite sent to ${values.email}`);
    return membership;
  };
}

export function useInviteActions(invite) {
  const { client } = useWorkspace();
  const refreshInvites = useInviteRefresh();
  const messagesByCode = { already_member: "This invite has already been accepted." };
  const [resendInvite, isResending] = useAction(async () => {
    await postInviteResend(client, invite.id).finally(refreshInvites);
    showToast(`Invite sent again to ${invite.email}`);
  }, messagesByCode);
  const [revokeInvite, isRevoking] = useAction(async () => {
    await deleteInvite(client, invite.id).finally(refreshInvites);
    showToast("Invite revoked");
  }, messagesByCode);
  return { resendInvite, revokeInvite, isBusy: isResending || isRevoking };
}
