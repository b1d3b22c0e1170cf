import { RISK_LABELS } from "@stringline/domain/labels";
import { formatLimit } from "@stringline/domain/measurement";
import { StyleSheet } from "react-native";
import { spacing, TONE_BY_VALUE } from "../../styles/tokens";
import AppText from "../ui/AppText";
import Chip from "../ui/Chip";
import Row from "../ui/Row";

function describeMeasurement(measurement) {
  const limit = formatLimit(measurement);
  if (!limit) return measurement.unit ? `Reading in ${measurement.unit}` : "Reading";
  return measurement.guidanceOnly ? `Guide: ${limit}` : limit;
}

/** The risk, requirements and code reference of a template's item. */
export default function ItemDetails({ item }) {
  return (
    <Row wrap gap="xs">
      <Chip label={RISK_LABELS[item.risk]} tone={TONE_BY_VALUE[item.risk]} />
      {item.measurement && (
        <Chip icon="speedometer" tone="blue" label={describeMeasurement(item.measurement)} />
      )}
      {item.photoRequired && <Chip icon="camera" tone="blue" label="Photo required" />}
      {item.codeRef ? (
        <AppText variant="caption" colour="secondaryText" style={styles.reference}>
          {item.codeRef}
        </AppText>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  reference: { flexShrink: 1, marginLeft: spacing.xs },
});
