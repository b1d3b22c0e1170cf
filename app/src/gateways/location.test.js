import * as Location from "expo-location";
import { location } from "./location";

jest.mock("expo-location", () => ({
  Accuracy: { High: 4 },
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

test("returns the reading with its accuracy", async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: -33.6, longitude: 150.9, accuracy: 6 },
  });

  expect(await location.requestReading()).toEqual({
    status: "granted",
    reading: { lat: -33.6, lng: 150.9, accuracyM: 6 },
  });
});

test("returns denied without permission", async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await location.requestReading()).toEqual({ status: "denied" });
});

test("returns unavailable when location services are off", async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getCurrentPositionAsync.mockRejectedValue(new Error("location services are disabled"));

  expect((await location.requestReading()).status).toBe("unavailable");
});
