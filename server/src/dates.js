import { TZDate, tzOffset } from "@date-fns/tz";
import { MINUTE_MS } from "@stringline/domain/limits";
import { getZoneAbbreviation } from "@stringline/domain/timeZones";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

/** `pattern` is a date-fns pattern. */
export function formatInZone(instant, timeZone, pattern) {
  return format(new TZDate(new Date(instant), timeZone), pattern);
}

export function formatZone(instant, timeZone) {
  return getZoneAbbreviation(timeZone, tzOffset(timeZone, new Date(instant)));
}

export function formatDate(instant, timeZone) {
  return formatInZone(instant, timeZone, "d MMM yyyy");
}

export function formatLongDate(instant, timeZone) {
  return formatInZone(instant, timeZone, "d MMMM yyyy");
}

/** "2027-01-12". An export calls this for every row, and formatInZone is ten times slower. */
export function toCalendarDate(instant, timeZone) {
  const date = new Date(instant);
  return new Date(date.getTime() + tzOffset(timeZone, date) * MINUTE_MS).toISOString().slice(0, 10);
}

/** "12 Jan 2027, 9:15 am" */
export function formatLocalTime(instant, timeZone) {
  return formatInZone(instant, timeZone, "d MMM yyyy, h:mm aaa");
}

/** "12 Jan 2027, 9:15 am AEDT" */
export function formatDateTime(instant, timeZone) {
  return `${formatLocalTime(instant, timeZone)} ${formatZone(instant, timeZone)}`;
}

/** Formats a calendar date, "2027-03-15", which is the same in every zone. */
export function formatCalendarDate(date, pattern = "d MMM yyyy") {
  return format(parseISO(date), pattern);
}
