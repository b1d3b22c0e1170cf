import { View } from "react-native";
import { spacing } from "../../styles/tokens";

/** Lays children out vertically. `gap` is a key of `spacing`; `fill` takes the parent's free space. */
export default function Column({ gap, align, fill = false, style, ...props }) {
  return (
    <View
      style={[{ gap: spacing[gap], alignItems: align }, fill && { flex: 1 }, style]}
      {...props}
    />
  );
}
