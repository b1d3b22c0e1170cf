import { EntitySchema } from "typeorm";
import { column, primary } from "../database/columns.js";

/**
 * The ops that one batch finished on one record, kept so that a replay has no second effect. A row
 * per op would cost more than the rest of the batch.
 */
export default new EntitySchema({
  name: "opReceipt",
  tableName: "op_receipts",
  columns: {
    orgId: primary(column.uuid),
    recordId: primary(column.uuid),
    id: primary(column.uuid),
    opIds: { ...column.uuid, array: true },
    /** By op id, `{ status, output }` of each op that raised a conflict or returned an output. */
    outcomes: column.json,
    createdAt: column.instant,
  },
  // A GIN index, which only a migration can declare.
  indices: [{ name: "op_receipts_op_ids", columns: ["opIds"], synchronize: false }],
});
