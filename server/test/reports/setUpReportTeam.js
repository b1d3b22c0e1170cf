import { beforeAll } from "vitest";
import { createReport, submitAndSign } from "../../dev/reportWorkflow.js";
import { createMember, createOwner } from "../support/factories.js";
import { setUpTestServer } from "../support/setUpTestServer.js";
import { runFrameInspection } from "./reportFixtures.js";

export const FAILURE = { bracing: { result: "fail", note: "Straps missing" } };

export const postStep = (client, reportId, step, body) =>
  client.post(`/reports/${reportId}/${step}`, body);
export const listReasons = (response) =>
  response.body.error.details.blockers.map(({ reason }) => reason);

/**
 * From beforeAll onwards, `team` holds an ApiClient per role. Each factory runs a new inspection as
 * the inspector, and returns its ids with the `reportId` of its report.
 */
export function setUpReportTeam() {
  const server = setUpTestServer();
  const team = {};
  beforeAll(async () => {
    team.owner = await createOwner(server);
    for (const role of ["manager", "inspector", "staff"])
      team[role] = await createMember(team.owner, role);
  });

  const runInspection = (options) => runFrameInspection(team.owner, team.inspector, options);
  const findRow = (entity, id) =>
    server.dependencies.dataSource.manager.findOneBy(entity, { orgId: team.owner.orgId, id });

  async function createDraft(type = "inspection", options) {
    const run = await runInspection(options);
    return {
      ...run,
      reportId: await createReport(team.inspector, type, { inspectionId: run.inspectionId }),
    };
  }

  async function createSigned(type, options) {
    const draft = await createDraft(type, options);
    await submitAndSign(draft.reportId, team.inspector);
    return draft;
  }

  async function createApproved(type, options) {
    const signed = await createSigned(type, options);
    await postStep(team.manager, signed.reportId, "approve").expect(200);
    return signed;
  }

  return { server, team, runInspection, findRow, createDraft, createSigned, createApproved };
}
