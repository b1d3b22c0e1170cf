import { formatCount } from "@stringline/domain/labels";
import { isOwner } from "@stringline/domain/teamRules";
import { deleteMembership } from "../../api/team";
import Screen from "../../components/Screen/Screen";
import ScrollBody from "../../components/Screen/ScrollBody";
import StackHeader from "../../components/Screen/StackHeader";
import MemberAccess from "../../components/Team/MemberAccess";
import MemberDetails from "../../components/Team/MemberDetails";
import MemberSummary from "../../components/Team/MemberSummary";
import Button from "../../components/ui/Button";
import Notice from "../../components/ui/Notice";
import { useDialogs } from "../../context/DialogContext";
import { useSession } from "../../context/SessionContext";
import { useWorkspace } from "../../context/WorkspaceContext";
import { useAction } from "../../hooks/useAction";
import { useIsReadOnly, useMembership, useOrganisation } from "../../hooks/useMembership";

export default function Profile() {
  const session = useSession();
  const workspace = useWorkspace();
  const membership = useMembership();
  const organisation = useOrganisation();
  const isReadOnly = useIsReadOnly();
  const { confirm } = useDialogs();
  const [leaveOrganisation, isLeaving] = useAction(async () => {
    await deleteMembership(workspace.client, membership.id);
    await session.closeOrganisation(workspace.orgId);
  });

  async function handleLeave() {
    const unsentCount = workspace.countUnsentWork();
    const warning =
      unsentCount > 0
        ? ` ${formatCount(unsentCount, "unsent change")} will never reach them, though you can export a copy.`
        : "";
    const isConfirmed = await confirm({
      title: `Leave ${organisation.name}?`,
      message: `You'll need a new invite to come back. Your name stays on your records.${warning}`,
      confirmLabel: "Leave",
      isDestructive: true,
    });
    if (isConfirmed) leaveOrganisation();
  }

  return (
    <Screen header={<StackHeader title="Profile" subtitle={organisation.name} />}>
      <ScrollBody>
        <MemberSummary member={membership} />
        <MemberDetails member={membership} isEditable={!isReadOnly} />
        {isOwner(membership) ? (
          <Notice
            tone="grey"
            icon="key-outline"
            message="As the owner you hold every permission. To leave, first open a teammate under Team and make them the owner."
          />
        ) : (
          <>
            <MemberAccess member={membership} />
            <Button
              label="Leave organisation"
              icon="exit-outline"
              variant="dangerOutline"
              isLoading={isLeaving}
              onPress={handleLeave}
            />
          </>
        )}
      </ScrollBody>
    </Screen>
  );
}
