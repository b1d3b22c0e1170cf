import { StyleSheet, View } from "react-native";
import { colours, radii, spacing } from "../../styles/tokens";
import { formatDateTime } from "../../utils/Date/dates";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Column from "../ui/Column";
import IconTile from "../ui/IconTile";

const APPEARANCES_BY_TYPE = {
  defect_assigned: { icon: "warning-outline", tone: "red" },
  defect_review: { icon: "camera-outline", tone: "purple" },
  defect_sent_back: { icon: "arrow-undo-outline", tone: "amber" },
  defect_reopened: { icon: "refresh-outline", tone: "red" },
  defect_closed: { icon: "checkmark", tone: "green" },
  defect_comment: { icon: "chatbubble-outline" },
  defect_deadline: { icon: "alarm-outline", tone: "amber" },
  defect_rescheduled: { icon: "calendar-outline" },
  defect_withdrawn: { icon: "person-remove-outline", tone: "grey" },
  inspection_reminder: { icon: "alarm-outline" },
};
const ICONS_BY_ENTITY = { inspection: "calendar-outline", report: "document-text-outline" };

export default function NotificationCard({ notification, onPress }) {
  const { type, title, body, target, read, createdAt } = notification;
  const appearance = APPEARANCES_BY_TYPE[type] ?? {
    icon: ICONS_BY_ENTITY[target?.entity] ?? "notifications-outline",
  };
  return (
    <Card gap="lg" style={styles.card} onPress={onPress}>
      <IconTile {...appearance} />
      <Column fill style={styles.text}>
        <AppText weight={read ? "regular" : "bold"}>{title}</AppText>
        <AppText variant="label" colour="secondaryText" numberOfLines={4}>
          {body}
        </AppText>
        <AppText variant="caption" colour="secondaryText">
          {formatDateTime(createdAt)}
        </AppText>
      </Column>
      {!read && <View accessible role="img" aria-label="Unread" style={styles.unreadDot} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row" },
  text: { gap: 2 },
  unreadDot: {
    width: 10,
    height: 10,
    marginTop: spacing.sm - 2,
    borderRadius: radii.round,
    backgroundColor: colours.primary,
  },
});
