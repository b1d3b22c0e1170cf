import { useQuery } from "@tanstack/react-query";
import { fetchInvitePreview } from "../../api/team";
import InviteAcceptanceForm, {
  describeLapsedInvite,
} from "../../components/Auth/InviteAcceptanceForm";
import Screen from "../../components/Screen/Screen";
import StackHeader from "../../components/Screen/StackHeader";
import Button from "../../components/ui/Button";
import EmptyState from "../../components/ui/EmptyState";
import ErrorState from "../../components/ui/ErrorState";
import Skeleton from "../../components/ui/Skeleton";
import { useSession, useSessionState } from "../../context/SessionContext";
import { useSignOut } from "../../hooks/useSignOut";

/** Returns the props of the EmptyState that says why the invite cannot be accepted, or null. */
function describeRefusal({ invite, error, user }) {
  if (error?.code === "not_found") {
    return {
      icon: "close-circle-outline",
      title: "This invite no longer works",
      message:
        "It was withdrawn, or replaced by a newer one. Look for a later email, or ask for a new invite.",
    };
  }
  if (invite?.status === "expired")
    return {
      icon: "time-outline",
      title: "This invite has expired",
      message: `Ask ${invite.organisationName} to send it again.`,
    };
  if (invite?.status === "accepted") {
    return {
      icon: "checkmark-circle-outline",
      title: "Already accepted",
      message: `${invite.email} has joined ${invite.organisationName}. Sign in with that email to open it.`,
    };
  }
  if (invite?.isPlanLapsed)
    return {
      icon: "lock-closed-outline",
      title: "You can't join just yet",
      message: describeLapsedInvite(invite),
    };
  if (invite && user && invite.email !== user.email) {
    return {
      icon: "swap-horizontal-outline",
      title: "This invite is for another email",
      message: `It was sent to ${invite.email}, and you are signed in as ${user.email}. Sign out and open the link again, or ask for an invite to this email.`,
      offersSignOut: true,
    };
  }
  return null;
}

export default function AcceptInvite({ navigation, route }) {
  const link = { id: route.params.id, token: route.params.token };
  const session = useSession();
  const { user } = useSessionState();
  const signOut = useSignOut();
  const {
    data: invite,
    error,
    refetch,
  } = useQuery({
    queryKey: ["invitePreview", link],
    queryFn: () => fetchInvitePreview(session.createClient(), link),
    gcTime: 0,
    refetchOnWindowFocus: false,
  });
  const refusal = describeRefusal({ invite, error, user });

  if (invite && !refusal) {
    const signedOutMode = invite.hasAccount ? "signIn" : "signUp";
    return (
      <InviteAcceptanceForm
        key={link.token}
        mode={user ? "signedIn" : signedOutMode}
        link={link}
        invite={invite}
      />
    );
  }
  return (
    <Screen header={<StackHeader title="Your invite" />}>
      {refusal ? (
        <EmptyState {...refusal}>
          {refusal.offersSignOut && <Button label="Sign out" onPress={signOut} />}
          <Button label="Close" variant="secondary" onPress={() => navigation.popToTop()} />
        </EmptyState>
      ) : error ? (
        <ErrorState error={error} onRetry={() => refetch()} />
      ) : (
        <Skeleton />
      )}
    </Screen>
  );
}
