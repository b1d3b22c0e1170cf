import { z } from "zod";
import { createRecordSchema, createResourceRoutes } from "../http/resourceRoutes.js";
import { fieldSchemas } from "../validation.js";

const { id, instant } = fieldSchemas;

export default createResourceRoutes({
  entity: "reminder",
  path: "/reminders",
  recordSchema: createRecordSchema(
    "Reminder",
    z.object({ inspectionId: id, leadMinutes: z.int(), sendAt: instant, sent: z.boolean() }),
  ),
  filterShape: { inspectionId: id },
  actions: ["list"],
});
