import {
  convertCameraToRegion,
  convertRegionToCamera,
  fitCamera,
  getViewPosition,
  panCamera,
} from "./camera";
import { clusterSites } from "./clusterSites";
import { listVisibleTiles } from "./tiles";

const SIZE = { width: 390, height: 600 };
const SYDNEY = { lat: -33.87, lng: 151.21 };
const PERTH = { lat: -31.95, lng: 115.86 };

test("panCamera moves a point by the drag distance", () => {
  const { left, top } = getViewPosition(SYDNEY, panCamera({ ...SYDNEY, zoom: 9 }, 40, -25), SIZE);

  expect([left, top]).toEqual([expect.closeTo(235), expect.closeTo(275)]);
});

test("fitCamera keeps every point inside the padding", () => {
  const camera = fitCamera([SYDNEY, PERTH], SIZE);

  expect([PERTH, SYDNEY].map((point) => getViewPosition(point, camera, SIZE).left)).toEqual([
    expect.closeTo(88),
    expect.closeTo(302),
  ]);
});

test("a camera converts to a region and back", () => {
  const region = convertCameraToRegion({ ...SYDNEY, zoom: 9 }, SIZE);

  expect(convertRegionToCamera(region, SIZE)).toEqual({ ...SYDNEY, zoom: expect.closeTo(9) });
});

test("listVisibleTiles draws the bundled ancestor under the tiles that exist", () => {
  const urisByName = new Map([
    ["9/471/307", "detail"],
    ["7/117/76", "ancestor"],
    ["7/105/75", "elsewhere"],
  ]);

  const tiles = listVisibleTiles({ ...SYDNEY, zoom: 9 }, SIZE, urisByName);

  expect(tiles.map(({ uri, size }) => [uri, size])).toEqual([
    ["ancestor", 1024],
    ["detail", 256],
  ]);
});

test("listVisibleTiles draws one zoom level when the level above covers the view", () => {
  const names = ["9/471/307", "8/235/153", "8/235/154"];
  const urisByName = new Map(names.map((name) => [name, name]));

  const tiles = listVisibleTiles({ ...SYDNEY, zoom: 9 }, SIZE, urisByName);

  expect(tiles.map(({ uri }) => uri)).toEqual(["8/235/153", "8/235/154"]);
});

test("clusterSites groups only the sites whose pins overlap", () => {
  const neighbour = { lat: -33.871, lng: 151.211 };

  expect(clusterSites([SYDNEY, PERTH, neighbour], 8)).toEqual([[SYDNEY, neighbour], [PERTH]]);
});
