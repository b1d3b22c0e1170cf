import { useNavigation } from "@react-navigation/native";
import { formatCount, formatInteger } from "@stringline/domain/labels";
import { canEditOrganisation, isContractor } from "@stringline/domain/permissions";
import { isOwner } from "@stringline/domain/teamRules";
import Screen from "../../components/Screen/Screen";
import ScrollBody from "../../components/Screen/ScrollBody";
import StackHeader from "../../components/Screen/StackHeader";
import TabHeader from "../../components/Screen/TabHeader";
import MemberSummary from "../../components/Team/MemberSummary";
import Chip from "../../components/ui/Chip";
import ListCard from "../../components/ui/ListCard";
import ListRow from "../../components/ui/ListRow";
import Notice from "../../components/ui/Notice";
import SectionHeader from "../../components/ui/SectionHeader";
import ExportRow from "../../components/Workspace/ExportRow";
import { useSessionState } from "../../context/SessionContext";
import { useMembership, useOrganisation, useTeam } from "../../hooks/useMembership";
import { usePlanSummary } from "../../hooks/usePlanSummary";
import { useSignOut } from "../../hooks/useSignOut";
import { useUnsentCount } from "../../hooks/useSyncStatus";

function LinkRow({ routeName, ...props }) {
  const navigation = useNavigation();
  return (
    <ListRow
      aria-label={props.title}
      accessibilityHint={props.subtitle}
      onPress={() => navigation.navigate(routeName)}
      {...props}
    />
  );
}

function OrganisationSection() {
  const membership = useMembership();
  const { id: orgId, name } = useOrganisation();
  const { members } = useTeam();
  const plan = usePlanSummary();
  return (
    <>
      <SectionHeader title={name} />
      <ListCard>
        <LinkRow
          routeName="Templates"
          icon="list-outline"
          title="Templates"
          subtitle="Ready-made checklists and your own"
        />
        <LinkRow
          routeName="Team"
          icon="people-outline"
          title="Team"
          subtitle={formatCount(Math.max(members.length, 1), "member")}
        />
        {canEditOrganisation(membership) && (
          <LinkRow
            routeName="Branding"
            icon="color-palette-outline"
            title="Branding"
            subtitle="Logo, colour and footer on reports"
          />
        )}
        <LinkRow
          routeName="Plan"
          icon="card-outline"
          title="Plan"
          subtitle={plan.title}
          trailing={<Chip label={plan.status} tone={plan.tone} />}
        />
        {isOwner(membership) && (
          <ExportRow
            title="Export organisation"
            subtitle="Every record and file as a ZIP"
            source={{ route: "/organisation/export", orgId, fileName: `${name}.zip` }}
          />
        )}
      </ListCard>
    </>
  );
}

/** A tab for members, and a stack page for contractors, who have no tabs. */
export default function More({ navigation }) {
  const membership = useMembership();
  const { memberships, formerOrganisations } = useSessionState();
  const unsentCount = useUnsentCount();
  const signOut = useSignOut();
  const isMember = !isContractor(membership);
  const formerWithUnsentWork = formerOrganisations.find(
    (organisation) => organisation.unsentCount > 0,
  );

  return (
    <Screen header={isMember ? <TabHeader title="More" /> : <StackHeader title="More" />}>
      <ScrollBody>
        <MemberSummary
          member={membership}
          aria-label="Profile"
          accessibilityHint={membership.name}
          onPress={() => navigation.navigate("Profile")}
        />
        {formerWithUnsentWork && (
          <Notice
            tone="amber"
            message={`This phone holds unsent work for ${formerWithUnsentWork.name}, where you are no longer a member.`}
            action={{ label: "Review it", onPress: () => navigation.navigate("OrgPicker") }}
          />
        )}
        {isMember && <OrganisationSection />}
        <SectionHeader title="You" />
        <ListCard>
          {isMember && (
            <LinkRow
              routeName="Calendar"
              icon="calendar-outline"
              title="Calendar"
              subtitle="Visits in Google Calendar or Outlook"
            />
          )}
          <LinkRow
            routeName="SyncStatus"
            icon="sync-outline"
            title="Sync status"
            subtitle={
              unsentCount > 0 ? `${formatInteger(unsentCount)} to send` : "Nothing waiting to send"
            }
          />
          <LinkRow
            routeName="OrgPicker"
            icon="business-outline"
            title="Organisations"
            subtitle={
              memberships.length > 1
                ? `Switch between your ${memberships.length}`
                : "Join or create another"
            }
          />
          <LinkRow
            routeName="Account"
            icon="lock-closed-outline"
            title="Account and privacy"
            subtitle="Password, your data, delete account"
          />
        </ListCard>
        <ListCard>
          <ListRow
            icon="log-out-outline"
            tone="red"
            title="Sign out"
            titleColour="red"
            trailing={null}
            onPress={signOut}
          />
        </ListCard>
      </ScrollBody>
    </Screen>
  );
}
