import { StyleSheet, View } from "react-native";
import { useIsLargeText } from "../../hooks/useIsLargeText";
import { spacing } from "../../styles/tokens";
import AppText from "./AppText";

/** Label and value pairs in two columns. `details` are `{ label, value, isWide? }`; empty ones are left out. */
export default function DetailGrid({ details }) {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.grid}>
      {details
        .filter(({ value }) => value)
        .map(({ label, value, isWide }) => (
          <View key={label} style={[styles.cell, (isWide || isLargeText) && styles.wideCell]}>
            <AppText variant="caption" colour="secondaryText">
              {label}
            </AppText>
            <AppText weight="medium" selectable>
              {value}
            </AppText>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: spacing.lg },
  cell: { width: "50%", gap: 2, paddingRight: spacing.sm },
  wideCell: { width: "100%" },
});
