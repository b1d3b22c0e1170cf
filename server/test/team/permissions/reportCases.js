import { randomUUID } from "node:crypto";
import { allOf, holds, MANAGERS, MEMBERS, NOBODY } from "./rules.js";

const REPORT_VIEWERS = holds("viewReports");
const APPROVERS = allOf(MANAGERS, REPORT_VIEWERS);

const createReportBody = (world) => ({
  id: randomUUID(),
  type: "inspection",
  scope: { inspectionId: world.completedInspectionId },
});

/** Returns the `prepare` of a request with `body` on a new draft, or on a submitted report. */
function prepareReport(body, { isSubmitted = false } = {}) {
  return async (world) => {
    const { id } = (await world.author.post("/reports", createReportBody(world)).expect(201)).body;
    if (isSubmitted) await world.author.post(`/reports/${id}/submit`).expect(200);
    return { id, body };
  };
}

export const REPORT_CASES = [
  { target: "GET /reports", rule: MEMBERS },
  {
    target: "POST /reports",
    rule: REPORT_VIEWERS,
    prepare: (world) => ({ body: createReportBody(world) }),
  },
  ...[
    "GET /reports/{id}",
    "GET /reports/{id}/readiness",
    "DELETE /reports/{id}",
    "POST /reports/{id}/submit",
  ].map((target) => ({ target, rule: REPORT_VIEWERS, prepare: prepareReport() })),
  {
    target: "GET /reports/{id}/preview",
    rule: REPORT_VIEWERS,
    prepare: prepareReport(),
    isSlow: true,
  },
  {
    target: "PATCH /reports/{id}",
    rule: REPORT_VIEWERS,
    prepare: prepareReport({ statutoryReference: "OC 1" }),
  },
  {
    target: "POST /reports/{id}/signatures",
    variant: "not a signer",
    rule: NOBODY,
    prepare: prepareReport(
      { name: "Mei Chen", imageUrl: `/media/${randomUUID()}` },
      { isSubmitted: true },
    ),
  },
  {
    target: "POST /reports/{id}/approve",
    rule: APPROVERS,
    prepare: prepareReport(),
    allowedStatus: 409,
  },
  {
    target: "POST /reports/{id}/reject",
    rule: APPROVERS,
    prepare: prepareReport({ comment: "Redo" }),
    allowedStatus: 409,
  },
  {
    target: "POST /reports/{id}/revise",
    rule: REPORT_VIEWERS,
    prepare: prepareReport(),
    allowedStatus: 409,
  },
  {
    target: "POST /reports/{id}/issue",
    rule: REPORT_VIEWERS,
    prepare: prepareReport(),
    allowedStatus: 409,
  },
];
