import { TRIAL_DAYS } from "@stringline/domain/limits";
import Screen from "../../components/Screen/Screen";
import ScrollBody from "../../components/Screen/ScrollBody";
import StackHeader from "../../components/Screen/StackHeader";
import AppText from "../../components/ui/AppText";
import Column from "../../components/ui/Column";
import HouseIllustration from "../../components/ui/HouseIllustration";
import ListCard from "../../components/ui/ListCard";
import ListRow from "../../components/ui/ListRow";
import FormerOrganisationCard from "../../components/Workspace/FormerOrganisationCard";
import OrganisationRow from "../../components/Workspace/OrganisationRow";
import { useSession, useSessionState } from "../../context/SessionContext";
import { useAction } from "../../hooks/useAction";
import { useMembershipRefresh } from "../../hooks/useMembershipRefresh";
import { useSignOut } from "../../hooks/useSignOut";

function NoOrganisation() {
  return (
    <Column align="center" gap="xs">
      <HouseIllustration width={150} />
      <AppText role="heading" variant="title" align="center">
        No organisation yet
      </AppText>
      <AppText colour="secondaryText" align="center">
        Start your own, or join one with the link in an invite email.
      </AppText>
    </Column>
  );
}

/** The root page while no organisation is open, and the switcher while one is. */
export default function OrgPicker({ navigation }) {
  const session = useSession();
  const { user, memberships, workspaces, currentOrgId, formerOrganisations } = useSessionState();
  const signOut = useSignOut();
  const [selectOrganisation] = useAction((orgId) =>
    orgId === currentOrgId ? navigation.goBack() : session.selectOrganisation(orgId),
  );
  useMembershipRefresh();

  return (
    <Screen header={<StackHeader title="Your organisations" subtitle={user.email} />}>
      <ScrollBody gap="edge">
        {formerOrganisations.map((organisation) => (
          <FormerOrganisationCard key={organisation.id} organisation={organisation} />
        ))}
        {memberships.length + formerOrganisations.length === 0 && <NoOrganisation />}
        <ListCard>
          {memberships.map((membership) => (
            <OrganisationRow
              key={membership.id}
              membership={membership}
              workspace={workspaces.get(membership.orgId)}
              isCurrent={membership.orgId === currentOrgId}
              onPress={() => selectOrganisation(membership.orgId)}
            />
          ))}
        </ListCard>
        <ListCard>
          <ListRow
            icon="add"
            title="Create an organisation"
            subtitle={`Free for ${TRIAL_DAYS} days`}
            onPress={() => navigation.navigate("OrganisationForm")}
          />
          <ListRow
            icon="mail-open-outline"
            title="I have an invite"
            subtitle="Paste the link from the email"
            onPress={() => navigation.navigate("InviteLink")}
          />
        </ListCard>
        {!currentOrgId && (
          <ListCard>
            <ListRow
              icon="lock-closed-outline"
              tone="grey"
              title="Account and privacy"
              onPress={() => navigation.navigate("Account")}
            />
            <ListRow
              icon="log-out-outline"
              tone="grey"
              title="Sign out"
              trailing={null}
              onPress={signOut}
            />
          </ListCard>
        )}
      </ScrollBody>
    </Screen>
  );
}
