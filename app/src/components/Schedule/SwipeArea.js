import { View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";

const ACTIVATION_DISTANCE = 24;
const VERTICAL_TOLERANCE = 16;
const SWIPE_DISTANCE = 48;

/** Calls `onSwipe(1)` on a swipe towards the left and `onSwipe(-1)` towards the right. Vertical scrolling is unaffected. */
export default function SwipeArea({ onSwipe, style, children }) {
  const gesture = usePanGesture({
    disableReanimated: true,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-VERTICAL_TOLERANCE, VERTICAL_TOLERANCE],
    onDeactivate({ translationX, canceled }) {
      if (!canceled && Math.abs(translationX) >= SWIPE_DISTANCE) onSwipe(-Math.sign(translationX));
    },
  });
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={style}>
        {children}
      </View>
    </GestureDetector>
  );
}
