import { sendDeadlineAlerts } from "../services/defects/deadlineAlerts.js";

export default {
  name: "send-deadline-alerts",
  cron: "* * * * *",
  // The next sweep covers whatever a failed one missed.
  queueOptions: { retryLimit: 0 },
  workOptions: { pollingIntervalSeconds: 5 },
  handle: sendDeadlineAlerts,
};
