import { DEFECT_STATUSES } from "@stringline/domain/enums";
import { createDefectSchema } from "@stringline/domain/schemas/defect";
import { z } from "zod";
import { createRecordSchema, createResourceRoutes } from "../http/resourceRoutes.js";
import { fieldSchemas } from "../validation.js";
import { attachmentListsShape } from "./inspectionController.js";

const { id, instant } = fieldSchemas;
const payloadSchema = createDefectSchema(z);
const statusSchema = z.enum(DEFECT_STATUSES);

const historyEntrySchema = z.object({
  id: z.string(),
  type: z.enum(["created", "transition", "comment", "assignment"]),
  from: statusSchema.nullable(),
  to: statusSchema,
  byUserId: id,
  byName: z.string(),
  at: instant,
  comment: z.string().nullable(),
});

export default createResourceRoutes({
  entity: "defect",
  path: "/defects",
  payloadSchema,
  recordSchema: createRecordSchema("Defect", payloadSchema, {
    sequenceNumber: z.int(),
    projectId: id,
    status: statusSchema,
    history: z.array(historyEntrySchema),
    evidencePhotoIds: z.array(id),
    ...attachmentListsShape,
  }),
  filterShape: { projectId: id, siteId: id, inspectionId: id, status: statusSchema },
  readAccess: "anyMember",
  actions: ["list", "read", "create", "update", "delete"],
});
