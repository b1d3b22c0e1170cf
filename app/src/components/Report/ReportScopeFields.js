import { compareValues } from "@stringline/domain/collections";
import { getContractorName } from "@stringline/domain/defectRules";
import { DISCIPLINE_LABELS } from "@stringline/domain/labels";
import { hasPermission } from "@stringline/domain/permissions";
import { canCreateReport, isDefectReport } from "@stringline/domain/reportRules";
import { useFormContext, useWatch } from "react-hook-form";
import { useMembership, useTeam } from "../../hooks/useMembership";
import { useProjectInspections, useProjects } from "../../hooks/useProjects";
import { formatDate } from "../../utils/Date/dates";
import { createOptions } from "../../utils/Options/createOptions";
import { createSiteOptions } from "../../utils/Sites/createSiteOptions";
import SelectField from "../Form/SelectField";

const DISCIPLINE_OPTIONS = [
  { value: null, label: "All disciplines" },
  ...createOptions(DISCIPLINE_LABELS),
];

/** Without viewReports, a member can report only on one of their own inspections. */
export function requiresInspection(type, membership) {
  return type === "inspection" || !hasPermission(membership, "viewReports");
}

export function offersInspection(type, membership) {
  return type === "certificate" || requiresInspection(type, membership);
}

function InspectionField({ projectId, siteId, sites, isRequired }) {
  const membership = useMembership();
  const { inspections, isComplete } = useProjectInspections(projectId);
  const options = inspections
    .filter(
      (inspection) =>
        inspection.status === "completed" &&
        (!siteId || inspection.siteId === siteId) &&
        canCreateReport(membership, inspection),
    )
    .sort((left, right) => compareValues(right.completedAt, left.completedAt))
    .map(({ id, templateName, completedAt, siteId: inspectionSiteId }) => {
      const site = sites.find((candidate) => candidate.id === inspectionSiteId);
      return {
        value: id,
        label: `${templateName}, ${formatDate(completedAt, site?.timeZone)}`,
        description: site?.name,
      };
    });
  const hasNone = isRequired && isComplete && options.length === 0;
  return (
    <SelectField
      name="inspectionId"
      label="Inspection"
      hint={hasNone ? "There is no completed inspection here for you to report on." : undefined}
      disabled={hasNone}
      options={isRequired ? options : [{ value: null, label: "All inspections" }, ...options]}
    />
  );
}

function DefectFilterFields() {
  const { contractors } = useTeam();
  const contractorOptions = contractors.map((contractor) => ({
    value: contractor.id,
    label: getContractorName(contractor),
    description: contractor.trade,
  }));
  return (
    <>
      {contractors.length > 0 && (
        <SelectField
          name="contractorMembershipId"
          label="Contractor"
          options={[{ value: null, label: "All contractors" }, ...contractorOptions]}
        />
      )}
      <SelectField name="discipline" label="Discipline" options={DISCIPLINE_OPTIONS} />
    </>
  );
}

export default function ReportScopeFields() {
  const membership = useMembership();
  const { setValue } = useFormContext();
  const [type, projectId, siteId] = useWatch({ name: ["type", "projectId", "siteId"] });
  const { projects, sitesByProjectId } = useProjects();
  const sites = sitesByProjectId.get(projectId) ?? [];
  const clearFields = (...names) => names.forEach((name) => setValue(name, null));
  return (
    <>
      <SelectField
        name="projectId"
        label="Project"
        hint={projects.length === 0 && "There are no projects yet. Add one under Projects first."}
        disabled={projects.length === 0}
        options={projects.map(({ id, name, reference }) => ({
          value: id,
          label: name,
          description: reference,
        }))}
        onValueChange={() => clearFields("siteId", "inspectionId")}
      />
      {(sites.length > 1 || Boolean(siteId)) && (
        <SelectField
          name="siteId"
          label="Site"
          options={[{ value: null, label: "All sites" }, ...createSiteOptions(sites)]}
          onValueChange={() => clearFields("inspectionId")}
        />
      )}
      {Boolean(projectId) && offersInspection(type, membership) && (
        <InspectionField
          projectId={projectId}
          siteId={siteId}
          sites={sites}
          isRequired={requiresInspection(type, membership)}
        />
      )}
      {isDefectReport({ type }) && <DefectFilterFields />}
    </>
  );
}
