import * as fc from "fast-check";
import { formatCoordinates, parseCoordinates } from "./coordinates.js";

test.each([
  "-33.5, 151.25",
  " (−33.5 151.25) ",
  "33.5° S, 151.25° E",
  `33°30'00"S 151°15'00"E`,
  "https://www.google.com/maps/@-33.5,151.25,17z",
  "https://maps.apple.com/?ll=-33.5%2C151.25",
])("parses %s", (text) => {
  expect(parseCoordinates(text)).toEqual({ coordinates: { lat: -33.5, lng: 151.25 } });
});

test.each([
  ["151.25, -33.5", "These look swapped. Latitude comes first: -33.5, 151.25."],
  ["33.5, 151.25", "Latitude in Australia starts with a minus sign: -33.5, 151.25."],
  ["-93.5, 151.25", "Latitude must be between -90 and 90."],
  ["-33.5, 191", "Longitude must be between -180 and 180."],
  ["-33.5", "Enter latitude, then longitude, like -33.8688, 151.2093."],
  [`33°75'S 151°E`, "Enter latitude, then longitude, like -33.8688, 151.2093."],
])("rejects %s", (text, message) => {
  expect(parseCoordinates(text)).toEqual({ message });
});

test("parses what formatCoordinates returns for any point in Australia", () => {
  const createDegrees = (min, max) =>
    fc.integer({ min: min * 1e6, max: max * 1e6 }).map((value) => value / 1e6);
  fc.assert(
    fc.property(createDegrees(-44, -10), createDegrees(113, 154), (lat, lng) => {
      expect(parseCoordinates(formatCoordinates({ lat, lng }))).toEqual({
        coordinates: { lat, lng },
      });
    }),
    { seed: 1 },
  );
});
