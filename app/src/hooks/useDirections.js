import { useGateways } from "../context/GatewayContext";
import { createDirectionsUrl } from "../utils/Sites/createDirectionsUrl";
import { useAction } from "./useAction";

/** Returns a function that opens directions to `site` in the phone's maps app. */
export function useDirections(site) {
  const { browser } = useGateways();
  const [openDirections] = useAction(() => browser.openUrl(createDirectionsUrl(site)));
  return openDirections;
}
