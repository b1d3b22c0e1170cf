import { getStatement, runPreparedStatement } from "./statements.js";

export function getOrgProperty(entity) {
  return entity === "organisation" ? "id" : "orgId";
}

/** Returns a query, with the alias "record", over one organisation's rows of `entity`. */
export function createRecordQuery(manager, entity, orgId) {
  return manager
    .createQueryBuilder(entity, "record")
    .where(`record.${getOrgProperty(entity)} = :orgId`, { orgId });
}

export function quoteName({ databaseName }) {
  return `"${databaseName}"`;
}

function createUpsertStatement({ tableName, columns, primaryColumns }) {
  const recordShape = columns.map(
    ({ propertyName, type, isArray }) => `"${propertyName}" ${type}${isArray ? "[]" : ""}`,
  );
  const assignments = columns
    .filter(({ isPrimary }) => !isPrimary)
    .map((column) => `${quoteName(column)} = excluded.${quoteName(column)}`);
  return `INSERT INTO "${tableName}" (${columns.map(quoteName)})
    SELECT * FROM json_to_recordset($1) AS record(${recordShape})
    ON CONFLICT (${primaryColumns.map(quoteName)}) DO UPDATE SET ${assignments}`;
}

/**
 * Writes whole records in one statement with one parameter; a missing property becomes NULL.
 * manager.upsert binds a parameter per value, which limits the row count of a statement.
 */
export function upsertRecords(manager, entity, records) {
  const statement = getStatement(`upsert ${entity}`, () =>
    createUpsertStatement(manager.dataSource.getMetadata(entity)),
  );
  return runPreparedStatement(manager, statement, [JSON.stringify(records)]);
}

export function setChangeSequence(manager, entity, orgId, ids, changeSequence) {
  const statement = getStatement(
    `setChangeSequence ${entity}`,
    () => `UPDATE "${manager.dataSource.getMetadata(entity).tableName}" SET change_sequence = $3
      WHERE org_id = $1 AND id = ANY($2) AND change_sequence <> $3`,
  );
  return runPreparedStatement(manager, statement, [orgId, ids, changeSequence]);
}

/** Returns a record of `entity` in which every nullable property is null. */
export function createNullRecord(manager, entity) {
  const { columns } = manager.dataSource.getMetadata(entity);
  return Object.fromEntries(
    columns.filter(({ isNullable }) => isNullable).map(({ propertyName }) => [propertyName, null]),
  );
}
