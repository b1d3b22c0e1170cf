import { DISCIPLINES, NCC_EDITIONS, RISKS } from "../enums.js";
import { formatInteger } from "../labels.js";
import { MAX_TEMPLATE_ITEMS } from "../limits.js";
import { exceedsSizeLimit, TOO_MUCH_TEXT_MESSAGE } from "../templates.js";
import { createFieldSchemas } from "./fields.js";

export function createTemplateItemSchema(z) {
  const { itemId, createRequiredText, shortText, longText } = createFieldSchemas(z);
  return z.object({
    id: itemId,
    text: createRequiredText("Enter what to check."),
    risk: z.enum(RISKS),
    codeRef: shortText.nullish(),
    guidance: longText.nullish(),
    photoRequired: z.boolean().optional(),
    measurement: z
      .object({
        unit: shortText,
        min: z.number("Enter a number.").nullish(),
        max: z.number("Enter a number.").nullish(),
        /** A pass needs no reading. */
        optional: z.boolean().optional(),
        /** The limit is shown, but a reading outside it suggests nothing and needs no note. */
        guidanceOnly: z.boolean().optional(),
        /** Heading of this reading's column in a schedule of test results. */
        label: shortText.optional(),
      })
      .refine(({ min, max }) => (min ?? -Infinity) <= (max ?? Infinity), {
        path: ["max"],
        error: "The maximum can't be below the minimum.",
      })
      .nullish(),
    suggestedDefect: z.object({ title: shortText, trade: shortText }).nullish(),
  });
}

/** A set-up field, such as a circuit's cable size or a test instrument's serial number. */
function createSetupFieldSchema(z) {
  const { itemId, createRequiredText, shortText } = createFieldSchemas(z);
  return z.object({
    id: itemId,
    label: createRequiredText("Enter a label."),
    type: z.enum(["text", "date"]),
    suggestions: z.array(shortText).max(30).optional(),
    /** The phone offers the last value in the next inspection. */
    remembered: z.boolean().optional(),
  });
}

export function createTemplateSchema(z) {
  const { itemId, createRequiredText, shortText } = createFieldSchemas(z);
  const setupFields = z
    .array(createSetupFieldSchema(z))
    .max(20, "List 20 details or fewer.")
    .optional();
  const section = z.object({
    id: itemId.optional(),
    title: createRequiredText("Enter a title for the section."),
    repeatable: z.boolean().optional(),
    /** Singular noun for an instance of a repeatable section, such as "Circuit". */
    instanceLabel: shortText.nullish(),
    /** Filled once per instance of a repeatable section. */
    setupFields,
    items: z.array(createTemplateItemSchema(z)).max(MAX_TEMPLATE_ITEMS),
  });
  return z.object({
    name: createRequiredText("Enter a name for the checklist."),
    inspectionType: createRequiredText("Enter the type of inspection."),
    discipline: z.enum(DISCIPLINES).optional(),
    selfCheck: z.boolean().optional(),
    hasOutcome: z.boolean().optional(),
    nccEdition: z.enum(NCC_EDITIONS).nullish(),
    archived: z.boolean().optional(),
    /** Filled once per inspection. */
    setupFields,
    sections: z
      .array(section)
      .max(MAX_TEMPLATE_ITEMS)
      .refine(
        (sections) => listItemIds(sections).length <= MAX_TEMPLATE_ITEMS,
        `A checklist can have up to ${formatInteger(MAX_TEMPLATE_ITEMS)} items.`,
      )
      .refine((sections) => !exceedsSizeLimit(sections), TOO_MUCH_TEXT_MESSAGE)
      .refine((sections) => areUnique(listItemIds(sections)), "Two items have the same id.")
      .refine(
        (sections) => areUnique(sections.flatMap(({ id }) => id ?? [])),
        "Two sections have the same id.",
      ),
  });
}

function listItemIds(sections) {
  return sections.flatMap((section) => section.items.map((item) => item.id));
}

function areUnique(values) {
  return new Set(values).size === values.length;
}
