import { DISCIPLINE_LABELS, formatDuration } from "@stringline/domain/labels";
import { formatRecurrence, isVisitOverdue } from "@stringline/domain/scheduling";
import { StyleSheet, useWindowDimensions } from "react-native";
import { useCurrentMinute } from "../../hooks/useCurrentMinute";
import { useMembershipOfUser } from "../../hooks/useMembership";
import { DISCIPLINE_ICONS } from "../../styles/icons";
import { spacing } from "../../styles/tokens";
import { formatDateTime, formatTime, getCalendarDate } from "../../utils/Date/dates";
import { formatDayHeading } from "../../utils/Schedule/weeks";
import OutcomeLabel from "../Inspection/OutcomeLabel";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Chip from "../ui/Chip";
import Column from "../ui/Column";
import DetailGrid from "../ui/DetailGrid";
import Divider from "../ui/Divider";
import Row from "../ui/Row";
import StatusChip from "../ui/StatusChip";
import TextButton from "../ui/TextButton";

/** Below this width, three actions fit on one line only without their icons. */
const MIN_WIDTH_FOR_ICONS = 360;

/** `actions` is the result of useBookingActions. */
export default function VisitSummary({ inspection, timeZone, actions }) {
  const now = useCurrentMinute();
  const showsIcons = useWindowDimensions().width >= MIN_WIDTH_FOR_ICONS;
  const inspector = useMembershipOfUser(inspection.inspectorId);
  const { scheduledStart, startedAt, completedAt, discipline, recurrenceIntervalMonths } =
    inspection;
  const details = [
    {
      label: "Inspector",
      value: inspector?.removedAt ? `${inspector.name} (left the team)` : inspector?.name,
    },
    {
      label: "Repeats",
      value: recurrenceIntervalMonths && formatRecurrence(recurrenceIntervalMonths),
    },
    { label: "Started", value: startedAt && !completedAt && formatDateTime(startedAt, timeZone) },
    { label: "Completed", value: completedAt && formatDateTime(completedAt, timeZone) },
    { label: "Reason for cancelling", value: inspection.cancellationReason, isWide: true },
  ];

  return (
    <Card gap="lg">
      <Row wrap gap="xs">
        <StatusChip status={inspection.status} />
        {isVisitOverdue(inspection, now) && <Chip label="Overdue" tone="red" icon="alert-circle" />}
        <Chip label={DISCIPLINE_LABELS[discipline]} icon={DISCIPLINE_ICONS[discipline]} />
        {inspection.selfCheck && <Chip label="Self-check" />}
      </Row>
      <Column gap="xs">
        <AppText variant="title">
          {formatDayHeading(getCalendarDate(scheduledStart, timeZone), getCalendarDate(now))}
        </AppText>
        <AppText colour="secondaryText">
          {formatTime(scheduledStart, timeZone)} · {formatDuration(inspection.durationMin)}
        </AppText>
        {inspection.outcome && <OutcomeLabel outcome={inspection.outcome} variant="body" />}
      </Column>
      <Divider />
      <DetailGrid details={details} />
      {actions.reschedule && (
        <Row wrap justify="space-between" style={styles.actions}>
          <TextButton
            icon={showsIcons && "calendar-outline"}
            label="Reschedule"
            onPress={actions.reschedule}
          />
          {actions.reassign && (
            <TextButton
              icon={showsIcons && "person-outline"}
              label="Reassign"
              onPress={actions.reassign}
            />
          )}
          <TextButton
            icon={showsIcons && "close-circle-outline"}
            label="Cancel"
            colour="red"
            onPress={actions.cancel}
          />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { rowGap: 0, marginTop: -spacing.sm, marginBottom: -spacing.md },
});
