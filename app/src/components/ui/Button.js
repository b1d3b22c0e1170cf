import { ActivityIndicator, StyleSheet } from "react-native";
import {
  colours,
  MAX_FITTED_FONT_SCALE,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
} from "../../styles/tokens";
import AppText, { resolveColour } from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

const LABEL_COLOURS = { secondary: "text", dangerOutline: "red", disabled: "secondaryText" };

/** `variant` is primary, secondary, success, danger or dangerOutline. `fill` shares a Row's width. */
export default function Button({
  label,
  icon,
  variant = "primary",
  isLoading = false,
  disabled = false,
  fill = false,
  style,
  ...props
}) {
  const appearance = disabled ? "disabled" : variant;
  const colour = LABEL_COLOURS[appearance] ?? "inverseText";
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.button, styles[appearance], fill && styles.fill, style]}
      {...props}
    >
      {isLoading ? (
        <ActivityIndicator color={resolveColour(colour)} />
      ) : (
        icon && <Icon name={icon} colour={colour} />
      )}
      <AppText
        weight="bold"
        colour={colour}
        align="center"
        maxFontSizeMultiplier={fill ? MAX_FITTED_FONT_SCALE : undefined}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE + 2,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  fill: { flex: 1 },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colours.primary },
  success: { backgroundColor: colours.pass },
  danger: { backgroundColor: colours.fail },
  secondary: {
    backgroundColor: colours.surface,
    borderWidth: 1,
    borderColor: colours.buttonBorder,
  },
  dangerOutline: {
    backgroundColor: colours.surface,
    borderWidth: 1,
    borderColor: colours.buttonBorder,
  },
  disabled: { backgroundColor: colours.divider },
});
