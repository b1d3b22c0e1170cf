/** The mainland, Tasmania, and Lord Howe and Norfolk Islands. */
const AUSTRALIA_BOUNDS = { south: -44.5, north: -9, west: 112, east: 168.5 };

const NUMBER = "\\d+(?:\\.\\d+)?";
/** Decimal degrees, or degrees, minutes and seconds; then an optional hemisphere. */
const ANGLE = `([+-]?)(${NUMBER})\\s*(?:°\\s*(?:(${NUMBER})\\s*['′’]\\s*(?:(${NUMBER})\\s*["″”])?)?)?\\s*([NSEW]?)`;
const PAIR_PATTERN = new RegExp(`^\\(?${ANGLE}[\\s,;]+${ANGLE}\\)?$`, "i");
const MAP_LINK_PATTERN = new RegExp(
  `(?:@|geo:|[?&](?:q|ll|query|coordinate)=)(-?${NUMBER})(?:,|%2C)(-?${NUMBER})`,
  "i",
);

export function isInAustralia({ lat, lng }) {
  const { south, north, west, east } = AUSTRALIA_BOUNDS;
  return lat >= south && lat <= north && lng >= west && lng <= east;
}

export function hasCoordinates(site) {
  return typeof site.lat === "number";
}

/** Six decimal places resolve about 10 cm. */
export function formatCoordinates({ lat, lng }) {
  return `${Number(lat.toFixed(6))}, ${Number(lng.toFixed(6))}`;
}

function convertToDegrees([sign, degrees, minutes = 0, seconds = 0, hemisphere]) {
  if (minutes >= 60 || seconds >= 60) return NaN;
  const magnitude = Number(degrees) + minutes / 60 + seconds / 3600;
  return sign === "-" || /[SW]/i.test(hemisphere) ? -magnitude : magnitude;
}

function readPair(text) {
  const linkMatch = MAP_LINK_PATTERN.exec(text);
  if (linkMatch) return [Number(linkMatch[1]), Number(linkMatch[2])];
  const match = PAIR_PATTERN.exec(text.trim().replace(/[−–]/g, "-"));
  return match ? [match.slice(1, 6), match.slice(6)].map(convertToDegrees) : [NaN, NaN];
}

/**
 * Reads a typed or pasted latitude and longitude, or a map link that holds them. Returns
 * `{ coordinates }`, or `{ message }` for the user.
 */
export function parseCoordinates(text) {
  const [lat, lng] = readPair(text);
  if (Number.isNaN(lat) || Number.isNaN(lng))
    return { message: "Enter latitude, then longitude, like -33.8688, 151.2093." };
  const swapped = { lat: lng, lng: lat };
  if (isInAustralia(swapped))
    return { message: `These look swapped. Latitude comes first: ${formatCoordinates(swapped)}.` };
  if (Math.abs(lat) > 90) return { message: "Latitude must be between -90 and 90." };
  if (Math.abs(lng) > 180) return { message: "Longitude must be between -180 and 180." };
  if (isInAustralia({ lat: -lat, lng }))
    return {
      message: `Latitude in Australia starts with a minus sign: ${formatCoordinates({ lat: -lat, lng })}.`,
    };
  return { coordinates: { lat, lng } };
}
