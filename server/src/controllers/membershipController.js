import { DISCIPLINES, PERMISSIONS, ROLES } from "@stringline/domain/enums";
import { z } from "zod";
import { createListSchema } from "../http/resourceRoutes.js";
import { listMembershipsOfUser } from "../services/team/memberships.js";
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
];
