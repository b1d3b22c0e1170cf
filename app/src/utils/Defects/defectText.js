import { countDaysUntilDue, isDefectOverdue } from "@stringline/domain/defectDates";
import { formatCount, formatDefectNumber } from "@stringline/domain/labels";
import { formatCalendarDate, omitDeviceZone } from "../Date/dates";

const DAYS_SHOWN_AS_WEEKDAY = 6;

/** The server allocates the number, so a defect raised offline has none yet. */
export function formatDefectReference({ sequenceNumber }) {
  return sequenceNumber ? formatDefectNumber(sequenceNumber) : "New";
}

/** Returns `{ label, isOverdue }`, or null when no deadline applies. */
export function describeDueDate(defect, now, siteTimeZone) {
  if (!defect.dueDate || defect.status === "closed") return null;
  const timeZone = omitDeviceZone(siteTimeZone);
  const dayCount = countDaysUntilDue(defect, now, timeZone);
  if (isDefectOverdue(defect, now, timeZone))
    return {
      isOverdue: true,
      label: dayCount === 0 ? "Overdue" : `${formatCount(-dayCount, "day")} overdue`,
    };
  const day =
    ["today", "tomorrow"][dayCount] ??
    formatCalendarDate(defect.dueDate, dayCount <= DAYS_SHOWN_AS_WEEKDAY ? "EEE" : "d MMM");
  return { isOverdue: false, label: `Due ${day}` };
}
