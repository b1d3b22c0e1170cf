import { EntitySchema } from "typeorm";
import { column, primary } from "../database/columns.js";

/** The store subscription that pays for an organisation's plan, kept to verify its renewals. */
export default new EntitySchema({
  name: "subscription",
  tableName: "subscriptions",
  columns: {
    orgId: primary(column.uuid),
    subscriptionId: { ...column.text, unique: true },
    purchaseToken: column.text,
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
