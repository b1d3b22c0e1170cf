import { SEVERITY_LABELS } from "@stringline/domain/labels";
import { TONE_BY_VALUE } from "../../styles/tokens";
import Chip from "./Chip";

export default function SeverityChip({ severity }) {
  return (
    <Chip
      label={SEVERITY_LABELS[severity]}
      icon="flag"
      tone={TONE_BY_VALUE[severity]}
      appearance={severity === "critical" ? "solid" : "outlined"}
    />
  );
}
