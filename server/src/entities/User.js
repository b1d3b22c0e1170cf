import { EntitySchema } from "typeorm";
import { column, primary } from "../database/columns.js";

export default new EntitySchema({
  name: "user",
  tableName: "users",
  columns: {
    id: primary(column.uuid),
    /** Lower case. */
    email: { ...column.text, unique: true },
    name: column.text,
    passwordHash: column.text,
    createdAt: column.instant,
  },
});
