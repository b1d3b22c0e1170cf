import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { AppState } from "react-native";
import { useGateways } from "../context/GatewayContext";

/** Returns `{ isDenied, refetch }`. It is read again when the app returns, as from Settings. */
export function useNotificationPermission() {
  const { localNotifications } = useGateways();
  const { data: isDenied = false, refetch } = useQuery({
    queryKey: ["notificationPermission"],
    queryFn: () => localNotifications.isPermissionDenied(),
  });
  useEffect(() => {
    const subscription = AppState.addEventListener(
      "change",
      (appState) => appState === "active" && refetch(),
    );
    return () => subscription.remove();
  }, [refetch]);
  return { isDenied, refetch };
}
