import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import {
  createReport,
  drawSignature,
  requestSignature,
  submitAndSign,
} from "../../dev/reportWorkflow.js";
import { createMember } from "../support/factories.js";
import { runFrameInspection } from "./reportFixtures.js";
import { listReasons, postStep, setUpReportTeam } from "./setUpReportTeam.js";

const { team, runInspection, createDraft, createSigned, createApproved } = setUpReportTeam();

describe("review", () => {
  test("waits for every inspector in scope before approval", async () => {
    const { inspectionId, ...site } = await runInspection();
    await runFrameInspection(team.owner, team.staff, { site });
    const reportId = await createReport(team.manager, "compliance", { projectId: site.projectId });
    await submitAndSign(reportId, team.inspector);

    expect(listReasons(await postStep(team.manager, reportId, "approve"))).toEqual([
      "signature_missing",
    ]);
    expect((await requestSignature(team.staff, reportId)).body.state).toBe("awaiting_approval");
  });

  test("accepts a contact's signature without counting it as a required one", async () => {
    const { reportId } = await createDraft();
    await postStep(team.inspector, reportId, "submit").expect(200);

    const { body } = await requestSignature(team.inspector, reportId, {
      name: "Tony Abela",
      contactRole: "client",
    });

    expect(body).toMatchObject({
      state: "awaiting_signature",
      signatures: [{ userId: null, name: "Tony Abela", collectedByUserId: team.inspector.user.id }],
    });
  });

  test("refuses a signature from a member who is not a signer", async () => {
    const { reportId } = await createSigned();

    expect((await requestSignature(team.manager, reportId)).status).toBe(403);
  });

  test("refuses a signature whose image is another's, is not uploaded, or is for other content", async () => {
    const { reportId } = await createDraft();
    await postStep(team.inspector, reportId, "submit").expect(200);
    const getStatus = async (overrides) =>
      (await requestSignature(team.inspector, reportId, overrides)).status;

    expect(
      await getStatus({
        imageUrl: await team.owner.upload(await drawSignature(), { kind: "signature" }),
      }),
    ).toBe(404);
    expect(await getStatus({ imageUrl: `/media/${randomUUID()}` })).toBe(400);
    expect(await getStatus({ snapshotSha256: "0".repeat(64) })).toBe(409);
  });

  test("forbids approval by an inspector, and by a manager without viewReports", async () => {
    const restricted = await createMember(team.owner, "manager", {
      perms: { schedule: true, viewReports: false },
    });
    const { inspectionId } = await runFrameInspection(team.owner, restricted);
    const reportId = await createReport(restricted, "inspection", { inspectionId });
    await submitAndSign(reportId, restricted);

    await postStep(restricted, reportId, "approve").expect(403);
    await postStep(team.inspector, (await createSigned()).reportId, "approve").expect(403);
  });

  test("requires a comment to reject", async () => {
    await postStep(team.manager, (await createSigned()).reportId, "reject", {
      comment: " ",
    }).expect(400);
  });

  test("clears signatures and approval on revision", async () => {
    const { reportId } = await createApproved();
    await postStep(team.manager, reportId, "reject", { comment: "Wrong lot" }).expect(200);

    expect((await postStep(team.inspector, reportId, "revise")).body).toMatchObject({
      state: "draft",
      signatures: [],
      approverId: null,
      snapshotSha256: null,
    });
  });

  test("notifies whoever is next", async () => {
    const { reportId } = await createDraft();
    await postStep(team.manager, reportId, "submit").expect(200);
    await requestSignature(team.inspector, reportId);
    await postStep(team.manager, reportId, "reject", { comment: "Wrong lot" }).expect(200);
    const listTypes = async (client) =>
      (await client.pullRecords("notification"))
        .filter(({ target }) => target?.id === reportId)
        .map(({ type }) => type);

    expect(await listTypes(team.inspector)).toEqual(["report_signature", "report_rejected"]);
    expect(await listTypes(team.manager)).toEqual(["report_approval"]);
  });
});
