import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from "react-native-gesture-handler";
import { MIN_TOUCH_SIZE } from "../../styles/tokens";
import { getViewPosition, panCamera, zoomCamera } from "../../utils/Map/camera";
import { listVisibleTiles } from "../../utils/Map/tiles";
import Touchable from "../ui/Touchable";

/** Hides the seam between tiles at fractional positions. */
const TILE_OVERLAP = 1;

/**
 * The app's own pan-and-zoom view of the bundled tiles. See SiteMap for the props. It uses expo-image,
 * because on iOS React Native's Image appends ".png" to a local path without an extension.
 */
export default function TileMap({ camera, size, tiles, markers, markerHeight, onCameraChange }) {
  const gesture = useSimultaneousGestures(
    usePanGesture({
      runOnJS: true,
      enabled: Boolean(onCameraChange),
      onUpdate: ({ changeX, changeY }) =>
        onCameraChange((current) => panCamera(current, changeX, changeY)),
    }),
    usePinchGesture({
      runOnJS: true,
      enabled: Boolean(onCameraChange),
      onUpdate: ({ scaleChange }) =>
        onCameraChange((current) => zoomCamera(current, Math.log2(scaleChange))),
    }),
  );
  const visibleMarkers = markers
    .map((marker) => ({ ...marker, ...getViewPosition(marker, camera, size) }))
    .filter(
      ({ left, top }) => Math.min(left, top, size.width - left, size.height - top) > -markerHeight,
    );

  return (
    <GestureDetector gesture={gesture}>
      <View aria-label="Map" collapsable={false} style={StyleSheet.absoluteFill}>
        <View aria-hidden style={styles.tiles}>
          {listVisibleTiles(camera, size, tiles.urisByName).map(
            ({ name, uri, left, top, size: edge }) => (
              <Image
                key={name}
                source={{ uri }}
                allowDownscaling={false}
                cachePolicy="memory"
                contentFit="fill"
                style={[
                  styles.tile,
                  { left, top, width: edge + TILE_OVERLAP, height: edge + TILE_OVERLAP },
                ]}
              />
            ),
          )}
        </View>
        {visibleMarkers.map(({ key, label, element, onPress, left, top }) => (
          <Touchable
            key={key}
            aria-label={label}
            disabled={!onPress}
            style={[styles.marker, { left: left - MIN_TOUCH_SIZE / 2, top: top - markerHeight }]}
            onPress={onPress}
          >
            {element}
          </Touchable>
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  tiles: { pointerEvents: "none" },
  tile: { position: "absolute" },
  marker: { position: "absolute", width: MIN_TOUCH_SIZE, alignItems: "center" },
});
