import { sendDueReminders } from "../services/scheduling/sendDueReminders.js";

export default {
  name: "send-reminders",
  cron: "* * * * *",
  queueOptions: { retryLimit: 0, deleteAfterSeconds: 3600 },
  handle: sendDueReminders,
};
