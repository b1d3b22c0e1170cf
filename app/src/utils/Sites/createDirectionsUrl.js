import { Platform } from "react-native";

/** Returns the link that opens directions to `site` in the phone's maps app. Coordinates take precedence over the address. */
export function createDirectionsUrl({ address, lat, lng }) {
  const destination = encodeURIComponent(typeof lat === "number" ? `${lat},${lng}` : address);
  return Platform.select({
    ios: `https://maps.apple.com/?daddr=${destination}`,
    android: `geo:0,0?q=${destination}`,
    default: `https://www.google.com/maps/dir/?api=1&destination=${destination}`,
  });
}
