import { groupBy } from "@stringline/domain/collections";
import { useWorkspaceValue } from "../context/WorkspaceContext";
import { useEntityLoad } from "./useRecords";

const groupsByEventList = new WeakMap();

function listEventsOfInspection(view, inspectionId) {
  const calendarEvents = view.listRecords("calendarEvent");
  if (!groupsByEventList.has(calendarEvents))
    groupsByEventList.set(
      calendarEvents,
      groupBy(calendarEvents, (event) => event.inspectionId),
    );
  return groupsByEventList.get(calendarEvents).get(inspectionId) ?? [];
}

/** Returns the calendar event of `inspection` that matters most: one that failed, else its inspector's, else undefined. */
export function useCalendarEvent(inspection) {
  useEntityLoad("calendarEvent");
  return useWorkspaceValue(({ view }) => {
    const calendarEvents = listEventsOfInspection(view, inspection.id);
    return (
      calendarEvents.find(({ status }) => status === "failed") ??
      calendarEvents.find(
        ({ userId, status }) => userId === inspection.inspectorId && status !== "disconnected",
      )
    );
  });
}
