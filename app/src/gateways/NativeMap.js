import { MAX_TILE_ZOOM } from "@stringline/domain/mapProjection";
import { useEffect, useRef, useState } from "react";
import { Platform, StyleSheet } from "react-native";
import MapView, { Marker, UrlTile } from "react-native-maps";
import { convertCameraToRegion, convertRegionToCamera, MAX_ZOOM } from "../utils/Map/camera";

const TILE_EDGE_PX = 512;
const PIN_ANCHOR = { x: 0.5, y: 1 };
const ANIMATION_MS = 250;

/** react-native-maps over the bundled tiles. It takes the props of TileMap. */
export default function NativeMap({ camera, size, tiles, markers, markerHeight, onCameraChange }) {
  const mapRef = useRef(null);
  const shownCameraRef = useRef(camera);
  const [initialRegion] = useState(() => convertCameraToRegion(camera, size));

  useEffect(() => {
    if (camera === shownCameraRef.current) return;
    shownCameraRef.current = camera;
    mapRef.current.animateToRegion(convertCameraToRegion(camera, size), ANIMATION_MS);
  }, [camera, size]);

  function handleRegionChange(region) {
    shownCameraRef.current = convertRegionToCamera(region, size);
    onCameraChange?.(shownCameraRef.current);
  }

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      mapType={Platform.OS === "android" ? "none" : "standard"}
      maxZoomLevel={MAX_ZOOM}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onRegionChangeComplete={handleRegionChange}
    >
      {/* LocalTile cannot enlarge a lower zoom. In offlineMode, UrlTile reads only tileCachePath. */}
      <UrlTile
        offlineMode
        shouldReplaceMapContent
        urlTemplate={`${tiles.directoryUri}/{z}/{x}/{y}`}
        tileCachePath={tiles.directoryUri}
        tileSize={TILE_EDGE_PX}
        maximumNativeZ={MAX_TILE_ZOOM}
      />
      {markers.map(({ key, lat, lng, label, element, onPress }) => (
        <Marker
          key={key}
          accessibilityLabel={label}
          coordinate={{ latitude: lat, longitude: lng }}
          anchor={PIN_ANCHOR}
          centerOffset={{ x: 0, y: -markerHeight / 2 }}
          onPress={onPress}
        >
          {element}
        </Marker>
      ))}
    </MapView>
  );
}
