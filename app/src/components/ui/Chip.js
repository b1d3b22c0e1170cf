import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { colours, radii, spacing, tones } from "../../styles/tokens";
import AppText from "./AppText";
import Icon from "./Icon";

/** `appearance` is tinted, outlined or solid. */
function Chip({ label, icon, tone = "grey", appearance = "tinted", style }) {
  const { text, tint } = tones[tone];
  const backgroundColor = { tinted: tint, outlined: colours.surface, solid: text }[appearance];
  const colour = appearance === "solid" ? "inverseText" : tone;
  return (
    <View
      style={[
        styles.chip,
        { backgroundColor, borderColor: appearance === "tinted" ? tint : text },
        style,
      ]}
    >
      {icon && <Icon name={icon} size={13} colour={colour} />}
      <AppText variant="caption" weight="bold" colour={colour} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

export default memo(Chip);

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    maxWidth: "100%",
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderWidth: 1,
    borderRadius: radii.round,
  },
  label: { flexShrink: 1 },
});
