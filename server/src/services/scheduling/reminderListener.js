import { listUpcomingReminders, REMINDER_LEAD_MINUTES } from "@stringline/domain/scheduling";
import { deriveUuid } from "../../deriveUuid.js";
import { hasBecome, hasChanged, isNewBooking } from "./bookingChanges.js";

function regenerateReminders(batch, inspection) {
  const upcomingReminders = listUpcomingReminders(inspection, new Date(batch.now));
  for (const leadMinutes of REMINDER_LEAD_MINUTES) {
    const id = deriveUuid("reminder", inspection.id, leadMinutes);
    const reminder = upcomingReminders.find((upcoming) => upcoming.leadMinutes === leadMinutes);
    if (reminder)
      batch.create("reminder", { id, inspectionId: inspection.id, ...reminder, sent: false });
    else if (batch.get("reminder", id)) batch.delete("reminder", id);
  }
}

/** Starting a visit costs no query here: sendDueReminders discards the reminders of a started visit. */
export default {
  entity: "inspection",
  async handleChanges(batch, changes) {
    const staleChanges = changes.filter(
      (change) => hasChanged("scheduledStart", change) || hasBecome("cancelled", change),
    );
    await batch.loadBy(
      "reminder",
      "inspectionId",
      staleChanges.map(({ after }) => after.id),
    );
    for (const { after } of [...changes.filter(isNewBooking), ...staleChanges])
      regenerateReminders(batch, after);
  },
};
