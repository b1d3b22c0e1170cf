import { StyleSheet, View } from "react-native";
import { colours, radii, spacing, tones } from "../../styles/tokens";
import AppText from "../ui/AppText";
import Row from "../ui/Row";

/** `entries` are `{ tone, label }`. */
export default function PinLegend({ entries }) {
  return (
    <Row wrap gap="lg" justify="center" style={styles.legend}>
      {entries.map(({ tone, label }) => (
        <Row key={label} gap="xs">
          <View style={[styles.swatch, { backgroundColor: tones[tone].solid }]} />
          <AppText variant="caption" weight="medium" colour="secondaryText">
            {label}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: {
    rowGap: spacing.xs,
    padding: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colours.divider,
    backgroundColor: colours.surface,
  },
  swatch: { width: 10, height: 10, borderRadius: radii.round },
});
