import { loadTileArchive } from "@stringline/app/src/gateways/tileArchive";
import { unzipSync } from "fflate";

/** react-native-maps throws on import in a browser, so the app draws the tiles itself. */
export const map = {
  NativeMap: null,

  async loadTiles() {
    const response = await fetch((await loadTileArchive()).uri);
    const entries = Object.entries(unzipSync(new Uint8Array(await response.arrayBuffer())));
    const createUrl = (bytes) => URL.createObjectURL(new Blob([bytes], { type: "image/png" }));
    return { urisByName: new Map(entries.map(([name, bytes]) => [name, createUrl(bytes)])) };
  },
};
