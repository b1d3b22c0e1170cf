import { DISCIPLINES, INSPECTION_STATUSES } from "@stringline/domain/enums";
import { createPhotoSchema, createVoiceNoteSchema } from "@stringline/domain/schemas/attachment";
import {
  createInspectionSchema,
  createItemResultSchema,
} from "@stringline/domain/schemas/inspection";
import { z } from "zod";
import { ApiError } from "../errors.js";
import { createRecordSchema, createResourceRoutes } from "../http/resourceRoutes.js";
import { readRecord } from "../services/records/readRecords.js";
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

const resourceRoutes = createResourceRoutes({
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
  actions: ["list", "read", "create", "update"],
});

export default [
  ...resourceRoutes,
  {
    method: "delete",
    path: "/inspections/{id}",
    summary: "Always answers 409: an inspection is cancelled, never deleted",
    async handle({ context, params }) {
      await readRecord(context, "inspection", params.id);
      throw new ApiError(
        "invalid_transition",
        `inspection ${params.id} cannot be deleted; set status to cancelled`,
      );
    },
  },
];
