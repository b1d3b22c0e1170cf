import { useNavigation } from "@react-navigation/native";
import { MAX_NOTE_LENGTH, MAX_TITLE_LENGTH } from "@stringline/domain/limits";
import { canManageReport, needsSignatureFrom } from "@stringline/domain/reportRules";
import { useMutation } from "@tanstack/react-query";
import { deleteReport } from "../api/reports";
import { showErrorMessage, showToast } from "../components/ui/toasts";
import { useDialogs } from "../context/DialogContext";
import { useGateways } from "../context/GatewayContext";
import { useWorkspace } from "../context/WorkspaceContext";
import {
  createCorrection,
  saveStatutoryReference,
  sendReportStep,
  submitDraft,
} from "../sync/reportRequests";
import { describeReportError, REPORT_ERROR_MESSAGES } from "../utils/Reports/reportText";
import { useIsReadOnly, useMembership } from "./useMembership";
import { useIsOnline } from "./useSyncStatus";

/**
 * Returns `{ runAction, runningAction, canManage, unavailableReason }`. `runAction` takes the name
 * of an action below. `unavailableReason` says why no step can be taken now, or is null.
 */
export function useReportActions(report) {
  const workspace = useWorkspace();
  const navigation = useNavigation();
  const membership = useMembership();
  const isOnline = useIsOnline();
  const isReadOnly = useIsReadOnly();
  const { haptics } = useGateways();
  const { confirm, promptText } = useDialogs();

  const actions = {
    async submit() {
      const submitted = await submitDraft(workspace, report);
      if (needsSignatureFrom(submitted, membership))
        navigation.navigate("ReportSign", { reportId: report.id });
      else showToast("Sent for signing");
    },
    async approve() {
      await sendReportStep(workspace, report, "approve", { snapshotSha256: report.snapshotSha256 });
      haptics.playSuccess();
    },
    reject: () =>
      promptText({
        title: "Reject this report",
        label: "What needs to change?",
        requiredMessage: "Say what needs to change.",
        submitLabel: "Reject report",
        isDestructive: true,
        multiline: true,
        maxLength: MAX_NOTE_LENGTH,
        messagesByCode: REPORT_ERROR_MESSAGES,
        onSave: (comment) => sendReportStep(workspace, report, "reject", { comment }),
      }),
    async revise() {
      const isConfirmed =
        report.state === "rejected" ||
        (await confirm({
          title: "Return to draft?",
          message:
            "Its signatures and approval will be cleared, and it will pick up any changes since it was locked.",
          confirmLabel: "Return to draft",
        }));
      if (isConfirmed) await sendReportStep(workspace, report, "revise");
    },
    issue: () => sendReportStep(workspace, report, "issue"),
    cite: () =>
      promptText({
        title: "Statutory certificate",
        message: "If one was issued separately, the report can quote its number.",
        label: "Certificate number",
        initialValue: report.statutoryReference ?? "",
        maxLength: MAX_TITLE_LENGTH,
        messagesByCode: REPORT_ERROR_MESSAGES,
        onSave: (text) => saveStatutoryReference(workspace, report, text || null),
      }),
    async correct() {
      const isConfirmed = await confirm({
        title: "Issue a correction?",
        message: "This starts a new draft. Once that is issued, this report shows as superseded.",
        confirmLabel: "Start a correction",
      });
      if (!isConfirmed) return;
      navigation.replace("ReportDetail", {
        reportId: (await createCorrection(workspace, report)).id,
      });
    },
    async delete() {
      const isConfirmed = await confirm({
        title: "Delete this report?",
        message: "Its inspections, defects and photos are kept.",
        confirmLabel: "Delete report",
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await deleteReport(workspace.client, report.id);
      navigation.goBack();
      await workspace.engine.syncRecords();
    },
  };

  const { mutate, isPending, variables } = useMutation({
    mutationFn: (name) => actions[name](),
    onError(error) {
      showErrorMessage(describeReportError(error));
      // A refusal usually means that this phone's copy is stale.
      if (error.status === 409) workspace.engine.syncRecords();
    },
  });

  return {
    runAction: mutate,
    runningAction: isPending ? variables : null,
    canManage: canManageReport(membership, report),
    unavailableReason: isReadOnly
      ? "Your plan has ended, so this report can’t change."
      : isOnline
        ? null
        : "You need a connection for this step.",
  };
}
