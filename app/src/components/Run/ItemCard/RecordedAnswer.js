import { formatLimit, formatReading } from "@stringline/domain/measurement";
import AppText from "../../ui/AppText";
import Chip from "../../ui/Chip";
import Row from "../../ui/Row";
import StatusChip from "../../ui/StatusChip";

/** The result and reading of an entry, read-only. */
export default function RecordedAnswer({ item, result, measuredValue, showsLimit = false }) {
  const limit = showsLimit && item.measurement && formatLimit(item.measurement);
  return (
    <Row gap="lg" wrap={showsLimit}>
      {item.measurement && measuredValue ? (
        <AppText weight="bold">{formatReading(item.measurement, measuredValue)}</AppText>
      ) : null}
      {result ? <StatusChip status={result} /> : <Chip label="Not answered" />}
      {limit ? (
        <AppText
          variant="caption"
          colour="secondaryText"
        >{`${item.measurement.guidanceOnly ? "Guide" : "Limit"}: ${limit}`}</AppText>
      ) : null}
    </Row>
  );
}
