import { Pressable } from "react-native";
import { PRESSED_OPACITY } from "../../styles/tokens";

/** A Pressable that shows its press. `onPress` is called without the event. */
export default function Touchable({ role = "button", style, onPress, ...props }) {
  return (
    <Pressable
      role={role}
      onPress={onPress && (() => onPress())}
      style={({ pressed }) => [style, pressed && { opacity: PRESSED_OPACITY }]}
      {...props}
    />
  );
}
