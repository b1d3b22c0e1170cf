import { MAX_SPREADSHEET_BYTES } from "@stringline/domain/limits";
import { hasPermission } from "@stringline/domain/permissions";
import { createTemplateSchema } from "@stringline/domain/schemas/template";
import { z } from "zod";
import { assertAllowed } from "../errors.js";
import { sendStream, setAttachment } from "../http/downloads.js";
import { createListSchema, getCreationOpId } from "../http/resourceRoutes.js";
import { SPREADSHEET_FORMATS } from "../services/spreadsheets/createSpreadsheetStream.js";
import { applySingleOp } from "../services/sync/applyOps.js";
import { exportTemplate } from "../services/templates/exportTemplate.js";
import { importChecklist } from "../services/templates/import/importChecklist.js";
import {
  listTemplates,
  listTemplateVersions,
  readTemplate,
} from "../services/templates/readTemplates.js";
import { fieldSchemas } from "../validation.js";

const { id, instant, positiveInteger } = fieldSchemas;
const payloadSchema = createTemplateSchema(z);
const versionShape = { version: z.int(), savedAt: instant.nullish(), savedByUserId: id.nullish() };
const templateSchema = payloadSchema
  .extend({ id, orgId: id.nullable(), builtIn: z.boolean(), ...versionShape })
  .meta({ id: "Template" });
const versionQuerySchema = z.object({ version: z.coerce.number().int().min(1).optional() });

function readRequestedVersion({ context, params, query }) {
  return readTemplate(context, { templateId: params.id, templateVersion: query.version });
}

async function saveTemplate(context, templateId, { baseVersion, ...payload }, opId) {
  await applySingleOp(context, {
    id: opId,
    entity: "template",
    recordId: templateId,
    payload,
    baseVersion,
  });
  return readTemplate(context, { templateId });
}

async function changeTemplate(context, templateId, changes) {
  await readTemplate(context, { templateId });
  return saveTemplate(context, templateId, changes);
}

export default [
  {
    method: "get",
    path: "/templates",
    summary: "List the built-in templates and the organisation's own",
    response: createListSchema(templateSchema),
    handle: async ({ context }) => ({ items: await listTemplates(context), nextCursor: null }),
  },
  {
    method: "post",
    path: "/templates",
    summary: "Create a template at version 1",
    status: 201,
    body: payloadSchema.extend({ id }),
    response: templateSchema,
    handle({ context, body }) {
      const { id: templateId, ...payload } = body;
      return saveTemplate(context, templateId, payload, getCreationOpId(context, "template", body));
    },
  },
  {
    method: "get",
    path: "/templates/{id}",
    summary: "Read one version of a template; by default the latest",
    query: versionQuerySchema,
    response: templateSchema,
    handle: readRequestedVersion,
  },
  {
    method: "patch",
    path: "/templates/{id}",
    summary: "Save the next version of a template, or archive it",
    body: payloadSchema.partial().extend({ baseVersion: positiveInteger.optional() }),
    response: templateSchema,
    handle: ({ context, params, body }) => changeTemplate(context, params.id, body),
  },
  {
    method: "delete",
    path: "/templates/{id}",
    summary: "Archive a template; its versions stay readable for their inspections",
    handle: ({ context, params }) => changeTemplate(context, params.id, { archived: true }),
  },
  {
    method: "get",
    path: "/templates/{id}/versions",
    summary: "List the versions of a template, the latest first",
    response: createListSchema(z.object({ ...versionShape, name: z.string(), itemCount: z.int() })),
    handle: async ({ context, params }) => ({
      items: await listTemplateVersions(context, params.id),
      nextCursor: null,
    }),
  },
  {
    method: "get",
    path: "/templates/{id}/export",
    summary: "Download a template in the form that the import reads",
    query: versionQuerySchema.extend({ format: z.enum(SPREADSHEET_FORMATS) }),
    contentType: "application/octet-stream",
    async handle(call) {
      const { format } = call.query;
      const template = await readRequestedVersion(call);
      await sendStream(
        setAttachment(call.response, template.name, format),
        exportTemplate(template, format),
      );
    },
  },
  {
    method: "post",
    path: "/templates/import",
    summary: "Read a checklist from a CSV or XLSX file, without saving it",
    maxFileBytes: MAX_SPREADSHEET_BYTES,
    body: z.object({}),
    response: z.object({
      sections: payloadSchema.shape.sections,
      warnings: z.array(z.object({ row: z.int().nullable(), message: z.string() })),
    }),
    handle({ context, file }) {
      assertAllowed(hasPermission(context.membership, "editTemplates"), "import templates");
      return importChecklist(file.path);
    },
  },
];
