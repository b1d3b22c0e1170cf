const EXIF_TIME_PATTERN = /^(\d{4}):(\d{2}):(\d{2}) (\d{2}:\d{2}:\d{2})/;

/** Returns the ISO instant at which the photo was taken, or null. Without an offset, the device's applies. */
export function readCaptureTime(exif) {
  const match = EXIF_TIME_PATTERN.exec(exif?.DateTimeOriginal ?? "");
  if (!match) return null;
  const [, year, month, day, time] = match;
  const date = new Date(`${year}-${month}-${day}T${time}${exif.OffsetTimeOriginal ?? ""}`);
  return date.getTime() > 0 ? date.toISOString() : null;
}

/** Returns `{ lat, lng }` or null. iOS gives magnitudes with a hemisphere; Android gives signed values. */
export function readCoordinates(exif) {
  const { GPSLatitude, GPSLatitudeRef, GPSLongitude, GPSLongitudeRef } = exif ?? {};
  // Android reports 0 for a location that it has redacted.
  if (
    !GPSLatitude ||
    !GPSLongitude ||
    !(Math.abs(GPSLatitude) <= 90 && Math.abs(GPSLongitude) <= 180)
  )
    return null;
  return {
    lat: GPSLatitudeRef === "S" ? -Math.abs(GPSLatitude) : GPSLatitude,
    lng: GPSLongitudeRef === "W" ? -Math.abs(GPSLongitude) : GPSLongitude,
  };
}
