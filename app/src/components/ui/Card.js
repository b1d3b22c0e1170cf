import { StyleSheet, View } from "react-native";
import { colours, radii, shadows, spacing, tones } from "../../styles/tokens";
import Touchable from "./Touchable";

/** `tone` colours the border, and with `isTinted` the background. `gap` is a key of `spacing`. */
export default function Card({ tone, isTinted = false, gap = "sm", style, onPress, ...props }) {
  const cardStyle = [
    styles.card,
    { gap: spacing[gap] },
    tone && { borderColor: tones[tone].border },
    isTinted && { backgroundColor: tones[tone].tint },
    style,
  ];
  return onPress ? (
    <Touchable style={cardStyle} onPress={onPress} {...props} />
  ) : (
    <View style={cardStyle} {...props} />
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.card,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colours.divider,
    backgroundColor: colours.surface,
    boxShadow: shadows.card,
  },
});
