import { MAX_GPS_ACCURACY_M } from "@stringline/domain/limits";
import { StyleSheet } from "react-native";
import { MIN_TOUCH_SIZE, spacing } from "../../styles/tokens";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import Row from "../ui/Row";
import TextButton from "../ui/TextButton";

function describeLocation({ gpsLat, gpsAccuracyM }, isLocating) {
  if (typeof gpsLat !== "number") {
    return isLocating
      ? { icon: "locate-outline", text: "Finding your location…" }
      : {
          icon: "warning",
          tone: "amber",
          text: "No location recorded",
          actionLabel: "Add location",
        };
  }
  if (typeof gpsAccuracyM !== "number")
    return { icon: "location", text: "Location entered by hand", actionLabel: "Change" };
  const accuracy = `${Math.ceil(gpsAccuracyM)} m`;
  return gpsAccuracyM > MAX_GPS_ACCURACY_M
    ? {
        icon: "warning",
        tone: "amber",
        text: `Location is only accurate to ${accuracy}`,
        actionLabel: "Improve",
      }
    : { icon: "location", text: `Location recorded, within ${accuracy}` };
}

/** Keeps one height in every state, so that a late fix does not move the checklist. */
export default function LocationStatus({ inspection, isLocating, onEdit }) {
  const {
    icon,
    tone = "secondaryText",
    text,
    actionLabel,
  } = describeLocation(inspection, isLocating);
  return (
    <Row gap="xs" style={styles.row}>
      <Icon name={icon} size={16} colour={tone} />
      <AppText variant="label" colour={tone} aria-live="polite" style={styles.text}>
        {text}
      </AppText>
      {actionLabel && onEdit && <TextButton label={actionLabel} onPress={onEdit} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, marginVertical: -spacing.md, paddingHorizontal: 2 },
  text: { flex: 1 },
});
