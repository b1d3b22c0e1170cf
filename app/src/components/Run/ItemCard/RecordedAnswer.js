import { formatReading } from "@stringline/domain/measurement";
import { formatLimitLabel } from "../../../utils/Run/formatLimitLabel";
import AppText from "../../ui/AppText";
import Chip from "../../ui/Chip";
import Row from "../../ui/Row";
import StatusChip from "../../ui/StatusChip";

/** The result and reading of an entry, read-only. */
export default function RecordedAnswer({ item, result, measuredValue, showsLimit = false }) {
  const limitLabel = showsLimit && item.measurement && formatLimitLabel(item.measurement);
  return (
    <Row gap="lg" wrap={showsLimit}>
      {item.measurement && measuredValue ? (
        <AppText weight="bold">{formatReading(item.measurement, measuredValue)}</AppText>
      ) : null}
      {result ? <StatusChip status={result} /> : <Chip label="Not answered" />}
      {limitLabel ? (
        <AppText variant="caption" colour="secondaryText">
          {limitLabel}
        </AppText>
      ) : null}
    </Row>
  );
}
