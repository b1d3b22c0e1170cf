import { RESULTS } from "@stringline/domain/enums";
import { RESULT_LABELS } from "@stringline/domain/labels";
import { StyleSheet, useWindowDimensions } from "react-native";
import { useIsLargeText } from "../../../hooks/useIsLargeText";
import { RESULT_ICONS } from "../../../styles/icons";
import { colours, MIN_TOUCH_SIZE, radii, TONE_BY_VALUE, tones } from "../../../styles/tokens";
import AppText from "../../ui/AppText";
import Icon from "../../ui/Icon";
import Row from "../../ui/Row";
import Touchable from "../../ui/Touchable";

/** "Monitor" is the longest label, and needs a larger share of a narrower row. */
const NARROW_WIDTH = 360;

/** `suggestedResult` is outlined until a result is chosen. */
export default function ResultButtons({ result, suggestedResult, onSelect }) {
  const { width } = useWindowDimensions();
  const isStacked = useIsLargeText();
  return (
    <Row
      role="radiogroup"
      aria-label="Result"
      wrap={isStacked}
      align="stretch"
      style={styles.group}
    >
      {RESULTS.map((value) => {
        const tone = TONE_BY_VALUE[value];
        const { solid, tint } = tones[tone];
        const isSelected = value === result;
        const isSuggested = !result && value === suggestedResult;
        const label = RESULT_LABELS[value];
        return (
          <Touchable
            key={value}
            role="radio"
            aria-label={isSuggested ? `${label}, suggested` : label}
            aria-checked={isSelected}
            style={[
              styles.button,
              isStacked
                ? styles.stacked
                : value === "monitor" && { flexGrow: width < NARROW_WIDTH ? 1.4 : 1.12 },
              isSuggested && { borderColor: solid, borderStyle: "dashed", backgroundColor: tint },
              isSelected && { borderColor: solid, backgroundColor: solid },
            ]}
            onPress={() => isSelected || onSelect(value)}
          >
            {isSelected && <Icon name={RESULT_ICONS[value]} size={16} colour="inverseText" />}
            <AppText
              weight={isSelected ? "bold" : "medium"}
              colour={isSelected ? "inverseText" : isSuggested ? tone : "text"}
              style={styles.label}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  button: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    alignItems: "center",
    justifyContent: "center",
    columnGap: 3,
    borderWidth: 1,
    borderColor: colours.buttonBorder,
    borderRadius: radii.control,
    backgroundColor: colours.surface,
  },
  stacked: { flexBasis: "45%" },
  label: { fontSize: 15 },
});
