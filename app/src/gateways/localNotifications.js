export const localNotifications = {};
