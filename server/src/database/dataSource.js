import { DataSource, DefaultNamingStrategy } from "typeorm";
import { importModules } from "../importModules.js";

const POOL_SIZE = 20;

class SnakeCaseNamingStrategy extends DefaultNamingStrategy {
  columnName(propertyName) {
    return propertyName.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
  }
}

/** Returns an uninitialised DataSource holding every module of entities/ and migrations/. */
export async function createDataSource(databaseUrl) {
  const entityModules = await importModules("entities/*.js");
  const migrationModules = await importModules("../migrations/*.js");
  return new DataSource({
    type: "postgres",
    url: databaseUrl,
    poolSize: POOL_SIZE,
    extra: { pipeline: true },
    installExtensions: false,
    namingStrategy: new SnakeCaseNamingStrategy(),
    entities: entityModules.map((module) => module.default),
    migrations: migrationModules.flatMap((module) => Object.values(module)),
  });
}
