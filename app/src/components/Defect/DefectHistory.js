import { listChecklistEntries } from "@stringline/domain/checklist";
import { isRejection } from "@stringline/domain/defectRules";
import { StyleSheet, View } from "react-native";
import { useCachedRecord } from "../../hooks/useRecords";
import { useTemplateVersion } from "../../hooks/useTemplateVersion";
import { colours, radii, spacing, tones } from "../../styles/tokens";
import { formatDateTime } from "../../utils/Date/dates";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Column from "../ui/Column";
import Icon from "../ui/Icon";
import Row from "../ui/Row";

const TRANSITIONS_BY_STATUS = {
  open: { action: "Reopened", icon: "refresh", tone: "red" },
  in_progress: { action: "Work started", icon: "hammer", tone: "amber" },
  pending_review: { action: "Sent for review", icon: "camera", tone: "purple" },
  closed: { action: "Closed", icon: "checkmark", tone: "green" },
};

function describeEntry({ type, from, to, contractorName }) {
  if (type === "created") return { action: "Raised", icon: "warning", tone: "red" };
  if (type === "comment") return { action: "Comment", icon: "chatbubble", tone: "grey" };
  if (type === "assignment")
    return {
      action: contractorName ? `Assigned to ${contractorName}` : "Taken over",
      icon: "person",
      tone: "blue",
    };
  return isRejection(from, to)
    ? { action: "Sent back", icon: "arrow-undo", tone: "amber" }
    : TRANSITIONS_BY_STATUS[to];
}

/** "Frame, item 14", if the defect's inspection is on this phone. */
function useOriginText({ inspectionId, itemId }) {
  const inspection = useCachedRecord("inspection", inspectionId);
  const { template } = useTemplateVersion(inspection);
  const entry =
    template &&
    listChecklistEntries(template, inspection).find((candidate) => candidate.itemId === itemId);
  return entry ? `${inspection.templateName}, item ${entry.number}` : inspection?.templateName;
}

function HistoryRow({ entry, detail, timeZone, isLast }) {
  const { action, icon, tone } = describeEntry(entry);
  return (
    <Row gap="md" align="stretch">
      <Column align="center">
        <View style={[styles.marker, { backgroundColor: tones[tone].solid }]}>
          <Icon name={icon} size={13} colour="inverseText" />
        </View>
        {!isLast && <View style={styles.connector} />}
      </Column>
      <Column fill style={!isLast && styles.spaced}>
        <AppText weight="medium">
          {action} by {entry.byName}
        </AppText>
        <AppText variant="label" colour="secondaryText" selectable>
          {[entry.comment && `“${entry.comment}”`, detail, formatDateTime(entry.at, timeZone)]
            .filter(Boolean)
            .join(" · ")}
        </AppText>
      </Column>
    </Row>
  );
}

/** The defect's history, latest first. */
export default function DefectHistory({ defect, timeZone }) {
  const originText = useOriginText(defect);
  return (
    <Card style={styles.card}>
      {[...defect.history].reverse().map((entry, index) => (
        <HistoryRow
          key={entry.id}
          entry={entry}
          detail={entry.type === "created" && originText}
          timeZone={timeZone}
          isLast={index === defect.history.length - 1}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  marker: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
  },
  connector: { flex: 1, width: 2, backgroundColor: colours.divider },
  spaced: { paddingBottom: spacing.lg },
});
