import { isDefectReport } from "@stringline/domain/reportRules";
import { createReportSchema } from "@stringline/domain/schemas/report";
import { useState } from "react";
import { z } from "zod";
import FormScreen from "../../components/Form/FormScreen";
import ReportScopeFields, {
  offersInspection,
  requiresInspection,
} from "../../components/Report/ReportScopeFields";
import ReportTypeField from "../../components/Report/ReportTypeField";
import { useWorkspace } from "../../context/WorkspaceContext";
import { useAppForm } from "../../hooks/useAppForm";
import { useIsReadOnly, useMembership } from "../../hooks/useMembership";
import { useProjects } from "../../hooks/useProjects";
import { useCachedRecord } from "../../hooks/useRecords";
import { useIsOnline } from "../../hooks/useSyncStatus";
import { createDraft } from "../../sync/reportRequests";
import { REPORT_ERROR_MESSAGES } from "../../utils/Reports/reportText";

const choice = z.string().nullable();
const fieldsSchema = createReportSchema(z).pick({ type: true }).extend({
  projectId: choice,
  siteId: choice,
  inspectionId: choice,
  contractorMembershipId: choice,
  discipline: choice,
});

function createSchema(membership) {
  return fieldsSchema
    .refine(({ projectId }) => Boolean(projectId), {
      path: ["projectId"],
      error: "Choose a project.",
    })
    .refine(
      ({ type, inspectionId }) => Boolean(inspectionId) || !requiresInspection(type, membership),
      { path: ["inspectionId"], error: "Choose an inspection." },
    );
}

/** The narrowest record chosen, with the filters that apply to the type. */
function createScope(
  { type, projectId, siteId, inspectionId, contractorMembershipId, discipline },
  membership,
) {
  const [record] = Object.entries({
    inspectionId: offersInspection(type, membership) && inspectionId,
    siteId,
    projectId,
  }).filter(([, id]) => id);
  const filters = Object.entries(
    isDefectReport({ type }) ? { contractorMembershipId, discipline } : {},
  ).filter(([, value]) => value);
  return Object.fromEntries([record, ...filters]);
}

export default function ReportForm({ navigation, route }) {
  const workspace = useWorkspace();
  const membership = useMembership();
  const isOnline = useIsOnline();
  const isReadOnly = useIsReadOnly();
  const { type, scope = {} } = route.params ?? {};
  const inspection = useCachedRecord("inspection", scope.inspectionId);
  const site = useCachedRecord("site", scope.siteId ?? inspection?.siteId);
  const { projects } = useProjects();
  const onlyProjectId = projects.length === 1 ? projects[0].id : null;
  // One id for every attempt, so that a lost response cannot leave two drafts.
  const [reportId] = useState(() => workspace.createId());
  const form = useAppForm({
    schema: createSchema(membership),
    defaultValues: {
      type: type ?? "inspection",
      projectId: scope.projectId ?? site?.projectId ?? onlyProjectId,
      siteId: site?.id ?? null,
      inspectionId: scope.inspectionId ?? null,
      contractorMembershipId: scope.contractorMembershipId ?? null,
      discipline: scope.discipline ?? null,
    },
    messagesByCode: REPORT_ERROR_MESSAGES,
    async onSubmit(values) {
      await createDraft(workspace, {
        id: reportId,
        type: values.type,
        scope: createScope(values, membership),
      });
      navigation.replace("ReportDetail", { reportId });
    },
  });
  const disabledReason = isReadOnly
    ? "Your plan has ended, so no report can be added."
    : isOnline
      ? undefined
      : "You need a connection to create a report.";

  return (
    <FormScreen
      form={form}
      title="New report"
      submitLabel="Create draft"
      disabledReason={disabledReason}
      guardsDiscard={false}
    >
      <ReportTypeField name="type" />
      <ReportScopeFields />
    </FormScreen>
  );
}
