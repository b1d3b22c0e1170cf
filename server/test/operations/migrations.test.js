import { afterEach, beforeEach, expect, test } from "vitest";
import { createThrowawayDatabase } from "../../dev/databases.js";
import { createDataSource } from "../../src/database/dataSource.js";
import { createDependencies } from "../../src/dependencies.js";

let database, dataSource;

beforeEach(async () => {
  database = await createThrowawayDatabase({ isMigrated: false });
  dataSource = await (await createDataSource(database.databaseUrl)).initialize();
});

afterEach(async () => {
  await dataSource.destroy();
  await database.drop();
});

test("the migrations create a table for every entity, and revert to an empty schema", async () => {
  const listTableNames = async () =>
    (
      await dataSource.query(
        "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'migrations'",
      )
    ).map(({ tablename }) => tablename);

  const migrations = await dataSource.runMigrations();
  expect((await listTableNames()).sort()).toEqual(
    dataSource.entityMetadatas.map(({ tableName }) => tableName).sort(),
  );

  for (let count = migrations.length; count > 0; count -= 1) await dataSource.undoLastMigration();
  expect(await listTableNames()).toEqual([]);
});

test("the server refuses to start while a migration is pending", async () => {
  await expect(
    createDependencies({ databaseUrl: database.databaseUrl, logLevel: "silent" }),
  ).rejects.toThrow("run npm run migrate");
});
