import { canEditOrganisation, isContractor } from "@stringline/domain/permissions";
import Screen from "../../components/Screen/Screen";
import ScrollBody from "../../components/Screen/ScrollBody";
import TabHeader from "../../components/Screen/TabHeader";
import ListCard from "../../components/ui/ListCard";
import ListRow from "../../components/ui/ListRow";
import { useSession } from "../../context/SessionContext";
import { useMembership } from "../../hooks/useMembership";

export default function More({ navigation }) {
  const session = useSession();
  const membership = useMembership();
  const isMember = !isContractor(membership);
  return (
    <Screen header={<TabHeader title="More" />}>
      <ScrollBody>
        <ListCard>
          {isMember && (
            <ListRow
              icon="list-outline"
              title="Templates"
              onPress={() => navigation.navigate("Templates")}
            />
          )}
          {isMember && (
            <ListRow
              icon="people-outline"
              title="Team"
              onPress={() => navigation.navigate("Team")}
            />
          )}
          {canEditOrganisation(membership) && (
            <ListRow
              icon="color-palette-outline"
              title="Branding"
              onPress={() => navigation.navigate("Branding")}
            />
          )}
          {isMember && (
            <ListRow
              icon="calendar-outline"
              title="Calendar"
              onPress={() => navigation.navigate("Calendar")}
            />
          )}
          <ListRow
            icon="sync-outline"
            title="Sync status"
            onPress={() => navigation.navigate("SyncStatus")}
          />
          <ListRow icon="log-out-outline" title="Sign out" onPress={() => session.signOut()} />
        </ListCard>
      </ScrollBody>
    </Screen>
  );
}
