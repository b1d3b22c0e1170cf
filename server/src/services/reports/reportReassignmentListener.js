import { isDefectReport } from "@stringline/domain/reportRules";
import { loadScope } from "./loadScope.js";
import { addViewers, listRequiredSigners } from "./reportSigners.js";

async function listCurrentSigners(batch, report) {
  if (report.state !== "draft" || isDefectReport(report)) return report.requiredSigners;
  const scope = await loadScope(batch, report);
  await batch.loadBy(
    "membership",
    "userId",
    scope.inspections.map(({ inspectorId }) => inspectorId),
  );
  // Reassigning an inspection does not make the acting member the substitute of someone who left.
  return listRequiredSigners(batch, report, scope).filter(({ role }) => role === "inspector");
}

function isAffected(report, inspection) {
  if (report.inspectionId) return report.inspectionId === inspection.id;
  return report.state === "draft" && (!report.siteId || report.siteId === inspection.siteId);
}

/** Moves the reports that cover a reassigned inspection from its former inspector to the new one. */
export default {
  entity: "inspection",
  async handleChanges(batch, changes) {
    for (const { before, after } of changes) {
      if (!before || before.inspectorId === after.inspectorId) continue;
      await batch.loadBy("report", "projectId", [after.projectId]);
      for (const report of batch.listBy("report", "projectId", after.projectId)) {
        if (!isAffected(report, after)) continue;
        const requiredSigners = await listCurrentSigners(batch, report);
        const userIds = requiredSigners.map(({ userId }) => userId);
        if (report.inspectionId) userIds.push(before.inspectorId);
        batch.update("report", report.id, {
          requiredSigners,
          viewerUserIds: addViewers(report, userIds),
        });
      }
    }
  },
};
