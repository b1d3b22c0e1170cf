import { z } from "zod";
import { ApiError } from "../errors.js";

export default [
  {
    method: "get",
    path: "/health",
    summary: "Check that the database is reachable",
    access: "public",
    response: z.object({ status: z.literal("ok") }),
    async handle({ context }) {
      await context.dataSource.query("SELECT 1").catch((error) => {
        throw new ApiError("unavailable", `database is unreachable: ${error.code}`);
      });
      return { status: "ok" };
    },
  },
];
