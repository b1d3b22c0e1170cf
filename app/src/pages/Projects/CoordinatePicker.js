import { formatCoordinates, hasCoordinates } from "@stringline/domain/coordinates";
import { MAX_TILE_ZOOM } from "@stringline/domain/mapProjection";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Pin, { PIN_HEIGHT } from "../../components/Map/Pin";
import SiteMap from "../../components/Map/SiteMap";
import Footer from "../../components/Screen/Footer";
import Screen from "../../components/Screen/Screen";
import StackHeader from "../../components/Screen/StackHeader";
import Button from "../../components/ui/Button";
import IconButton from "../../components/ui/IconButton";
import { useCurrentLocation } from "../../hooks/useCurrentLocation";
import { useRecords } from "../../hooks/useRecords";
import { fitCamera } from "../../utils/Map/camera";

/** Returns the centre of the map to the route `returnTo`, as its param `pickedCoordinates`. */
export default function CoordinatePicker({ navigation, route }) {
  const { coordinates, returnTo } = route.params;
  const { records: sites } = useRecords("site");
  const [camera, setCamera] = useState(
    coordinates ? { ...coordinates, zoom: MAX_TILE_ZOOM } : null,
  );
  const [locate, isLocating] = useCurrentLocation(({ lat, lng }) =>
    setCamera({ lat, lng, zoom: MAX_TILE_ZOOM }),
  );

  function handleConfirm() {
    navigation.popTo(
      returnTo,
      { pickedCoordinates: { lat: camera.lat, lng: camera.lng } },
      { merge: true },
    );
  }

  return (
    <Screen
      header={
        <StackHeader
          title="Pick on map"
          subtitle="Move the map under the pin"
          actions={
            <IconButton
              icon="locate"
              label="Go to my location"
              disabled={isLocating}
              onPress={locate}
            />
          }
        />
      }
      footer={
        <Footer hint={camera && formatCoordinates(camera)}>
          <Button fill label="Use this point" disabled={!camera} onPress={handleConfirm} />
        </Footer>
      }
    >
      <SiteMap
        camera={camera}
        style={styles.map}
        onCameraChange={setCamera}
        onSizeChange={(size) =>
          setCamera((current) => current ?? fitCamera(sites.filter(hasCoordinates), size))
        }
      >
        <View style={styles.pin}>
          <Pin />
        </View>
      </SiteMap>
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  pin: { alignSelf: "center", marginBottom: PIN_HEIGHT, pointerEvents: "none" },
});
