import { column, defineRecordEntity, nullable } from "../database/columns.js";

/** The copy of one inspection in one user's calendar. */
export default defineRecordEntity({
  name: "calendarEvent",
  tableName: "calendar_events",
  columns: {
    inspectionId: column.uuid,
    userId: column.uuid,
    provider: column.text,
    /** One of CALENDAR_EVENT_STATUSES. */
    status: column.text,
    /** The code of a CalendarError, while status is "failed". */
    errorCode: nullable(column.text),
    /** The provider's id of the event. */
    externalId: nullable(column.text),
    /** Makes a repeated create harmless. Replaced once the event has been deleted. */
    idempotencyKey: column.uuid,
    /** Counts sync requests, so that a job can tell that a later one supersedes it. */
    revision: column.integer,
  },
  references: { inspectionId: "inspection" },
  indices: [{ columns: ["orgId", "inspectionId"] }, { columns: ["orgId", "createdAt", "id"] }],
});
