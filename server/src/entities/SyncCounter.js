import { EntitySchema } from "typeorm";
import { column, primary } from "../database/columns.js";

/** The row that each write transaction of an organisation locks first. */
export default new EntitySchema({
  name: "syncCounter",
  tableName: "sync_counters",
  columns: {
    orgId: primary(column.uuid),
    changeSequence: column.bigint,
    /** Replaced after a database restore, which invalidates every cursor. */
    epoch: column.uuid,
    /** The last permanent number issued, by entity. */
    sequenceNumbers: column.json,
  },
  foreignKeys: [
    {
      target: "organisation",
      columnNames: ["orgId"],
      referencedColumnNames: ["id"],
      onDelete: "CASCADE",
    },
  ],
});
