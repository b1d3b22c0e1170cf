import { StatusBar } from "expo-status-bar";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colours, spacing } from "../../styles/tokens";
import AppText from "../ui/AppText";
import IconButton from "../ui/IconButton";
import Row from "../ui/Row";

/** The full-screen frame of the photo viewer and the markup editor. */
export default function DarkFrame({ title, actions, onClose, children }) {
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.frame,
        { paddingTop: insets.top + spacing.xs, paddingBottom: insets.bottom + spacing.sm },
      ]}
    >
      <StatusBar style="light" />
      <Row style={styles.bar}>
        <IconButton icon="close" label="Close" size={28} colour="inverseText" onPress={onClose} />
        <AppText
          role="heading"
          variant="heading"
          colour="inverseText"
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </AppText>
        {actions}
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, gap: spacing.sm, backgroundColor: colours.viewerBackground },
  bar: { gap: 0, paddingHorizontal: spacing.xs },
  title: { flex: 1 },
});
