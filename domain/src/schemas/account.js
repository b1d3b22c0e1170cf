import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from "../limits.js";
import { createFieldSchemas } from "./fields.js";

export function createPasswordSchema(z) {
  return z
    .string()
    .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`)
    .max(MAX_PASSWORD_LENGTH, `Use ${MAX_PASSWORD_LENGTH} characters or fewer.`);
}

/** A secret from an emailed link. */
export function createTokenSchema(z) {
  return z.string().min(1).max(200);
}

export function createSignUpSchema(z) {
  const { createRequiredText, email, id } = createFieldSchemas(z);
  return z.object({
    name: createRequiredText("Enter your name."),
    email,
    password: createPasswordSchema(z),
    organisationName: createRequiredText("Enter your business name.").optional(),
    invite: z.object({ id, token: createTokenSchema(z) }).optional(),
  });
}

export function createSignInSchema(z) {
  const { email } = createFieldSchemas(z);
  return z.object({
    email,
    password: z.string().min(1, "Enter your password.").max(MAX_PASSWORD_LENGTH),
  });
}

export function createPasswordChangeSchema(z) {
  return z.object({
    currentPassword: createSignInSchema(z).shape.password,
    newPassword: createPasswordSchema(z),
  });
}
