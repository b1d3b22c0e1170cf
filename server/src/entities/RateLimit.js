import { EntitySchema } from "typeorm";
import { column, nullable, primary } from "../database/columns.js";

/** The table layout that rate-limiter-flexible expects. */
export default new EntitySchema({
  name: "rateLimit",
  tableName: "rate_limits",
  columns: { key: primary(column.text), points: column.integer, expire: nullable(column.bigint) },
});
