import { createAttendeeSchema, createInductionSchema } from "@stringline/domain/schemas/induction";
import { z } from "zod";
import { createRecordSchema, createResourceRoutes } from "../http/resourceRoutes.js";
import { fieldSchemas } from "../validation.js";

const { id } = fieldSchemas;
const payloadSchema = createInductionSchema(z);

export default [
  ...createResourceRoutes({
    entity: "induction",
    path: "/inductions",
    payloadSchema,
    recordSchema: createRecordSchema("Induction", payloadSchema, {
      projectId: id,
      inductorName: z.string(),
      attendees: z.array(createAttendeeSchema(z).extend({ collectedByUserId: id })),
    }),
    filterShape: { projectId: id, siteId: id },
    actions: ["list", "read", "create", "update", "delete"],
  }),
];
