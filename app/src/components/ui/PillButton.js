import { StyleSheet, View } from "react-native";
import { colours, MIN_TOUCH_SIZE, radii, spacing, tones } from "../../styles/tokens";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

/** A round filter or choice, drawn smaller than its touch target. */
export default function PillButton({
  label,
  icon,
  iconColour,
  trailingIcon,
  isSelected = false,
  ...props
}) {
  const colour = isSelected ? "blue" : "text";
  return (
    <Touchable aria-label={label} aria-selected={isSelected} style={styles.target} {...props}>
      <View style={[styles.pill, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} colour={iconColour ?? colour} />}
        {label ? (
          <AppText
            variant="label"
            weight="medium"
            colour={colour}
            numberOfLines={1}
            style={styles.label}
          >
            {label}
          </AppText>
        ) : null}
        {trailingIcon && <Icon name={trailingIcon} size={14} colour={colour} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: 260,
    justifyContent: "center",
  },
  pill: {
    minHeight: 34,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colours.buttonBorder,
    borderRadius: radii.round,
    backgroundColor: colours.surface,
  },
  selected: { borderColor: colours.primary, backgroundColor: tones.blue.tint },
  label: { flexShrink: 1 },
});
