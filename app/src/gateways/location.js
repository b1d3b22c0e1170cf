import * as Location from "expo-location";

const FIX_TIMEOUT_MS = 15_000;
const RECENT_FIX_MAX_AGE_MS = 120_000;

function toReading({ coords }) {
  return { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy };
}

export const location = {
  /** Asks for permission. Returns `{ status: "granted", reading }`, or status "denied" or "unavailable". */
  async requestReading() {
    let timer;
    try {
      if (!(await Location.requestForegroundPermissionsAsync()).granted)
        return { status: "denied" };
      const timeout = new Promise((resolve) => (timer = setTimeout(resolve, FIX_TIMEOUT_MS)));
      const position = await Promise.race([
        Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }),
        timeout,
      ]);
      return position
        ? { status: "granted", reading: toReading(position) }
        : { status: "unavailable" };
    } catch (error) {
      return { status: "unavailable", error };
    } finally {
      clearTimeout(timer);
    }
  },

  /** Never prompts or waits for a fix. Returns `{ lat, lng, accuracyM }` or null. */
  async findRecentReading() {
    if (!(await Location.getForegroundPermissionsAsync()).granted) return null;
    const position = await Location.getLastKnownPositionAsync({ maxAge: RECENT_FIX_MAX_AGE_MS });
    return position && toReading(position);
  },
};
