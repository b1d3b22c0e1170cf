import { TZDate } from "@date-fns/tz";
import { pickProperties } from "@stringline/domain/collections";
import { formatRecurrence } from "@stringline/domain/scheduling";
import { addMonths } from "date-fns/addMonths";
import { deriveUuid } from "../../deriveUuid.js";
import { createScheduledInspection } from "../inspections/inspectionBooking.js";
import { hasBecome } from "./bookingChanges.js";
import { loadVisitReferences, notifyOfVisit } from "./visitNotifications.js";

const REPEATED_FIELDS = [
  "projectId",
  "siteId",
  "templateId",
  "templateName",
  "discipline",
  "selfCheck",
  "inspectorId",
  "durationMin",
  "recurrenceIntervalMonths",
];

/** Derived, so that completing a reopened inspection books no second successor. */
function getSuccessorId(inspection) {
  return deriveUuid("recurrence", inspection.id);
}

/** The first repeat after `now`, at the same time on the site's wall clock. */
function getNextStart({ scheduledStart, recurrenceIntervalMonths }, timeZone, now) {
  const start = new TZDate(new Date(scheduledStart), timeZone);
  for (let monthCount = recurrenceIntervalMonths; ; monthCount += recurrenceIntervalMonths) {
    const nextStart = new Date(addMonths(start, monthCount).getTime()).toISOString();
    if (nextStart > now) return nextStart;
  }
}

/** Completing a repeating visit books the next one, unless its site or project is archived. */
export default {
  entity: "inspection",
  async handleChanges(batch, changes) {
    const inspections = changes
      .filter((change) => change.after.recurrenceIntervalMonths && hasBecome("completed", change))
      .map(({ after }) => after);
    await batch.load("inspection", inspections.map(getSuccessorId));
    await batch.load(
      "project",
      inspections.map(({ projectId }) => projectId),
    );
    await loadVisitReferences(batch, inspections);

    for (const inspection of inspections) {
      const id = getSuccessorId(inspection);
      const site = batch.get("site", inspection.siteId);
      if (
        batch.get("inspection", id) ||
        site.archived ||
        batch.get("project", inspection.projectId).archived
      )
        continue;
      const successor = createScheduledInspection(batch, {
        id,
        ...pickProperties(inspection, REPEATED_FIELDS),
        scheduledStart: getNextStart(inspection, site.timeZone, batch.now),
      });
      const note = `This visit repeats ${formatRecurrence(inspection.recurrenceIntervalMonths).toLowerCase()}.`;
      notifyOfVisit(batch, successor, {
        type: "inspection_assigned",
        heading: "Next visit booked",
        note,
      });
    }
  },
};
