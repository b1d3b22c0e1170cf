import { DOCUMENT_KINDS } from "../enums.js";
import { MAX_DOCUMENT_BYTES } from "../limits.js";
import { createFieldSchemas } from "./fields.js";

export const MAX_DOCUMENT_VERSIONS = 200;

export function createDocumentVersionSchema(z) {
  const { id, mediaUrl, createRequiredText, shortText, positiveInteger } = createFieldSchemas(z);
  return z.object({
    id,
    fileUrl: mediaUrl,
    /** Defaults to the document's title. */
    fileName: createRequiredText("Choose a file.").optional(),
    mimeType: shortText.nullish(),
    sizeBytes: positiveInteger.max(MAX_DOCUMENT_BYTES),
  });
}

export function createDocumentSchema(z) {
  const { id, createRequiredText } = createFieldSchemas(z);
  return z.object({
    projectId: id,
    title: createRequiredText("Enter a title."),
    kind: z.enum(DOCUMENT_KINDS),
    /** An op sends only the versions that it adds. */
    versions: z.array(createDocumentVersionSchema(z)).min(1).max(MAX_DOCUMENT_VERSIONS),
  });
}

export function createDocumentLinkSchema(z) {
  const { id, itemId } = createFieldSchemas(z);
  return z.object({ documentId: id, templateId: id, itemId });
}
