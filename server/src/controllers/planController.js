import { z } from "zod";
import { recordPurchase } from "../services/billing/plans.js";
import { readRecord } from "../services/records/readRecords.js";
import { organisationSchema } from "./organisationController.js";

export default [
  {
    method: "post",
    path: "/organisation/purchases",
    summary: "Record the plan of a verified store purchase; owner only",
    body: z.object({ purchaseToken: z.string().min(1).max(20_000) }),
    response: organisationSchema,
    async handle({ context, body }) {
      await recordPurchase(context, body.purchaseToken);
      return readRecord(context, "organisation", context.organisation.id);
    },
  },
];
