import { DISCIPLINES, INSPECTION_STATUSES } from "@stringline/domain/enums";
import { createPhotoSchema, createVoiceNoteSchema } from "@stringline/domain/schemas/attachment";
import {
  createInspectionSchema,
  createItemResultSchema,
} from "@stringline/domain/schemas/inspection";
import { z } from "zod";
import { createRecordSchema, createResourceRoutes } from "../http/resourceRoutes.js";
import { fieldSchemas } from "../validation.js";

const { id, instant } = fieldSchemas;
const payloadSchema = createInspectionSchema(z);
const attachmentShape = { id, uploaded: z.boolean() };

export const attachmentListsShape = {
  photos: z.array(createPhotoSchema(z).extend(attachmentShape).meta({ id: "Photo" })),
  voiceNotes: z.array(createVoiceNoteSchema(z).extend(attachmentShape).meta({ id: "VoiceNote" })),
};

const itemResultSchema = createItemResultSchema(z)
  .extend({ id, inspectionId: id, version: z.int(), userId: id, photoIds: z.array(id) })
  .meta({ id: "ItemResult" });

export default createResourceRoutes({
  entity: "inspection",
  path: "/inspections",
  payloadSchema,
  recordSchema: createRecordSchema("Inspection", payloadSchema.omit({ templateSaveOpId: true }), {
    templateName: z.string(),
    calendarEventId: z.string().nullable(),
    templateVersion: z.int().nullable(),
    startedAt: instant.nullable(),
    completedAt: instant.nullable(),
    includedEntryKeys: z.array(z.string()).nullable(),
    results: z.array(itemResultSchema),
    ...attachmentListsShape,
  }),
  filterShape: {
    projectId: id,
    siteId: id,
    inspectorId: id,
    parentInspectionId: id,
    status: z.enum(INSPECTION_STATUSES),
    discipline: z.enum(DISCIPLINES),
    from: instant,
    to: instant,
  },
});
