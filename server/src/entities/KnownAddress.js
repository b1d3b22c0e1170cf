import { EntitySchema } from "typeorm";
import { column, primary } from "../database/columns.js";

/** A network address from which a user has proved that the account is theirs. */
export default new EntitySchema({
  name: "knownAddress",
  tableName: "known_addresses",
  columns: {
    /** A keyed hash of the user's email and the address. */
    addressHash: primary(column.text),
    userId: column.uuid,
    expiresAt: column.instant,
  },
  foreignKeys: [
    { target: "user", columnNames: ["userId"], referencedColumnNames: ["id"], onDelete: "CASCADE" },
  ],
  indices: [{ columns: ["userId"] }],
});
