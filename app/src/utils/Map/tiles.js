import {
  getWorldSize,
  MAX_TILE_ZOOM,
  MIN_TILE_ZOOM,
  projectCoordinates,
} from "@stringline/domain/mapProjection";

/** A tile enlarged by more zoom levels than this is only a blur. */
const MAX_ENLARGEMENT_LEVELS = 7;

function findCoveringTile(zoom, x, y, urisByName) {
  for (
    let levels = 0;
    levels <= Math.min(MAX_ENLARGEMENT_LEVELS, zoom - MIN_TILE_ZOOM);
    levels += 1
  ) {
    const tile = { zoom: zoom - levels, x: x >> levels, y: y >> levels };
    const name = `${tile.zoom}/${tile.x}/${tile.y}`;
    if (urisByName.has(name)) return { ...tile, name };
  }
  return null;
}

/**
 * Returns `{ name, uri, left, top, size }` for the tiles that cover the view, lowest zoom first. A
 * tile that is not bundled is replaced by its nearest bundled ancestor.
 */
export function listVisibleTiles(camera, { width, height }, urisByName) {
  const zoom = Math.min(MAX_TILE_ZOOM, Math.round(camera.zoom));
  const worldSize = getWorldSize(camera.zoom);
  const centre = projectCoordinates(camera);
  const [originX, originY] = [centre.x * worldSize - width / 2, centre.y * worldSize - height / 2];
  const getIndex = (offset) => Math.floor((offset / worldSize) * 2 ** zoom);
  const tilesByName = new Map();
  for (let x = getIndex(originX); x <= getIndex(originX + width); x += 1) {
    for (let y = getIndex(originY); y <= getIndex(originY + height); y += 1) {
      const tile = findCoveringTile(zoom, x, y, urisByName);
      if (tile) tilesByName.set(tile.name, tile);
    }
  }
  return [...tilesByName.values()]
    .sort((left, right) => left.zoom - right.zoom)
    .map(({ name, x, y, zoom: tileZoom }) => {
      const size = worldSize / 2 ** tileZoom;
      return {
        name,
        uri: urisByName.get(name),
        left: x * size - originX,
        top: y * size - originY,
        size,
      };
    });
}
