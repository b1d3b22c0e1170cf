import { createFieldSchemas } from "./fields.js";

export function createOrganisationSchema(z) {
  const { createRequiredText, shortText, mediaUrl } = createFieldSchemas(z);
  return z.object({
    name: createRequiredText("Enter your business name."),
    colour: z.string().regex(/^#[0-9a-fA-F]{6}$/, "Enter a colour as six digits, like #0F5E66."),
    footer: shortText,
    logoUrl: mediaUrl.nullable(),
    abn: shortText.nullable(),
  });
}
