import { render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import NativeMap from "./NativeMap";

jest.mock("./tileArchive", () => ({}));
jest.mock("react-native-maps", () => ({
  __esModule: true,
  default: "MapView",
  Marker: "Marker",
  UrlTile: "UrlTile",
}));

function loadMapGateway(hasGoogleMapsKey) {
  let gateway;
  jest.isolateModules(() => {
    jest.doMock("expo-constants", () => ({ expoConfig: { extra: { hasGoogleMapsKey } } }));
    gateway = require("./map").map;
  });
  return gateway;
}

test("offers the native map without a Google key on iOS only", () => {
  expect(Boolean(loadMapGateway(false).NativeMap)).toBe(Platform.OS === "ios");
});

test("NativeMap reads tiles from the local directory only", async () => {
  const tiles = { directoryUri: "file:///cache/mapTiles" };

  await render(
    <NativeMap
      camera={{ lat: -33, lng: 151, zoom: 9 }}
      size={{ width: 390, height: 600 }}
      tiles={tiles}
      markers={[]}
    />,
  );

  expect(screen.toJSON().children).toMatchObject([
    {
      type: "UrlTile",
      props: {
        offlineMode: true,
        shouldReplaceMapContent: true,
        tileCachePath: tiles.directoryUri,
      },
    },
  ]);
});
