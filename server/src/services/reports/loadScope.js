import { compareValues, groupBy } from "@stringline/domain/collections";
import { listReinspections } from "@stringline/domain/completion";
import { isDefectReport } from "@stringline/domain/reportRules";
import { ApiError } from "../../errors.js";

async function loadOne(recordSet, entity, id) {
  if (!id) return null;
  await recordSet.load(entity, [id]);
  return recordSet.require(entity, id);
}

/** Returns the `{ project, site, inspection, contractor }` that `scope` names or implies. */
export async function loadScopeRecords(recordSet, { type, scope }) {
  if (!isDefectReport({ type }) && (scope.contractorMembershipId || scope.discipline)) {
    throw new ApiError(
      "invalid_input",
      `scope of type ${type} takes no contractorMembershipId or discipline`,
    );
  }
  const inspection = await loadOne(recordSet, "inspection", scope.inspectionId);
  const site = await loadOne(recordSet, "site", inspection?.siteId ?? scope.siteId);
  const project = await loadOne(recordSet, "project", site?.projectId ?? scope.projectId);
  const contractor = await loadOne(recordSet, "membership", scope.contractorMembershipId);
  return { project, site, inspection, contractor };
}

async function listAtSites(recordSet, entity, sites) {
  const siteIds = new Set(sites.map(({ id }) => id));
  await recordSet.loadBy(entity, "siteId", [...siteIds]);
  return recordSet.listAll(entity).filter(({ siteId }) => siteIds.has(siteId));
}

function selectDefects({ type, scope }, siteDefects, inspections) {
  const inspectionIds = new Set(inspections.map(({ id }) => id));
  const isSelected = {
    inspection: (defect) => inspectionIds.has(defect.inspectionId),
    certificate: (defect) => inspectionIds.has(defect.inspectionId),
    compliance: () => true,
    open_defects: (defect) => defect.status !== "closed",
    resolved_defects: (defect) => defect.status === "closed",
  }[type];
  const filterNames = ["inspectionId", "contractorMembershipId", "discipline"].filter(
    (name) => scope[name],
  );
  return siteDefects
    .filter(
      (defect) => isSelected(defect) && filterNames.every((name) => defect[name] === scope[name]),
    )
    .sort((left, right) => left.sequenceNumber - right.sequenceNumber);
}

/**
 * Loads the records that a report covers. A site or project covers the inspections that have
 * started there; visits that are only booked are returned as `upcomingInspections`.
 */
export async function loadScope(recordSet, report) {
  const records = await loadScopeRecords(recordSet, report);
  const { project, site, inspection } = records;
  if (!site) await recordSet.loadBy("site", "projectId", [project.id]);
  const sites = site ? [site] : recordSet.listBy("site", "projectId", project.id);

  const siteInspections = isDefectReport(report)
    ? []
    : await listAtSites(recordSet, "inspection", sites);
  siteInspections.sort((left, right) =>
    compareValues(left.startedAt ?? left.scheduledStart, right.startedAt ?? right.scheduledStart),
  );
  const inspections = siteInspections.filter(({ id, status }) =>
    inspection ? id === inspection.id : status === "in_progress" || status === "completed",
  );
  const siteDefects = await listAtSites(recordSet, "defect", sites);
  const defectsByInspectionId = groupBy(siteDefects, (defect) => defect.inspectionId);
  const allReinspections = siteInspections.filter(({ parentInspectionId }) => parentInspectionId);

  return {
    ...records,
    sites,
    inspections,
    upcomingInspections: inspection
      ? []
      : siteInspections.filter(({ status }) => status === "scheduled"),
    defects: selectDefects(report, siteDefects, inspections),
    siteDefects,
    /** The argument of the domain's failure and certificate rules. */
    getRuleInput: (target) => ({
      inspection: target,
      defects: defectsByInspectionId.get(target.id) ?? [],
      reinspections: listReinspections(target.id, allReinspections),
    }),
  };
}
