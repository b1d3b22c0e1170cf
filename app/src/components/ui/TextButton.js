import { StyleSheet } from "react-native";
import { MIN_TOUCH_SIZE } from "../../styles/tokens";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

/** A text action, as in the row at the foot of a card. */
export default function TextButton({ label, icon, colour = "blue", style, ...props }) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...props}>
      {icon && <Icon name={icon} size={18} colour={colour} />}
      <AppText variant="label" weight="medium" colour={colour} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    flexShrink: 1,
  },
  label: { flexShrink: 1 },
});
