import { createTemplateSchema } from "@stringline/domain/schemas/template";
import { z } from "zod";
import { createListSchema } from "../http/resourceRoutes.js";
import { listTemplates, readTemplate } from "../services/templates/readTemplates.js";

const templateSchema = createTemplateSchema(z)
  .extend({ id: z.uuid(), orgId: z.uuid().nullable(), version: z.int(), builtIn: z.boolean() })
  .meta({ id: "Template" });

export default [
  {
    method: "get",
    path: "/templates",
    summary: "List the built-in templates and the organisation's own",
    response: createListSchema(templateSchema),
    handle: async ({ context }) => ({ items: await listTemplates(context), nextCursor: null }),
  },
  {
    method: "get",
    path: "/templates/{id}",
    summary: "Read one version of a template; by default the latest",
    query: z.object({ version: z.coerce.number().int().min(1).optional() }),
    response: templateSchema,
    handle: ({ context, params, query }) =>
      readTemplate(context, { templateId: params.id, templateVersion: query.version }),
  },
];
