import { html } from "@stringline/domain/html";
import { MIN_PASSWORD_LENGTH } from "@stringline/domain/limits";
import { createPasswordSchema } from "@stringline/domain/schemas/account";
import { z } from "zod";
import { findPasswordReset, resetPassword } from "../../services/auth/passwordResets.js";
import { sendPublicPage } from "../publicPage.js";
import { renderForm, submitForm } from "./forms.js";

const schema = z.object({ password: createPasswordSchema(z) });
const FIELDS = [
  { name: "password", label: "New password", type: "password", autocomplete: "new-password" },
];

export async function showPasswordResetPage({ context, query, response }, errorMessage) {
  if (!(await findPasswordReset(context, query.token))) {
    const content = html`<p>
      A reset link works once, for one hour. In the app, tap “Forgot password?” to get a new one.
    </p>`;
    return sendPublicPage(response.status(400), "This link has expired", content);
  }
  return sendPublicPage(
    response,
    "Choose a new password",
    html`<p>
        Use at least ${MIN_PASSWORD_LENGTH} characters. You will be signed out on every phone;
        unsent work stays on it.
      </p>
      ${renderForm({ fields: FIELDS, submitLabel: "Save password", errorMessage })}`,
  );
}

export async function submitPasswordResetPage(call) {
  const { context, query, request, response } = call;
  const errorMessage = await submitForm(call, {
    schema,
    saveValues: ({ password }) => resetPassword(context, { ...query, password }, request.ip),
    describeRefusal: () => "That password is too easy to guess. Choose another.",
  });
  if (errorMessage) return showPasswordResetPage(call, errorMessage);
  return sendPublicPage(
    response,
    "Password changed",
    html`<p>Sign in to the app with your new password.</p>
      <a class="button" href="stringline://">Open Stringline</a>`,
  );
}
