import { addEventListener, getLinkingURL } from "expo-linking";

let latestDeliveredUrl = null;

export const links = {
  /**
   * Calls `listener` with each URL that opens the app, starting with one that arrived while nobody
   * was subscribed, such as at launch or before sign-in. Returns a function that unsubscribes.
   */
  subscribe(listener) {
    function deliverUrl(url) {
      latestDeliveredUrl = url;
      listener(url);
    }
    const subscription = addEventListener("url", ({ url }) => deliverUrl(url));
    const latestUrl = getLinkingURL();
    if (latestUrl && latestUrl !== latestDeliveredUrl) deliverUrl(latestUrl);
    return () => subscription.remove();
  },
};
