import { createContext, useContext } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { colours, radii, spacing } from "../../styles/tokens";
import AppText from "./AppText";
import Column from "./Column";
import HouseIllustration from "./HouseIllustration";
import Icon from "./Icon";

/** The RefreshControl of the list that an EmptyState replaces. */
export const RefreshControlContext = createContext(undefined);

/** Without `icon` it shows the house illustration. `children` are the next actions. */
export default function EmptyState({ icon, title, message, children }) {
  const refreshControl = useContext(RefreshControlContext);
  return (
    <ScrollView
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
    >
      {icon ? (
        <View style={styles.iconBackdrop}>
          <Icon name={icon} size={48} colour="primary" />
        </View>
      ) : (
        <HouseIllustration />
      )}
      <AppText role="heading" variant="title" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText colour="secondaryText" align="center">
        {message}
      </AppText>
      <Column gap="sm" style={styles.actions}>
        {children}
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    padding: 2 * spacing.edge,
  },
  iconBackdrop: {
    width: 112,
    height: 112,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
    backgroundColor: colours.illustration,
  },
  title: { marginTop: spacing.lg },
  actions: { alignSelf: "stretch", marginTop: spacing.lg },
});
