import { createFieldSchemas } from "./fields.js";

export const MAX_INDUCTION_ATTENDEES = 500;
const MAX_TOPICS = 50;

export function createAttendeeSchema(z) {
  const { id, instant, mediaUrl, createRequiredText, shortText } = createFieldSchemas(z);
  return z.object({
    id,
    name: createRequiredText("Enter your full name."),
    company: shortText,
    /** The format differs by state, so it is not checked. */
    whiteCardNumber: shortText.nullish(),
    signatureUrl: mediaUrl,
    at: instant,
  });
}

export function createInductionSchema(z) {
  const { createRequiredId, createRequiredText, instant } = createFieldSchemas(z);
  return z.object({
    siteId: createRequiredId("Choose a site."),
    heldAt: instant,
    topics: z
      .array(createRequiredText("Enter a topic."))
      .min(1, "Choose at least one topic.")
      .max(MAX_TOPICS, `Choose up to ${MAX_TOPICS} topics.`),
    /** An op sends only the attendees that it adds. */
    attendees: z.array(createAttendeeSchema(z)).max(MAX_INDUCTION_ATTENDEES).optional(),
  });
}
