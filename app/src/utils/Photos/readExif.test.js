import { readCaptureTime, readCoordinates } from "./readExif";

test("reads the capture time with its offset", () => {
  expect(
    readCaptureTime({ DateTimeOriginal: "2027:01:12 09:38:00", OffsetTimeOriginal: "+11:00" }),
  ).toBe("2027-01-11T22:38:00.000Z");
});

test("returns null for the zero date of an unset camera clock", () => {
  expect(readCaptureTime({ DateTimeOriginal: "0000:00:00 00:00:00" })).toBeNull();
});

test.each([33.64, -33.64])("reads latitude %d with reference S as south", (GPSLatitude) => {
  expect(
    readCoordinates({
      GPSLatitude,
      GPSLatitudeRef: "S",
      GPSLongitude: 150.89,
      GPSLongitudeRef: "E",
    }),
  ).toEqual({ lat: -33.64, lng: 150.89 });
});

test("returns null for redacted coordinates", () => {
  expect(readCoordinates({ GPSLatitude: 0, GPSLongitude: 0 })).toBeNull();
});
