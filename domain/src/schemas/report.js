import { DISCIPLINES, REPORT_TYPES } from "../enums.js";
import { CONTACT_ROLE_LABELS } from "../reportRules.js";
import { createFieldSchemas } from "./fields.js";

function createScopeSchema(z) {
  const { id } = createFieldSchemas(z);
  return z
    .object({
      inspectionId: id.optional(),
      siteId: id.optional(),
      projectId: id.optional(),
      /** Narrows a defect report. */
      contractorMembershipId: id.optional(),
      /** Narrows a defect report. */
      discipline: z.enum(DISCIPLINES).optional(),
    })
    .refine(
      ({ inspectionId, siteId, projectId }) =>
        [inspectionId, siteId, projectId].filter(Boolean).length === 1,
      "Choose one inspection, site or project.",
    );
}

export function createReportSchema(z) {
  const { id, shortText } = createFieldSchemas(z);
  return z.object({
    type: z.enum(REPORT_TYPES),
    scope: createScopeSchema(z),
    /** The number of a statutory certificate that the report cites. */
    statutoryReference: shortText.nullish(),
    /** The issued report that this one corrects. */
    supersededReportId: id.nullish(),
  });
}

/** With `snapshotSha256`, a step is refused if the content is no longer what the sender read. */
export function createReviewSchema(z) {
  return z.object({ snapshotSha256: z.hash("sha256").optional() });
}

export function createSignatureSchema(z) {
  const { createRequiredText, mediaUrl } = createFieldSchemas(z);
  return createReviewSchema(z).extend({
    name: createRequiredText("Enter the name of the person signing."),
    imageUrl: mediaUrl,
    /** Set when the sender collects the signature of someone outside the organisation. */
    contactRole: z.enum(Object.keys(CONTACT_ROLE_LABELS)).optional(),
  });
}

export function createRejectionSchema(z) {
  const { longText } = createFieldSchemas(z);
  return z.object({ comment: longText.trim().min(1, "Say what needs to change.") });
}
