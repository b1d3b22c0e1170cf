import { expect, test } from "vitest";
import { approveAndIssue, createReport } from "../../dev/reportWorkflow.js";
import {
  createMember,
  createSite,
  scheduleInspection,
  startInspection,
} from "../support/factories.js";
import { setUpReportTeam } from "./setUpReportTeam.js";

const { team, createSigned } = setUpReportTeam();

const pullReports = async (client, cursor) =>
  (await client.pull(cursor)).records.filter(({ entity }) => entity === "report");

test("answers 404 for the PDF once its issuer has lost viewReports", async () => {
  const issuer = await createMember(team.owner, "manager");
  const { pdfUrl } = await approveAndIssue(issuer, (await createSigned()).reportId);
  await issuer.get(pdfUrl).expect(200);

  await team.owner
    .patch(`/memberships/${issuer.membership.id}`, { perms: { viewReports: false } })
    .expect(200);

  await issuer.get(pdfUrl).expect(404);
  await team.inspector.get(pdfUrl).expect(200);
});

test.each([
  ["inspection", "inspectionId"],
  ["compliance", "siteId"],
  ["open_defects", "inspectionId"],
])(
  "moves a draft of type %s, scoped by %s, to the new inspector on reassignment",
  async (type, scopeName) => {
    const { manager, inspector, staff } = team;
    const site = await createSite(manager);
    const inspectionId = await scheduleInspection(manager, {
      ...site,
      inspectorId: inspector.user.id,
    });
    await startInspection(inspector, inspectionId);
    const id = await createReport(manager, type, {
      [scopeName]: { ...site, inspectionId }[scopeName],
    });
    const [formerFeed, newFeed] = await Promise.all([inspector.pull(), staff.pull()]);

    await manager.patch(`/inspections/${inspectionId}`, { inspectorId: staff.user.id }).expect(200);

    await inspector.get(`/reports/${id}/preview`).expect(404);
    expect(await pullReports(inspector, formerFeed.cursor)).toMatchObject([{ id, deleted: true }]);
    expect(await pullReports(staff, newFeed.cursor)).toMatchObject([{ id, deleted: false }]);
  },
);
