const BOOKING_FIELDS = ["inspectorId", "scheduledStart", "durationMin", "siteId", "templateId"];

// Each predicate takes a listener's change, `{ before, after }`, and makes no query.

/** Excludes an inspection that was created and started in one batch, as a self-check is. */
export function isNewBooking({ before, after }) {
  return !before && after.status === "scheduled";
}

export function hasBecome(status, { before, after }) {
  return after.status === status && before?.status !== status;
}

export function hasChanged(field, { before, after }) {
  return Boolean(before) && before[field] !== after[field];
}

/** True when a visit was booked or cancelled, or its time, site, checklist or inspector changed. */
export function isBookingChange(change) {
  if (!change.before) return isNewBooking(change);
  return (
    hasBecome("cancelled", change) || BOOKING_FIELDS.some((field) => hasChanged(field, change))
  );
}
