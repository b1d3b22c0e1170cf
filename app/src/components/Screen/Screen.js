import { useContext } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { WorkspaceContext } from "../../context/WorkspaceContext";
import { colours } from "../../styles/tokens";
import ConnectionBanner from "./ConnectionBanner";

/** The frame of every page. `header` is a StackHeader or TabHeader, and `footer` a Footer. */
export default function Screen({ header, footer, children }) {
  const hasWorkspace = Boolean(useContext(WorkspaceContext));
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {header}
      {hasWorkspace && <ConnectionBanner />}
      <View style={styles.body}>{children}</View>
      {footer}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colours.screen },
  body: { flex: 1 },
});
