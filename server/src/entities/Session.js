import { EntitySchema } from "typeorm";
import { column, nullable, primary } from "../database/columns.js";

export default new EntitySchema({
  name: "session",
  tableName: "sessions",
  columns: {
    tokenHash: primary(column.text),
    userId: column.uuid,
    /** Held per session, so that signing out removes it. */
    pushToken: nullable(column.text),
    createdAt: column.instant,
    expiresAt: column.instant,
  },
  foreignKeys: [
    { target: "user", columnNames: ["userId"], referencedColumnNames: ["id"], onDelete: "CASCADE" },
  ],
  indices: [{ columns: ["userId"] }],
});
