import { formatReading } from "@stringline/domain/measurement";
import AppText from "../../ui/AppText";
import Chip from "../../ui/Chip";
import Row from "../../ui/Row";
import StatusChip from "../../ui/StatusChip";

/** The result and reading of an entry, read-only. */
export default function RecordedAnswer({ item, result, measuredValue }) {
  return (
    <Row gap="lg">
      {item.measurement && measuredValue ? (
        <AppText weight="bold">{formatReading(item.measurement, measuredValue)}</AppText>
      ) : null}
      {result ? <StatusChip status={result} /> : <Chip label="Not answered" />}
    </Row>
  );
}
