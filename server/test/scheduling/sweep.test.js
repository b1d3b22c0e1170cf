import { expect, test, vi } from "vitest";
import { sweepOrganisations } from "../../src/services/scheduling/sweepOrganisations.js";
import { createOwner } from "../support/factories.js";
import { setUpTestServer } from "../support/setUpTestServer.js";

const server = setUpTestServer();

test("a sweep logs one organisation's failure and goes on to the next", async () => {
  await Promise.all([createOwner(server), createOwner(server)]);
  const logger = { error: vi.fn() };
  const handleOrganisation = vi.fn().mockRejectedValueOnce(new Error("simulated failure"));
  const query = server.dependencies.dataSource.createQueryBuilder("membership", "record");

  await sweepOrganisations({ ...server.dependencies, logger }, query, handleOrganisation);

  expect(handleOrganisation).toHaveBeenCalledTimes(2);
  expect(logger.error).toHaveBeenCalledOnce();
});
