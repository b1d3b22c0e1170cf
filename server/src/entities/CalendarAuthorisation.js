import { EntitySchema } from "typeorm";
import { column, primary } from "../database/columns.js";

/** An OAuth authorisation in progress. A session has at most one. */
export default new EntitySchema({
  name: "calendarAuthorisation",
  tableName: "calendar_authorisations",
  columns: {
    sessionTokenHash: primary(column.text),
    stateHash: { ...column.text, unique: true },
    provider: column.text,
    encryptedCodeVerifier: column.text,
    returnUrl: column.text,
    expiresAt: column.instant,
  },
  foreignKeys: [
    {
      target: "session",
      columnNames: ["sessionTokenHash"],
      referencedColumnNames: ["tokenHash"],
      onDelete: "CASCADE",
    },
  ],
});
