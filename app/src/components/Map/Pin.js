import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { colours, MIN_TOUCH_SIZE, tones } from "../../styles/tokens";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";

export const PIN_WIDTH = 38;
export const PIN_HEIGHT = MIN_TOUCH_SIZE;

/** A pin whose tip is at the middle of its bottom edge. Its head holds `text`, `icon` or a dot. */
export default function Pin({ tone = "blue", text, icon }) {
  return (
    <View aria-hidden style={styles.pin}>
      <Svg width={PIN_WIDTH} height={PIN_HEIGHT} viewBox="0 0 38 48">
        <Path
          d="M19 47C13 37 2 30 2 19a17 17 0 0 1 34 0c0 11-11 18-17 28Z"
          fill={tones[tone].solid}
          stroke={colours.surface}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        {!text && !icon && <Circle cx={19} cy={19} r={6} fill={colours.surface} />}
      </Svg>
      <View style={styles.head}>
        {text ? (
          <AppText
            variant={text.length > 2 ? "caption" : "label"}
            weight="bold"
            colour="inverseText"
            allowFontScaling={false}
          >
            {text}
          </AppText>
        ) : (
          icon && <Icon name={icon} size={18} colour="inverseText" />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pin: { width: PIN_WIDTH, height: PIN_HEIGHT, pointerEvents: "none" },
  head: {
    position: "absolute",
    width: PIN_WIDTH,
    height: PIN_WIDTH,
    alignItems: "center",
    justifyContent: "center",
  },
});
