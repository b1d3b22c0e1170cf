import { DAY_MS, HOUR_MS, MINUTE_MS } from "./limits.js";

// A due date is a calendar date, "2027-03-15". It falls due at DUE_HOUR in the site's time zone.

export const DUE_HOUR = 17;
export const DEADLINE_ALERT_LEAD_MS = 48 * HOUR_MS;

const DEFAULTS_BY_SEVERITY = {
  critical: { priority: "P1", dayCount: 1 },
  high: { priority: "P1", dayCount: 3 },
  medium: { priority: "P2", dayCount: 7 },
  low: { priority: "P3", dayCount: 14 },
};

const QUARTER_HOUR_MS = 15 * MINUTE_MS;
const siteTimesByZone = new Map();

function getLocalTime(now) {
  const shifted = new Date(now.getTime() - now.getTimezoneOffset() * MINUTE_MS);
  return { date: shifted.toISOString().slice(0, 10), hour: now.getHours() };
}

function getZonedTime(now, timeZone) {
  const parts = new Intl.DateTimeFormat("en-AU", {
    timeZone,
    year: "numeric",
    month: "2-digit",
    day: "2-digit",
    hour: "2-digit",
    hourCycle: "h23",
  }).formatToParts(now);
  const { year, month, day, hour } = Object.fromEntries(
    parts.map(({ type, value }) => [type, value.padStart(2, "0")]),
  );
  return { date: `${year}-${month}-${day}`, hour: Number(hour) };
}

/**
 * Returns `{ date, hour }` in `timeZone`, or without one in the runtime's own zone. Memoised per
 * quarter hour, because a list calls it for every defect and Intl is slow on a phone.
 */
export function getSiteTime(now, timeZone) {
  const quarterHour = Math.floor(now.getTime() / QUARTER_HOUR_MS);
  if (siteTimesByZone.get(timeZone)?.quarterHour !== quarterHour) {
    const time = timeZone ? getZonedTime(now, timeZone) : getLocalTime(now);
    siteTimesByZone.set(timeZone, { quarterHour, time });
  }
  return siteTimesByZone.get(timeZone).time;
}

export function addCalendarDays(calendarDate, dayCount) {
  return new Date(Date.parse(calendarDate) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Returns the `{ priority, dueDate }` that a defect of `severity` raised at `now` starts with. */
export function getSeverityDefaults(severity, now, timeZone) {
  const { priority, dayCount } = DEFAULTS_BY_SEVERITY[severity];
  return { priority, dueDate: addCalendarDays(getSiteTime(now, timeZone).date, dayCount) };
}

/** Negative once the due date has passed at the site. */
export function countDaysUntilDue({ dueDate }, now, timeZone) {
  return (Date.parse(dueDate) - Date.parse(getSiteTime(now, timeZone).date)) / DAY_MS;
}

/** `now` is a Date and `timeZone` the site's. */
export function isDefectOverdue({ status, dueDate }, now, timeZone) {
  if (!dueDate || status === "closed") return false;
  const { date, hour } = getSiteTime(now, timeZone);
  return dueDate < date || (dueDate === date && hour >= DUE_HOUR);
}
