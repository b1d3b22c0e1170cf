import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";

/** Calls `save` on unmount and whenever the app leaves the foreground. */
export function useSaveOnExit(save) {
  const handleExit = useEffectEvent(save);
  useEffect(() => {
    const subscription = AppState.addEventListener(
      "change",
      (appState) => appState !== "active" && handleExit(),
    );
    return () => {
      subscription.remove();
      handleExit();
    };
  }, []);
}
