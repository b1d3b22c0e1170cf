import { View } from "react-native";
import { spacing } from "../../styles/tokens";

/** Lays children out horizontally. `gap` is a key of `spacing`. */
export default function Row({
  gap = "sm",
  align = "center",
  justify,
  wrap = false,
  style,
  ...props
}) {
  const layout = {
    flexDirection: "row",
    gap: spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flexWrap: wrap ? "wrap" : "nowrap",
  };
  return <View style={[layout, style]} {...props} />;
}
