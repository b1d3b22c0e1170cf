import Screen from "../../components/Screen/Screen";
import ScrollBody from "../../components/Screen/ScrollBody";
import StackHeader from "../../components/Screen/StackHeader";
import ListCard from "../../components/ui/ListCard";
import ListRow from "../../components/ui/ListRow";
import SectionHeader from "../../components/ui/SectionHeader";
import ExportRow from "../../components/Workspace/ExportRow";
import { useSessionState } from "../../context/SessionContext";

const PERSONAL_EXPORT = { route: "/me/export", fileName: "Stringline personal data.zip" };

/** Needs no organisation, so that someone who has left every one can still use it. */
export default function Account({ navigation }) {
  const { user } = useSessionState();
  return (
    <Screen header={<StackHeader title="Account and privacy" />}>
      <ScrollBody>
        <SectionHeader title="Sign-in" />
        <ListCard>
          <ListRow
            icon="mail-outline"
            title={user.email}
            subtitle="One login for all your organisations"
          />
          <ListRow
            icon="lock-closed-outline"
            title="Change password"
            onPress={() => navigation.navigate("ChangePassword")}
          />
        </ListCard>
        <SectionHeader title="Your data" />
        <ListCard>
          <ExportRow
            title="Export my data"
            subtitle="Your details and work as a ZIP"
            source={PERSONAL_EXPORT}
          />
          <ListRow
            icon="trash-outline"
            tone="red"
            title="Delete account"
            titleColour="red"
            onPress={() => navigation.navigate("DeleteAccount")}
          />
        </ListCard>
      </ScrollBody>
    </Screen>
  );
}
