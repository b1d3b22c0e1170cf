import { StyleSheet } from "react-native";
import { RESULTS } from "@stringline/domain/enums";
import { TONE_BY_VALUE } from "../../styles/tokens";
import AppText from "../ui/AppText";
import ProgressBar from "../ui/ProgressBar";
import Row from "../ui/Row";

/** `counts` comes from countResults. */
export default function ResultProgress({ counts, variant = "label" }) {
  const segments = RESULTS.map((result) => ({
    tone: TONE_BY_VALUE[result],
    value: counts[result],
  }));
  return (
    <Row gap="lg">
      <ProgressBar
        label="Items answered"
        segments={segments}
        total={counts.total}
        style={styles.bar}
      />
      <AppText variant={variant} colour="secondaryText">
        {counts.answered} of {counts.total}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1 },
});
