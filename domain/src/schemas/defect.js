import { DEFECT_STATUSES, DISCIPLINES, PRIORITIES, SEVERITIES } from "../enums.js";
import { createFieldSchemas } from "./fields.js";

export function createDefectSchema(z) {
  const fields = createFieldSchemas(z);
  const { id, shortText, createRequiredText, positiveInteger } = fields;
  const fraction = z.number().min(0).max(1);
  return z.object({
    siteId: fields.createRequiredId("Choose a site."),
    title: createRequiredText("Say what is wrong."),
    severity: z.enum(SEVERITIES),
    priority: z.enum(PRIORITIES),
    trade: createRequiredText("Choose a trade."),
    description: fields.longText.optional(),
    codeRef: shortText.nullish(),
    inspectionId: id.nullish(),
    itemId: fields.itemId.nullish(),
    instanceId: id.nullish(),
    discipline: z.enum(DISCIPLINES).optional(),
    contractorMembershipId: id.nullish(),
    dueDate: fields.date.nullish(),
    locationDescription: shortText.nullish(),
    /** `page` is 1-based; `x` and `y` are fractions of the page from its top left corner. */
    planPosition: z
      .object({ documentId: id, versionId: id, page: positiveInteger, x: fraction, y: fraction })
      .nullish(),
  });
}

export function createDefectTransitionSchema(z) {
  const { id, longText } = createFieldSchemas(z);
  return z.object({
    from: z.enum(DEFECT_STATUSES),
    to: z.enum(DEFECT_STATUSES),
    comment: longText.nullish(),
    previousTransitionId: id.nullish(),
  });
}

export function createDefectCommentSchema(z) {
  const { longText } = createFieldSchemas(z);
  return z.object({ comment: longText.trim().min(1, "Write a comment.") });
}
