import * as Notifications from "expo-notifications";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const CONTENT = { title: "Reminder: Frame", body: "Tue 12 Jan, 9:15 am", data: { orgId: "org-1" } };
const REMINDER = { id: "reminder-1", sendAt: "2027-01-10T22:15:00.000Z", ...CONTENT };

let localNotifications;

beforeEach(() => {
  jest.resetAllMocks();
  // Each test is a new launch.
  jest.isolateModules(() => ({ localNotifications } = require("./localNotifications")));
});

test.each(["undetermined", "denied"])(
  "asks for permission at status %s when canAskAgain is true, then schedules a date trigger",
  async (status) => {
    Notifications.getPermissionsAsync.mockResolvedValue({
      granted: false,
      status,
      canAskAgain: true,
    });
    Notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });

    await localNotifications.replaceScheduled([REMINDER]);

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: REMINDER.id,
      content: { ...CONTENT, sound: true },
      trigger: { type: "date", date: new Date(REMINDER.sendAt), channelId: "reminders" },
    });
  },
);

test("neither asks again nor schedules after a denial", async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({
    granted: false,
    status: "denied",
    canAskAgain: false,
  });

  await localNotifications.replaceScheduled([REMINDER]);

  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test("reports a denial only after the prompt, and prompts once in a launch", async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await localNotifications.isPermissionDenied()).toBe(false);

  await localNotifications.replaceScheduled([REMINDER]);
  await localNotifications.replaceScheduled([REMINDER]);

  expect(await localNotifications.isPermissionDenied()).toBe(true);
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test("clears without asking for permission when the list is empty", async () => {
  await localNotifications.replaceScheduled([]);

  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.getPermissionsAsync).not.toHaveBeenCalled();
});

test("delivers and clears the tap that launched the app", () => {
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: CONTENT } },
  });
  const listener = jest.fn();

  localNotifications.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith(CONTENT.data);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
