import { needsApprovalFrom } from "@stringline/domain/reportRules";
import ApprovalCard from "../../components/Report/ApprovalCard";
import ReadinessList from "../../components/Report/ReadinessList";
import ReportFooter from "../../components/Report/ReportFooter";
import ReportMenu from "../../components/Report/ReportMenu";
import ReportNotices from "../../components/Report/ReportNotices";
import ReportSteps from "../../components/Report/ReportSteps";
import ReportSummaryCard from "../../components/Report/ReportSummaryCard";
import SignatureList from "../../components/Report/SignatureList";
import RecordPlaceholder from "../../components/Screen/RecordPlaceholder";
import Screen from "../../components/Screen/Screen";
import ScrollBody from "../../components/Screen/ScrollBody";
import StackHeader from "../../components/Screen/StackHeader";
import ListCard from "../../components/ui/ListCard";
import ListRow from "../../components/ui/ListRow";
import { useMembership } from "../../hooks/useMembership";
import { useRecord } from "../../hooks/useRecords";
import { useReportActions } from "../../hooks/useReportActions";
import { useReportPdf } from "../../hooks/useReportPdf";
import { useIssuePolling, useReportReadiness } from "../../hooks/useReportProgress";
import { formatReportScope, formatReportTitle } from "../../utils/Reports/reportText";

function ReportView({ report }) {
  const readiness = useReportReadiness(report);
  const actions = useReportActions(report);
  const { openPdf, isOpening } = useReportPdf();
  useIssuePolling(report);
  const canChange = actions.canManage && !actions.unavailableReason;
  const canCite = canChange && report.state === "draft";

  const needsApproval = needsApprovalFrom(report, useMembership());
  const approvalCard = <ApprovalCard report={report} actions={actions} />;

  const header = (
    <StackHeader
      title={formatReportTitle(report)}
      subtitle={formatReportScope(readiness.summary)}
      actions={<ReportMenu report={report} actions={actions} />}
    >
      <ReportSteps report={report} />
    </StackHeader>
  );
  return (
    <Screen
      header={header}
      footer={<ReportFooter report={report} readiness={readiness} actions={actions} />}
    >
      <ScrollBody>
        <ReportNotices report={report} />
        <ReportSummaryCard
          type={report.type}
          summary={readiness.summary}
          isIssued={report.state === "issued"}
          isOpening={isOpening}
          onOpen={() => openPdf(report)}
        />
        <ReadinessList readiness={readiness} />
        {needsApproval && approvalCard}
        {(canCite || Boolean(report.statutoryReference)) && (
          <ListCard>
            <ListRow
              title="Statutory certificate"
              subtitle={report.statutoryReference || "Quote its number, if one was issued"}
              onPress={canCite ? () => actions.runAction("cite") : undefined}
            />
          </ListCard>
        )}
        <SignatureList
          report={report}
          requiredSigners={readiness.requiredSigners}
          canCollect={canChange}
        />
        {!needsApproval && report.state !== "rejected" && approvalCard}
      </ScrollBody>
    </Screen>
  );
}

export default function ReportDetail({ route }) {
  const query = useRecord("report", route.params.reportId);
  return query.record ? (
    <ReportView report={query.record} />
  ) : (
    <RecordPlaceholder title="Report" query={query} />
  );
}
