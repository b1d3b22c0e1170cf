import { EntitySchema } from "typeorm";
import { column, nullable, primary } from "../database/columns.js";

/** Held per user, not per organisation, because a provider grants and revokes per account. */
export default new EntitySchema({
  name: "calendarConnection",
  tableName: "calendar_connections",
  columns: {
    userId: primary(column.uuid),
    provider: column.text,
    /** `{ accessToken, refreshToken, expiresAt }`; null once the provider has refused the refresh token. */
    encryptedTokens: nullable(column.text),
    connectedAt: column.instant,
  },
  foreignKeys: [
    { target: "user", columnNames: ["userId"], referencedColumnNames: ["id"], onDelete: "CASCADE" },
  ],
});
