import { approveAndIssue, createReport, drawLogo, submitAndSign } from "../../reportWorkflow.js";

/** Brands the organisation, and adds `demo.reports`: a report id for each stage of the workflow. */
export default async function seedReports(demo) {
  const { owner, manager, inspector } = demo.members;
  const logoUrl = await owner.upload(await drawLogo(), { kind: "logo" });
  await owner
    .patch("/organisation", {
      logoUrl,
      colour: "#0F5E66",
      abn: "11223491505",
      footer: "Harbourline Certifiers Pty Ltd · 02 5550 0142 · office@harbourline.example",
    })
    .expect(200);
  const createInspectionReport = (key) =>
    createReport(inspector, "inspection", { inspectionId: demo.inspections[key].inspectionId });

  const issued = await createInspectionReport("passedFrame");
  await submitAndSign(issued, inspector);
  await approveAndIssue(manager, issued);

  const rejected = await createInspectionReport("earlierSlab");
  await submitAndSign(rejected, inspector);
  await manager
    .post(`/reports/${rejected}/reject`, {
      comment: "Please quote the engineer’s certificate number before this goes out.",
    })
    .expect(200);

  const blockedCertificate = await createReport(manager, "certificate", {
    siteId: demo.sites.lot15.siteId,
  });
  const openDefects = await createReport(manager, "open_defects", {
    projectId: demo.sites.lot14.projectId,
  });
  const resolvedDefects = await createReport(manager, "resolved_defects", {
    siteId: demo.sites.lot9.siteId,
  });
  const compliance = await createReport(manager, "compliance", {
    projectId: demo.sites.lot9.projectId,
  });

  const awaitingApproval = await createInspectionReport("failedFrame");
  await submitAndSign(awaitingApproval, inspector);

  const awaitingSignature = await createInspectionReport("completedSlab");
  await manager.post(`/reports/${awaitingSignature}/submit`).expect(200);

  demo.reports = {
    issued,
    rejected,
    blockedCertificate,
    openDefects,
    resolvedDefects,
    compliance,
    awaitingApproval,
    awaitingSignature,
  };
}
