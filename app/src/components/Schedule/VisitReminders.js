import { formatCount } from "@stringline/domain/labels";
import { listReminderTimes } from "@stringline/domain/scheduling";
import { useWorkspace } from "../../context/WorkspaceContext";
import { useCurrentMinute } from "../../hooks/useCurrentMinute";
import { useRecords } from "../../hooks/useRecords";
import { formatDateTime } from "../../utils/Date/dates";
import PermissionNotice from "../Notifications/PermissionNotice";
import Chip from "../ui/Chip";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";
import SectionHeader from "../ui/SectionHeader";

function getChipProps(reminder) {
  if (!reminder) return { label: "After sync", tone: "grey" };
  return reminder.sent ? { label: "Sent", tone: "green" } : { label: "Queued", tone: "blue" };
}

/** The server's reminders of a scheduled inspection, and those that it will queue once the booking reaches it. */
export default function VisitReminders({ inspection, timeZone }) {
  const { user } = useWorkspace();
  const now = useCurrentMinute();
  const { records: reminders } = useRecords("reminder");
  const rows = listReminderTimes(inspection)
    .map((time) => ({
      ...time,
      reminder: reminders.find(
        ({ inspectionId, sendAt }) => inspectionId === inspection.id && sendAt === time.sendAt,
      ),
    }))
    .filter(({ reminder, sendAt }) => reminder || sendAt > now.toISOString());
  if (rows.length === 0) return null;

  return (
    <>
      <SectionHeader title="Reminders" />
      {inspection.inspectorId === user.id && <PermissionNotice />}
      <ListCard>
        {rows.map(({ leadMinutes, sendAt, reminder }) => (
          <ListRow
            key={leadMinutes}
            icon="notifications-outline"
            title={`${formatCount(leadMinutes / 60, "hour")} before`}
            subtitle={formatDateTime(sendAt, timeZone)}
            trailing={<Chip {...getChipProps(reminder)} />}
          />
        ))}
      </ListCard>
    </>
  );
}
