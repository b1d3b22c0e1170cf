import { SYNC_CALENDAR_EVENT_JOB } from "../services/calendar/calendarEvents.js";
import { syncCalendarEvent } from "../services/calendar/syncCalendarEvent.js";

export default {
  name: SYNC_CALENDAR_EVENT_JOB,
  workOptions: { localConcurrency: 3 },
  handle: syncCalendarEvent,
};
