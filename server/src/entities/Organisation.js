import { EntitySchema } from "typeorm";
import { column, nullable, primary, RECORD_COLUMNS } from "../database/columns.js";

export default new EntitySchema({
  name: "organisation",
  tableName: "organisations",
  columns: {
    id: primary(column.uuid),
    name: column.text,
    abn: nullable(column.text),
    logoUrl: nullable(column.text),
    colour: column.text,
    footer: column.text,
    trialEndsAt: column.instant,
    /** The recorded plan; getEffectivePlan derives "lapsed". */
    plan: column.text,
    planExpiresAt: nullable(column.instant),
    ...RECORD_COLUMNS,
  },
});
