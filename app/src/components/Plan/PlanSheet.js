import { Image } from "expo-image";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useMediaUri } from "../../hooks/useMediaUri";
import { colours, MIN_TOUCH_SIZE, tones } from "../../styles/tokens";
import Pin, { PIN_HEIGHT } from "../Map/Pin";
import ZoomView from "../Media/ZoomView";
import EmptyState from "../ui/EmptyState";
import Touchable from "../ui/Touchable";

/** At the closest zoom, one pixel of the page image is this many points. */
const MAX_POINTS_PER_PIXEL = 1.25;
const NARROWEST_VIEW_WIDTH = 320;
const MIN_MAX_SCALE = 4;

/** Scaled against the zoom around its tip, so that it keeps its size and its spot. */
function PlanPin({ pin: { x, y, label, onPress, tone, text }, size, transform }) {
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 / transform.get().scale }],
  }));
  const position = { left: x * size.width - MIN_TOUCH_SIZE / 2, top: y * size.height - PIN_HEIGHT };
  return (
    <Animated.View style={[styles.pin, position, animatedStyle]}>
      <Touchable aria-label={label} disabled={!onPress} style={styles.pinTarget} onPress={onPress}>
        <Pin tone={tone} text={text} />
      </Touchable>
    </Animated.View>
  );
}

/**
 * One page of a plan with pinch zoom. `pins` are `{ key, x, y, label, tone, text?, onPress? }`.
 * `onTap` and `onLongPress` receive `{ x, y }` as fractions of the page.
 */
export default function PlanSheet({ page, pins, onTap, onLongPress }) {
  const { uri, isUnavailable } = useMediaUri(page.url);
  if (isUnavailable)
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="Not on this phone yet"
        message="Connect to download this page. Plans for your next 14 days of visits download ahead."
      />
    );
  return (
    <View style={styles.backdrop}>
      {uri ? (
        <ZoomView
          key={page.url}
          contentSize={page}
          maxScale={Math.max(
            MIN_MAX_SCALE,
            (MAX_POINTS_PER_PIXEL * page.width) / NARROWEST_VIEW_WIDTH,
          )}
          onTap={onTap}
          onLongPress={onLongPress}
        >
          {({ size, transform }) => (
            <>
              <View accessible role="img" aria-label="Plan" style={size}>
                <Image
                  source={{ uri }}
                  allowDownscaling={false}
                  contentFit="fill"
                  pointerEvents="none"
                  style={size}
                />
              </View>
              {pins.map((pin) => (
                <PlanPin key={pin.key} pin={pin} size={size} transform={transform} />
              ))}
            </>
          )}
        </ZoomView>
      ) : (
        <ActivityIndicator
          aria-label="Downloading the plan"
          color={colours.primary}
          style={styles.spinner}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, userSelect: "none", backgroundColor: tones.grey.border },
  spinner: { flex: 1 },
  pin: { position: "absolute", transformOrigin: "bottom" },
  pinTarget: { width: MIN_TOUCH_SIZE, alignItems: "center" },
});
