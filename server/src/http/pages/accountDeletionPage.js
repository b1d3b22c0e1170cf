import { ACCOUNT_DELETION_TERMS, describeOwnerRefusal } from "@stringline/domain/accountDeletion";
import { html } from "@stringline/domain/html";
import { createSignInSchema } from "@stringline/domain/schemas/account";
import { z } from "zod";
import { deleteAccount } from "../../services/auth/accountDeletion.js";
import { requireUserByCredentials } from "../../services/auth/credentials.js";
import { sendPublicPage } from "../publicPage.js";
import { renderForm, submitForm } from "./forms.js";

const schema = createSignInSchema(z);

export function showDeletionPage({ request, response }, errorMessage) {
  const fields = [
    {
      name: "email",
      label: "Email",
      type: "email",
      autocomplete: "email",
      value: request.body?.email,
    },
    { name: "password", label: "Password", type: "password", autocomplete: "current-password" },
  ];
  sendPublicPage(
    response,
    "Delete your account",
    html`${ACCOUNT_DELETION_TERMS.map(({ title, text }) => html`<p><strong>${title}.</strong> ${text}</p>`)}
    ${renderForm({ fields, submitLabel: "Delete my account", isDestructive: true, errorMessage })}`,
  );
}

export async function submitDeletionPage(call) {
  const { context, request, response } = call;
  const errorMessage = await submitForm(call, {
    schema,
    saveValues: async (credentials) =>
      deleteAccount(context, await requireUserByCredentials(context, credentials, request.ip)),
    describeRefusal: ({ code, details }) =>
      code === "owner_required"
        ? describeOwnerRefusal(details.organisationName)
        : "That email and password don't match.",
  });
  if (errorMessage) return showDeletionPage(call, errorMessage);
  return sendPublicPage(
    response,
    "Account deleted",
    html`<p>Your Stringline account is deleted. You can remove the app from your phone.</p>`,
  );
}
