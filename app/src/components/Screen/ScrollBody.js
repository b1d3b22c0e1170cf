import { ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { spacing } from "../../styles/tokens";

/** The scrolling content of a Screen. `gap` is a key of `spacing`. */
export default function ScrollBody({ gap = "md", ...props }) {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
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
