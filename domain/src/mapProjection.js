// Web Mercator. A world point has x and y from 0 to 1, from the north-west corner.

/** The edge of a map tile in points. */
export const TILE_SIZE = 256;
export const MIN_TILE_ZOOM = 2;
export const MAX_TILE_ZOOM = 11;

export function projectCoordinates({ lat, lng }) {
  const sine = Math.sin((Math.max(-85, Math.min(85, lat)) * Math.PI) / 180);
  return { x: (lng + 180) / 360, y: 0.5 - Math.atanh(sine) / (2 * Math.PI) };
}

export function unprojectPoint({ x, y }) {
  return { lat: (Math.atan(Math.sinh(Math.PI * (1 - 2 * y))) * 180) / Math.PI, lng: x * 360 - 180 };
}

/** The edge of the world in points. */
export function getWorldSize(zoom) {
  return TILE_SIZE * 2 ** zoom;
}
