import { column, defineRecordEntity, nullable } from "../database/columns.js";

export default defineRecordEntity({
  name: "report",
  tableName: "reports",
  columns: {
    sequenceNumber: column.integer,
    type: column.text,
    scope: column.json,
    /** The scope's record and its ancestors. */
    projectId: column.uuid,
    siteId: nullable(column.uuid),
    inspectionId: nullable(column.uuid),
    statutoryReference: nullable(column.text),
    state: column.text,
    /** What lists show of the content, as of creation or the latest submission. */
    summary: column.json,
    /** `{ userId, name, role }` each. */
    requiredSigners: column.json,
    /** Users who see the report without viewReports. */
    viewerUserIds: column.json,
    submittedAt: nullable(column.instant),
    snapshotSha256: nullable(column.text),
    signatures: column.json,
    /** A user id. */
    approverId: nullable(column.uuid),
    /** `{ name, role, at, snapshotSha256 }` */
    approval: nullable(column.json),
    /** `{ name, comment, at }` of the latest rejection, until the next submission. */
    rejection: nullable(column.json),
    /** Set while the PDF renders; it becomes issuedAt. */
    issueRequestedAt: nullable(column.instant),
    issueFailedAt: nullable(column.instant),
    issuedAt: nullable(column.instant),
    pdfUrl: nullable(column.text),
    pdfSha256: nullable(column.text),
    verificationToken: nullable(column.text),
    /** The report that this one corrects, and the issued report that corrects this one. */
    supersededReportId: nullable(column.uuid),
    supersededByReportId: nullable(column.uuid),
  },
  references: {
    projectId: "project",
    siteId: "site",
    inspectionId: "inspection",
    supersededReportId: "report",
  },
  indices: [
    { columns: ["orgId", "sequenceNumber"], unique: true },
    { columns: ["orgId", "createdAt", "id"] },
    { columns: ["orgId", "inspectionId"] },
    { columns: ["verificationToken"], unique: true },
  ],
});
