import * as fc from "fast-check";
import { darkenForText, getContrastRatio, getReadableTextColour } from "./colour.js";

const colourArbitrary = fc
  .integer({ min: 0, max: 0xffffff })
  .map((value) => `#${value.toString(16).padStart(6, "0")}`);

function assertContrast(getPair) {
  fc.assert(
    fc.property(
      colourArbitrary,
      (colour) => void expect(getContrastRatio(...getPair(colour))).toBeGreaterThanOrEqual(4.5),
    ),
    { seed: 1 },
  );
}

test("the readable text colour has a contrast of 4.5 on any background", () => {
  assertContrast((colour) => [colour, getReadableTextColour(colour)]);
});

test("any darkened colour has a contrast of 4.5 on white", () => {
  assertContrast((colour) => [darkenForText(colour), "#FFFFFF"]);
});
