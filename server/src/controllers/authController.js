import { createSignInSchema, createSignUpSchema } from "@stringline/domain/schemas/account";
import { z } from "zod";
import { signIn, signUp } from "../services/auth/accounts.js";
import { revokeSession } from "../services/auth/sessions.js";

export const userSchema = z
  .object({ id: z.uuid(), email: z.string(), name: z.string(), createdAt: z.iso.datetime() })
  .meta({ id: "User" });

const sessionSchema = z.object({ token: z.string(), user: userSchema }).meta({ id: "Session" });

export default [
  {
    method: "post",
    path: "/auth/signup",
    summary: "Create an account, and optionally an organisation",
    access: "public",
    status: 201,
    body: createSignUpSchema(z),
    response: sessionSchema,
    handle: ({ context, body, request }) => signUp(context, body, request.ip),
  },
  {
    method: "post",
    path: "/auth/login",
    summary: "Start a session",
    access: "public",
    body: createSignInSchema(z),
    response: sessionSchema,
    handle: ({ context, body, request }) => signIn(context, body, request.ip),
  },
  {
    method: "post",
    path: "/auth/logout",
    summary: "Revoke the session",
    access: "user",
    handle: ({ context }) => revokeSession(context),
  },
];
