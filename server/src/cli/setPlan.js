import { parseArgs } from "node:util";
import { z } from "zod";
import { readConfig } from "../config.js";
import { closeDependencies, createDependencies } from "../dependencies.js";
import { setInvoicedPlan } from "../services/billing/plans.js";
import { fieldSchemas, parseInput } from "../validation.js";

const USAGE =
  "usage: npm run set-plan -- --organisation ID --plan starter|professional|enterprise|lapsed [--until YYYY-MM-DD]";

const optionsSchema = z.object({
  organisation: z.uuid().toLowerCase(),
  plan: z.enum(["starter", "professional", "enterprise", "lapsed"]),
  until: fieldSchemas.date.optional(),
});

async function setPlan() {
  const { values } = parseArgs({
    options: {
      organisation: { type: "string" },
      plan: { type: "string" },
      until: { type: "string" },
    },
  });
  const { organisation: orgId, plan, until } = parseInput(optionsSchema, values);
  const planExpiresAt = until ? `${until}T23:59:59.999Z` : null;
  const dependencies = await createDependencies(readConfig(process.env));
  try {
    const { name } = await setInvoicedPlan(dependencies, { orgId, plan, planExpiresAt });
    console.log(`${name}: plan ${plan}, expiry ${planExpiresAt ?? "none"}`);
  } finally {
    await closeDependencies(dependencies);
  }
}

try {
  await setPlan();
} catch (error) {
  console.error(`${error.message || error.code}\n${USAGE}`);
  process.exitCode = 1;
}
