import { DAY_MS } from "@stringline/domain/limits";
import { formatCalendarDate } from "../Date/dates";

// Each date here is a calendar date, "2027-03-15". The arithmetic runs in UTC, which has no daylight saving.

export const DAYS_PER_WEEK = 7;

export function addCalendarDays(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Returns Monday to Sunday of the week that holds `date`. */
export function listWeekDates(date) {
  const daysSinceMonday = (new Date(date).getUTCDay() + 6) % DAYS_PER_WEEK;
  return Array.from({ length: DAYS_PER_WEEK }, (value, index) =>
    addCalendarDays(date, index - daysSinceMonday),
  );
}

const isSameYear = (left, right) => left.slice(0, 4) === right.slice(0, 4);

/** "Today, Tuesday 12 January". The year appears when it is not that of `today`. */
export function formatDayHeading(date, today) {
  const prefix = {
    [addCalendarDays(today, -1)]: "Yesterday, ",
    [today]: "Today, ",
    [addCalendarDays(today, 1)]: "Tomorrow, ",
  }[date];
  return (
    (prefix ?? "") +
    formatCalendarDate(date, isSameYear(date, today) ? "EEEE d MMMM" : "EEEE d MMMM yyyy")
  );
}

/** "11 to 17 January", or "29 Mar to 4 Apr" across months. */
export function formatWeekHeading(weekDates, today) {
  const [monday, sunday] = [weekDates[0], weekDates.at(-1)];
  const [startPattern, endPattern] =
    monday.slice(0, 7) === sunday.slice(0, 7) ? ["d", "d MMMM"] : ["d MMM", "d MMM"];
  const yearPattern = isSameYear(sunday, today) ? "" : " yyyy";
  return `${formatCalendarDate(monday, startPattern)} to ${formatCalendarDate(sunday, endPattern + yearPattern)}`;
}
