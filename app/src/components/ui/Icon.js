// The icon package loads its font through expo-font when that module is present.
import "expo-font";
import { Ionicons } from "@react-native-vector-icons/ionicons";
import { memo } from "react";
import { resolveColour } from "./AppText";

/** Decorative: the control that holds it carries the label. */
function Icon({ name, size = 20, colour = "text", style }) {
  return (
    <Ionicons name={name} size={size} color={resolveColour(colour)} style={style} aria-hidden />
  );
}

export default memo(Icon);
