import { EntitySchema } from "typeorm";
import { column, nullable, primary } from "../database/columns.js";

/** A finished op, kept so that a replay has no second effect. */
export default new EntitySchema({
  name: "appliedOp",
  tableName: "applied_ops",
  columns: {
    orgId: primary(column.uuid),
    id: primary(column.uuid),
    status: column.text,
    /** What the op's handler returned for later ops, such as the version of a saved template. */
    output: nullable(column.json),
    appliedAt: column.instant,
  },
});
