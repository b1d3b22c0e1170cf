import { fork } from "node:child_process";
import { createHash, randomUUID } from "node:crypto";
import { once } from "node:events";
import { globSync, readFileSync, watch } from "node:fs";
import { join } from "node:path";
import { DAY_MS } from "@stringline/domain/limits";
import supertest from "supertest";
import { beforeAll, describe, expect, test } from "vitest";
import {
  approveAndIssue,
  createReport,
  downloadFile,
  submitAndSign,
} from "../../dev/reportWorkflow.js";
import { issueReport } from "../../src/services/reports/reportIssue.js";
import { completeInspection, createDefect } from "../support/factories.js";
import { FAILURE, listReasons, postStep, setUpReportTeam } from "./setUpReportTeam.js";

const { server, team, runInspection, createDraft, createSigned, createApproved, findRow } =
  setUpReportTeam();

function countStoredPdfs() {
  const directory = join(server.dependencies.mediaStore.rootDirectory, team.owner.orgId);
  return globSync("*/*", { cwd: directory }).filter(
    (path) => readFileSync(join(directory, path)).subarray(0, 4).toString() === "%PDF",
  ).length;
}

describe("issue", () => {
  test("refuses to issue a site's certificate after a later inspection there has failed", async () => {
    const site = await runInspection();
    const reportId = await createReport(team.manager, "certificate", { siteId: site.siteId });
    await submitAndSign(reportId, team.inspector);
    await postStep(team.manager, reportId, "approve").expect(200);
    await runInspection({ site, results: FAILURE });

    const response = await postStep(team.manager, reportId, "issue").expect(409);

    expect(listReasons(response)).toEqual(["failure_unresolved"]);
  });

  test("is refused without approval", async () => {
    expect(
      listReasons(await postStep(team.manager, (await createSigned()).reportId, "issue")),
    ).toEqual(["approval_missing"]);
  });

  test("is refused after the inspection was reopened, even if it is completed again", async () => {
    const { reportId, inspectionId } = await createApproved();
    await team.manager.applyOps([
      team.manager.createOp("inspection", inspectionId, { status: "in_progress" }),
    ]);
    await completeInspection(team.inspector, inspectionId);

    expect(listReasons(await postStep(team.manager, reportId, "issue"))).toEqual([
      "inspection_reopened",
    ]);
  });

  test("yields one PDF from two simultaneous requests and jobs", async () => {
    const { reportId } = await createApproved();
    const pdfCount = countStoredPdfs();

    await Promise.all(
      [team.manager, team.owner].map((client) => postStep(client, reportId, "issue").expect(200)),
    );
    await Promise.all(
      [1, 2].map(() =>
        issueReport(
          server.dependencies,
          { orgId: team.owner.orgId, reportId },
          { isLastAttempt: false },
        ),
      ),
    );

    expect((await team.owner.read(`/reports/${reportId}`)).state).toBe("issued");
    expect(countStoredPdfs()).toBe(pdfCount + 1);
  });

  test("yields one PDF when the server is killed mid-render", async () => {
    const { reportId } = await createApproved();
    const pdfCount = countStoredPdfs();
    await postStep(team.manager, reportId, "issue").expect(200);
    const input = JSON.stringify({
      config: server.dependencies.config,
      data: { orgId: team.owner.orgId, reportId },
    });
    const child = fork(join(import.meta.dirname, "issueInProcess.js"), [input], { execArgv: [] });
    const watcher = watch(server.dependencies.mediaStore.temporaryDirectory);
    await once(watcher, "change");
    watcher.close();
    child.kill("SIGKILL");
    await once(child, "exit");
    expect((await team.owner.read(`/reports/${reportId}`)).pdfUrl).toBeNull();

    const { boss, definitions } = server.dependencies.jobQueue;
    const { handle } = definitions.find(({ name }) => name === "issue-report");
    for (const job of await boss.fetch("issue-report", { batchSize: 50 }))
      await handle(server.dependencies, job.data, job);

    expect((await team.owner.read(`/reports/${reportId}`)).state).toBe("issued");
    expect(countStoredPdfs()).toBe(pdfCount + 1);
  });

  test("allows another request after the last render attempt fails", async () => {
    const { reportId } = await createApproved();
    await postStep(team.manager, reportId, "issue").expect(200);
    const mediaStore = { ...server.dependencies.mediaStore, getPath: () => "/nonexistent/media" };

    await expect(
      issueReport(
        { ...server.dependencies, mediaStore },
        { orgId: team.owner.orgId, reportId },
        { isLastAttempt: true },
      ),
    ).rejects.toThrow("ENOENT");

    expect(await team.owner.read(`/reports/${reportId}`)).toMatchObject({
      state: "awaiting_approval",
      issueRequestedAt: null,
      issueFailedAt: expect.any(String),
    });
  });
});

