import { StyleSheet } from "react-native";
import { MIN_TOUCH_SIZE } from "../../styles/tokens";
import Icon from "./Icon";
import Touchable from "./Touchable";

export default function IconButton({
  icon,
  label,
  colour = "primary",
  size = 24,
  style,
  children,
  ...props
}) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...props}>
      <Icon name={icon} size={size} colour={props.disabled ? "inputBorder" : colour} />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
});
