import * as Notifications from "expo-notifications";

const CHANNEL_ID = "reminders";
const FOREGROUND_BEHAVIOUR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

/** Android allows a second prompt, which would otherwise follow the first refusal at once. */
let hasRequestedPermission = false;

async function requestPermission() {
  // Android shows its permission prompt only once a channel exists. On iOS this call does nothing.
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: "Visit reminders",
    // eslint-disable-next-line import/namespace -- the rule misses this enum behind `export *`
    importance: Notifications.AndroidImportance.HIGH,
  });
  // Android 13 reports the status "denied" before the first request, so only canAskAgain tells.
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted || !canAskAgain || hasRequestedPermission) return granted;
  const response = await Notifications.requestPermissionsAsync();
  hasRequestedPermission = true;
  return response.granted;
}

export const localNotifications = {
  /** False before the user has been asked. It never prompts. */
  async isPermissionDenied() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    return !granted && (!canAskAgain || hasRequestedPermission);
  },

  /** Replaces every scheduled notification. Each is `{ id, sendAt, title, body, data }`. Calls must not overlap. */
  async replaceScheduled(notifications) {
    await Notifications.cancelAllScheduledNotificationsAsync();
    if (notifications.length === 0 || !(await requestPermission())) return;
    Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOUR });
    for (const { id, sendAt, ...content } of notifications) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { ...content, sound: true },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: new Date(sendAt),
          channelId: CHANNEL_ID,
        },
      });
    }
  },

  /** Calls `listener` with the `data` of each tapped notification, including one that launched the app. */
  subscribeToTaps(listener) {
    function handleResponse(response) {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data);
    }
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
