import { StyleSheet } from "react-native";
import { useRun } from "../../context/RunContext";
import { useRunValue } from "../../hooks/useRunValue";
import { MIN_TOUCH_SIZE, spacing, TONE_BY_VALUE, tones } from "../../styles/tokens";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Icon from "../ui/Icon";
import Touchable from "../ui/Touchable";
import ItemNumber from "./ItemCard/ItemNumber";
import RecordedAnswer from "./ItemCard/RecordedAnswer";

/** Hex alpha, so that the result's chip stands out on a card of the same tint. */
const HALF_OPACITY = "80";

/** An answered entry on one line: a tinted card, or with `isNested` a row of its instance's card. */
export default function CollapsedItem({ entry, isNested = false }) {
  const { dispatch } = useRun();
  const { result, measuredValue, note, photos, voiceNotes } = useRunValue((runState) =>
    runState.getEntryState(entry),
  );
  const content = (
    <>
      <AppText weight={isNested ? "regular" : "medium"} numberOfLines={2} style={styles.text}>
        {(isNested && entry.item.measurement?.label) || entry.item.text}
      </AppText>
      {(note !== "" || photos.length + voiceNotes.length > 0) && (
        <Icon name="attach" size={18} colour="secondaryText" />
      )}
      <RecordedAnswer item={entry.item} result={result} measuredValue={measuredValue} />
    </>
  );

  const tone = TONE_BY_VALUE[result] ?? "grey";
  if (isNested) {
    return (
      <Touchable
        aria-expanded={false}
        style={styles.row}
        onPress={() => dispatch({ type: "showEntry", entry })}
      >
        {content}
      </Touchable>
    );
  }
  return (
    <Card
      aria-expanded={false}
      tone={tone}
      gap="md"
      style={[styles.row, { backgroundColor: tones[tone].tint + HALF_OPACITY }]}
      onPress={() => dispatch({ type: "expand", keys: [entry.key] })}
    >
      <ItemNumber number={entry.number} result={result} />
      {content}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
