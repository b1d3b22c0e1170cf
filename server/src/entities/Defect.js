import { column, defineRecordEntity, nullable } from "../database/columns.js";

export default defineRecordEntity({
  name: "defect",
  tableName: "defects",
  columns: {
    sequenceNumber: column.integer,
    projectId: column.uuid,
    siteId: column.uuid,
    inspectionId: nullable(column.uuid),
    itemId: nullable(column.text),
    instanceId: nullable(column.uuid),
    title: column.text,
    description: column.text,
    severity: column.text,
    priority: column.text,
    trade: column.text,
    discipline: column.text,
    codeRef: nullable(column.text),
    locationDescription: nullable(column.text),
    planPosition: nullable(column.json),
    contractorMembershipId: nullable(column.uuid),
    /** Membership ids; the feed tells each of them that the defect is gone. */
    formerContractorIds: column.json,
    assignedByUserId: nullable(column.uuid),
    /** The time of an assignment that the contractor has not been emailed about yet. */
    unemailedAssignmentAt: nullable(column.instant),
    dueDate: nullable(column.date),
    /** The due date whose deadline alert has been sent. */
    alertedDueDate: nullable(column.date),
    status: column.text,
    /** Append-only. Entry types: created, transition, comment, assignment. */
    history: column.json,
    /** Both come from createSearchProperties. */
    searchText: column.text,
    searchFragments: column.text,
  },
  references: {
    projectId: "project",
    siteId: "site",
    inspectionId: "inspection",
    contractorMembershipId: "membership",
  },
  indices: [
    { columns: ["orgId", "sequenceNumber"], unique: true },
    // The trailing columns let a filtered list skip rows without reading them.
    {
      columns: [
        "orgId",
        "createdAt",
        "id",
        "status",
        "severity",
        "discipline",
        "contractorMembershipId",
      ],
    },
    { columns: ["orgId", "createdAt", "id"], where: "status <> 'closed'" },
    { columns: ["orgId", "projectId"] },
    { columns: ["orgId", "siteId"] },
    { columns: ["orgId", "inspectionId"] },
    { columns: ["orgId", "contractorMembershipId"] },
    { columns: ["dueDate"], where: "status IN ('open', 'in_progress')" },
    // GIN indices that TypeORM cannot describe; their migration defines them.
    { name: "defects_search_text", synchronize: false },
    { name: "defects_search_fragments", synchronize: false },
  ],
});
