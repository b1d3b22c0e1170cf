import { showToast } from "@stringline/app/src/components/ui/toasts";

/** setTimeout fires at once for a longer delay. */
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

const tapListeners = new Set();
let timeoutIds = [];

function showNotification({ title, body, data }) {
  showToast(`${title}. ${body}`, {
    label: "Open",
    onPress: () => tapListeners.forEach((listener) => listener(data)),
  });
}

/** Shows each notification as a toast, while the page is open. */
export const localNotifications = {
  /** A browser test or the console sets the global. */
  isPermissionDenied: async () => Boolean(globalThis.isNotificationPermissionDenied),

  async replaceScheduled(notifications) {
    timeoutIds.forEach(clearTimeout);
    timeoutIds = notifications
      .map((notification) => ({
        notification,
        delayMs: Date.parse(notification.sendAt) - Date.now(),
      }))
      .filter(({ delayMs }) => delayMs <= MAX_TIMEOUT_MS)
      .map(({ notification, delayMs }) => setTimeout(showNotification, delayMs, notification));
    // A browser test waits for this before it moves the clock.
    globalThis.scheduledNotificationCount = timeoutIds.length;
  },

  subscribeToTaps(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
};
