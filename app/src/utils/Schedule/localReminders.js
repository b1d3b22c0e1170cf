import { compareValues } from "@stringline/domain/collections";
import { formatVisitName, listUpcomingReminders } from "@stringline/domain/scheduling";
import { formatInZone, formatTime } from "../Date/dates";

/** iOS keeps at most 64 scheduled notifications. */
const MAX_LOCAL_REMINDERS = 60;

function createNotification({ workspace: { orgId, view }, inspection, leadMinutes, sendAt }) {
  const { id, siteId, scheduledStart } = inspection;
  const site = view.getRecord("site", siteId);
  const visitTime = `${formatInZone(scheduledStart, site?.timeZone, "EEE d MMM")}, ${formatTime(scheduledStart, site?.timeZone)}`;
  return {
    id: `${orgId}/${id}/${leadMinutes}`,
    sendAt,
    title: `Reminder: ${formatVisitName(inspection)}`,
    body: site ? `${visitTime} at ${site.address}.` : visitTime,
    data: { orgId, target: { entity: "inspection", id } },
  };
}

/** Returns the soonest reminders of the user's own visits in `workspaces`, unsent bookings included. */
export function listLocalReminders(workspaces, now) {
  return workspaces
    .flatMap((workspace) =>
      workspace.view
        .listRecords("inspection")
        .filter(({ inspectorId }) => inspectorId === workspace.user.id)
        .flatMap((inspection) =>
          listUpcomingReminders(inspection, now).map((reminder) => ({
            workspace,
            inspection,
            ...reminder,
          })),
        ),
    )
    .sort((left, right) => compareValues(left.sendAt, right.sendAt))
    .slice(0, MAX_LOCAL_REMINDERS)
    .map(createNotification);
}
