import { MAX_GPS_ACCURACY_M } from "@stringline/domain/limits";
import { showErrorMessage } from "../components/ui/toasts";
import { useGateways } from "../context/GatewayContext";
import { useAction } from "./useAction";
import { useSettingsAction } from "./useSettingsAction";

const MESSAGES_BY_STATUS = {
  denied: "Stringline can't use your location. Allow it in your phone's settings.",
  unavailable: "Your location isn't available. Move into the open and try again.",
};

/** Returns `[locate, isLocating]`. `onReading` receives `{ lat, lng, accuracyM }`. */
export function useCurrentLocation(onReading) {
  const { location } = useGateways();
  const settingsAction = useSettingsAction();
  return useAction(async () => {
    const { status, reading } = await location.requestReading();
    if (!reading)
      return showErrorMessage(MESSAGES_BY_STATUS[status], status === "denied" && settingsAction);
    if (reading.accuracyM > MAX_GPS_ACCURACY_M)
      showErrorMessage(`This location is only accurate to ${Math.round(reading.accuracyM)} m.`);
    return onReading(reading);
  });
}
