import { hasChanged, isBookingChange } from "../scheduling/bookingChanges.js";
import { listCurrentVisits, stageCalendarSync } from "./calendarEvents.js";

const inspectionListener = {
  entity: "inspection",
  handleChanges: (batch, changes) =>
    stageCalendarSync(
      batch,
      changes.filter(isBookingChange).map(({ after }) => after),
    ),
};

/** An event holds its site's address and time zone. */
const siteListener = {
  entity: "site",
  async handleChanges(batch, changes) {
    const siteIds = changes
      .filter((change) => hasChanged("address", change) || hasChanged("timeZone", change))
      .map(({ after }) => after.id);
    if (siteIds.length === 0) return;
    batch.addLoaded(
      "inspection",
      await batch
        .createQuery("inspection")
        .andWhere("record.siteId = ANY(:siteIds) AND record.status = 'scheduled'", { siteIds })
        .getMany(),
    );
    await stageCalendarSync(
      batch,
      batch
        .listAll("inspection")
        .filter(({ siteId, status }) => status === "scheduled" && siteIds.includes(siteId)),
    );
  },
};

/** The visits of an organisation leave the calendar of a member who is removed from it. */
const membershipListener = {
  entity: "membership",
  async handleChanges(batch, changes) {
    for (const { after } of changes.filter(
      (change) => change.after.userId && hasChanged("removedAt", change),
    ))
      await stageCalendarSync(batch, await listCurrentVisits(batch, after.userId), {
        userId: after.userId,
      });
  },
};

export default [inspectionListener, siteListener, membershipListener];
