import { useNavigation } from "@react-navigation/native";
import { canCreateReport } from "@stringline/domain/reportRules";
import { useWorkspace } from "../../context/WorkspaceContext";
import { useAction } from "../../hooks/useAction";
import { useIsReadOnly, useMembership } from "../../hooks/useMembership";
import { useRecords } from "../../hooks/useRecords";
import { useReportPdf } from "../../hooks/useReportPdf";
import { ensureInspectionReport, findInspectionReport } from "../../sync/reportRequests";
import { REPORT_ERROR_MESSAGES } from "../../utils/Reports/reportText";
import Button from "../ui/Button";

/**
 * Two buttons for a Row or a Footer, which open a completed inspection's PDF and its report. Either
 * creates the report if there is none. Renders nothing for a member who may not see it.
 */
export default function InspectionReportButtons({ inspection }) {
  const workspace = useWorkspace();
  const navigation = useNavigation();
  const membership = useMembership();
  const isReadOnly = useIsReadOnly();
  const report = findInspectionReport(useRecords("report").records, inspection);
  const { openPdf, isOpening } = useReportPdf();
  const getReport = () => report ?? ensureInspectionReport(workspace, inspection);
  const [openReport, isOpeningReport] = useAction(async () => {
    const isOwnSelfCheck = inspection.declaration && inspection.inspectorId === membership.userId;
    if (isOwnSelfCheck && !report && !isReadOnly)
      navigation.navigate("SelfCheckReport", { inspectionId: inspection.id });
    else navigation.navigate("ReportDetail", { reportId: (await getReport()).id });
  }, REPORT_ERROR_MESSAGES);

  async function handleOpenPdf() {
    // A draft prints what the server holds, so this phone's work goes first.
    if (!report?.pdfUrl) await workspace.engine.sync();
    return getReport();
  }

  if (inspection.status !== "completed" || !canCreateReport(membership, inspection)) return null;
  return (
    <>
      <Button
        fill
        variant="secondary"
        icon="document-text-outline"
        label="Open PDF"
        isLoading={isOpening}
        disabled={isOpeningReport}
        onPress={() => openPdf(handleOpenPdf())}
      />
      <Button
        fill
        label={report || isReadOnly ? "Open report" : "Create report"}
        isLoading={isOpeningReport}
        disabled={isOpening}
        onPress={openReport}
      />
    </>
  );
}
