import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useGateways } from "../../context/GatewayContext";
import { colours, radii, shadows, spacing } from "../../styles/tokens";
import { MAX_ZOOM, MIN_ZOOM, zoomCamera } from "../../utils/Map/camera";
import AppText from "../ui/AppText";
import Divider from "../ui/Divider";
import IconButton from "../ui/IconButton";
import TextButton from "../ui/TextButton";
import { PIN_HEIGHT } from "./Pin";
import TileMap from "./TileMap";

function ZoomButtons({ camera, onCameraChange }) {
  return (
    <View style={styles.zoomButtons}>
      <IconButton
        icon="add"
        label="Zoom in"
        disabled={camera.zoom >= MAX_ZOOM}
        onPress={() => onCameraChange(zoomCamera(camera, 1))}
      />
      <Divider />
      <IconButton
        icon="remove"
        label="Zoom out"
        disabled={camera.zoom <= MIN_ZOOM}
        onPress={() => onCameraChange(zoomCamera(camera, -1))}
      />
    </View>
  );
}

/**
 * A map of the bundled tiles. `onCameraChange` is a state setter; without it the map is a still
 * picture. `markers` are `{ key, lat, lng, label, element, onPress? }`, each `element` a Pin.
 * `onSizeChange` receives `{ width, height }`, and `camera` may be null until then.
 */
export default function SiteMap({
  camera,
  markers = [],
  onCameraChange,
  onSizeChange,
  style,
  children,
}) {
  const { map } = useGateways();
  const [size, setSize] = useState(null);
  const {
    data: tiles,
    isError,
    refetch,
  } = useQuery({
    queryKey: ["mapTiles"],
    queryFn: () => map.loadTiles(),
    staleTime: Infinity,
    gcTime: Infinity,
  });
  // A still picture needs no native view, which is costly inside a scrolling page.
  const MapView = (onCameraChange && map.NativeMap) || TileMap;

  function handleLayout({
    nativeEvent: {
      layout: { width, height },
    },
  }) {
    if (width === 0) return;
    setSize({ width, height });
    onSizeChange?.({ width, height });
  }

  return (
    <View style={[styles.map, !onCameraChange && styles.still, style]} onLayout={handleLayout}>
      {tiles && size && camera ? (
        <>
          <MapView
            camera={camera}
            size={size}
            tiles={tiles}
            markers={markers}
            markerHeight={PIN_HEIGHT}
            onCameraChange={onCameraChange}
          />
          {children}
          {onCameraChange && <ZoomButtons camera={camera} onCameraChange={onCameraChange} />}
          <AppText
            variant="caption"
            colour="secondaryText"
            allowFontScaling={false}
            style={styles.credit}
          >
            Natural Earth · © GeoNames (CC BY)
          </AppText>
        </>
      ) : isError ? (
        <TextButton icon="refresh" label="The map didn't load. Try again" onPress={refetch} />
      ) : (
        <ActivityIndicator aria-label="Loading the map" color={colours.primary} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: {
    justifyContent: "center",
    overflow: "hidden",
    userSelect: "none",
    backgroundColor: colours.mapWater,
  },
  still: { pointerEvents: "none" },
  zoomButtons: {
    position: "absolute",
    bottom: spacing.xl + spacing.sm,
    right: spacing.lg,
    borderWidth: 1,
    borderColor: colours.buttonBorder,
    borderRadius: radii.control,
    backgroundColor: colours.surface,
    boxShadow: shadows.card,
  },
  credit: {
    position: "absolute",
    right: 0,
    bottom: 0,
    paddingHorizontal: 6,
    borderTopLeftRadius: 6,
    fontSize: 10,
    backgroundColor: colours.surface,
  },
});
