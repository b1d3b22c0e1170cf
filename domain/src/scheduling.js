import { MINUTE_MS } from "./limits.js";

/** How long before scheduledStart each reminder is sent, earliest first. */
export const REMINDER_LEAD_MINUTES = [24 * 60, 60];

export const CALENDAR_PROVIDER_LABELS = { google: "Google Calendar", outlook: "Outlook" };

export function isUnfinished({ status }) {
  return status === "scheduled" || status === "in_progress";
}

export function getScheduledEnd({ scheduledStart, durationMin }) {
  return new Date(Date.parse(scheduledStart) + durationMin * MINUTE_MS).toISOString();
}

/** True for a visit that has not started although its booked time has ended. */
export function isVisitOverdue(inspection, now) {
  return inspection.status === "scheduled" && getScheduledEnd(inspection) < now.toISOString();
}

/** Returns `{ leadMinutes, sendAt }` for each reminder. Only a scheduled visit has any. */
export function listReminderTimes({ status, scheduledStart }) {
  if (status !== "scheduled") return [];
  return REMINDER_LEAD_MINUTES.map((leadMinutes) => ({
    leadMinutes,
    sendAt: new Date(Date.parse(scheduledStart) - leadMinutes * MINUTE_MS).toISOString(),
  }));
}

export function listUpcomingReminders(inspection, now) {
  return listReminderTimes(inspection).filter(({ sendAt }) => sendAt > now.toISOString());
}

/** Returns the inspector's other unfinished visits that overlap `booking`. Touching ends do not. */
export function listOverlappingVisits(booking, inspections) {
  const bookingEnd = getScheduledEnd(booking);
  return inspections.filter(
    (other) =>
      other.inspectorId === booking.inspectorId &&
      other.id !== booking.id &&
      isUnfinished(other) &&
      other.scheduledStart < bookingEnd &&
      getScheduledEnd(other) > booking.scheduledStart,
  );
}

export function formatVisitName({ templateName, parentInspectionId }) {
  return parentInspectionId ? `${templateName} re-inspection` : templateName;
}

export function formatRecurrence(intervalMonths) {
  const [count, unit] =
    intervalMonths % 12 === 0 ? [intervalMonths / 12, "year"] : [intervalMonths, "month"];
  return count === 1 ? `Every ${unit}` : `Every ${count} ${unit}s`;
}
