import Constants from "expo-constants";
import { Directory, File, Paths } from "expo-file-system";
import { unzipSync } from "fflate";
import { Platform } from "react-native";
import NativeMap from "./NativeMap";
import { loadTileArchive } from "./tileArchive";

// Android crashes on a MapView without a Google key, even with local tiles.
const supportsNativeMap =
  Platform.OS !== "android" || Boolean(Constants.expoConfig?.extra?.hasGoogleMapsKey);

async function writeMissingFile(file, bytes) {
  if (file.exists && file.size === bytes.length) return;
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  await file.write(bytes);
}

export const map = {
  /** Null where the app must draw the tiles itself. */
  NativeMap: supportsNativeMap ? NativeMap : null,

  /** Unpacks the tiles into the cache directory. Returns `{ directoryUri, urisByName }`. */
  async loadTiles() {
    const { localUri, hash } = await loadTileArchive();
    const directory = new Directory(Paths.cache, `mapTiles-${hash}`);
    const urisByName = new Map();
    for (const [name, bytes] of Object.entries(unzipSync(await new File(localUri).bytes()))) {
      const file = new File(directory, name);
      await writeMissingFile(file, bytes);
      urisByName.set(name, file.uri);
    }
    return { directoryUri: directory.uri.replace(/\/$/, ""), urisByName };
  },
};
