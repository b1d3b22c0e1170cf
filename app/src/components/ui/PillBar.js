import { ScrollView, StyleSheet } from "react-native";
import { spacing } from "../../styles/tokens";

/** A horizontally scrolling row of pills that spans the screen. */
export default function PillBar({ children, style }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.bar, style]}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.edge, paddingTop: spacing.xs },
});
