import { getOrgProperty, quoteName } from "./recordTable.js";
import { getStatement, runPreparedStatement } from "./statements.js";

// A lookup is `{ entity, property, values }`: one organisation's records of `entity` whose `property`
// is one of `values`. With `source`, `{ entity, property }`, `values` are ids of source records, and
// the lookup is by that property of theirs.
//
// Each parameter is in a subquery, which hides its value from the planner. PostgreSQL would otherwise
// plan every execution anew for a short array or a small organisation, at five times its cost.

function quoteProperty(metadata, propertyName) {
  return quoteName(metadata.findColumnWithPropertyName(propertyName));
}

function createValueExpression(alias, column) {
  const name = `"${alias}".${quoteName(column)}`;
  return column.type === "timestamptz"
    ? `to_char(${name} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
    : name;
}

/**
 * Returns an SQL expression that gives the row `alias` as JSON, with the same values as the
 * transformers in columns.js. The driver reads one JSON value faster than a row of many columns.
 */
export function createRecordExpression({ columns }, alias) {
  const values = columns.map(
    (column) => `${createValueExpression(alias, column)} AS "${column.propertyName}"`,
  );
  return `(SELECT row_to_json(properties) FROM (SELECT ${values}) properties)`;
}

/**
 * Selects `expression`, as "value", from the rows of the organisation $1 whose `property` is in the
 * SQL array `array`. OFFSET 0 keeps it one index search per element; with ANY, outdated statistics
 * can make the planner read all of the organisation's rows.
 */
function createSearch(metadata, expression, property, array) {
  return `SELECT found.value FROM unnest(${array}) element(value), LATERAL (
    SELECT ${expression} AS value FROM "${metadata.tableName}" record
    WHERE ${quoteProperty(metadata, getOrgProperty(metadata.name))} = (SELECT $1::uuid)
      AND ${quoteProperty(metadata, property)} = element.value
    OFFSET 0) found`;
}

function createArrayParameter(metadata, property, position) {
  const { type } = metadata.findColumnWithPropertyName(property);
  return `(SELECT $${position}::${type}[])`;
}

function createSourceValues(dataSource, source, position) {
  const metadata = dataSource.getMetadata(source.entity);
  const ids = createArrayParameter(metadata, "id", position);
  const search = createSearch(metadata, quoteProperty(metadata, source.property), "id", ids);
  return `ARRAY(SELECT DISTINCT value FROM (${search}) search)`;
}

function createLookupStatement(dataSource, { entity, property, source }, lookupIndex) {
  const metadata = dataSource.getMetadata(entity);
  const position = lookupIndex + 2;
  const values = source
    ? createSourceValues(dataSource, source, position)
    : createArrayParameter(metadata, property, position);
  const search = createSearch(
    metadata,
    createRecordExpression(metadata, "record"),
    property,
    values,
  );
  return `SELECT ${lookupIndex}, value FROM (${search}) search`;
}

/** Lookups with the same key differ only in their values. */
export function getLookupKey({ entity, property, source }) {
  return source
    ? `${entity}.${property}=${source.entity}.${source.property}`
    : `${entity}.${property}`;
}

/** Returns the records of each of `lookups`, from one statement. */
export async function selectRecords(manager, orgId, lookups) {
  const statement = getStatement(`select ${lookups.map(getLookupKey)}`, () =>
    lookups
      .map((lookup, index) => createLookupStatement(manager.dataSource, lookup, index))
      .join(" UNION ALL "),
  );
  const parameters = lookups.map(({ values }) => values);
  const recordLists = lookups.map(() => []);
  for (const [index, record] of await runPreparedStatement(manager, statement, [
    orgId,
    ...parameters,
  ]))
    recordLists[index].push(record);
  return recordLists;
}
