import { createHash, randomUUID } from "node:crypto";
import { createDefectOwnerRef, createItemOwnerRef, getMediaId } from "@stringline/domain/ownerRef";
import { describe, expect, test } from "vitest";
import { createReport } from "../../dev/reportWorkflow.js";
import { drawSitePhoto } from "../../dev/sitePhotos.js";
import {
  FRAME_ITEM_IDS,
  answerFrameItems,
  attachPhoto,
  completeInspection,
  createDefect,
  createSite,
  scheduleInspection,
  startInspection,
} from "../support/factories.js";
import { closeDefect } from "./reportFixtures.js";
import { FAILURE, listReasons, postStep, setUpReportTeam } from "./setUpReportTeam.js";

const { server, team, runInspection, createDraft, createSigned, createApproved, findRow } =
  setUpReportTeam();

describe("creation", () => {
  test("returns the same report for a repeated id", async () => {
    const body = {
      id: randomUUID(),
      type: "open_defects",
      scope: { siteId: (await createSite(team.owner)).siteId },
    };
    const first = await team.owner.post("/reports", body).expect(201);

    expect((await team.owner.post("/reports", body).expect(201)).body).toEqual(first.body);
  });

  test("rejects a scope that names no record or two", async () => {
    for (const scope of [{}, await createSite(team.owner)])
      await team.owner
        .post("/reports", { id: randomUUID(), type: "compliance", scope })
        .expect(400);
  });

  test("answers 404 for an unknown scope", async () => {
    await team.owner
      .post("/reports", {
        id: randomUUID(),
        type: "inspection",
        scope: { inspectionId: randomUUID() },
      })
      .expect(404);
  });

  test("forbids a report on another's inspection without viewReports", async () => {
    const { inspectionId } = await runInspection();

    await team.staff
      .post("/reports", { id: randomUUID(), type: "inspection", scope: { inspectionId } })
      .expect(403);
  });

  test("shows a report without viewReports only to its inspector", async () => {
    const { reportId } = await createDraft();

    expect((await team.inspector.pullRecords("report")).map(({ id }) => id)).toContain(reportId);
    expect(await team.staff.pullRecords("report")).toEqual([]);
    await team.staff.get(`/reports/${reportId}/preview`).expect(404);
  });

  test("deletes a draft but not a submitted report", async () => {
    await team.inspector.delete(`/reports/${(await createDraft()).reportId}`).expect(204);
    await team.inspector.delete(`/reports/${(await createSigned()).reportId}`).expect(409);
  });

  test("warns of a missing licence and approval number", async () => {
    const { warnings } = await team.inspector.read(
      `/reports/${(await createDraft()).reportId}/readiness`,
    );

    expect(warnings.map(({ reason }) => reason)).toEqual([
      "licence_missing",
      "approval_number_missing",
    ]);
  });

  test("warns of a completed self-check without a declaration", async () => {
    const inspectionId = await scheduleInspection(team.owner, { selfCheck: true });
    await startInspection(team.owner, inspectionId);
    await answerFrameItems(team.owner, inspectionId);
    await completeInspection(team.owner, inspectionId);
    const reportId = await createReport(team.owner, "inspection", { inspectionId });

    const { warnings } = await team.owner.read(`/reports/${reportId}/readiness`);

    expect(warnings.map(({ reason }) => reason)).toContain("declaration_missing");
  });

  test("narrows a defect report by discipline", async () => {
    const { siteId } = await createSite(team.owner);
    for (const discipline of ["plumbing", "fire"])
      await createDefect(team.owner, { siteId, discipline });

    const reportId = await createReport(team.owner, "open_defects", { siteId, discipline: "fire" });

    expect((await team.owner.read(`/reports/${reportId}`)).summary).toMatchObject({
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
          await team.inspector.createRecord("photo", {
            ownerRef,
            originalUrl: `/media/${lateId}`,
            takenAt: server.clock.now().toISOString(),
          });
        else await attachPhoto(team.inspector, ownerRef, { bytes });
      }
    }
    const { reportId } = await createDraft("inspection", { beforeCompletion: addPhotos });

    const refusal = await postStep(team.inspector, reportId, "submit").expect(409);
    await team.inspector.upload(bytes, { id: lateId });

    expect(refusal.body.error.details.blockers).toEqual([
      { reason: "photos_not_uploaded", count: 1 },
    ]);
    await postStep(team.inspector, reportId, "submit").expect(200);
  });

  test("refuses while an inspection in scope is unfinished, except for a defect report", async () => {
    const site = await createSite(team.owner);
    await startInspection(team.owner, await scheduleInspection(team.owner, site));
    const scope = { siteId: site.siteId };

    expect(
      listReasons(
        await postStep(team.owner, await createReport(team.owner, "compliance", scope), "submit"),
      ),
    ).toEqual(["inspection_unfinished"]);
    await postStep(
      team.owner,
      await createReport(team.owner, "open_defects", scope),
      "submit",
    ).expect(200);
  });

  test("stores the SHA-256 of the snapshot", async () => {
    const { reportId } = await createSigned();
    const sha256 = createHash("sha256")
      .update((await findRow("reportSnapshot", reportId)).contentJson)
      .digest("hex");

    expect(await team.owner.read(`/reports/${reportId}`)).toMatchObject({
      snapshotSha256: sha256,
      signatures: [{ snapshotSha256: sha256 }],
    });
  });

  test("references the snapshot's files from the report", async () => {
    const { siteId } = await createSite(team.owner);
    const { originalUrl } = await attachPhoto(
      team.owner,
      createDefectOwnerRef(await createDefect(team.owner, { siteId })),
    );
    const reportId = await createReport(team.owner, "open_defects", { siteId });

    await postStep(team.owner, reportId, "submit").expect(200);

    expect((await findRow("media", getMediaId(originalUrl))).referencedBy).toContainEqual({
      entity: "report",
      id: reportId,
    });
  });

  test("refuses to delete a defect until its report returns to draft", async () => {
    const { siteId } = await createSite(team.owner);
    const defectId = await createDefect(team.owner, { siteId });
    const reportId = await createReport(team.owner, "open_defects", { siteId });
    await postStep(team.owner, reportId, "submit").expect(200);

    expect((await team.owner.delete(`/defects/${defectId}`)).body.error?.code).toBe(
      "defect_in_report",
    );
    await postStep(team.owner, reportId, "revise").expect(200);
    await team.owner.delete(`/defects/${defectId}`).expect(204);
  });
});

