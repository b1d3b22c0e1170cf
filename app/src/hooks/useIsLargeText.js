import { useWindowDimensions } from "react-native";

const MAX_REGULAR_FONT_SCALE = 1.25;

/** True when the system's text size is too large for controls to sit side by side. */
export function useIsLargeText() {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}
