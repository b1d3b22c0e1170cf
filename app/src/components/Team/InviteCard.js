import { ROLE_LABELS } from "@stringline/domain/labels";
import { StyleSheet } from "react-native";
import { useDialogs } from "../../context/DialogContext";
import { useInviteActions } from "../../hooks/useInvites";
import { useIsReadOnly } from "../../hooks/useMembership";
import { spacing } from "../../styles/tokens";
import { formatDate } from "../../utils/Date/dates";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Column from "../ui/Column";
import IconTile from "../ui/IconTile";
import Row from "../ui/Row";
import TextButton from "../ui/TextButton";

/** A contractor's invite ends with their membership, so it has no Revoke action of its own. */
export default function InviteCard({ invite }) {
  const { confirm } = useDialogs();
  const isReadOnly = useIsReadOnly();
  const { resendInvite, revokeInvite, isBusy } = useInviteActions(invite);
  const isExpired = invite.status === "expired";

  async function handleRevoke() {
    const isConfirmed = await confirm({
      title: "Revoke this invite?",
      message: `The link sent to ${invite.email} will stop working.`,
      confirmLabel: "Revoke invite",
      isDestructive: true,
    });
    if (isConfirmed) revokeInvite();
  }

  return (
    <Card gap="xs">
      <Row gap="lg">
        <IconTile
          icon={isExpired ? "time-outline" : "mail-outline"}
          tone={isExpired ? "red" : "amber"}
          size={44}
        />
        <Column fill>
          <AppText weight="medium" numberOfLines={2}>
            {invite.email}
          </AppText>
          <AppText variant="label" colour={isExpired ? "red" : "secondaryText"}>
            {`${ROLE_LABELS[invite.role]} · ${isExpired ? "Expired" : "Expires"} ${formatDate(invite.expiresAt)}`}
          </AppText>
        </Column>
      </Row>
      <Row justify="space-between" style={styles.actions}>
        {!isReadOnly && (
          <TextButton
            label="Resend"
            icon="paper-plane-outline"
            disabled={isBusy}
            onPress={() => resendInvite()}
          />
        )}
        {!invite.membershipId && (
          <TextButton
            label="Revoke"
            icon="close-circle-outline"
            colour="red"
            disabled={isBusy}
            onPress={handleRevoke}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { marginBottom: -spacing.lg },
});
