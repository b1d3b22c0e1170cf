import { REPORT_STATES, REPORT_TYPES, RESULTS } from "@stringline/domain/enums";
import { formatReportNumber } from "@stringline/domain/labels";
import {
  createRejectionSchema,
  createReportSchema,
  createReviewSchema,
  createSignatureSchema,
} from "@stringline/domain/schemas/report";
import { z } from "zod";
import { createRecordSchema, createResourceRoutes } from "../http/resourceRoutes.js";
import { sendPdf } from "../http/downloads.js";
import {
  createReport,
  deleteDraft,
  readReadiness,
  submitReport,
  updateDraft,
} from "../services/reports/reportDrafts.js";
import { requestIssue } from "../services/reports/reportIssue.js";
import { renderPreview } from "../services/reports/reportPdf.js";
import {
  approveReport,
  rejectReport,
  reviseReport,
  signReport,
} from "../services/reports/reportReview.js";
import { fieldSchemas } from "../validation.js";

const { id, instant } = fieldSchemas;
const text = z.string();
const payloadSchema = createReportSchema(z);

const contentShape = {
  summary: z.object({
    issuerName: text,
    projectName: text,
    site: z.object({ name: text, address: text, timeZone: text }).nullable(),
    filters: z.array(text),
    timeZone: text,
    outcome: text.nullable(),
    inspectionCount: z.int(),
    resultCounts: z.record(z.enum(RESULTS), z.int()),
    defectCount: z.int(),
    openDefectCount: z.int(),
    photoCount: z.int(),
  }),
  requiredSigners: z.array(z.object({ userId: id, name: text, role: text })),
};

const reportSchema = createRecordSchema("Report", payloadSchema, {
  ...contentShape,
  sequenceNumber: z.int(),
  projectId: id,
  siteId: id.nullable(),
  inspectionId: id.nullable(),
  state: z.enum(REPORT_STATES),
  submittedAt: instant.nullable(),
  snapshotSha256: text.nullable(),
  signatures: z.array(
    z.object({
      userId: id.nullable(),
      collectedByUserId: id,
      name: text,
      role: text,
      imageUrl: text,
      at: instant,
      declaration: text,
      snapshotSha256: text,
    }),
  ),
  approverId: id.nullable(),
  approval: z.object({ name: text, role: text, at: instant, snapshotSha256: text }).nullable(),
  rejection: z.object({ name: text, comment: text, at: instant }).nullable(),
  issueRequestedAt: instant.nullable(),
  issueFailedAt: instant.nullable(),
  issuedAt: instant.nullable(),
  pdfUrl: text.nullable(),
  pdfSha256: text.nullable(),
  supersededByReportId: id.nullable(),
});

const issueListSchema = z.array(
  z.object({
    reason: text,
    label: text.optional(),
    count: z.int().optional(),
    target: z.object({ entity: text, id }).optional(),
  }),
);

function createStepRoute(step, summary, applyStep, body) {
  return {
    method: "post",
    path: `/reports/{id}/${step}`,
    summary,
    body,
    response: reportSchema,
    handle: (request) => applyStep(request.context, request.params.id, request.body),
  };
}

export default [
  ...createResourceRoutes({
    entity: "report",
    path: "/reports",
    recordSchema: reportSchema,
    filterShape: {
      type: z.enum(REPORT_TYPES),
      state: z.enum(REPORT_STATES),
      projectId: id,
      siteId: id,
      inspectionId: id,
    },
    actions: ["list", "read"],
  }),
  {
    method: "post",
    path: "/reports",
    summary: "Create a draft report",
    status: 201,
    body: payloadSchema.extend({ id }),
    response: reportSchema,
    handle: ({ context, body }) => createReport(context, body),
  },
  {
    method: "patch",
    path: "/reports/{id}",
    summary: "Change a draft report",
    body: payloadSchema.pick({ statutoryReference: true }),
    response: reportSchema,
    handle: ({ context, params, body }) => updateDraft(context, params.id, body),
  },
  {
    method: "delete",
    path: "/reports/{id}",
    summary: "Delete a draft or rejected report",
    handle: ({ context, params }) => deleteDraft(context, params.id),
  },
  {
    method: "get",
    path: "/reports/{id}/readiness",
    summary: "List what blocks a report's submission or issue",
    response: z.object({ ...contentShape, blockers: issueListSchema, warnings: issueListSchema }),
    handle: ({ context, params }) => readReadiness(context, params.id),
  },
  {
    method: "get",
    path: "/reports/{id}/preview",
    summary: "Render a report as a PDF marked DRAFT",
    contentType: "application/pdf",
    async handle({ context, params, response }) {
      const { report, file } = await renderPreview(context, params.id);
      await sendPdf(response, file, `${formatReportNumber(report.sequenceNumber)} DRAFT`);
    },
  },
  createStepRoute("submit", "Freeze a draft's content and send it for signing", submitReport),
  createStepRoute(
    "signatures",
    "Sign a report, or add a contact's signature",
    signReport,
    createSignatureSchema(z),
  ),
  createStepRoute("approve", "Approve a signed report", approveReport, createReviewSchema(z)),
  createStepRoute("reject", "Reject a report", rejectReport, createRejectionSchema(z)),
  createStepRoute(
    "revise",
    "Return a report to draft, clearing its signatures and approval",
    reviseReport,
  ),
  createStepRoute(
    "issue",
    "Issue an approved report; the state becomes issued once its PDF is stored",
    requestIssue,
  ),
];
