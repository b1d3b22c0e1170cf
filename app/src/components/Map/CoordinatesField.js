import { useNavigation, useRoute } from "@react-navigation/native";
import { formatCoordinates, isInAustralia, parseCoordinates } from "@stringline/domain/coordinates";
import { useEffect } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { Platform, StyleSheet } from "react-native";
import { useCurrentLocation } from "../../hooks/useCurrentLocation";
import { useIsLargeText } from "../../hooks/useIsLargeText";
import TextField from "../Form/TextField";
import Button from "../ui/Button";
import Column from "../ui/Column";
import Row from "../ui/Row";
import MapPreview from "./MapPreview";

const SET_OPTIONS = { shouldDirty: true, shouldValidate: true };

/** The text field `coordinates`: typed, pasted, read from the GPS or picked on the map. */
export default function CoordinatesField() {
  const navigation = useNavigation();
  const route = useRoute();
  const isLargeText = useIsLargeText();
  const { setValue } = useFormContext();
  const { coordinates } = parseCoordinates(useWatch({ name: "coordinates" }));
  const [locate, isLocating] = useCurrentLocation((reading) =>
    setValue("coordinates", formatCoordinates(reading), SET_OPTIONS),
  );
  const { pickedCoordinates } = route.params;
  const isAbroad = coordinates && !isInAustralia(coordinates);

  useEffect(() => {
    if (pickedCoordinates)
      setValue("coordinates", formatCoordinates(pickedCoordinates), SET_OPTIONS);
  }, [pickedCoordinates, setValue]);

  return (
    <Column gap="sm">
      <TextField
        name="coordinates"
        label="Coordinates"
        isOptional
        placeholder="-33.8688, 151.2093"
        hint={
          isAbroad
            ? "This is outside Australia, which the map doesn't cover."
            : !coordinates && "Left empty, they come from the first inspection here."
        }
        // Android's numeric keypads lack the comma or the minus sign.
        keyboardType={Platform.OS === "ios" ? "numbers-and-punctuation" : "default"}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Row align="stretch" style={isLargeText && styles.stacked}>
        <Button
          fill={!isLargeText}
          variant="secondary"
          icon="locate"
          label="My location"
          isLoading={isLocating}
          onPress={locate}
        />
        <Button
          fill={!isLargeText}
          variant="secondary"
          icon="map-outline"
          label="Pick on map"
          onPress={() =>
            navigation.navigate("CoordinatePicker", { coordinates, returnTo: route.name })
          }
        />
      </Row>
      {coordinates && !isAbroad && <MapPreview coordinates={coordinates} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  stacked: { flexDirection: "column" },
});
