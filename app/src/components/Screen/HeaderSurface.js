import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colours, spacing } from "../../styles/tokens";

/** `bar` spans the width; `children` sit under it, inside the screen's edge. */
export default function HeaderSurface({ bar, children }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.surface, { paddingTop: insets.top + spacing.xs }]}>
      {bar}
      {children ? <View style={styles.content}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: {
    paddingBottom: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colours.divider,
    backgroundColor: colours.surface,
  },
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.edge,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
