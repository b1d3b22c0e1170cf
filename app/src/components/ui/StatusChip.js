import { RESULT_LABELS, STATUS_LABELS } from "@stringline/domain/labels";
import { RESULT_ICONS } from "../../styles/icons";
import { TONE_BY_VALUE } from "../../styles/tokens";
import Chip from "./Chip";

/** `status` is an inspection or defect status, a report state, or an item result. */
export default function StatusChip({ status, style }) {
  return (
    <Chip
      label={STATUS_LABELS[status] ?? RESULT_LABELS[status]}
      icon={RESULT_ICONS[status]}
      tone={TONE_BY_VALUE[status]}
      style={style}
    />
  );
}
