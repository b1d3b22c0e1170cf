import { MINUTE_MS } from "@stringline/domain/limits";
import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { useGateways } from "../context/GatewayContext";

/** Returns the time as a Date that is replaced every minute and on returning to the foreground. */
export function useCurrentMinute() {
  const { clock } = useGateways();
  const [now, setNow] = useState(() => clock.now());
  useEffect(() => {
    const refreshTime = () => setNow(clock.now());
    const intervalId = setInterval(refreshTime, MINUTE_MS);
    const subscription = AppState.addEventListener("change", refreshTime);
    return () => {
      clearInterval(intervalId);
      subscription.remove();
    };
  }, [clock]);
  return now;
}
