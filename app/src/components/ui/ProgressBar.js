import { StyleSheet, View } from "react-native";
import { colours, radii, tones } from "../../styles/tokens";

/** `segments` are `{ tone, value }`, drawn in order as parts of `total`. */
export default function ProgressBar({ label, segments, total, style }) {
  // The native accessibility value is an integer, and converting a fraction can throw.
  const value = Math.floor(segments.reduce((sum, segment) => sum + segment.value, 0));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={value}
      style={[styles.track, style]}
    >
      {segments.map(
        ({ tone, value: segmentValue }) =>
          segmentValue > 0 && (
            <View
              key={tone}
              style={{
                width: `${(100 * segmentValue) / total}%`,
                backgroundColor: tones[tone].solid,
              }}
            />
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 6,
    flexDirection: "row",
    gap: 1,
    overflow: "hidden",
    borderRadius: radii.round,
    backgroundColor: colours.divider,
  },
});
