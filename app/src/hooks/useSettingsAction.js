import { showError } from "../components/ui/toasts";
import { useGateways } from "../context/GatewayContext";

/** Returns the action of a toast or Notice about a denied permission. */
export function useSettingsAction() {
  const { browser } = useGateways();
  return { label: "Settings", onPress: () => browser.openAppSettings().catch(showError) };
}
