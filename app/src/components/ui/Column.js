import { StyleSheet, View } from "react-native";
import { alignStyles, gapStyles } from "../../styles/layoutStyles";

/** Lays children out vertically. `gap` is a key of `spacing`; `fill` takes the parent's free space. */
export default function Column({ gap, align, fill = false, style, ...props }) {
  return (
    <View style={[gapStyles[gap], alignStyles[align], fill && styles.fill, style]} {...props} />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
