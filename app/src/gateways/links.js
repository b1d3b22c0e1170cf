import { addEventListener, getLinkingURL } from "expo-linking";

let latestDeliveredUrl = null;

export const links = {
  /**
   * Calls `listener` with `parseUrl(url)` for each URL that opens the app and that it parses, starting
   * with one that arrived while nobody was subscribed, such as at launch or before sign-in.
   * Returns a function that unsubscribes.
   */
  subscribe(parseUrl, listener) {
    function deliverUrl(url) {
      const link = parseUrl(url);
      if (!link) return;
      latestDeliveredUrl = url;
      listener(link);
    }
    const subscription = addEventListener("url", ({ url }) => deliverUrl(url));
    const latestUrl = getLinkingURL();
    if (latestUrl && latestUrl !== latestDeliveredUrl) deliverUrl(latestUrl);
    return () => subscription.remove();
  },
};
