import { useCalendarEvent } from "../../hooks/useCalendarEvent";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import Row from "../ui/Row";

/** Renders only while the calendar event of `inspection` has failed to sync. */
export default function CalendarSyncLabel({ inspection }) {
  const calendarEvent = useCalendarEvent(inspection);
  if (calendarEvent?.status !== "failed" || inspection.status === "completed") return null;
  return (
    <Row gap="xs">
      <Icon name="warning" size={16} colour="amber" />
      <AppText variant="label" weight="medium" colour="amber">
        Calendar not synced
      </AppText>
    </Row>
  );
}
