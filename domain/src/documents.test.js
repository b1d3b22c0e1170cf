import * as fc from "fast-check";
import { appendVersions, getCropRegion } from "./documents.js";

test("appendVersions numbers new versions and ignores a repeated id", () => {
  const versions = appendVersions([], [{ id: "a" }, { id: "b" }], { uploadedBy: "first" });

  const merged = appendVersions(versions, [{ id: "b" }, { id: "c" }], { uploadedBy: "second" });

  expect(merged.map(({ id, n, uploadedBy }) => [id, n, uploadedBy])).toEqual([
    ["a", 1, "first"],
    ["b", 2, "first"],
    ["c", 3, "second"],
  ]);
});

test("getCropRegion stays inside any page and contains the pin", () => {
  const length = fc.integer({ min: 20, max: 5000 });
  const fraction = fc.double({ min: 0, max: 1, noNaN: true });
  fc.assert(
    fc.property(length, length, fraction, fraction, (width, height, x, y) => {
      const { region, pin } = getCropRegion({ width, height }, { x, y });
      const margins = [
        region.left,
        region.top,
        width - region.left - region.width,
        height - region.top - region.height,
      ];

      expect(Math.min(...margins, pin.x, pin.y, 1 - pin.x, 1 - pin.y)).toBeGreaterThanOrEqual(0);
    }),
    { seed: 1 },
  );
});
