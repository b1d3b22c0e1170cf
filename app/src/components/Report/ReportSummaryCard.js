import { formatCount, OUTCOME_LABELS } from "@stringline/domain/labels";
import { StyleSheet } from "react-native";
import { spacing, TONE_BY_VALUE } from "../../styles/tokens";
import { formatContentCounts, formatResultCounts } from "../../utils/Reports/reportText";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Column from "../ui/Column";
import Row from "../ui/Row";
import TextButton from "../ui/TextButton";
import PageThumbnail from "./PageThumbnail";

function getHeadline(type, { outcome, inspectionCount, defectCount }) {
  if (type === "open_defects")
    return {
      text: formatCount(defectCount, "open defect"),
      colour: defectCount > 0 ? "red" : "green",
    };
  if (type === "resolved_defects")
    return {
      text: formatCount(defectCount, "resolved defect"),
      colour: defectCount > 0 ? "green" : "text",
    };
  if (type === "inspection" && outcome)
    return { text: OUTCOME_LABELS[outcome], colour: TONE_BY_VALUE[outcome] };
  return { text: formatCount(inspectionCount, "inspection"), colour: "text" };
}

/** `summary` is that of a report of `type`. Without `onOpen`, the card has no action. */
export default function ReportSummaryCard({
  type,
  summary,
  isIssued = false,
  isOpening = false,
  onOpen,
}) {
  const headline = getHeadline(type, summary);
  const hasDefectHeadline = type === "open_defects" || type === "resolved_defects";
  const lines = [
    formatResultCounts(summary.resultCounts),
    formatContentCounts(hasDefectHeadline ? { photoCount: summary.photoCount } : summary),
  ].filter(Boolean);
  const actionLabel = isIssued ? "Open the PDF" : "Preview the PDF";
  return (
    <Card>
      <Row gap="card">
        <PageThumbnail />
        <Column fill align="flex-start">
          <AppText variant="heading" colour={headline.colour}>
            {headline.text}
          </AppText>
          {lines.map((line) => (
            <AppText key={line} variant="label" colour="secondaryText">
              {line}
            </AppText>
          ))}
          {onOpen && (
            <TextButton
              icon={isOpening ? "hourglass-outline" : "eye-outline"}
              label={isOpening ? "Preparing the PDF…" : actionLabel}
              disabled={isOpening}
              style={styles.action}
              onPress={onOpen}
            />
          )}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  action: { marginBottom: -spacing.md },
});
