import { groupBy } from "@stringline/domain/collections";
import { runWriteBatch } from "../records/runWriteBatch.js";
import { sweepOrganisations } from "./sweepOrganisations.js";
import { loadVisitReferences, notifyOfVisit } from "./visitNotifications.js";

const DUE_CONDITION = "NOT record.sent AND NOT record.deleted AND record.sendAt <= :now";

/** The organisation's write lock makes reading, sending and marking one step, so no reminder is sent twice. */
async function stageDueReminders(batch) {
  const reminders = await batch
    .createQuery("reminder")
    .andWhere(DUE_CONDITION, { now: batch.now })
    .orderBy("record.sendAt", "DESC")
    .getMany();
  batch.addLoaded("reminder", reminders);
  await loadVisitReferences(
    batch,
    await batch.load(
      "inspection",
      reminders.map(({ inspectionId }) => inspectionId),
    ),
  );

  for (const [inspectionId, [latest, ...superseded]] of groupBy(
    reminders,
    (reminder) => reminder.inspectionId,
  )) {
    // Both reminders of a visit are due together only after an outage.
    for (const { id } of superseded) batch.delete("reminder", id);
    const inspection = batch.get("inspection", inspectionId);
    if (inspection.status === "scheduled" && inspection.scheduledStart > batch.now) {
      batch.update("reminder", latest.id, { sent: true });
      notifyOfVisit(batch, inspection, { type: "inspection_reminder", heading: "Reminder" });
    } else {
      batch.delete("reminder", latest.id);
    }
  }
}

/** Sends every reminder that is due at `clock.now()`. */
export function sendDueReminders(dependencies) {
  const { dataSource, clock } = dependencies;
  const query = dataSource
    .createQueryBuilder("reminder", "record")
    .where(DUE_CONDITION, { now: clock.now().toISOString() });
  return sweepOrganisations(dependencies, query, (context) =>
    runWriteBatch(context, stageDueReminders, { allowLapsed: true }),
  );
}
