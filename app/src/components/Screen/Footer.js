import { StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colours, spacing } from "../../styles/tokens";
import AppText from "../ui/AppText";
import Row from "../ui/Row";

/** Holds the main action. Give each Button `fill`. `hint` says why an action is disabled. */
export default function Footer({ hint, children }) {
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return (
    <View
      style={[
        styles.footer,
        { paddingBottom: spacing.lg + (isKeyboardVisible ? 0 : insets.bottom) },
      ]}
    >
      {hint ? (
        <AppText variant="label" colour="secondaryText" align="center">
          {hint}
        </AppText>
      ) : null}
      <Row align="stretch">{children}</Row>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.edge,
    paddingTop: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colours.divider,
    backgroundColor: colours.surface,
  },
});
