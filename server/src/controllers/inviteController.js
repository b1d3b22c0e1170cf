import { ROLES } from "@stringline/domain/enums";
import { createTokenSchema } from "@stringline/domain/schemas/account";
import { createInviteSchema } from "@stringline/domain/schemas/team";
import { z } from "zod";
import { showInvitePage } from "../http/pages/invitePage.js";
import { createListSchema } from "../http/resourceRoutes.js";
import { acceptInvite, previewInvite } from "../services/team/inviteAcceptance.js";
import {
  createInvite,
  listOpenInvites,
  resendInvite,
  revokeInvite,
} from "../services/team/invites.js";
import { fieldSchemas } from "../validation.js";
import { membershipSchema } from "./membershipController.js";

const tokenBodySchema = z.object({ token: createTokenSchema(z) });
const summarySchema = z.object({
  email: z.string(),
  role: z.enum(ROLES),
  status: z.enum(["pending", "accepted", "expired"]),
  invitedByName: z.string().nullable(),
});
const inviteSchema = summarySchema
  .extend({
    id: z.uuid(),
    orgId: z.uuid(),
    membershipId: z.uuid().nullable(),
    expiresAt: z.iso.datetime(),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: "Invite" });

export default [
  {
    method: "get",
    path: "/invites",
    summary: "List the unaccepted invites that the member may manage",
    response: createListSchema(inviteSchema),
    handle: async ({ context }) => ({ items: await listOpenInvites(context), nextCursor: null }),
  },
  {
    method: "post",
    path: "/invites",
    summary: "Invite by email; a contractor's membership is created at once",
    status: 201,
    body: createInviteSchema(z).extend({ id: fieldSchemas.id }),
    response: inviteSchema,
    handle: ({ context, body }) => createInvite(context, body),
  },
  {
    method: "post",
    path: "/invites/{id}/resend",
    summary: "Email a new link in place of the old one",
    response: inviteSchema,
    handle: ({ context, params }) => resendInvite(context, params.id),
  },
  {
    method: "delete",
    path: "/invites/{id}",
    summary: "Revoke an invite",
    handle: ({ context, params }) => revokeInvite(context, params.id),
  },
  {
    method: "get",
    path: "/invites/{id}",
    summary: "Show the page that an emailed invite links to",
    access: "public",
    query: z.object({ token: createTokenSchema(z).default("") }),
    contentType: "text/html",
    handle: showInvitePage,
  },
  {
    method: "post",
    path: "/invites/{id}/preview",
    summary: "Describe an invite to the holder of its token",
    access: "public",
    body: tokenBodySchema,
    response: summarySchema
      .extend({ organisationName: z.string(), isPlanLapsed: z.boolean(), hasAccount: z.boolean() })
      .meta({ id: "InvitePreview" }),
    handle: ({ context, params, body }) => previewInvite(context, { ...params, ...body }),
  },
  {
    method: "post",
    path: "/invites/{id}/accept",
    summary: "Join the organisation, signed in with the invited email",
    access: "user",
    body: tokenBodySchema,
    response: membershipSchema,
    handle: ({ context, params, body }) =>
      context.dataSource.transaction((manager) =>
        acceptInvite(context, manager, { ...params, ...body }, context.user),
      ),
  },
];
