import { column, defineRecordEntity, nullable } from "../database/columns.js";

/** A photo or a voice note of an inspection item or a defect. */
export default defineRecordEntity({
  name: "attachment",
  tableName: "attachments",
  columns: {
    /** "photo" or "voiceNote". */
    kind: column.text,
    ownerRef: column.text,
    /** The inspection or defect that ownerRef identifies. */
    parentId: column.uuid,
    takenAt: column.instant,
    /** True once every file that the attachment names has arrived. */
    uploaded: column.boolean,
    originalUrl: nullable(column.text),
    annotatedUrl: nullable(column.text),
    markup: nullable(column.json),
    caption: nullable(column.text),
    width: nullable(column.integer),
    height: nullable(column.integer),
    lat: nullable(column.double),
    lng: nullable(column.double),
    audioUrl: nullable(column.text),
    durationSeconds: nullable(column.double),
  },
  indices: [{ columns: ["orgId", "parentId"] }],
});
