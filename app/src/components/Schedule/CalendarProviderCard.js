import { CALENDAR_PROVIDER_LABELS } from "@stringline/domain/scheduling";
import { formatDate } from "../../utils/Date/dates";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import Card from "../ui/Card";
import Chip from "../ui/Chip";
import Column from "../ui/Column";
import IconTile from "../ui/IconTile";
import Notice from "../ui/Notice";
import Row from "../ui/Row";

const PROVIDERS = {
  google: { icon: "logo-google", description: "Gmail and Google Workspace" },
  outlook: { icon: "logo-microsoft", description: "Outlook.com and Microsoft 365" },
};

/** `connection` is the user's connection to `provider`, if any. `actions` is the result of useCalendarActions. */
export default function CalendarProviderCard({ provider, connection, actions, disabled }) {
  const label = CALENDAR_PROVIDER_LABELS[provider];
  const { icon, description } = PROVIDERS[provider];
  const isRevoked = connection?.status === "revoked";
  const isConnected = connection?.status === "connected";

  return (
    <Card gap="lg" tone={isConnected ? "green" : undefined}>
      <Row gap="lg">
        <IconTile icon={icon} size={48} tone={isConnected ? "green" : "blue"} />
        <Column fill>
          <Row wrap gap="xs" justify="space-between">
            <AppText variant="heading">{label}</AppText>
            {isConnected && <Chip label="Connected" tone="green" />}
          </Row>
          <AppText variant="label" colour="secondaryText">
            {isConnected ? `Since ${formatDate(connection.connectedAt)}` : description}
          </AppText>
        </Column>
      </Row>
      {isRevoked && (
        <Notice
          tone="amber"
          title="Not synced"
          message="Stringline has lost access to this calendar. Reconnect to catch it up."
        />
      )}
      {!isConnected && (
        <Button
          label={isRevoked ? "Reconnect" : `Connect ${label}`}
          disabled={disabled}
          onPress={() => actions.connect(provider)}
        />
      )}
      {connection && (
        <Button
          label="Disconnect"
          variant="dangerOutline"
          disabled={disabled}
          onPress={() => actions.disconnect(provider)}
        />
      )}
    </Card>
  );
}
