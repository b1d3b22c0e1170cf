import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import HouseIllustration from "../components/ui/HouseIllustration";
import { useSession, useSessionState } from "../context/SessionContext";
import { useSyncTriggers } from "../hooks/useSyncTriggers";
import RootNavigator from "./RootNavigator";

/** Restores the stored session before any page shows. A failure goes to the error boundary. */
export default function SessionGate() {
  const session = useSession();
  const { status } = useSessionState();
  const [restoreError, setRestoreError] = useState(null);
  useSyncTriggers();

  useEffect(() => {
    if (session.state.status === "restoring") session.restore().catch(setRestoreError);
  }, [session]);

  if (status !== "restoring") return <RootNavigator />;
  if (restoreError) throw restoreError;
  return (
    <View role="progressbar" aria-label="Loading" style={styles.splash}>
      <HouseIllustration />
    </View>
  );
}

const styles = StyleSheet.create({
  splash: { flex: 1, alignItems: "center", justifyContent: "center" },
});
