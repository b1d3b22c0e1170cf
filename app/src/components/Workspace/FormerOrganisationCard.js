import { formatCount } from "@stringline/domain/labels";
import { StyleSheet } from "react-native";
import { useDialogs } from "../../context/DialogContext";
import { useGateways } from "../../context/GatewayContext";
import { useSession, useSessionState } from "../../context/SessionContext";
import { useAction } from "../../hooks/useAction";
import { spacing } from "../../styles/tokens";
import { exportUnsentWork } from "../Sync/exportUnsentWork";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Row from "../ui/Row";
import TextButton from "../ui/TextButton";

/** Says that a membership has ended, and offers the work that can no longer be sent. */
export default function FormerOrganisationCard({ organisation: { id, name, unsentCount } }) {
  const session = useSession();
  const { user } = useSessionState();
  const { sharing } = useGateways();
  const { confirm } = useDialogs();
  const hasUnsentWork = unsentCount > 0;
  const unsentLabel = formatCount(unsentCount, "unsent change");
  const [exportWork, isExporting] = useAction(async () =>
    exportUnsentWork(await session.openWorkspace(user, id), sharing),
  );
  const [dismissCard] = useAction(async () => {
    const question = {
      title: `Delete ${unsentLabel}?`,
      message: "This phone holds the only copy. Export it first if anyone may need it.",
      confirmLabel: "Delete",
      isDestructive: true,
    };
    if (!hasUnsentWork || (await confirm(question))) await session.dismissFormerOrganisation(id);
  });

  return (
    <Card tone={hasUnsentWork ? "amber" : undefined} gap="xs">
      <AppText variant="heading">{`You're no longer a member of ${name}`}</AppText>
      <AppText variant="label" colour="secondaryText">
        {hasUnsentWork
          ? `Its records were cleared from this phone. You still have ${unsentLabel}, which you can export as a ZIP and pass on.`
          : "Its records were cleared from this phone."}
      </AppText>
      <Row justify="space-between" style={styles.actions}>
        {hasUnsentWork && (
          <TextButton
            label="Export unsent work"
            icon="share-outline"
            disabled={isExporting}
            onPress={() => exportWork()}
          />
        )}
        <TextButton
          label={hasUnsentWork ? "Delete" : "Dismiss"}
          colour={hasUnsentWork ? "red" : "blue"}
          onPress={() => dismissCard()}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { marginBottom: -spacing.lg },
});
