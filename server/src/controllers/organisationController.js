import { PLANS } from "@stringline/domain/enums";
import { createOrganisationSchema } from "@stringline/domain/schemas/organisation";
import { z } from "zod";
import { readRecord } from "../services/records/readRecords.js";
import { applySingleOp } from "../services/sync/applyOps.js";

const payloadSchema = createOrganisationSchema(z);

export const organisationSchema = payloadSchema
  .extend({
    id: z.uuid(),
    plan: z.enum(PLANS),
    trialEndsAt: z.iso.datetime(),
    planExpiresAt: z.iso.datetime().nullable(),
  })
  .meta({ id: "Organisation" });

export default [
  {
    method: "get",
    path: "/organisation",
    summary: "Read the current organisation",
    response: organisationSchema,
    handle: ({ context }) => readRecord(context, "organisation", context.organisation.id),
  },
  {
    method: "patch",
    path: "/organisation",
    summary: "Change the name or branding",
    body: payloadSchema.partial(),
    response: organisationSchema,
    async handle({ context, body }) {
      await applySingleOp(context, {
        entity: "organisation",
        recordId: context.organisation.id,
        payload: body,
      });
      return readRecord(context, "organisation", context.organisation.id);
    },
  },
];
