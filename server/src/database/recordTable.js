import { runPreparedStatement, runStatement } from "./statements.js";

function getOrgProperty(entity) {
  return entity === "organisation" ? "id" : "orgId";
}

/** Returns a query, with the alias "record", over one organisation's rows of `entity`. */
export function createRecordQuery(manager, entity, orgId) {
  return manager
    .createQueryBuilder(entity, "record")
    .where(`record.${getOrgProperty(entity)} = :orgId`, { orgId });
}

const statementsByKey = new Map();

function getStatement(manager, entity, name, createStatement) {
  const key = `${entity}.${name}`;
  if (!statementsByKey.has(key))
    statementsByKey.set(key, createStatement(manager.dataSource.getMetadata(entity)));
  return statementsByKey.get(key);
}

function quoteName({ databaseName }) {
  return `"${databaseName}"`;
}

/** Returns one organisation's rows of `entity` whose `property` is one of `values`. */
export function selectRecords(manager, entity, orgId, property, values) {
  const statement = getStatement(manager, entity, `select.${property}`, (metadata) => {
    const quoteProperty = (propertyName) =>
      quoteName(metadata.findColumnWithPropertyName(propertyName));
    return `SELECT ${metadata.columns.map((column) => `${quoteName(column)} AS "${column.propertyName}"`)}
      FROM "${metadata.tableName}" WHERE ${quoteProperty(getOrgProperty(entity))} = $1 AND ${quoteProperty(property)} = ANY($2)`;
  });
  return runStatement(manager, { text: statement, values: [orgId, values] });
}

function createUpsertStatement({ tableName, columns, primaryColumns }) {
  const recordShape = columns.map(({ propertyName, type }) => `"${propertyName}" ${type}`);
  const assignments = columns
    .filter(({ isPrimary }) => !isPrimary)
    .map((column) => `${quoteName(column)} = excluded.${quoteName(column)}`);
  return `INSERT INTO "${tableName}" (${columns.map(quoteName)})
    SELECT * FROM jsonb_to_recordset($1) AS record(${recordShape})
    ON CONFLICT (${primaryColumns.map(quoteName)}) DO UPDATE SET ${assignments}`;
}

/**
 * Writes whole records in one statement with one parameter; a missing property becomes NULL.
 * manager.upsert binds a parameter per value, which limits the row count of a statement.
 */
export function upsertRecords(manager, entity, records) {
  return runPreparedStatement(
    manager,
    getStatement(manager, entity, "upsert", createUpsertStatement),
    [JSON.stringify(records)],
  );
}

export function setChangeSequence(manager, entity, orgId, ids, changeSequence) {
  const statement = getStatement(
    manager,
    entity,
    "setChangeSequence",
    ({ tableName }) =>
      `UPDATE "${tableName}" SET change_sequence = $3 WHERE org_id = $1 AND id = ANY($2) AND change_sequence <> $3`,
  );
  return runStatement(manager, { text: statement, values: [orgId, ids, changeSequence] });
}

/** Returns a record of `entity` in which every nullable property is null. */
export function createNullRecord(manager, entity) {
  const { columns } = manager.dataSource.getMetadata(entity);
  return Object.fromEntries(
    columns.filter(({ isNullable }) => isNullable).map(({ propertyName }) => [propertyName, null]),
  );
}
