import { HOUR_MS } from "@stringline/domain/limits";
import { createInspectionSchema } from "@stringline/domain/schemas/inspection";
import { z } from "zod";
import { createInstant, formatInZone, getCalendarDate } from "../Date/dates";
import { addCalendarDays } from "./weeks";

const DEFAULT_TIME = "09:00";
const LATEST_DEFAULT_TIME = "16:00";
const DEFAULT_DURATION_MIN = 60;

/** The form holds scheduledStart as a `date` and a `time` on the site's wall clock. */
export const bookingFormSchema = createInspectionSchema(z)
  .pick({
    projectId: true,
    siteId: true,
    templateId: true,
    inspectorId: true,
    durationMin: true,
    recurrenceIntervalMonths: true,
  })
  .extend({ date: z.iso.date("Choose a date."), time: z.string() });

/** 9:00 am on `preferredDate`; today, the next whole hour, or tomorrow once the working day is over. */
function getDefaultStart(preferredDate, now, timeZone) {
  const today = getCalendarDate(now, timeZone);
  if (preferredDate > today) return { date: preferredDate, time: DEFAULT_TIME };
  const nextHour = new Date(now.getTime() + HOUR_MS);
  const time = formatInZone(nextHour, timeZone, "HH:00");
  if (getCalendarDate(nextHour, timeZone) > today || time > LATEST_DEFAULT_TIME)
    return { date: addCalendarDays(today, 1), time: DEFAULT_TIME };
  return { date: today, time: time > DEFAULT_TIME ? time : DEFAULT_TIME };
}

export function createNewBookingValues({ projectId, site, inspectorId, preferredDate, now }) {
  return {
    projectId: site?.projectId ?? projectId ?? null,
    siteId: site?.id ?? null,
    templateId: null,
    inspectorId: inspectorId ?? null,
    durationMin: DEFAULT_DURATION_MIN,
    recurrenceIntervalMonths: null,
    ...getDefaultStart(preferredDate, now, site?.timeZone),
  };
}

export function readBookingValues(inspection, timeZone) {
  const { projectId, siteId, templateId, inspectorId, durationMin, scheduledStart } = inspection;
  return {
    projectId,
    siteId,
    templateId,
    inspectorId,
    durationMin,
    recurrenceIntervalMonths: inspection.recurrenceIntervalMonths ?? null,
    date: getCalendarDate(scheduledStart, timeZone),
    time: formatInZone(scheduledStart, timeZone, "HH:mm"),
  };
}

export function createBookingPayload({ date, time, ...values }, timeZone) {
  return { ...values, scheduledStart: createInstant(date, time, timeZone) };
}
