import { getScheduledEnd, isUnfinished } from "@stringline/domain/scheduling";
import { findMembershipOfUser } from "../team/memberships.js";
import { hasBecome, hasChanged, isBookingChange } from "./bookingChanges.js";
import { formatVisitTime, loadVisitReferences, notifyOfVisit } from "./visitNotifications.js";

function describeMove(batch, change) {
  const { before } = change;
  if (hasChanged("siteId", change))
    return `It was ${formatVisitTime(batch, before)} at ${batch.get("site", before.siteId).address}.`;
  return hasChanged("scheduledStart", change)
    ? `It was ${formatVisitTime(batch, before)}.`
    : undefined;
}

/** Returns `[inspection, notice]` pairs; each goes to the inspector of its inspection. */
function listNotices(batch, change) {
  const { before, after } = change;
  const assignment = [after, { type: "inspection_assigned", heading: "New inspection" }];
  if (!before) return getScheduledEnd(after) > batch.now ? [assignment] : [];
  if (hasBecome("cancelled", change)) {
    const note = after.cancellationReason && `Reason: ${after.cancellationReason}`;
    return [[before, { type: "inspection_cancelled", heading: "Cancelled", note }]];
  }
  if (!isUnfinished(after)) return [];
  if (hasChanged("inspectorId", change)) {
    const note = `${findMembershipOfUser(batch, after.inspectorId).name} is doing this visit instead.`;
    return [assignment, [before, { type: "inspection_unassigned", heading: "Reassigned", note }]];
  }
  const heading = hasChanged("scheduledStart", change) ? "Rescheduled" : "Booking changed";
  return [[after, { type: "inspection_changed", heading, note: describeMove(batch, change) }]];
}

/** Notifies inspectors of changes that someone else made to their bookings. */
export default {
  entity: "inspection",
  async handleChanges(batch, changes) {
    const listVersions = ({ before, after }) => (before ? [before, after] : [after]);
    const isActor = ({ inspectorId }) => inspectorId === batch.userId;
    const bookingChanges = changes.filter(
      (change) => isBookingChange(change) && !listVersions(change).every(isActor),
    );
    await loadVisitReferences(batch, bookingChanges.flatMap(listVersions));
    for (const [inspection, notice] of bookingChanges.flatMap((change) =>
      listNotices(batch, change),
    )) {
      if (!isActor(inspection)) notifyOfVisit(batch, inspection, notice);
    }
  },
};
