import { NCC_EDITIONS } from "../enums.js";
import { createFieldSchemas } from "./fields.js";

export function createProjectSchema(z) {
  const { createRequiredText, shortText } = createFieldSchemas(z);
  return z.object({
    name: createRequiredText("Enter a name for the project."),
    reference: shortText,
    client: shortText.nullish(),
    approvalNumbers: z.array(shortText).max(20, "Enter up to 20 approval numbers.").optional(),
    nccEdition: z.enum(NCC_EDITIONS).nullish(),
    archived: z.boolean().optional(),
  });
}

export function createSiteSchema(z) {
  const { id, createRequiredText, longText, latitude, longitude } = createFieldSchemas(z);
  return z.object({
    projectId: id,
    name: createRequiredText("Enter a name, like Lot 14."),
    address: createRequiredText("Enter the street address."),
    timeZone: z.string().max(64).refine(isTimeZone, "Choose a time zone."),
    accessNotes: longText.nullish(),
    lat: latitude.nullish(),
    lng: longitude.nullish(),
    archived: z.boolean().optional(),
  });
}

/** Intl also accepts offsets and abbreviations, which PostgreSQL refuses or reads differently. */
const IANA_NAME_PATTERN = /^(UTC|GMT|[A-Za-z]+\/.+)$/;
const validTimeZones = new Set();

function isTimeZone(timeZone) {
  if (validTimeZones.has(timeZone)) return true;
  if (!IANA_NAME_PATTERN.test(timeZone)) return false;
  try {
    validTimeZones.add(new Intl.DateTimeFormat("en", { timeZone }).resolvedOptions().timeZone);
    return true;
  } catch {
    return false;
  }
}
