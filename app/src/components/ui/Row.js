import { StyleSheet, View } from "react-native";
import { alignStyles, gapStyles, justifyStyles } from "../../styles/layoutStyles";

/** Lays children out horizontally. `gap` is a key of `spacing`. */
export default function Row({
  gap = "sm",
  align = "center",
  justify,
  wrap = false,
  style,
  ...props
}) {
  return (
    <View
      style={[
        styles.row,
        gapStyles[gap],
        alignStyles[align],
        justifyStyles[justify],
        wrap && styles.wrap,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  wrap: { flexWrap: "wrap" },
});
