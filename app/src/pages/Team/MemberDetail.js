import { formatCount } from "@stringline/domain/labels";
import { canManageMember, canTransferOwnership } from "@stringline/domain/teamRules";
import { postOwnership } from "../../api/team";
import RecordPlaceholder from "../../components/Screen/RecordPlaceholder";
import Screen from "../../components/Screen/Screen";
import ScrollBody from "../../components/Screen/ScrollBody";
import StackHeader from "../../components/Screen/StackHeader";
import InviteCard from "../../components/Team/InviteCard";
import MemberAccess from "../../components/Team/MemberAccess";
import MemberDetails from "../../components/Team/MemberDetails";
import MemberSummary from "../../components/Team/MemberSummary";
import RemoveMemberButton from "../../components/Team/RemoveMemberButton";
import Button from "../../components/ui/Button";
import Chip from "../../components/ui/Chip";
import EmptyState from "../../components/ui/EmptyState";
import Notice from "../../components/ui/Notice";
import SectionHeader from "../../components/ui/SectionHeader";
import { showToast } from "../../components/ui/toasts";
import { useDialogs } from "../../context/DialogContext";
import { useWorkspace } from "../../context/WorkspaceContext";
import { useAction } from "../../hooks/useAction";
import { useInvites } from "../../hooks/useInvites";
import { useOpenWork } from "../../hooks/useMemberActions";
import { useIsReadOnly, useMembership } from "../../hooks/useMembership";
import { useRecord } from "../../hooks/useRecords";

function TransferOwnershipButton({ member }) {
  const { client, engine } = useWorkspace();
  const { confirm } = useDialogs();
  const [transferOwnership, isTransferring] = useAction(async () => {
    await postOwnership(client, member.id);
    await engine.syncRecords();
    showToast(`${member.name} is now the owner`);
  });

  async function handlePress() {
    const isConfirmed = await confirm({
      title: `Make ${member.name} the owner?`,
      message:
        "They take over the plan and the organisation's export, and you become an admin. Only they can change it back.",
      confirmLabel: "Transfer ownership",
      isDestructive: true,
    });
    if (isConfirmed) transferOwnership();
  }

  return (
    <Button
      label="Make owner"
      icon="key-outline"
      variant="secondary"
      isLoading={isTransferring}
      onPress={handlePress}
    />
  );
}

function MemberContent({ member }) {
  const actor = useMembership();
  const isReadOnly = useIsReadOnly();
  const openWork = useOpenWork(member);
  const invite = useInvites().invites.find(({ membershipId }) => membershipId === member.id);
  const canManage = canManageMember(actor, member);
  return (
    <ScrollBody>
      <MemberSummary member={member}>
        {openWork.records.length > 0 && (
          <Chip label={formatCount(openWork.records.length, `open ${openWork.entity}`)} />
        )}
      </MemberSummary>
      {!member.userId && (
        <>
          <SectionHeader title="Not joined yet" />
          {invite && <InviteCard invite={invite} />}
          <Notice message="You can assign defects now. Each one is emailed to them, with a link to join." />
        </>
      )}
      <MemberAccess member={member} />
      <MemberDetails member={member} isEditable={canManage && !isReadOnly} />
      {canTransferOwnership(actor, member) && <TransferOwnershipButton member={member} />}
      {canManage && <RemoveMemberButton member={member} />}
    </ScrollBody>
  );
}

export default function MemberDetail({ route }) {
  const query = useRecord("membership", route.params.membershipId);
  const member = query.record;
  if (!member) return <RecordPlaceholder title="Member" query={query} />;
  return (
    <Screen header={<StackHeader title={member.name} />}>
      {member.removedAt ? (
        <EmptyState
          icon="person-remove-outline"
          title="No longer on the team"
          message="Their name stays on their records."
        />
      ) : (
        <MemberContent member={member} />
      )}
    </Screen>
  );
}
