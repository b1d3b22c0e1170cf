import { createDataSource } from "../database/dataSource.js";

if (!process.env.DATABASE_URL) throw new Error("DATABASE_URL is required");

/** The data source of the TypeORM command line. */
export default await createDataSource(process.env.DATABASE_URL);
