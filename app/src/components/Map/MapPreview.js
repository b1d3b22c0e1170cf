import { MAX_TILE_ZOOM } from "@stringline/domain/mapProjection";
import { StyleSheet } from "react-native";
import { radii } from "../../styles/tokens";
import Pin from "./Pin";
import SiteMap from "./SiteMap";

/** A still map around `coordinates`. */
export default function MapPreview({ coordinates: { lat, lng } }) {
  return (
    <SiteMap
      camera={{ lat, lng, zoom: MAX_TILE_ZOOM - 1 }}
      markers={[{ key: "site", lat, lng, label: "The site on the map", element: <Pin /> }]}
      style={styles.preview}
    />
  );
}

const styles = StyleSheet.create({
  preview: { height: 150, borderRadius: radii.control },
});
