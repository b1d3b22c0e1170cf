import { DISCIPLINES, PERMISSIONS, ROLES } from "../enums.js";
import { createFieldSchemas } from "./fields.js";

export const LICENCE_STATES = ["ACT", "NSW", "NT", "QLD", "SA", "TAS", "VIC", "WA", "National"];
export const MAX_LICENCES = 20;

/** Formats differ by state and trade, so the number is free text. */
export function createLicenceSchema(z) {
  const { createRequiredText, date } = createFieldSchemas(z);
  return z.object({
    state: z.enum(LICENCE_STATES, "Choose a state."),
    type: createRequiredText("Enter the type of licence."),
    number: createRequiredText("Enter the licence number."),
    expiry: date.nullable().default(null),
  });
}

/** What members may change about themselves. */
export function createMemberDetailsSchema(z) {
  const { shortText } = createFieldSchemas(z);
  const optionalText = shortText.nullable().overwrite((text) => text || null);
  return z.object({
    trade: optionalText,
    company: optionalText,
    disciplines: z.array(z.enum(DISCIPLINES)).overwrite((values) => [...new Set(values)]),
    licences: z.array(createLicenceSchema(z)).max(MAX_LICENCES),
  });
}

export function createMembershipChangeSchema(z) {
  return createMemberDetailsSchema(z)
    .extend({ role: z.enum(ROLES), perms: z.partialRecord(z.enum(PERMISSIONS), z.boolean()) })
    .partial();
}

export function createInviteSchema(z) {
  const { email, shortText } = createFieldSchemas(z);
  return createMemberDetailsSchema(z)
    .omit({ licences: true })
    .partial()
    .extend({ email, role: z.enum(ROLES, "Choose a role."), name: shortText.optional() });
}
