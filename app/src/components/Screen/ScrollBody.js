import { StyleSheet } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { spacing } from "../../styles/tokens";

/** Keeps the focused field, and its error, above a Footer that sits on the keyboard. */
export const KEYBOARD_CLEARANCE = 120;

/** The scrolling content of a Screen. `gap` is a key of `spacing`. */
export default function ScrollBody({ gap = "md", ...props }) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        { gap: spacing[gap], paddingBottom: insets.bottom + spacing.xl },
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.edge, paddingTop: spacing.lg },
});
