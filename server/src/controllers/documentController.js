import { DOCUMENT_KINDS } from "@stringline/domain/enums";
import {
  createDocumentLinkSchema,
  createDocumentSchema,
  createDocumentVersionSchema,
} from "@stringline/domain/schemas/document";
import { z } from "zod";
import { createRecordSchema, createResourceRoutes } from "../http/resourceRoutes.js";
import { fieldSchemas } from "../validation.js";

const { id, instant, mediaUrl } = fieldSchemas;
const documentSchema = createDocumentSchema(z);
const linkSchema = createDocumentLinkSchema(z);

const renderingSchema = z.object({
  status: z.enum(["pending", "ready", "failed"]),
  errorCode: z
    .enum(["unsupported", "password_protected", "damaged", "too_complex", "internal_error"])
    .optional(),
  pageCount: z.int().optional(),
  pages: z
    .array(z.object({ url: mediaUrl, thumbnailUrl: mediaUrl, width: z.int(), height: z.int() }))
    .optional(),
});
const versionSchema = createDocumentVersionSchema(z)
  .extend({
    n: z.int(),
    fileName: z.string(),
    uploadedBy: id,
    at: instant,
    uploaded: z.boolean(),
    rendering: renderingSchema.nullable(),
  })
  .meta({ id: "DocumentVersion" });

export default [
  ...createResourceRoutes({
    entity: "document",
    path: "/documents",
    payloadSchema: documentSchema,
    recordSchema: createRecordSchema("Document", documentSchema, {
      versions: z.array(versionSchema),
    }),
    filterShape: { projectId: id, kind: z.enum(DOCUMENT_KINDS) },
  }),
  ...createResourceRoutes({
    entity: "documentLink",
    path: "/document-links",
    payloadSchema: linkSchema,
    recordSchema: createRecordSchema("DocumentLink", linkSchema),
    filterShape: { documentId: id, templateId: id },
    actions: ["list", "read", "create", "delete"],
  }),
];
