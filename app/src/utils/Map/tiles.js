import {
  getWorldSize,
  MAX_TILE_ZOOM,
  MIN_TILE_ZOOM,
  projectCoordinates,
} from "@stringline/domain/mapProjection";

/** A tile enlarged by more zoom levels than this is only a blur. */
const MAX_ENLARGEMENT_LEVELS = 7;
const MAX_UNIFORM_ENLARGEMENT_LEVELS = 1;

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

/** Returns the distinct tiles that cover `view` at `zoom`, each the tile itself or its nearest ancestor. */
function listCoveringTiles({ originX, originY, width, height, worldSize }, zoom, urisByName) {
  const getIndex = (offset) => Math.floor((offset / worldSize) * 2 ** zoom);
  const tilesByName = new Map();
  for (let x = getIndex(originX); x <= getIndex(originX + width); x += 1) {
    for (let y = getIndex(originY); y <= getIndex(originY + height); y += 1) {
      const tile = findCoveringTile(zoom, x, y, urisByName);
      if (tile) tilesByName.set(tile.name, tile);
    }
  }
  return [...tilesByName.values()];
}

/** Labels are cut where two zoom levels meet, so one level is preferred, even if slightly enlarged. */
function selectTiles(view, zoom, urisByName) {
  for (let levels = 0; levels <= MAX_UNIFORM_ENLARGEMENT_LEVELS; levels += 1) {
    const tiles = listCoveringTiles(view, zoom - levels, urisByName);
    if (tiles.every((tile) => tile.zoom === zoom - levels)) return tiles;
  }
  return listCoveringTiles(view, zoom, urisByName).sort((left, right) => left.zoom - right.zoom);
}

/** Returns `{ name, uri, left, top, size }` for the tiles that cover the view, in drawing order. */
export function listVisibleTiles(camera, { width, height }, urisByName) {
  const worldSize = getWorldSize(camera.zoom);
  const centre = projectCoordinates(camera);
  const [originX, originY] = [centre.x * worldSize - width / 2, centre.y * worldSize - height / 2];
  const view = { originX, originY, width, height, worldSize };
  return selectTiles(view, Math.min(MAX_TILE_ZOOM, Math.round(camera.zoom)), urisByName).map(
    ({ name, x, y, zoom }) => {
      const size = worldSize / 2 ** zoom;
      return {
        name,
        uri: urisByName.get(name),
        left: x * size - originX,
        top: y * size - originY,
        size,
      };
    },
  );
}
