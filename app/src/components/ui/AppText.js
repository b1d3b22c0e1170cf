import { StyleSheet, Text } from "react-native";
import { createVariantStyles } from "../../styles/createVariantStyles";
import { colours, fontWeights, tones, typography } from "../../styles/tokens";

const TEXT_COLOURS = {
  ...colours,
  ...Object.fromEntries(Object.entries(tones).map(([name, tone]) => [name, tone.text])),
};

/** `colour` is a key of `colours`, or of `tones` for that tone's text colour. */
export function resolveColour(colour) {
  return TEXT_COLOURS[colour];
}

/** `variant` is a key of `typography`; `weight` a key of `fontWeights`. */
export default function AppText({
  variant = "body",
  weight,
  colour = "text",
  align,
  style,
  ...props
}) {
  return (
    <Text
      style={[
        variantStyles[variant],
        colourStyles[colour],
        alignStyles[align],
        weightStyles[weight],
        style,
      ]}
      {...props}
    />
  );
}

const variantStyles = StyleSheet.create(typography);
const colourStyles = createVariantStyles("color", TEXT_COLOURS);
const alignStyles = createVariantStyles("textAlign", ["left", "center", "right"]);
const weightStyles = createVariantStyles("fontWeight", fontWeights);
