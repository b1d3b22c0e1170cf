import pg from "pg";

// The statements of the sync path. Building a query and hydrating its rows in TypeORM cost more than
// running it, so these go straight to the driver.

const { TIMESTAMPTZ, DATE, INT8 } = pg.types.builtins;
const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ);

/** Gives the same values as the transformers in columns.js. */
const recordTypeParsers = new pg.TypeOverrides();
recordTypeParsers.setTypeParser(TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
recordTypeParsers.setTypeParser(DATE, String);
recordTypeParsers.setTypeParser(INT8, Number);

const namesByText = new Map();

/**
 * Returns the rows of the statement `config`, a pg query config. Connections are pipelined:
 * statements that start together in one transaction share a round trip and run in order.
 */
export async function runStatement(manager, config) {
  const queryRunner = manager.queryRunner ?? manager.dataSource.createQueryRunner();
  try {
    const client = await queryRunner.connect();
    return (await client.query({ ...config, types: recordTypeParsers })).rows;
  } finally {
    if (!manager.queryRunner) await queryRunner.release();
  }
}

/**
 * As runStatement, planned once per connection. Not for a search of a table that grows quickly: a
 * plan made while it was small stays in use until the table is next analysed.
 */
export function runPreparedStatement(manager, text, values, options) {
  if (!namesByText.has(text)) namesByText.set(text, `statement_${namesByText.size}`);
  return runStatement(manager, { name: namesByText.get(text), text, values, ...options });
}
