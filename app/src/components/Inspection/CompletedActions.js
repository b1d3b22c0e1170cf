import { useNavigation } from "@react-navigation/native";
import { listCurrentResults, needsFollowUp } from "@stringline/domain/checklist";
import { formatCount } from "@stringline/domain/labels";
import { isManager } from "@stringline/domain/permissions";
import { useDialogs } from "../../context/DialogContext";
import { useGateways } from "../../context/GatewayContext";
import { useWorkspace } from "../../context/WorkspaceContext";
import { useAction } from "../../hooks/useAction";
import {
  useIsReadOnly,
  useMembership,
  useMembershipOfUser,
  useOrganisation,
} from "../../hooks/useMembership";
import { useCachedRecord, useRecords } from "../../hooks/useRecords";
import { useReinspection } from "../../hooks/useReinspection";
import { useTemplateVersion } from "../../hooks/useTemplateVersion";
import { formatDateTime } from "../../utils/Date/dates";
import { getRunState } from "../../utils/Run/runState";
import { createSummaryHtml } from "../../utils/Run/summaryHtml";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";
import StatusChip from "../ui/StatusChip";
import { showToast } from "../ui/toasts";

/** What can follow a completed inspection: its summary, a re-inspection, and a manager's reopen. */
export default function CompletedActions({ inspection }) {
  const workspace = useWorkspace();
  const navigation = useNavigation();
  const { sharing } = useGateways();
  const { confirm } = useDialogs();
  const membership = useMembership();
  const organisation = useOrganisation();
  const isReadOnly = useIsReadOnly();
  const site = useCachedRecord("site", inspection.siteId);
  const inspectorName = useMembershipOfUser(inspection.inspectorId)?.name;
  const { template } = useTemplateVersion(inspection);
  const { canReinspect, reinspect } = useReinspection(inspection);
  const followUps = useRecords("inspection").records.filter(
    ({ parentInspectionId, status }) =>
      parentInspectionId === inspection.id && status !== "cancelled",
  );
  const findingCount = listCurrentResults(inspection).filter(needsFollowUp).length;
  const needsReinspection =
    followUps.length === 0 && (findingCount > 0 || inspection.outcome === "not_satisfactory");

  const [shareSummary] = useAction(async () => {
    await workspace.cache.load("defect");
    const summaryHtml = createSummaryHtml({
      runState: getRunState(workspace.view, inspection.id),
      template,
      organisation,
      site,
      inspectorName,
    });
    await sharing.shareHtmlAsPdf(summaryHtml, { fileName: `${template.name} summary.pdf` });
  });

  const [reopenInspection] = useAction(async () => {
    const isConfirmed = await confirm({
      title: "Reopen this inspection?",
      message: `Its outcome${inspection.declaration ? " and signed declaration are" : " is"} cleared until the inspector completes it again. Issued reports don't change.`,
      confirmLabel: "Reopen",
    });
    if (!isConfirmed) return;
    await workspace.updateRecord("inspection", inspection.id, { status: "in_progress" });
    showToast("Inspection reopened");
  });

  return (
    <ListCard>
      {template && (
        <ListRow
          icon="share-outline"
          title="Share a summary"
          subtitle="One page. Works with no signal."
          onPress={shareSummary}
        />
      )}
      {needsReinspection && canReinspect && !isReadOnly && (
        <ListRow
          icon="repeat"
          title="Re-inspect"
          subtitle={
            findingCount > 0
              ? formatCount(findingCount, "failed or monitored item")
              : "The same items again"
          }
          onPress={reinspect}
        />
      )}
      {followUps.map(({ id, scheduledStart, status }) => (
        <ListRow
          key={id}
          icon="repeat"
          title="Re-inspection"
          subtitle={formatDateTime(scheduledStart, site?.timeZone)}
          trailing={<StatusChip status={status} />}
          onPress={() =>
            navigation.push(status === "scheduled" ? "InspectionDetail" : "InspectionRun", {
              inspectionId: id,
            })
          }
        />
      ))}
      {isManager(membership) && !isReadOnly && (
        <ListRow
          icon="lock-open-outline"
          tone="amber"
          title="Reopen"
          subtitle="Unlock the results to correct them."
          onPress={reopenInspection}
        />
      )}
    </ListCard>
  );
}
