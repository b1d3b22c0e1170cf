import { createProjectSchema, createSiteSchema } from "@stringline/domain/schemas/project";
import { z } from "zod";
import { createRecordSchema, createResourceRoutes } from "../http/resourceRoutes.js";
import { fieldSchemas } from "../validation.js";

const projectSchema = createProjectSchema(z);
const siteSchema = createSiteSchema(z);

export default [
  ...createResourceRoutes({
    entity: "project",
    path: "/projects",
    payloadSchema: projectSchema,
    recordSchema: createRecordSchema("Project", projectSchema, { holdsSelfChecks: z.boolean() }),
    filterShape: { archived: z.stringbool() },
  }),
  ...createResourceRoutes({
    entity: "site",
    path: "/sites",
    payloadSchema: siteSchema,
    recordSchema: createRecordSchema("Site", siteSchema),
    filterShape: { projectId: fieldSchemas.id },
  }),
];
