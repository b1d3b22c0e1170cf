import { DEFECT_STATUSES, DISCIPLINES, SEVERITIES } from "@stringline/domain/enums";
import { z } from "zod";
import { sendStream, setAttachment } from "../http/downloads.js";
import { createRecordSchema, createResourceRoutes } from "../http/resourceRoutes.js";
import { defectSchema as payloadSchema } from "../services/defects/defectOpHandler.js";
import { exportDefectRegister } from "../services/defects/defectRegister.js";
import { resolveSearchFilter } from "../services/defects/defectSearch.js";
import { SPREADSHEET_FORMATS } from "../services/spreadsheets/createSpreadsheetStream.js";
import { fieldSchemas } from "../validation.js";
import { attachmentListsShape } from "./inspectionController.js";

const { id, instant } = fieldSchemas;
const statusSchema = z.enum(DEFECT_STATUSES);

const historyEntrySchema = z.object({
  id: z.string(),
  type: z.enum(["created", "transition", "comment", "assignment"]),
  from: statusSchema.nullable(),
  to: statusSchema,
  byUserId: id,
  byName: z.string(),
  at: instant,
  comment: z.string().nullable(),
  contractorName: z.string().nullish(),
});

const filterShape = {
  projectId: id,
  siteId: id,
  inspectionId: id,
  status: z.enum([...DEFECT_STATUSES, "not_closed"]),
  severity: z.enum(SEVERITIES),
  contractorMembershipId: z.union([id, z.literal("none")]),
  discipline: z
    .string()
    .transform((text) => text.split(","))
    .pipe(z.array(z.enum(DISCIPLINES)))
    .meta({ description: "One or more disciplines, separated by commas" }),
  overdue: z.stringbool(),
  search: z.string().trim().max(100).meta({
    description: "Words that must all occur in the defect, its site or its contractor's name",
  }),
};

export default [
  ...createResourceRoutes({
    entity: "defect",
    path: "/defects",
    payloadSchema,
    recordSchema: createRecordSchema("Defect", payloadSchema, {
      sequenceNumber: z.int(),
      projectId: id,
      status: statusSchema,
      planPosition: payloadSchema.shape.planPosition
        .unwrap()
        .unwrap()
        .extend({ cropUrl: z.string().nullish(), planTitle: z.string().nullish() })
        .nullable(),
      history: z.array(historyEntrySchema),
      evidencePhotoIds: z.array(id),
      ...attachmentListsShape,
    }),
    filterShape,
    resolveFilters: resolveSearchFilter,
    readAccess: "anyMember",
  }),
  {
    method: "get",
    path: "/defects/export",
    summary: "Download the defect register as CSV or XLSX",
    query: z
      .object(filterShape)
      .partial()
      .extend({ format: z.enum(SPREADSHEET_FORMATS) }),
    contentType: "application/octet-stream",
    async handle({ context, query, response }) {
      const register = exportDefectRegister(context, await resolveSearchFilter(context, query));
      await sendStream(setAttachment(response, "Defect register", query.format), register);
    },
  },
];
