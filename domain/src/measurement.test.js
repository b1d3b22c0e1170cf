import { evaluateMeasurement, parseReading } from "./measurement.js";

test.each([
  ["0.5", 0.5],
  ["0,5", 0.5],
  ["0,500", 0.5],
  ["1,500", 1500],
  [" 12 ", 12],
])("parses %s as %d", (text, expectedValue) => {
  expect(parseReading(text)).toEqual({ lowerBound: expectedValue, upperBound: expectedValue });
});

test("treats >200 as within a minimum of 1", () => {
  expect(evaluateMeasurement({ min: 1 }, ">200")).toEqual({ status: "within" });
});

test("treats >300 as outside a maximum of 300", () => {
  expect(evaluateMeasurement({ max: 300 }, ">300")).toEqual({ status: "outside", limit: "max" });
});
