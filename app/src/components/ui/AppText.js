import { Text } from "react-native";
import { colours, fontWeights, tones, typography } from "../../styles/tokens";

/** `colour` is a key of `colours`, or of `tones` for that tone's text colour. */
export function resolveColour(colour) {
  return tones[colour]?.text ?? colours[colour];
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
  const overrides = {
    color: resolveColour(colour),
    textAlign: align,
    ...(weight && { fontWeight: fontWeights[weight] }),
  };
  return <Text style={[typography[variant], overrides, style]} {...props} />;
}
