import { EntitySchema } from "typeorm";
import { column, primary } from "../database/columns.js";

/** A user's latest reset link; a new request replaces it. */
export default new EntitySchema({
  name: "passwordReset",
  tableName: "password_resets",
  columns: {
    userId: primary(column.uuid),
    tokenHash: { ...column.text, unique: true },
    expiresAt: column.instant,
  },
  foreignKeys: [
    { target: "user", columnNames: ["userId"], referencedColumnNames: ["id"], onDelete: "CASCADE" },
  ],
});
