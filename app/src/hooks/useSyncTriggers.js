import { useEffect } from "react";
import { AppState } from "react-native";
import { useGateways } from "../context/GatewayContext";
import { useSession } from "../context/SessionContext";

/** Syncs every workspace on reconnection and when the app returns to the foreground. */
export function useSyncTriggers() {
  const session = useSession();
  const { network } = useGateways();

  useEffect(
    () =>
      network.subscribe((isConnected) => {
        for (const { engine } of session.listWorkspaces()) {
          if (isConnected) engine.retry();
          else engine.handleDisconnection();
        }
      }),
    [network, session],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") for (const { engine } of session.listWorkspaces()) engine.sync();
    });
    return () => subscription.remove();
  }, [session]);
}
