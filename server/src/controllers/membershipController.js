import { DISCIPLINES, PERMISSIONS, ROLES } from "@stringline/domain/enums";
import { createLicenceSchema, createMembershipChangeSchema } from "@stringline/domain/schemas/team";
import { z } from "zod";
import { createListSchema, createResourceRoutes } from "../http/resourceRoutes.js";
import { addOrganisation } from "../services/organisations/createOrganisation.js";
import {
  removeMembership,
  transferOwnership,
  updateMembership,
} from "../services/team/membershipChanges.js";
import { listMembershipsOfUser } from "../services/team/memberships.js";
import { fieldSchemas } from "../validation.js";
import { organisationSchema } from "./organisationController.js";

export const membershipSchema = z
  .object({
    id: z.uuid(),
    orgId: z.uuid(),
    userId: z.uuid().nullable(),
    name: z.string(),
    email: z.string(),
    role: z.enum(ROLES),
    perms: z.record(z.enum(PERMISSIONS), z.boolean()),
    trade: z.string().nullable(),
    company: z.string().nullable(),
    disciplines: z.array(z.enum(DISCIPLINES)),
    licences: z.array(createLicenceSchema(z)),
    removedAt: z.iso.datetime().nullable(),
  })
  .meta({ id: "Membership" });

export default [
  {
    method: "get",
    path: "/me/memberships",
    summary: "List the user's memberships",
    access: "user",
    response: createListSchema(membershipSchema.extend({ organisation: organisationSchema })),
    handle: async ({ context }) => ({
      items: await listMembershipsOfUser(context, context.user.id),
      nextCursor: null,
    }),
  },
  {
    method: "post",
    path: "/organisations",
    summary: "Create an organisation, with the user as its owner",
    access: "user",
    status: 201,
    body: z.object({
      id: fieldSchemas.id,
      name: fieldSchemas.createRequiredText("Enter your business name."),
    }),
    response: membershipSchema,
    handle: ({ context, body }) => addOrganisation(context, body),
  },
  ...createResourceRoutes({
    entity: "membership",
    path: "/memberships",
    recordSchema: membershipSchema,
    actions: ["list", "read"],
  }),
  {
    method: "patch",
    path: "/memberships/{id}",
    summary: "Change a member's role, permissions or details",
    access: "anyMember",
    body: createMembershipChangeSchema(z),
    response: membershipSchema,
    handle: ({ context, params, body }) => updateMembership(context, params.id, body),
  },
  {
    method: "delete",
    path: "/memberships/{id}",
    summary: "Remove a member, or leave the organisation",
    access: "anyMember",
    handle: ({ context, params }) => removeMembership(context, params.id),
  },
  {
    method: "post",
    path: "/memberships/{id}/ownership",
    summary: "Make this member the owner, and the caller an admin",
    response: membershipSchema,
    handle: ({ context, params }) => transferOwnership(context, params.id),
  },
];
