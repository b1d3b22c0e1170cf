import {
  evaluateMeasurement,
  formatReading,
  toggleComparator,
} from "@stringline/domain/measurement";
import { useState } from "react";
import { StyleSheet } from "react-native";
import {
  colours,
  fontWeights,
  MIN_TOUCH_SIZE,
  radii,
  tones,
  typography,
} from "../../styles/tokens";
import { formatLimitLabel } from "../../utils/Run/formatLimitLabel";
import TextBox from "../Form/TextBox";
import AppText from "../ui/AppText";
import Touchable from "../ui/Touchable";

const MAX_READING_LENGTH = 20;
const COMPARATOR_LABELS = { ">": "More than", "<": "Less than" };
const LIMIT_PHRASES = { min: "Below the minimum", max: "Above the maximum" };

function describeLimit(measurement) {
  return [formatLimitLabel(measurement), measurement.optional && "Reading optional"]
    .filter(Boolean)
    .join(" · ");
}

/** Returns the `error` or `hint` that `readingText` earns against `measurement`. */
function describeReading(measurement, readingText) {
  const { status, limit } = evaluateMeasurement(measurement, readingText);
  const isAwaitingDigits = /^[<>-]+$/.test(readingText);
  if (status === "invalid" && !isAwaitingDigits)
    return { error: "Enter a number, like 0.5 or >200." };
  if (status !== "outside") return { hint: describeLimit(measurement) };
  const message = `${LIMIT_PHRASES[limit]} of ${formatReading(measurement, measurement[limit])}`;
  return measurement.guidanceOnly ? { hint: `${message} (a guide only)` } : { error: message };
}

/** A reading with its unit. The numeric keypad has no ">" or "<", so focusing it adds those keys. */
export default function ReadingBox({ measurement, value, error, onChangeText, ...props }) {
  const [hasHadFocus, setHasHadFocus] = useState(false);
  const feedback = describeReading(measurement, value);
  const comparatorKeys = Object.entries(COMPARATOR_LABELS).map(([comparator, label]) => (
    <Touchable
      key={comparator}
      aria-label={label}
      aria-selected={value.startsWith(comparator)}
      hitSlop={4}
      style={[styles.key, value.startsWith(comparator) && styles.selectedKey]}
      onPress={() => onChangeText(toggleComparator(value, comparator))}
    >
      <AppText variant="heading" colour="blue">
        {comparator}
      </AppText>
    </Touchable>
  ));
  const trailing = (
    <>
      {hasHadFocus && comparatorKeys}
      <AppText weight="medium" colour="secondaryText">
        {measurement.unit}
      </AppText>
    </>
  );
  return (
    <TextBox
      value={value}
      hint={feedback.hint}
      error={feedback.error ?? error}
      keyboardType={
        measurement.min < 0 || measurement.max < 0 ? "numbers-and-punctuation" : "decimal-pad"
      }
      returnKeyType="done"
      placeholder="Reading"
      maxLength={MAX_READING_LENGTH}
      trailing={trailing}
      inputStyle={value !== "" && styles.input}
      onChangeText={onChangeText}
      onFocus={() => setHasHadFocus(true)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { fontSize: typography.title.fontSize, fontWeight: fontWeights.bold },
  key: {
    minWidth: MIN_TOUCH_SIZE - 8,
    minHeight: MIN_TOUCH_SIZE - 8,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderColor: tones.blue.tint,
    borderRadius: radii.control - 2,
    backgroundColor: tones.blue.tint,
  },
  selectedKey: { borderColor: colours.primary },
});
