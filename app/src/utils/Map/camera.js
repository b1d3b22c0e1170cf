import {
  getWorldSize,
  MAX_TILE_ZOOM,
  MIN_TILE_ZOOM,
  projectCoordinates,
  TILE_SIZE,
  unprojectPoint,
} from "@stringline/domain/mapProjection";

// A camera is `{ lat, lng, zoom }`, the centre of the view. A size is `{ width, height }` in points.

export const MIN_ZOOM = MIN_TILE_ZOOM + 0.5;
/** react-native-maps enlarges a tile by three zoom levels at most. */
export const MAX_ZOOM = MAX_TILE_ZOOM + 3;
const AUSTRALIA_CAMERA = { lat: -28, lng: 133.5, zoom: 3.3 };
/** Clears the zoom buttons and the height of a pin. */
const FIT_PADDING = 88;

function clampZoom(zoom) {
  return Math.max(MIN_ZOOM, Math.min(MAX_ZOOM, zoom));
}

/** Returns the position of `coordinates` in the view, in points from its top left corner. */
export function getViewPosition(coordinates, camera, size) {
  const [point, centre] = [coordinates, camera].map(projectCoordinates);
  const worldSize = getWorldSize(camera.zoom);
  return {
    left: size.width / 2 + (point.x - centre.x) * worldSize,
    top: size.height / 2 + (point.y - centre.y) * worldSize,
  };
}

/** Moves the map by a drag of `changeX` and `changeY` points. */
export function panCamera(camera, changeX, changeY) {
  const centre = projectCoordinates(camera);
  const moveAxis = (value, change) =>
    Math.max(0, Math.min(1, value - change / getWorldSize(camera.zoom)));
  return {
    ...camera,
    ...unprojectPoint({ x: moveAxis(centre.x, changeX), y: moveAxis(centre.y, changeY) }),
  };
}

export function zoomCamera(camera, zoomChange) {
  return { ...camera, zoom: clampZoom(camera.zoom + zoomChange) };
}

/** Returns the closest camera that shows every element of `coordinatesList`. */
export function fitCamera(coordinatesList, size) {
  if (coordinatesList.length === 0) return AUSTRALIA_CAMERA;
  const points = coordinatesList.map(projectCoordinates);
  function fitAxis(axis, length) {
    const values = points.map((point) => point[axis]);
    const [min, max] = [Math.min(...values), Math.max(...values)];
    return {
      centre: (min + max) / 2,
      zoom: Math.log2(Math.max(1, length - 2 * FIT_PADDING) / TILE_SIZE / (max - min)),
    };
  }
  const [horizontal, vertical] = [fitAxis("x", size.width), fitAxis("y", size.height)];
  return {
    ...unprojectPoint({ x: horizontal.centre, y: vertical.centre }),
    zoom: clampZoom(Math.min(horizontal.zoom, vertical.zoom, MAX_TILE_ZOOM)),
  };
}

/** Returns the react-native-maps region of `camera`. */
export function convertCameraToRegion(camera, size) {
  const northWest = panCamera(camera, size.width / 2, size.height / 2);
  const southEast = panCamera(camera, -size.width / 2, -size.height / 2);
  return {
    latitude: camera.lat,
    longitude: camera.lng,
    latitudeDelta: northWest.lat - southEast.lat,
    longitudeDelta: southEast.lng - northWest.lng,
  };
}

export function convertRegionToCamera({ latitude, longitude, longitudeDelta }, size) {
  return {
    lat: latitude,
    lng: longitude,
    zoom: Math.log2((360 * size.width) / TILE_SIZE / longitudeDelta),
  };
}