describe("certificate", () => {
  test("lists an unresolved failure and a high defect at the site", async () => {
    const { reportId, siteId } = await createDraft("certificate", { results: FAILURE });
    await createDefect(team.owner, { siteId, severity: "high" });
    await createDefect(team.owner, { siteId, severity: "low" });

    const refusal = await postStep(team.inspector, reportId, "submit").expect(409);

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

    expect(listReasons(await postStep(team.inspector, reportId, "submit"))).toEqual([reason]);
  });

  test("is accepted once the failure's defect is closed", async () => {
    const { reportId, siteId, inspectionId } = await createDraft("certificate", {
      results: FAILURE,
    });
    await closeDefect(
      team.owner,
      await createDefect(team.owner, { siteId, inspectionId, itemId: "bracing" }),
    );

    await postStep(team.inspector, reportId, "submit").expect(200);
  });

  test("is not issued if a critical defect is raised after approval", async () => {
    const { reportId, siteId } = await createApproved("certificate");
    await createDefect(team.owner, { siteId, severity: "critical" });

    expect(listReasons(await postStep(team.manager, reportId, "issue"))).toEqual([
      "defect_not_closed",
    ]);
  });
});

test("stores a valid ABN without spaces and rejects an invalid one", async () => {
  expect((await team.owner.patch("/organisation", { abn: "11 223 491 505" })).body.abn).toBe(
    "11223491505",
  );
  await team.owner.patch("/organisation", { abn: "11223493504" }).expect(400);
});
