import { indexBy } from "@stringline/domain/collections";
import { parseReading } from "@stringline/domain/measurement";
import {
  createTemplateItemSchema,
  createTemplateSchema,
} from "@stringline/domain/schemas/template";
import { z } from "zod";

// Each form holds text. Its schema converts that text, then applies the shared rules.

const templateSchema = createTemplateSchema(z);
const itemSchema = createTemplateItemSchema(z).omit({ id: true });

const collapseWhitespace = (text) => text.replace(/\s+/g, " ").trim();

/** Returns NaN, which the schema rejects, for text that is not one number. */
function parseLimit(text) {
  if (!text.trim()) return null;
  const reading = parseReading(text);
  return reading && reading.lowerBound === reading.upperBound ? reading.lowerBound : NaN;
}

export function toItemValues(item = {}) {
  const { measurement, suggestedDefect } = item;
  return {
    text: item.text ?? "",
    risk: item.risk ?? "medium",
    codeRef: item.codeRef ?? "",
    guidance: item.guidance ?? "",
    photoRequired: item.photoRequired ?? false,
    hasMeasurement: Boolean(measurement),
    measurement: {
      label: measurement?.label ?? "",
      unit: measurement?.unit ?? "",
      min: String(measurement?.min ?? ""),
      max: String(measurement?.max ?? ""),
      optional: measurement?.optional ?? false,
      guidanceOnly: measurement?.guidanceOnly ?? false,
    },
    suggestedDefect: { title: suggestedDefect?.title ?? "", trade: suggestedDefect?.trade ?? "" },
  };
}

export const itemFormSchema = z.preprocess(
  ({ hasMeasurement, measurement, suggestedDefect, ...values }) => ({
    ...values,
    text: collapseWhitespace(values.text),
    codeRef: values.codeRef.trim() || null,
    guidance: values.guidance.trim() || null,
    measurement: hasMeasurement
      ? {
          ...measurement,
          label: measurement.label.trim() || undefined,
          min: parseLimit(measurement.min),
          max: parseLimit(measurement.max),
        }
      : null,
    suggestedDefect: suggestedDefect.title.trim() || suggestedDefect.trade ? suggestedDefect : null,
  }),
  itemSchema,
);

export function formatSetupLabels(setupFields = []) {
  return setupFields.map(({ label }) => label).join("\n");
}

/** One label per line. A field whose label is unchanged keeps its id, type and suggestions. */
function createSetupLabelsSchema(existingFields = [], createId) {
  const fieldsByLabel = indexBy(existingFields, ({ label }) => label);
  return z.string().transform((text, context) => {
    const labels = [...new Set(text.split("\n").map(collapseWhitespace).filter(Boolean))];
    const fields = labels.map(
      (label) => fieldsByLabel.get(label) ?? { id: createId(), label, type: "text" },
    );
    // Reported on the text box, because the form has no field per line.
    const message = templateSchema.shape.setupFields.safeParse(fields).error?.issues[0].message;
    if (message) context.addIssue({ code: "custom", message });
    return fields;
  });
}

export function createSectionFormSchema(section, createId) {
  return templateSchema.shape.sections.element
    .pick({ title: true, repeatable: true, instanceLabel: true })
    .extend({ setupFields: createSetupLabelsSchema(section?.setupFields, createId) })
    .refine(({ repeatable, instanceLabel }) => !repeatable || instanceLabel, {
      path: ["instanceLabel"],
      error: "Say what it repeats for, such as Circuit or Room.",
    })
    .transform((values) =>
      values.repeatable ? values : { ...values, instanceLabel: null, setupFields: [] },
    );
}

export function createDetailsFormSchema(template, createId) {
  return z.preprocess(
    (values) => ({ ...values, inspectionType: values.inspectionType.trim() || values.name }),
    templateSchema
      .omit({ sections: true })
      .extend({ setupFields: createSetupLabelsSchema(template?.setupFields, createId) }),
  );
}

export const importFormSchema = templateSchema.pick({ name: true, discipline: true });
