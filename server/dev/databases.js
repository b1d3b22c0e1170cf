import { randomBytes } from "node:crypto";
import pg from "pg";
import { createDataSource } from "../src/database/dataSource.js";

const DATABASE_MISSING = "3D000";

export function getDatabaseUrl() {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  throw new Error(
    "Set DATABASE_URL to your PostgreSQL address, like postgres://user:password@localhost:5432/stringline",
  );
}

function replaceDatabaseName(databaseUrl, databaseName) {
  return Object.assign(new URL(databaseUrl), { pathname: `/${databaseName}` }).href;
}

async function runStatement(databaseUrl, sql) {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    await client.query(sql);
  } finally {
    await client.end();
  }
}

function runMaintenanceStatement(databaseUrl, sql) {
  return runStatement(replaceDatabaseName(databaseUrl, "postgres"), sql);
}

export async function migrateDatabase(databaseUrl) {
  const dataSource = await (await createDataSource(databaseUrl)).initialize();
  await dataSource.runMigrations();
  await dataSource.destroy();
}

export async function createDatabaseIfMissing(databaseUrl) {
  try {
    await runStatement(databaseUrl, "SELECT 1");
  } catch (error) {
    if (error.code !== DATABASE_MISSING) {
      throw new Error(
        `Start PostgreSQL or correct DATABASE_URL: the connection failed (${error.message || error.code}).`,
        { cause: error },
      );
    }
    const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
    await runMaintenanceStatement(
      databaseUrl,
      `CREATE DATABASE ${pg.escapeIdentifier(databaseName)}`,
    );
  }
}

/** Creates a database beside the one in DATABASE_URL. Returns `{ databaseUrl, drop }`. */
export async function createThrowawayDatabase({ isMigrated = true } = {}) {
  const databaseName = `stringline_test_${randomBytes(6).toString("hex")}`;
  const databaseUrl = replaceDatabaseName(getDatabaseUrl(), databaseName);
  await createDatabaseIfMissing(databaseUrl);
  if (isMigrated) await migrateDatabase(databaseUrl);
  return {
    databaseUrl,
    drop: () => runMaintenanceStatement(databaseUrl, `DROP DATABASE ${databaseName} WITH (FORCE)`),
  };
}
