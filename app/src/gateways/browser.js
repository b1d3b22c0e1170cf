import { createURL, openSettings, openURL } from "expo-linking";
import { openAuthSessionAsync } from "expo-web-browser";

export const browser = {
  /** Opens `url` in the app that handles it: the browser, maps or the dialler. */
  openUrl: (url) => openURL(url),

  /** Opens the app's page of the system settings, where a denied permission can be granted. */
  openAppSettings: () => openSettings(),

  /** Returns the URL that leads from the browser back to this app: "stringline://calendar" for "calendar". */
  createReturnUrl: (path) => createURL(path),

  /** Resolves with the URL that matched `returnUrl`, or null if the user closes the browser. */
  async openAuthSession(url, returnUrl) {
    return (await openAuthSessionAsync(url, returnUrl)).url ?? null;
  },
};
