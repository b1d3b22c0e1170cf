import { useState } from "react";
import { StyleSheet, View } from "react-native";
import {
  GestureDetector,
  useExclusiveGestures,
  useLongPressGesture,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from "react-native-gesture-handler";
import Animated, { clamp, useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { fitSize } from "../../utils/Drawing/paths";

const DOUBLE_TAP_SCALE = 2.5;
const TAP_DISTANCE = 10;
const SWIPE_DISTANCE = 60;

/** Limits an offset so that the content's edge never moves inside the frame's. */
function clampOffset(offset, contentLength, frameLength) {
  "worklet";
  const limit = Math.max(0, (contentLength - frameLength) / 2);
  return clamp(offset, -limit, limit);
}

function ZoomSurface({ frame, size, maxScale, onTap, onLongPress, onSwipe, children }) {
  const transform = useSharedValue({ scale: 1, x: 0, y: 0 });

  function moveTo(scale, x, y) {
    "worklet";
    transform.set({
      scale,
      x: clampOffset(x, size.width * scale, frame.width),
      y: clampOffset(y, size.height * scale, frame.height),
    });
  }

  /** Keeps the content under the frame's point (`pointX`, `pointY`) where it is. */
  function zoomAround(requestedScale, pointX, pointY) {
    "worklet";
    const { scale, x, y } = transform.get();
    const ratio = clamp(requestedScale, 1, maxScale) / scale;
    const focusX = pointX - frame.width / 2;
    const focusY = pointY - frame.height / 2;
    moveTo(scale * ratio, focusX - (focusX - x) * ratio, focusY - (focusY - y) * ratio);
  }

  function reportPosition(event, listener) {
    const { scale, x, y } = transform.get();
    const position = {
      x: 0.5 + (event.x - frame.width / 2 - x) / (size.width * scale),
      y: 0.5 + (event.y - frame.height / 2 - y) / (size.height * scale),
    };
    if (Object.values(position).every((fraction) => fraction >= 0 && fraction <= 1))
      listener(position);
  }

  function handleSwipe({ translationX }) {
    if (transform.get().scale === 1 && Math.abs(translationX) > SWIPE_DISTANCE)
      onSwipe(translationX < 0 ? 1 : -1);
  }

  const pinch = usePinchGesture({
    onUpdate({ scaleChange, focalX, focalY }) {
      "worklet";
      zoomAround(transform.get().scale * scaleChange, focalX, focalY);
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate({ changeX, changeY }) {
      "worklet";
      const { scale, x, y } = transform.get();
      moveTo(scale, x + changeX, y + changeY);
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    onActivate({ x, y }) {
      "worklet";
      zoomAround(transform.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE, x, y);
    },
  });
  const tap = useTapGesture({
    runOnJS: true,
    enabled: Boolean(onTap),
    maxDistance: TAP_DISTANCE,
    onActivate: (event) => reportPosition(event, onTap),
  });
  const taps = useExclusiveGestures(doubleTap, tap);
  const longPress = useLongPressGesture({
    runOnJS: true,
    enabled: Boolean(onLongPress),
    onActivate: (event) => reportPosition(event, onLongPress),
  });
  const swipe = usePanGesture({
    runOnJS: true,
    enabled: Boolean(onSwipe),
    maxPointers: 1,
    onDeactivate: handleSwipe,
  });
  const gesture = useSimultaneousGestures(pinch, pan, taps, longPress, swipe);

  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.surface}>
        <Animated.View style={[size, animatedStyle]}>
          {typeof children === "function" ? children({ size, transform }) : children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

/**
 * Fits content with the proportions of `contentSize`, and lets the user pinch, pan and double-tap it.
 * `children` may be a function of `{ size, transform }`: the fitted size, and a shared value of
 * `{ scale, x, y }`. `onTap` and `onLongPress` receive `{ x, y }` as fractions of the content. `onSwipe`
 * receives 1 or -1 for a swipe while not zoomed.
 */
export default function ZoomView({ contentSize, maxScale = 6, ...props }) {
  const [frame, setFrame] = useState(null);
  return (
    <View
      style={styles.frame}
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setFrame({ width: layout.width, height: layout.height })
      }
    >
      {frame && (
        <ZoomSurface
          frame={frame}
          size={contentSize ? fitSize(contentSize, frame) : frame}
          maxScale={maxScale}
          {...props}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: "hidden" },
  surface: { flex: 1, alignItems: "center", justifyContent: "center" },
});
