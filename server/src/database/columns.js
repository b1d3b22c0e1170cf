import { EntitySchema } from "typeorm";

// Column builders. Records hold instants as ISO 8601 strings and bigints as numbers.

const INSTANT_TRANSFORMER = {
  to: (value) => value,
  from: (value) => value && new Date(value).toISOString(),
};
const BIGINT_TRANSFORMER = {
  to: (value) => value,
  from: (value) => (value === null ? null : Number(value)),
};

export const column = {
  uuid: { type: "uuid" },
  text: { type: "text" },
  integer: { type: "integer" },
  bigint: { type: "bigint", transformer: BIGINT_TRANSFORMER },
  double: { type: "double precision" },
  boolean: { type: "boolean" },
  date: { type: "date" },
  instant: { type: "timestamptz", transformer: INSTANT_TRANSFORMER },
  json: { type: "jsonb" },
  /** For a large value that SQL never looks into: it is stored without being parsed. */
  opaqueJson: { type: "json" },
};

export function nullable(options) {
  return { ...options, nullable: true };
}

export function primary(options) {
  return { ...options, primary: true };
}

/** Bookkeeping of every record that is written through a WriteBatch. */
export const RECORD_COLUMNS = {
  changeSequence: column.bigint,
  deleted: column.boolean,
  fieldVersions: column.json,
  createdByUserId: nullable(column.uuid),
  createdAt: column.instant,
  updatedAt: column.instant,
};

/**
 * Defines an organisation-owned table, keyed (org_id, id) because clients choose ids.
 * `references` maps a property to the entity that it identifies, as a composite foreign key. The
 * keys are deferred, so a batch can write its tables in any order.
 */
export function defineRecordEntity({
  name,
  tableName,
  columns,
  references = {},
  indices = [],
  ...options
}) {
  return new EntitySchema({
    name,
    tableName,
    columns: {
      orgId: primary(column.uuid),
      id: primary(column.uuid),
      ...columns,
      ...RECORD_COLUMNS,
    },
    foreignKeys: [
      {
        target: "organisation",
        columnNames: ["orgId"],
        referencedColumnNames: ["id"],
        onDelete: "CASCADE",
      },
      ...Object.entries(references).map(([property, target]) => ({
        target,
        columnNames: ["orgId", property],
        referencedColumnNames: ["orgId", "id"],
        deferrable: "INITIALLY DEFERRED",
      })),
    ],
    indices: [{ columns: ["orgId", "changeSequence", "id"] }, ...indices],
    ...options,
  });
}
