import { StyleSheet, View } from "react-native";
import { MARKUP_COLOURS } from "../../../styles/markupColours";
import { colours, MIN_TOUCH_SIZE, radii, spacing } from "../../../styles/tokens";
import AppText from "../../ui/AppText";
import Column from "../../ui/Column";
import Icon from "../../ui/Icon";
import Row from "../../ui/Row";
import Touchable from "../../ui/Touchable";
import ToolButton from "../ToolButton";

const TOOLS = [
  {
    value: "arrow",
    label: "Arrow",
    icon: "arrow-forward",
    hint: "Drag towards what you want to point at.",
  },
  { value: "circle", label: "Circle", icon: "ellipse-outline", hint: "Drag across the area." },
  { value: "freehand", label: "Draw", icon: "brush-outline", hint: "Draw with your finger." },
  { value: "text", label: "Text", icon: "text-outline", hint: "Tap where the text goes." },
];

export default function MarkupToolbar({ tool, colour, onToolChange, onColourChange, children }) {
  return (
    <Column gap="xs" style={styles.toolbar}>
      <AppText variant="label" colour="buttonBorder" align="center">
        {TOOLS.find(({ value }) => value === tool).hint}
      </AppText>
      <Row role="radiogroup" aria-label="Colour" justify="center" gap="xs">
        {MARKUP_COLOURS.map((option) => (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={option.colour === colour}
            style={styles.swatchTarget}
            onPress={() => onColourChange(option.colour)}
          >
            <View style={[styles.swatch, { backgroundColor: option.colour }]}>
              {option.colour === colour && (
                <Icon name="checkmark" size={22} colour="viewerBackground" />
              )}
            </View>
          </Touchable>
        ))}
      </Row>
      <Row role="radiogroup" aria-label="Tool" gap="xs" style={styles.tools}>
        {TOOLS.map(({ value, label, icon }) => (
          <ToolButton
            key={value}
            role="radio"
            aria-checked={value === tool}
            icon={icon}
            label={label}
            isSelected={value === tool}
            onPress={() => onToolChange(value)}
          />
        ))}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: spacing.edge },
  tools: { marginBottom: spacing.xs },
  swatchTarget: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  swatch: {
    width: 32,
    height: 32,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderColor: colours.inverseText,
    borderRadius: radii.round,
  },
});
