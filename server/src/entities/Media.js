import { column, defineRecordEntity, nullable } from "../database/columns.js";

/** An immutable file. The row exists from its first upload or reference, whichever comes first. */
export default defineRecordEntity({
  name: "media",
  tableName: "media",
  columns: {
    /** Null until the file has arrived. */
    sha256: nullable(column.text),
    kind: nullable(column.text),
    contentType: nullable(column.text),
    sizeBytes: nullable(column.bigint),
    /** `{ entity, id }` of each record whose readers may read the file. */
    referencedBy: column.json,
  },
  indices: [{ columns: ["updatedAt"], where: "kind = 'photo'" }],
});
