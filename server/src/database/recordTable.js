/** Returns a query, with the alias "record", over one organisation's rows of `entity`. */
export function createRecordQuery(manager, entity, orgId) {
  const orgProperty = entity === "organisation" ? "id" : "orgId";
  return manager
    .createQueryBuilder(entity, "record")
    .where(`record.${orgProperty} = :orgId`, { orgId });
}

const upsertStatements = new Map();

function createUpsertStatement({ tableName, columns, primaryColumns }) {
  const quoteName = ({ databaseName }) => `"${databaseName}"`;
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
export async function upsertRecords(manager, entity, records) {
  if (!upsertStatements.has(entity))
    upsertStatements.set(entity, createUpsertStatement(manager.dataSource.getMetadata(entity)));
  await manager.query(upsertStatements.get(entity), [JSON.stringify(records)]);
}

/** Returns a record of `entity` in which every nullable property is null. */
export function createNullRecord(manager, entity) {
  const { columns } = manager.dataSource.getMetadata(entity);
  return Object.fromEntries(
    columns.filter(({ isNullable }) => isNullable).map(({ propertyName }) => [propertyName, null]),
  );
}
