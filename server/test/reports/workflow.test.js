import { fork } from "node:child_process";
import { createHash, randomUUID } from "node:crypto";
import { once } from "node:events";
import { globSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { DAY_MS } from "@stringline/domain/limits";
import { createDefectOwnerRef, createItemOwnerRef, getMediaId } from "@stringline/domain/ownerRef";
import supertest from "supertest";
import { beforeAll, describe, expect, test } from "vitest";
import {
  approveAndIssue,
  createReport,
  downloadFile,
  drawSignature,
  requestSignature,
  submitAndSign,
} from "../../dev/reportWorkflow.js";
import { drawSitePhoto } from "../../dev/sitePhotos.js";
import { issueReport } from "../../src/services/reports/reportIssue.js";
import {
  attachPhoto,
  completeInspection,
  createDefect,
  createMember,
  createOwner,
  createSite,
  FRAME_ITEM_IDS,
  scheduleInspection,
  startInspection,
} from "../support/factories.js";
import { setUpTestServer } from "../support/setUpTestServer.js";
import { closeDefect, runFrameInspection } from "./reportFixtures.js";

const FAILURE = { bracing: { result: "fail", note: "Straps missing" } };

const server = setUpTestServer();
let owner, manager, inspector, staff;

beforeAll(async () => {
  owner = await createOwner(server);
  [manager, inspector, staff] = await Promise.all(
    ["manager", "inspector", "staff"].map((role) => createMember(owner, role)),
  );
});

const postStep = (client, reportId, step, body) =>
  client.post(`/reports/${reportId}/${step}`, body);
const listReasons = (response) => response.body.error.details.blockers.map(({ reason }) => reason);
const runInspection = (options) => runFrameInspection(owner, inspector, options);
const findRow = (entity, id) =>
  server.dependencies.dataSource.manager.findOneBy(entity, { orgId: owner.orgId, id });

async function createDraft(type = "inspection", options) {
  const run = await runInspection(options);
  return {
    ...run,
    reportId: await createReport(inspector, type, { inspectionId: run.inspectionId }),
  };
}

async function createSigned(type, options) {
  const draft = await createDraft(type, options);
  await submitAndSign(draft.reportId, inspector);
  return draft;
}

async function createApproved(type, options) {
  const signed = await createSigned(type, options);
  await postStep(manager, signed.reportId, "approve").expect(200);
  return signed;
}

function countStoredPdfs() {
  const directory = join(server.dependencies.mediaStore.rootDirectory, owner.orgId);
  return globSync("*/*", { cwd: directory }).filter(
    (path) => readFileSync(join(directory, path)).subarray(0, 4).toString() === "%PDF",
  ).length;
}

describe("creation", () => {
  test("returns the same report for a repeated id", async () => {
    const body = {
      id: randomUUID(),
      type: "open_defects",
      scope: { siteId: (await createSite(owner)).siteId },
    };
    const first = await owner.post("/reports", body).expect(201);

    expect((await owner.post("/reports", body).expect(201)).body).toEqual(first.body);
  });

  test("rejects a scope that names no record or two", async () => {
    for (const scope of [{}, await createSite(owner)])
      await owner.post("/reports", { id: randomUUID(), type: "compliance", scope }).expect(400);
  });

  test("answers 404 for an unknown scope", async () => {
    await owner
      .post("/reports", {
        id: randomUUID(),
        type: "inspection",
        scope: { inspectionId: randomUUID() },
      })
      .expect(404);
  });

  test("forbids a report on another's inspection without viewReports", async () => {
    const { inspectionId } = await runInspection();

    await staff
      .post("/reports", { id: randomUUID(), type: "inspection", scope: { inspectionId } })
      .expect(403);
  });

  test("shows a report without viewReports only to its inspector", async () => {
    const { reportId } = await createDraft();

    expect((await inspector.pullRecords("report")).map(({ id }) => id)).toContain(reportId);
    expect(await staff.pullRecords("report")).toEqual([]);
    await staff.get(`/reports/${reportId}/preview`).expect(404);
  });

  test("deletes a draft but not a submitted report", async () => {
    await inspector.delete(`/reports/${(await createDraft()).reportId}`).expect(204);
    await inspector.delete(`/reports/${(await createSigned()).reportId}`).expect(409);
  });

  test("warns of a missing licence and approval number", async () => {
    const { warnings } = await inspector.read(
      `/reports/${(await createDraft()).reportId}/readiness`,
    );

    expect(warnings.map(({ reason }) => reason)).toEqual([
      "licence_missing",
      "approval_number_missing",
    ]);
  });

  test("narrows a defect report by discipline", async () => {
    const { siteId } = await createSite(owner);
    for (const discipline of ["plumbing", "fire"])
      await createDefect(owner, { siteId, discipline });

    const reportId = await createReport(owner, "open_defects", { siteId, discipline: "fire" });

    expect((await owner.read(`/reports/${reportId}`)).summary).toMatchObject({
      defectCount: 1,
      filters: ["Fire"],
    });
  });
});

describe("submission", () => {
  test("failure case 1: refuses until the seventh of 12 photos has uploaded", async () => {
    const lateId = randomUUID();
    const bytes = await drawSitePhoto("frame", { width: 80, height: 60 });
    async function addPhotos(inspectionId) {
      const ownerRef = createItemOwnerRef(inspectionId, { itemId: "bracing" });
      for (let number = 1; number <= 12; number += 1) {
        if (number === 7)
          await inspector.createRecord("photo", {
            ownerRef,
            originalUrl: `/media/${lateId}`,
            takenAt: server.clock.now().toISOString(),
          });
        else await attachPhoto(inspector, ownerRef, { bytes });
      }
    }
    const { reportId } = await createDraft("inspection", { beforeCompletion: addPhotos });

    const refusal = await postStep(inspector, reportId, "submit").expect(409);
    await inspector.upload(bytes, { id: lateId });

    expect(refusal.body.error.details.blockers).toEqual([
      { reason: "photos_not_uploaded", count: 1 },
    ]);
    await postStep(inspector, reportId, "submit").expect(200);
  });

  test("refuses while an inspection in scope is unfinished, except for a defect report", async () => {
    const site = await createSite(owner);
    await startInspection(owner, await scheduleInspection(owner, site));
    const scope = { siteId: site.siteId };

    expect(
      listReasons(await postStep(owner, await createReport(owner, "compliance", scope), "submit")),
    ).toEqual(["inspection_unfinished"]);
    await postStep(owner, await createReport(owner, "open_defects", scope), "submit").expect(200);
  });

  test("stores the SHA-256 of the snapshot", async () => {
    const { reportId } = await createSigned();
    const sha256 = createHash("sha256")
      .update((await findRow("reportSnapshot", reportId)).contentJson)
      .digest("hex");

    expect(await owner.read(`/reports/${reportId}`)).toMatchObject({
      snapshotSha256: sha256,
      signatures: [{ snapshotSha256: sha256 }],
    });
  });

  test("references the snapshot's files from the report", async () => {
    const { siteId } = await createSite(owner);
    const { originalUrl } = await attachPhoto(
      owner,
      createDefectOwnerRef(await createDefect(owner, { siteId })),
    );
    const reportId = await createReport(owner, "open_defects", { siteId });

    await postStep(owner, reportId, "submit").expect(200);

    expect((await findRow("media", getMediaId(originalUrl))).referencedBy).toContainEqual({
      entity: "report",
      id: reportId,
    });
  });

  test("refuses to delete a defect until its report returns to draft", async () => {
    const { siteId } = await createSite(owner);
    const defectId = await createDefect(owner, { siteId });
    const reportId = await createReport(owner, "open_defects", { siteId });
    await postStep(owner, reportId, "submit").expect(200);

    expect((await owner.delete(`/defects/${defectId}`)).body.error?.code).toBe("defect_in_report");
    await postStep(owner, reportId, "revise").expect(200);
    await owner.delete(`/defects/${defectId}`).expect(204);
  });
});

describe("certificate", () => {
  test("lists an unresolved failure and a high defect at the site", async () => {
    const { reportId, siteId } = await createDraft("certificate", { results: FAILURE });
    await createDefect(owner, { siteId, severity: "high" });
    await createDefect(owner, { siteId, severity: "low" });

    const refusal = await postStep(inspector, reportId, "submit").expect(409);

    expect(refusal.body.error.code).toBe("certificate_blocked");
    expect(listReasons(refusal)).toEqual(["failure_unresolved", "defect_not_closed"]);
  });

  test.each([
    [
      "all_not_applicable",
      { results: Object.fromEntries(FRAME_ITEM_IDS.map((itemId) => [itemId, { result: "na" }])) },
    ],
    ["not_satisfactory", { outcome: "not_satisfactory" }],
  ])("is refused with %s", async (reason, options) => {
    const { reportId } = await createDraft("certificate", options);

    expect(listReasons(await postStep(inspector, reportId, "submit"))).toEqual([reason]);
  });

  test("is accepted once the failure's defect is closed", async () => {
    const { reportId, siteId, inspectionId } = await createDraft("certificate", {
      results: FAILURE,
    });
    await closeDefect(
      owner,
      await createDefect(owner, { siteId, inspectionId, itemId: "bracing" }),
    );

    await postStep(inspector, reportId, "submit").expect(200);
  });

  test("is not issued if a critical defect is raised after approval", async () => {
    const { reportId, siteId } = await createApproved("certificate");
    await createDefect(owner, { siteId, severity: "critical" });

    expect(listReasons(await postStep(manager, reportId, "issue"))).toEqual(["defect_not_closed"]);
  });
});

describe("review", () => {
  test("waits for every inspector in scope before approval", async () => {
    const { inspectionId, ...site } = await runInspection();
    await runFrameInspection(owner, staff, { site });
    const reportId = await createReport(manager, "compliance", { projectId: site.projectId });
    await submitAndSign(reportId, inspector);

    expect(listReasons(await postStep(manager, reportId, "approve"))).toEqual([
      "signature_missing",
    ]);
    expect((await requestSignature(staff, reportId)).body.state).toBe("awaiting_approval");
  });

  test("accepts a contact's signature without counting it as a required one", async () => {
    const { reportId } = await createDraft();
    await postStep(inspector, reportId, "submit").expect(200);

    const { body } = await requestSignature(inspector, reportId, {
      name: "Tony Abela",
      contactRole: "client",
    });

    expect(body).toMatchObject({
      state: "awaiting_signature",
      signatures: [{ userId: null, name: "Tony Abela", collectedByUserId: inspector.user.id }],
    });
  });

  test("refuses a signature from a member who is not a signer", async () => {
    const { reportId } = await createSigned();

    expect((await requestSignature(manager, reportId)).status).toBe(403);
  });

  test("refuses a signature whose image is another's, is not uploaded, or is for other content", async () => {
    const { reportId } = await createDraft();
    await postStep(inspector, reportId, "submit").expect(200);
    const getStatus = async (overrides) =>
      (await requestSignature(inspector, reportId, overrides)).status;

    expect(
      await getStatus({
        imageUrl: await owner.upload(await drawSignature(), { kind: "signature" }),
      }),
    ).toBe(404);
    expect(await getStatus({ imageUrl: `/media/${randomUUID()}` })).toBe(400);
    expect(await getStatus({ snapshotSha256: "0".repeat(64) })).toBe(409);
  });

  test("forbids approval by an inspector, and by a manager without viewReports", async () => {
    const restricted = await createMember(owner, "manager", {
      perms: { schedule: true, viewReports: false },
    });
    const { inspectionId } = await runFrameInspection(owner, restricted);
    const reportId = await createReport(restricted, "inspection", { inspectionId });
    await submitAndSign(reportId, restricted);

    await postStep(restricted, reportId, "approve").expect(403);
    await postStep(inspector, (await createSigned()).reportId, "approve").expect(403);
  });

  test("requires a comment to reject", async () => {
    await postStep(manager, (await createSigned()).reportId, "reject", { comment: " " }).expect(
      400,
    );
  });

  test("clears signatures and approval on revision", async () => {
    const { reportId } = await createApproved();
    await postStep(manager, reportId, "reject", { comment: "Wrong lot" }).expect(200);

    expect((await postStep(inspector, reportId, "revise")).body).toMatchObject({
      state: "draft",
      signatures: [],
      approverId: null,
      snapshotSha256: null,
    });
  });

  test("notifies whoever is next", async () => {
    const { reportId } = await createDraft();
    await postStep(manager, reportId, "submit").expect(200);
    await requestSignature(inspector, reportId);
    await postStep(manager, reportId, "reject", { comment: "Wrong lot" }).expect(200);
    const listTypes = async (client) =>
      (await client.pullRecords("notification"))
        .filter(({ target }) => target?.id === reportId)
        .map(({ type }) => type);

    expect(await listTypes(inspector)).toEqual(["report_signature", "report_rejected"]);
    expect(await listTypes(manager)).toEqual(["report_approval"]);
  });
});

describe("issue", () => {
  test("is refused without approval", async () => {
    expect(listReasons(await postStep(manager, (await createSigned()).reportId, "issue"))).toEqual([
      "approval_missing",
    ]);
  });

  test("is refused after the inspection was reopened, even if it is completed again", async () => {
    const { reportId, inspectionId } = await createApproved();
    await manager.applyOps([
      manager.createOp("inspection", inspectionId, { status: "in_progress" }),
    ]);
    await completeInspection(inspector, inspectionId);

    expect(listReasons(await postStep(manager, reportId, "issue"))).toEqual([
      "inspection_reopened",
    ]);
  });

  test("yields one PDF from two simultaneous requests and jobs", async () => {
    const { reportId } = await createApproved();
    const pdfCount = countStoredPdfs();

    await Promise.all(
      [manager, owner].map((client) => postStep(client, reportId, "issue").expect(200)),
    );
    await Promise.all(
      [1, 2].map(() =>
        issueReport(
          server.dependencies,
          { orgId: owner.orgId, reportId },
          { isLastAttempt: false },
        ),
      ),
    );

    expect((await owner.read(`/reports/${reportId}`)).state).toBe("issued");
    expect(countStoredPdfs()).toBe(pdfCount + 1);
  });

  test("yields one PDF when the server is killed mid-render", async () => {
    const { reportId } = await createApproved();
    const pdfCount = countStoredPdfs();
    await postStep(manager, reportId, "issue").expect(200);
    const input = JSON.stringify({
      config: server.dependencies.config,
      data: { orgId: owner.orgId, reportId },
    });
    const child = fork(join(import.meta.dirname, "issueInProcess.js"), [input], { execArgv: [] });
    await once(child, "message");
    child.kill("SIGKILL");
    await once(child, "exit");
    expect((await owner.read(`/reports/${reportId}`)).pdfUrl).toBeNull();

    const { boss, definitions } = server.dependencies.jobQueue;
    const { handle } = definitions.find(({ name }) => name === "issue-report");
    for (const job of await boss.fetch("issue-report", { batchSize: 50 }))
      await handle(server.dependencies, job.data, job);

    expect((await owner.read(`/reports/${reportId}`)).state).toBe("issued");
    expect(countStoredPdfs()).toBe(pdfCount + 1);
  });

  test("allows another request after the last render attempt fails", async () => {
    const { reportId } = await createApproved();
    await postStep(manager, reportId, "issue").expect(200);
    const mediaStore = { ...server.dependencies.mediaStore, getPath: () => "/nonexistent/media" };

    await expect(
      issueReport(
        { ...server.dependencies, mediaStore },
        { orgId: owner.orgId, reportId },
        { isLastAttempt: true },
      ),
    ).rejects.toThrow("ENOENT");

    expect(await owner.read(`/reports/${reportId}`)).toMatchObject({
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
    defectId = await createDefect(owner, { siteId, inspectionId, itemId: "bracing" });
    await submitAndSign(reportId, inspector);
    report = await approveAndIssue(manager, reportId);
    verificationPath = `/verify/${(await findRow("report", reportId)).verificationToken}`;
  });

  const hashPdf = async () =>
    createHash("sha256")
      .update(await downloadFile(inspector, report.pdfUrl))
      .digest("hex");

  test("keeps its bytes after edits to a defect, the branding and a member's name", async () => {
    await owner.patch(`/defects/${defectId}`, { title: "Renamed" }).expect(200);
    await owner.patch("/organisation", { colour: "#AA0000", footer: "Changed" }).expect(200);
    await inspector.patch("/me", { name: "Changed Name" }).expect(200);
    await postStep(manager, report.id, "issue").expect(200);

    expect(await owner.read(`/reports/${report.id}`)).toEqual(report);
    expect(await hashPdf()).toBe(report.pdfSha256);
  });

  test("refuses every change", async () => {
    for (const step of ["submit", "approve", "revise"])
      await postStep(manager, report.id, step).expect(409);
    await postStep(manager, report.id, "reject", { comment: "Late" }).expect(409);
    await manager.patch(`/reports/${report.id}`, { statutoryReference: "OC 1" }).expect(409);
    await manager.delete(`/reports/${report.id}`).expect(409);
  });

  test("hides its PDF from a member who may not see the report", async () => {
    await staff.get(report.pdfUrl).expect(404);
  });

  test("downloads and previews on a lapsed plan, which refuses a new report", async () => {
    await server.dependencies.dataSource.manager.update(
      "organisation",
      { id: owner.orgId },
      { trialEndsAt: new Date(Date.now() - DAY_MS) },
    );
    try {
      expect(await hashPdf()).toBe(report.pdfSha256);
      await inspector.get(`/reports/${report.id}/preview`).expect(200);
      await owner
        .post("/reports", { id: randomUUID(), type: report.type, scope: report.scope })
        .expect(402);
    } finally {
      await server.dependencies.dataSource.manager.update(
        "organisation",
        { id: owner.orgId },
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
      createReport(inspector, "inspection", report.scope, { supersededReportId: report.id });
    const [firstId, secondId] = [await createCorrection(), await createCorrection()];
    for (const id of [firstId, secondId]) await submitAndSign(id, inspector);

    await approveAndIssue(manager, firstId);
    await postStep(manager, secondId, "approve").expect(200);

    expect((await supertest(server.url).get(verificationPath)).text).toContain(
      "has been superseded",
    );
    expect(listReasons(await postStep(manager, secondId, "issue"))).toEqual(["already_superseded"]);
  });
});

test("stores a valid ABN without spaces and rejects an invalid one", async () => {
  expect((await owner.patch("/organisation", { abn: "11 223 491 505" })).body.abn).toBe(
    "11223491505",
  );
  await owner.patch("/organisation", { abn: "11223493504" }).expect(400);
});
