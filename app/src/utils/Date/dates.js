import { TZDate, tzOffset } from "@date-fns/tz";
import { DAY_MS, MINUTE_MS } from "@stringline/domain/limits";
import { getZoneAbbreviation } from "@stringline/domain/timeZones";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { getDeviceTimeZone } from "./nativeIntl";

// An instant is an ISO string or a Date. A calendar date is "2027-03-15", the same in every zone.
// Without `timeZone`, an instant is shown in the device's zone.

const SEASON_DATES = [Date.UTC(2027, 0), Date.UTC(2027, 6)];
const offsetsByDay = new Map();
let deviceZone = null;

/** The zone's name is slow to read, so it is read again only when the device's offsets change. */
function readDeviceZone() {
  const offsets = SEASON_DATES.map((instantMs) => new Date(instantMs).getTimezoneOffset()).join();
  if (deviceZone?.offsets !== offsets) deviceZone = { offsets, name: getDeviceTimeZone() };
  return deviceZone.name;
}

function isDeviceZone(timeZone) {
  return timeZone === readDeviceZone();
}

/**
 * Returns undefined for the device's own zone, which the domain's date rules then read from Date.
 * The Intl polyfill that they need for another zone is slow on first use.
 */
export function omitDeviceZone(timeZone) {
  return isDeviceZone(timeZone) ? undefined : timeZone;
}

/** Returns each site's zone by its id, as omitDeviceZone gives it. */
export function mapSiteZones(sites) {
  const deviceTimeZone = readDeviceZone();
  return new Map(
    sites.map(({ id, timeZone }) => [id, timeZone === deviceTimeZone ? undefined : timeZone]),
  );
}

function getOffsetAtDayStart(timeZone, dayIndex) {
  const key = `${timeZone}:${dayIndex}`;
  if (!offsetsByDay.has(key))
    offsetsByDay.set(key, tzOffset(timeZone, new Date(dayIndex * DAY_MS)));
  return offsetsByDay.get(key);
}

/** Memoised per UTC day, because each lookup runs the Intl polyfill; exact on a day of transition. */
function getOffsetMinutes(date, timeZone) {
  if (isDeviceZone(timeZone)) return -date.getTimezoneOffset();
  const dayIndex = Math.floor(date.getTime() / DAY_MS);
  const startOffset = getOffsetAtDayStart(timeZone, dayIndex);
  return startOffset === getOffsetAtDayStart(timeZone, dayIndex + 1)
    ? startOffset
    : tzOffset(timeZone, date);
}

function isDeviceOffset(date, timeZone) {
  return !timeZone || getOffsetMinutes(date, timeZone) === -date.getTimezoneOffset();
}

/** `pattern` is a date-fns pattern. */
export function formatInZone(instant, timeZone, pattern) {
  const date = new Date(instant);
  return format(isDeviceOffset(date, timeZone) ? date : new TZDate(date, timeZone), pattern);
}

/** "9:15 am", followed by the zone's abbreviation when the device's offset differs. */
export function formatTime(instant, timeZone) {
  const date = new Date(instant);
  const time = formatInZone(date, timeZone, "h:mm aaa");
  return isDeviceOffset(date, timeZone)
    ? time
    : `${time} ${getZoneAbbreviation(timeZone, getOffsetMinutes(date, timeZone))}`;
}

/** "12 Jan 2027" */
export function formatDate(instant, timeZone) {
  return formatInZone(instant, timeZone, "d MMM yyyy");
}

/** "12 Jan, 9:15 am" */
export function formatDateTime(instant, timeZone) {
  return `${formatInZone(instant, timeZone, "d MMM")}, ${formatTime(instant, timeZone)}`;
}

export function getCalendarDate(instant, timeZone) {
  const date = new Date(instant);
  const offsetMinutes = timeZone ? getOffsetMinutes(date, timeZone) : -date.getTimezoneOffset();
  return new Date(date.getTime() + offsetMinutes * MINUTE_MS).toISOString().slice(0, 10);
}

export function formatCalendarDate(calendarDate, pattern = "d MMM yyyy") {
  return format(parseISO(calendarDate), pattern);
}

/** Returns the ISO instant of `time`, "09:15", on `calendarDate` in `timeZone`. */
export function createInstant(calendarDate, time, timeZone) {
  const [year, month, day] = calendarDate.split("-").map(Number);
  const [hours, minutes] = time.split(":").map(Number);
  const fields = [year, month - 1, day, hours, minutes];
  const date = isDeviceZone(timeZone) ? new Date(...fields) : new TZDate(...fields, timeZone);
  return new Date(date.getTime()).toISOString();
}
