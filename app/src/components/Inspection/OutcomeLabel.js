import { OUTCOME_LABELS } from "@stringline/domain/labels";
import { TONE_BY_VALUE } from "../../styles/tokens";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import Row from "../ui/Row";

export default function OutcomeLabel({ outcome, variant = "label" }) {
  const tone = TONE_BY_VALUE[outcome];
  return (
    <Row gap="xs">
      <Icon
        name={outcome === "satisfactory" ? "checkmark-circle" : "close-circle"}
        size={17}
        colour={tone}
      />
      <AppText variant={variant} weight="medium" colour={tone}>
        {OUTCOME_LABELS[outcome]}
      </AppText>
    </Row>
  );
}
