import { column, defineRecordEntity, nullable } from "../database/columns.js";

export default defineRecordEntity({
  name: "inspection",
  tableName: "inspections",
  columns: {
    projectId: column.uuid,
    siteId: column.uuid,
    /** No foreign key: it may identify a built-in template. */
    templateId: column.uuid,
    /** Null until the inspection starts, except in a re-inspection. */
    templateVersion: nullable(column.integer),
    templateName: column.text,
    discipline: column.text,
    selfCheck: column.boolean,
    /** A user id. */
    inspectorId: column.uuid,
    formerInspectorIds: column.json,
    scheduledStart: column.instant,
    durationMin: column.integer,
    recurrenceIntervalMonths: nullable(column.integer),
    calendarEventId: nullable(column.text),
    parentInspectionId: nullable(column.uuid),
    /** The entries that a re-inspection holds; null means all. */
    includedEntryKeys: nullable(column.json),
    status: column.text,
    outcome: nullable(column.text),
    cancellationReason: nullable(column.text),
    startedAt: nullable(column.instant),
    completedAt: nullable(column.instant),
    reopenCount: column.integer,
    gpsLat: nullable(column.double),
    gpsLng: nullable(column.double),
    gpsAccuracyM: nullable(column.double),
    setupValues: column.json,
    sectionInstances: column.json,
    declaration: nullable(column.json),
    /** Item results are always read with their inspection, so they share its row. */
    results: column.opaqueJson,
  },
  references: { projectId: "project", siteId: "site", parentInspectionId: "inspection" },
  indices: [
    { columns: ["orgId", "scheduledStart", "id"] },
    { columns: ["orgId", "projectId", "scheduledStart"] },
    { columns: ["orgId", "siteId"] },
    { columns: ["orgId", "inspectorId", "scheduledStart"] },
    { columns: ["orgId", "parentInspectionId"], where: "parent_inspection_id IS NOT NULL" },
  ],
});
