import { formatCount } from "@stringline/domain/labels";
import { StyleSheet } from "react-native";
import { MIN_TOUCH_SIZE, radii, spacing, tones } from "../../styles/tokens";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import Touchable from "../ui/Touchable";

export default function OverdueToggle({ visitCount, isExpanded, onPress }) {
  const label = formatCount(visitCount, "overdue visit");
  return (
    <Touchable
      aria-label={label}
      aria-expanded={isExpanded}
      style={styles.toggle}
      onPress={onPress}
    >
      <Icon name="alert-circle" size={18} colour="red" />
      <AppText variant="label" weight="bold" colour="red" style={styles.label}>
        {label}
      </AppText>
      <AppText variant="label" weight="medium" colour="red">
        {isExpanded ? "Hide" : "Show"}
      </AppText>
      <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={14} colour="red" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: spacing.card,
    borderRadius: radii.card,
    backgroundColor: tones.red.tint,
  },
  label: { flex: 1 },
});
