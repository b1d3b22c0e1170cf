import {
  createPasswordChangeSchema,
  createSignInSchema,
  createSignUpSchema,
  createTokenSchema,
} from "@stringline/domain/schemas/account";
import { z } from "zod";
import { showDeletionPage, submitDeletionPage } from "../http/pages/accountDeletionPage.js";
import { showPasswordResetPage, submitPasswordResetPage } from "../http/pages/passwordResetPage.js";
import { deleteAccount } from "../services/auth/accountDeletion.js";
import { changePassword, renameUser } from "../services/auth/accounts.js";
import { assertCurrentPassword } from "../services/auth/credentials.js";
import { requestPasswordReset } from "../services/auth/passwordResets.js";
import { userSchema } from "./authController.js";

const signInSchema = createSignInSchema(z);
const PAGE_ROUTE = { access: "public", contentType: "text/html" };
const RESET_PAGE_ROUTE = {
  ...PAGE_ROUTE,
  path: "/account/password",
  query: z.object({ token: createTokenSchema(z).default("") }),
};

export default [
  {
    method: "patch",
    path: "/me",
    summary: "Change the user's name, in every organisation",
    access: "user",
    body: createSignUpSchema(z).pick({ name: true }),
    response: userSchema,
    handle: ({ context, body }) => renameUser(context, body.name),
  },
  {
    method: "post",
    path: "/me/password",
    summary: "Change the password and end the other sessions",
    access: "user",
    body: createPasswordChangeSchema(z),
    handle: ({ context, body, request }) => changePassword(context, body, request.ip),
  },
  {
    method: "post",
    path: "/me/deletion",
    summary: "Delete the account",
    access: "user",
    body: signInSchema.pick({ password: true }),
    async handle({ context, body }) {
      await assertCurrentPassword(context, body.password);
      await deleteAccount(context, context.user);
    },
  },
  {
    method: "post",
    path: "/auth/password-reset",
    summary: "Email a reset link, if the account exists",
    access: "public",
    body: signInSchema.pick({ email: true }),
    handle: ({ context, body }) => requestPasswordReset(context, body.email),
  },
  {
    ...RESET_PAGE_ROUTE,
    method: "get",
    summary: "Show the password reset form",
    handle: showPasswordResetPage,
  },
  {
    ...RESET_PAGE_ROUTE,
    method: "post",
    summary: "Submit the password reset form",
    handle: submitPasswordResetPage,
  },
  {
    ...PAGE_ROUTE,
    method: "get",
    path: "/account/delete",
    summary: "Show the account deletion form",
    handle: showDeletionPage,
  },
  {
    ...PAGE_ROUTE,
    method: "post",
    path: "/account/delete",
    summary: "Submit the account deletion form",
    handle: submitDeletionPage,
  },
];
