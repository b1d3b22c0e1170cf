import { useNavigation } from "@react-navigation/native";
import { countResults, listChecklistEntries } from "@stringline/domain/checklist";
import { DISCIPLINE_LABELS, formatDuration } from "@stringline/domain/labels";
import { StyleSheet } from "react-native";
import { useWorkspace } from "../../context/WorkspaceContext";
import { useIsLargeText } from "../../hooks/useIsLargeText";
import { useMembershipOfUser } from "../../hooks/useMembership";
import { useCachedRecord } from "../../hooks/useRecords";
import { useTemplateVersion } from "../../hooks/useTemplateVersion";
import { DISCIPLINE_ICONS } from "../../styles/icons";
import { spacing } from "../../styles/tokens";
import { formatInZone, formatTime } from "../../utils/Date/dates";
import { formatSiteLine } from "../../utils/Sites/formatSiteLine";
import CalendarSyncLabel from "../Schedule/CalendarSyncLabel";
import AppText from "../ui/AppText";
import Avatar from "../ui/Avatar";
import Card from "../ui/Card";
import Column from "../ui/Column";
import Icon from "../ui/Icon";
import Row from "../ui/Row";
import StatusChip from "../ui/StatusChip";
import OutcomeLabel from "./OutcomeLabel";
import ResultProgress from "./ResultProgress";

function InspectionProgress({ inspection }) {
  const { template } = useTemplateVersion(inspection);
  return (
    template && (
      <ResultProgress
        variant="caption"
        counts={countResults(listChecklistEntries(template, inspection), inspection)}
      />
    )
  );
}

/** `showsDate` suits a list that is not grouped by day. */
export default function InspectionCard({ inspection, showsDate = false }) {
  const navigation = useNavigation();
  const { user } = useWorkspace();
  const isLargeText = useIsLargeText();
  const site = useCachedRecord("site", inspection.siteId);
  const inspector = useMembershipOfUser(inspection.inspectorId);
  const { id: inspectionId, status, scheduledStart, discipline } = inspection;
  const time = formatTime(scheduledStart, site?.timeZone);
  const isOwnRun = status === "in_progress" && inspection.inspectorId === user.id;

  return (
    <Card
      style={!isLargeText && styles.card}
      onPress={() =>
        navigation.navigate(isOwnRun ? "InspectionRun" : "InspectionDetail", { inspectionId })
      }
    >
      <Column style={!isLargeText && styles.time}>
        <AppText weight="bold" style={styles.startTime}>
          {showsDate ? formatInZone(scheduledStart, site?.timeZone, "d MMM") : time}
        </AppText>
        <AppText variant="caption" colour="secondaryText">
          {showsDate ? time : formatDuration(inspection.durationMin)}
        </AppText>
      </Column>
      <Column fill={!isLargeText} gap="xs">
        <Row wrap gap="xs" justify="space-between">
          <AppText variant="heading" style={styles.shrinking}>
            {inspection.templateName}
          </AppText>
          <StatusChip status={status} />
        </Row>
        <AppText variant="label" colour="secondaryText">
          {inspection.parentInspectionId ? "Re-inspection · " : ""}
          {formatSiteLine(site)}
        </AppText>
        <CalendarSyncLabel inspection={inspection} />
        {status === "in_progress" && <InspectionProgress inspection={inspection} />}
        {inspection.outcome && <OutcomeLabel outcome={inspection.outcome} />}
        <Row wrap justify="space-between" style={styles.people}>
          <Row style={styles.shrinking}>
            <Avatar name={inspector?.name ?? ""} size={26} />
            <AppText
              variant="label"
              colour="secondaryText"
              numberOfLines={1}
              style={styles.shrinking}
            >
              {inspector?.name}
            </AppText>
          </Row>
          <Row gap="xs">
            <Icon name={DISCIPLINE_ICONS[discipline]} size={15} colour="secondaryText" />
            <AppText variant="label" colour="secondaryText">
              {DISCIPLINE_LABELS[discipline]}
            </AppText>
          </Row>
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row" },
  time: { width: 68 },
  startTime: { fontSize: 15 },
  shrinking: { flexShrink: 1 },
  people: { marginTop: spacing.xs },
});
