import { formatInteger } from "../labels.js";
import { MAX_NOTE_LENGTH, MAX_TITLE_LENGTH } from "../limits.js";
import { MEDIA_URL_PATTERN } from "../ownerRef.js";

const NORMALISED_INSTANT_PATTERN = /\.\d{3}Z$/;

/** An invalid `value` is returned as it is, for the schema to refuse. */
function normaliseInstant(value) {
  if (NORMALISED_INSTANT_PATTERN.test(value) || Number.isNaN(Date.parse(value))) return value;
  return new Date(value).toISOString();
}

// Each schema factory takes zod as `z`, so that this package has no dependency while forms and the
// server share one declaration. Messages are shown to users under the field.

export function createFieldSchemas(z) {
  const createText = (maxLength) =>
    z.string().max(maxLength, `Use ${formatInteger(maxLength)} characters or fewer.`);
  return {
    id: z.uuid().toLowerCase(),
    itemId: z.string().regex(/^[\w.-]{1,64}$/),
    shortText: createText(MAX_TITLE_LENGTH).trim(),
    longText: createText(MAX_NOTE_LENGTH),
    createRequiredText: (message) => createText(MAX_TITLE_LENGTH).trim().min(1, message),
    createRequiredId: (message) => z.uuid(message).toLowerCase(),
    email: z
      .string()
      .trim()
      .toLowerCase()
      .max(254)
      .pipe(z.email("Enter an email address, like name@example.com.")),
    /** Normalised to UTC, so that instants compare as strings. */
    instant: z.iso
      .datetime({ offset: true, error: "Choose a date and time." })
      .regex(/^(19|2\d)/, "Choose a year from 1900 to 2999.")
      .overwrite(normaliseInstant),
    date: z.iso.date("Choose a date.").regex(/^(19|2\d)/, "Choose a year from 1900 to 2999."),
    latitude: z.number().min(-90).max(90),
    longitude: z.number().min(-180).max(180),
    mediaUrl: z.string().regex(MEDIA_URL_PATTERN),
    positiveInteger: z.int32().min(1),
  };
}
