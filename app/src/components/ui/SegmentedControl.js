import { StyleSheet, View } from "react-native";
import { useIsLargeText } from "../../hooks/useIsLargeText";
import {
  colours,
  MAX_FITTED_FONT_SCALE,
  MIN_TOUCH_SIZE,
  radii,
  shadows,
  spacing,
  tones,
} from "../../styles/tokens";
import AppText from "./AppText";
import Touchable from "./Touchable";

const COMPACT_HEIGHT = 32;
const PADDING = 3;

/** `options` are `{ value, label }`. `isCompact` suits a header; hitSlop keeps the touch target. */
export default function SegmentedControl({ label, options, value, onChange, isCompact = false }) {
  const isLargeText = useIsLargeText();
  const height = isCompact ? COMPACT_HEIGHT : MIN_TOUCH_SIZE - 2 * PADDING;
  const verticalSlop = (MIN_TOUCH_SIZE - height) / 2;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, isLargeText && !isCompact && styles.wrapping]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{ top: verticalSlop, bottom: verticalSlop }}
            style={[styles.segment, { minHeight: height }, isSelected && styles.selected]}
            onPress={() => onChange(option.value)}
          >
            <AppText
              variant="label"
              weight={isSelected ? "bold" : "medium"}
              colour={isSelected ? "text" : "grey"}
              align="center"
              maxFontSizeMultiplier={isCompact ? MAX_FITTED_FONT_SCALE : undefined}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: "row",
    padding: PADDING,
    borderRadius: radii.control,
    backgroundColor: tones.grey.tint,
  },
  wrapping: { flexWrap: "wrap" },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: "center",
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control - 2,
  },
  selected: { backgroundColor: colours.surface, boxShadow: shadows.card },
});
