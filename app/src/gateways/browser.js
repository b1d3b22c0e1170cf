import { openURL } from "expo-linking";
import { openAuthSessionAsync } from "expo-web-browser";

export const browser = {
  /** Opens `url` in the app that handles it: the browser, maps or the dialler. */
  openUrl: (url) => openURL(url),

  /** Resolves with the URL that matched `returnUrl`, or null if the user closes the browser. */
  async openAuthSession(url, returnUrl) {
    return (await openAuthSessionAsync(url, returnUrl)).url ?? null;
  },
};
