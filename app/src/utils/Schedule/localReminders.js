import { compareValues } from "@stringline/domain/collections";
import { formatVisitName, listUpcomingReminders } from "@stringline/domain/scheduling";
import { LOCAL_REMINDERS_KEY } from "../../sync/Workspace";
import { formatInZone, formatTime } from "../Date/dates";

/** iOS keeps at most 64 scheduled notifications. */
const MAX_LOCAL_REMINDERS = 60;

function createNotification({ orgId, view }, { inspection, leadMinutes, sendAt }) {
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

function selectSoonest(reminders) {
  return reminders
    .sort((left, right) => compareValues(left.sendAt, right.sendAt))
    .slice(0, MAX_LOCAL_REMINDERS);
}

function computeReminders(workspace, now) {
  const reminders = workspace.view
    .listRecords("inspection")
    .filter(({ inspectorId }) => inspectorId === workspace.user.id)
    .flatMap((inspection) =>
      listUpcomingReminders(inspection, now).map((reminder) => ({ inspection, ...reminder })),
    );
  return selectSoonest(reminders).map((reminder) => createNotification(workspace, reminder));
}

/** A workspace that is not on screen neither pulls nor loads its inspections, so its list is stored. */
async function readReminders(workspace, now) {
  const { cache, storage, engine } = workspace;
  const storedReminders = (await storage.read(LOCAL_REMINDERS_KEY)) ?? [];
  if (!cache.isLoaded("inspection") || engine.isStopped)
    return storedReminders.filter(({ sendAt }) => sendAt > now.toISOString());
  const reminders = computeReminders(workspace, now);
  if (JSON.stringify(reminders) !== JSON.stringify(storedReminders))
    await storage.write(LOCAL_REMINDERS_KEY, reminders);
  return reminders;
}

/** Returns the soonest reminders of the user's own visits in `workspaces`, unsent bookings included. */
export async function listLocalReminders(workspaces, now) {
  const lists = await Promise.all(workspaces.map((workspace) => readReminders(workspace, now)));
  return selectSoonest(lists.flat());
}
