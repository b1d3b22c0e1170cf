import {
  evaluateMeasurement,
  formatLimit,
  isLimitBreached,
  parseReading,
  toggleComparator,
} from "./measurement.js";

test.each([
  ["0.5", 0.5],
  ["0,5", 0.5],
  ["0,500", 0.5],
  [".5", 0.5],
  ["1,500", 1500],
  ["1,500.5", 1500.5],
  ["−4", -4],
  [" 12 ", 12],
])("parses %s as %d", (text, expectedValue) => {
  expect(parseReading(text)).toEqual({ lowerBound: expectedValue, upperBound: expectedValue });
});

test.each([">", "1.2.3", "1,2,3", "1e3", "OL", "5 5"])("does not parse %s", (text) => {
  expect(parseReading(text)).toBeNull();
});

test.each([
  [{ min: 1 }, " ", { status: "empty" }],
  [{ min: 1 }, "1", { status: "within" }],
  [{ min: 1 }, ">200", { status: "within" }],
  [{ min: 1 }, "<1", { status: "outside", limit: "min" }],
  [{ max: 300 }, "≤ 300", { status: "within" }],
  [{ max: 300 }, ">300", { status: "outside", limit: "max" }],
  [{ max: 0 }, "0.1", { status: "outside", limit: "max" }],
  [{ min: null, max: null }, "7", { status: "within" }],
])("evaluates %j against %j", (measurement, text, expected) => {
  expect(evaluateMeasurement(measurement, text)).toEqual(expected);
});

test("never reports a guidance-only limit as breached", () => {
  expect(isLimitBreached({ max: 300, guidanceOnly: true }, "400")).toBe(false);
});

test.each([
  [{ unit: "ms", max: 300 }, "300 ms or less"],
  [{ unit: "MΩ", min: 1, max: null }, "1 MΩ or more"],
  [{ unit: "°C", min: 0, max: 50 }, "0 to 50 °C"],
  [{ unit: "Ω" }, null],
])("formats the limit of %j", (measurement, expectedText) => {
  expect(formatLimit(measurement)).toBe(expectedText);
});

test.each([
  ["200", ">200"],
  [">200", "200"],
  ["<200", ">200"],
])("toggles > on %s to %s", (text, expectedText) => {
  expect(toggleComparator(text, ">")).toBe(expectedText);
});
