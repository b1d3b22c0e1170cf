import { column, defineRecordEntity, nullable } from "../database/columns.js";

/** A notice that holds an edit which did not reach its record as sent. */
export default defineRecordEntity({
  name: "conflict",
  tableName: "conflicts",
  columns: {
    /** field, itemResult, reassigned, cancelled, completed, deleted, transition or template. */
    kind: column.text,
    entity: column.text,
    recordId: column.uuid,
    /** `{ userId, values }` each. */
    kept: nullable(column.json),
    replaced: column.json,
    /** The recipients who have not dismissed the notice. */
    userIds: column.json,
    dismissedUserIds: column.json,
  },
});
