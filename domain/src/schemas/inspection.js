import { DISCIPLINES, INSPECTION_STATUSES, OUTCOMES, RESULTS } from "../enums.js";
import { createFieldSchemas } from "./fields.js";

export const MAX_SECTION_INSTANCES = 500;

export function createInspectionSchema(z) {
  const fields = createFieldSchemas(z);
  const { id, itemId, instant, shortText, longText, createRequiredId } = fields;
  const setupValues = z.record(itemId, shortText);
  return z.object({
    projectId: createRequiredId("Choose a project."),
    siteId: createRequiredId("Choose a site."),
    templateId: createRequiredId("Choose a checklist."),
    inspectorId: createRequiredId("Choose an inspector."),
    scheduledStart: instant,
    durationMin: fields.positiveInteger.max(24 * 60),
    discipline: z.enum(DISCIPLINES).optional(),
    selfCheck: z.boolean().optional(),
    parentInspectionId: id.nullish(),
    recurrenceIntervalMonths: fields.positiveInteger.max(120).nullish(),
    status: z.enum(INSPECTION_STATUSES).optional(),
    templateVersion: fields.positiveInteger.optional(),
    templateSaveOpId: id.optional(),
    startedAt: instant.optional(),
    completedAt: instant.optional(),
    outcome: z.enum(OUTCOMES).nullish(),
    cancellationReason: longText.nullish(),
    gpsLat: fields.latitude.nullish(),
    gpsLng: fields.longitude.nullish(),
    /** Null with coordinates means that they were entered manually. */
    gpsAccuracyM: z.number().min(0).max(1e7).nullish(),
    setupValues: setupValues.optional(),
    sectionInstances: z
      .array(
        z.object({
          id,
          sectionId: itemId,
          name: shortText,
          setupValues: setupValues.optional(),
          removed: z.boolean().optional(),
        }),
      )
      .max(MAX_SECTION_INSTANCES)
      .optional(),
    declaration: z
      .object({
        text: longText,
        name: shortText,
        licenceNumber: shortText,
        signatureUrl: fields.mediaUrl,
        signedAt: instant,
      })
      .nullish(),
  });
}

export function createItemResultSchema(z) {
  const { id, itemId, shortText, longText } = createFieldSchemas(z);
  const reading = z.union([shortText, z.number()]).nullish();
  return z.object({
    itemId,
    instanceId: id.nullish(),
    result: z.enum(RESULTS).nullable(),
    note: longText.optional(),
    measuredValue: reading,
    retestValue: reading,
  });
}
