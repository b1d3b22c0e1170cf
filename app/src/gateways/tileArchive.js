import { Asset } from "expo-asset";
import mapTiles from "../../assets/mapTiles.zip";

/** The bundled ZIP of map tiles, which tools/map-tiles renders. Resolves with its Asset. */
export function loadTileArchive() {
  return Asset.fromModule(mapTiles).downloadAsync();
}