describe("an issued report", () => {
  let report, defectId, verificationPath;

  beforeAll(async () => {
    const { reportId, siteId, inspectionId } = await createDraft("inspection", {
      results: FAILURE,
    });
    defectId = await createDefect(team.owner, { siteId, inspectionId, itemId: "bracing" });
    await submitAndSign(reportId, team.inspector);
    report = await approveAndIssue(team.manager, reportId);
    verificationPath = `/verify/${(await findRow("report", reportId)).verificationToken}`;
  });

  const hashPdf = async () =>
    createHash("sha256")
      .update(await downloadFile(team.inspector, report.pdfUrl))
      .digest("hex");

  test("keeps its bytes after edits to a defect, the branding and a member's name", async () => {
    await team.owner.patch(`/defects/${defectId}`, { title: "Renamed" }).expect(200);
    await team.owner.patch("/organisation", { colour: "#AA0000", footer: "Changed" }).expect(200);
    await team.inspector.patch("/me", { name: "Changed Name" }).expect(200);
    await postStep(team.manager, report.id, "issue").expect(200);

    expect(await team.owner.read(`/reports/${report.id}`)).toEqual(report);
    expect(await hashPdf()).toBe(report.pdfSha256);
  });

  test("refuses every change", async () => {
    for (const step of ["submit", "approve", "revise"])
      await postStep(team.manager, report.id, step).expect(409);
    await postStep(team.manager, report.id, "reject", { comment: "Late" }).expect(409);
    await team.manager.patch(`/reports/${report.id}`, { statutoryReference: "OC 1" }).expect(409);
    await team.manager.delete(`/reports/${report.id}`).expect(409);
  });

  test("hides its PDF from a member who may not see the report", async () => {
    await team.staff.get(report.pdfUrl).expect(404);
  });

  test("downloads and previews on a lapsed plan, which refuses a new report", async () => {
    await server.dependencies.dataSource.manager.update(
      "organisation",
      { id: team.owner.orgId },
      { trialEndsAt: new Date(Date.now() - DAY_MS) },
    );
    try {
      expect(await hashPdf()).toBe(report.pdfSha256);
      await team.inspector.get(`/reports/${report.id}/preview`).expect(200);
      await team.owner
        .post("/reports", { id: randomUUID(), type: report.type, scope: report.scope })
        .expect(402);
    } finally {
      await server.dependencies.dataSource.manager.update(
        "organisation",
        { id: team.owner.orgId },
        { trialEndsAt: new Date(Date.now() + DAY_MS) },
      );
    }
  });

  test("has a public page with its number, issuer and SHA-256, and no site or person", async () => {
    const { text } = await supertest(server.url).get(verificationPath).expect(200);

    for (const expected of ["is current", "Harbourline Certifiers", report.pdfSha256])
      expect(text).toContain(expected);
    expect(text).not.toMatch(/Wattle|Lot 14|Test inspector/);
    await supertest(server.url).get("/verify/unknown").expect(404);
  });

  test("is superseded by the first correction to be issued, and by no other", async () => {
    const createCorrection = () =>
      createReport(team.inspector, "inspection", report.scope, { supersededReportId: report.id });
    const [firstId, secondId] = [await createCorrection(), await createCorrection()];
    for (const id of [firstId, secondId]) await submitAndSign(id, team.inspector);

    await approveAndIssue(team.manager, firstId);
    await postStep(team.manager, secondId, "approve").expect(200);

    expect((await supertest(server.url).get(verificationPath)).text).toContain(
      "has been superseded",
    );
    expect(listReasons(await postStep(team.manager, secondId, "issue"))).toEqual([
      "already_superseded",
    ]);
  });
});
