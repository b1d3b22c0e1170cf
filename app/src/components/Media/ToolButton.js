import { StyleSheet } from "react-native";
import {
  colours,
  MAX_FITTED_FONT_SCALE,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
} from "../../styles/tokens";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import Touchable from "../ui/Touchable";

/** An icon over its label, for the toolbar of a DarkFrame. */
export default function ToolButton({ icon, label, isSelected = false, ...props }) {
  return (
    <Touchable aria-label={label} style={[styles.button, isSelected && styles.selected]} {...props}>
      <Icon name={icon} size={24} colour="inverseText" />
      <AppText
        variant="caption"
        weight="medium"
        maxFontSizeMultiplier={MAX_FITTED_FONT_SCALE}
        colour="inverseText"
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE + spacing.sm,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    borderRadius: radii.control,
  },
  selected: { backgroundColor: colours.banner },
});
