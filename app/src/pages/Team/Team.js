import { formatCount, ROLE_LABELS } from "@stringline/domain/labels";
import { listGrantableRoles } from "@stringline/domain/teamRules";
import { useState } from "react";
import { StyleSheet } from "react-native";
import Screen from "../../components/Screen/Screen";
import StackHeader from "../../components/Screen/StackHeader";
import InviteCard from "../../components/Team/InviteCard";
import MemberCard from "../../components/Team/MemberCard";
import EmptyState from "../../components/ui/EmptyState";
import Fab from "../../components/ui/Fab";
import Notice from "../../components/ui/Notice";
import RecordList from "../../components/ui/RecordList";
import SearchField from "../../components/ui/SearchField";
import SectionHeader from "../../components/ui/SectionHeader";
import { useInvites } from "../../hooks/useInvites";
import { useIsReadOnly, useMembership, useTeam } from "../../hooks/useMembership";
import { useRecords } from "../../hooks/useRecords";
import { spacing } from "../../styles/tokens";
import { createSectionRows } from "../../utils/Lists/createSectionRows";
import { createSearchMatcher } from "../../utils/Search/matchesSearch";

export default function Team({ navigation }) {
  const membership = useMembership();
  const isReadOnly = useIsReadOnly();
  const { isLoading, error } = useRecords("membership");
  const { members, contractors } = useTeam();
  const { invites, error: invitesError, refetch } = useInvites();
  const [searchText, setSearchText] = useState("");
  const canInvite = listGrantableRoles(membership).length > 0 && !isReadOnly;
  const handleInvite = () => navigation.navigate("InviteForm");

  const matchesSearch = createSearchMatcher(searchText);
  const isMatch = ({ name, email, role, trade, company, disciplines = [] }) =>
    matchesSearch(name, email, ROLE_LABELS[role], trade, company, ...disciplines);
  const memberEmails = new Set([...members, ...contractors].map(({ email }) => email));
  const memberInvites = invites.filter(
    ({ email, membershipId }) => !membershipId && !memberEmails.has(email),
  );
  const rows = [
    ...createSectionRows("Invited", "invite", memberInvites.filter(isMatch)),
    ...createSectionRows("Members", "member", members.filter(isMatch)),
    ...createSectionRows("Contractors", "member", contractors.filter(isMatch)),
  ];
  const isAlone = memberEmails.size === 1 && invites.length === 0;

  function renderRow({ item: { type, title, count, record } }) {
    if (type === "heading") return <SectionHeader title={title} detail={String(count)} />;
    return type === "invite" ? (
      <InviteCard invite={record} />
    ) : (
      <MemberCard member={record} isCurrentUser={record.id === membership.id} />
    );
  }

  function renderNotice() {
    if (invitesError)
      return (
        <Notice
          tone="grey"
          icon="mail-outline"
          message="Invites couldn't be loaded."
          action={{ label: "Try again", onPress: () => refetch() }}
        />
      );
    if (!isAlone || !canInvite) return null;
    return (
      <Notice
        icon="people-outline"
        title="Work together on one project record"
        message="Invite inspectors from any discipline, office staff, and the contractors who fix your defects."
        action={{ label: "Invite someone", onPress: handleInvite }}
      />
    );
  }

  const subtitle = [
    formatCount(members.length, "member"),
    contractors.length > 0 && formatCount(contractors.length, "contractor"),
  ]
    .filter(Boolean)
    .join(" · ");
  return (
    <Screen
      header={
        <StackHeader title="Team" subtitle={isLoading ? null : subtitle}>
          {!isAlone && (
            <SearchField label="Search team" value={searchText} onChangeText={setSearchText} />
          )}
        </StackHeader>
      }
    >
      <RecordList
        data={rows}
        isLoading={isLoading}
        error={error}
        getItemType={({ type }) => type}
        renderItem={renderRow}
        ListFooterComponent={renderNotice()}
        ListFooterComponentStyle={styles.notice}
        emptyState={
          <EmptyState
            icon="search-outline"
            title="No matches"
            message="Try another name, role, trade or discipline."
          />
        }
      />
      {canInvite && <Fab icon="person-add" label="Invite by email" onPress={handleInvite} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: spacing.edge },
});
