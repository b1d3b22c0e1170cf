import { createAttendeeSchema, createInductionSchema } from "@stringline/domain/schemas/induction";
import { z } from "zod";
import { createRecordSchema, createResourceRoutes } from "../http/resourceRoutes.js";
import { sendPdf } from "../http/downloads.js";
import { renderInductionRegister } from "../services/inductions/inductionRegister.js";
import { fieldSchemas } from "../validation.js";

const { id } = fieldSchemas;
const payloadSchema = createInductionSchema(z);

export default [
  ...createResourceRoutes({
    entity: "induction",
    path: "/inductions",
    payloadSchema: payloadSchema.partial({ topics: true }),
    recordSchema: createRecordSchema("Induction", payloadSchema, {
      projectId: id,
      inductorName: z.string(),
      attendees: z.array(createAttendeeSchema(z).extend({ collectedByUserId: id })),
    }),
    filterShape: { projectId: id, siteId: id },
  }),
  {
    method: "get",
    path: "/sites/{id}/induction-register",
    summary: "Render a site's induction register as a PDF",
    contentType: "application/pdf",
    async handle({ context, params, response }) {
      await sendPdf(
        response,
        await renderInductionRegister(context, params.id),
        "Induction register",
      );
    },
  },
];
