import { isValidAbn } from "../abn.js";
import { createFieldSchemas } from "./fields.js";

export const HEX_COLOUR_PATTERN = /^#[0-9a-fA-F]{6}$/;

export function createOrganisationSchema(z) {
  const { createRequiredText, shortText, mediaUrl } = createFieldSchemas(z);
  return z.object({
    name: createRequiredText("Enter your business name."),
    colour: z.string().regex(HEX_COLOUR_PATTERN, "Enter a colour as six digits, like #0F5E66."),
    footer: shortText,
    logoUrl: mediaUrl.nullable(),
    abn: shortText
      .overwrite((value) => value.replace(/\s/g, ""))
      .refine(
        (digits) => digits === "" || isValidAbn(digits),
        "That isn’t a valid ABN. Check all 11 digits.",
      )
      .nullable(),
  });
}
