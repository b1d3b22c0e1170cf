import { createSystemContext } from "../records/runWriteBatch.js";

/**
 * Calls `handleOrganisation(context)` for each organisation that has a row in `query`, whose alias is
 * "record". One organisation's failure does not stop the rest; the next sweep finds its rows again.
 */
export async function sweepOrganisations(dependencies, query, handleOrganisation) {
  for (const { orgId } of await query.select("record.orgId", "orgId").distinct().getRawMany()) {
    try {
      const context = await createSystemContext(dependencies, orgId);
      if (context) await handleOrganisation(context);
    } catch (error) {
      dependencies.logger.error({ err: error, orgId }, "sweep of an organisation failed");
    }
  }
}
