import { createSectionFormSchema, itemFormSchema, toItemValues } from "./formSchemas";

function parseLimits(limits) {
  const values = toItemValues({ text: "Pressure", measurement: { unit: "kPa" } });
  return itemFormSchema.safeParse({ ...values, measurement: { ...values.measurement, ...limits } });
}

test("parses limits with a decimal comma or a thousands separator", () => {
  expect(parseLimits({ min: "0,5", max: "1,500" }).data.measurement).toMatchObject({
    min: 0.5,
    max: 1500,
  });
});

test.each([
  ["min", { min: ">5" }],
  ["max", { max: "high" }],
  ["max", { min: "5", max: "2" }],
])("reports an issue on %s for limits %j", (field, limits) => {
  expect(parseLimits(limits).error.issues).toMatchObject([{ path: ["measurement", field] }]);
});

test("keeps the definition of a set-up field whose label is unchanged", () => {
  const cableSize = {
    id: "cable-size",
    label: "Cable size",
    type: "text",
    suggestions: ["2.5 mm²"],
  };
  const schema = createSectionFormSchema({ setupFields: [cableSize] }, () => "new-id");

  const { setupFields } = schema.parse({
    title: "Tests",
    repeatable: true,
    instanceLabel: "Circuit",
    setupFields: "Length\n\nCable size",
  });

  expect(setupFields).toEqual([{ id: "new-id", label: "Length", type: "text" }, cableSize]);
});
