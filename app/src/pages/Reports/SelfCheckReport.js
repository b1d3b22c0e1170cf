import { listCurrentResults } from "@stringline/domain/checklist";
import { RESULTS } from "@stringline/domain/enums";
import { MAX_TITLE_LENGTH } from "@stringline/domain/limits";
import { canApproveReports, getDeclarationText, isIssuing } from "@stringline/domain/reportRules";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import TextBox from "../../components/Form/TextBox";
import ReportDeclaration from "../../components/Report/ReportDeclaration";
import IssuedFooter from "../../components/Report/IssuedFooter";
import ReportNotices from "../../components/Report/ReportNotices";
import ReportSteps from "../../components/Report/ReportSteps";
import ReportSummaryCard from "../../components/Report/ReportSummaryCard";
import SignatureRow from "../../components/Report/SignatureRow";
import Footer from "../../components/Screen/Footer";
import RecordPlaceholder from "../../components/Screen/RecordPlaceholder";
import Screen from "../../components/Screen/Screen";
import ScrollBody from "../../components/Screen/ScrollBody";
import StackHeader from "../../components/Screen/StackHeader";
import Button from "../../components/ui/Button";
import ListCard from "../../components/ui/ListCard";
import Notice from "../../components/ui/Notice";
import { useWorkspace } from "../../context/WorkspaceContext";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useIsReadOnly, useMembership } from "../../hooks/useMembership";
import { useCachedRecord, useRecord, useRecords } from "../../hooks/useRecords";
import { useReportPdf } from "../../hooks/useReportPdf";
import { useIssuePolling } from "../../hooks/useReportProgress";
import { useIsOnline } from "../../hooks/useSyncStatus";
import {
  advanceSelfCheckReport,
  ensureInspectionReport,
  findInspectionReport,
} from "../../sync/reportRequests";
import { describeReportError, formatReportTitle } from "../../utils/Reports/reportText";
import { formatSiteLine } from "../../utils/Sites/formatSiteLine";

/** Stands in for the server's summary until the report exists. */
function summariseInspection(inspection) {
  const results = listCurrentResults(inspection);
  const resultCounts = Object.fromEntries(
    RESULTS.map((name) => [name, results.filter(({ result }) => result === name).length]),
  );
  return {
    outcome: inspection.outcome,
    inspectionCount: 1,
    resultCounts,
    photoCount: inspection.photos.length,
  };
}

function SelfCheckFooter({ navigation, inspection, report, isRunning, onAdvance }) {
  const membership = useMembership();
  const isOnline = useIsOnline();
  const isReadOnly = useIsReadOnly();
  const canApprove = canApproveReports(membership);
  if (report?.state === "issued") return <IssuedFooter report={report} />;
  const isWithManager = report?.state === "awaiting_approval" && !report.approverId && !canApprove;
  if (isWithManager || report?.state === "rejected") {
    return (
      <Footer hint={isWithManager ? "Sent to a manager for approval." : undefined}>
        <Button
          fill
          variant="secondary"
          label="Open the report"
          onPress={() => navigation.replace("ReportDetail", { reportId: report.id })}
        />
      </Footer>
    );
  }
  const isBusy = isRunning || (Boolean(report) && isIssuing(report));
  const disabledReason =
    (!inspection.declaration && "Complete and sign the self-check first.") ||
    (isReadOnly && "Your plan has ended, so no report can be issued.") ||
    (!isOnline && "Your self-check is saved. Issue its report once you have a connection.");
  return (
    <Footer
      hint={disabledReason || (!report?.signatures.length && "This signs the declaration above.")}
    >
      <Button
        fill
        icon="ribbon-outline"
        label={isBusy ? "Issuing…" : canApprove ? "Sign and issue" : "Sign and send for approval"}
        isLoading={isBusy}
        disabled={Boolean(disabledReason)}
        onPress={onAdvance}
      />
    </Footer>
  );
}

function SelfCheckView({ navigation, inspection }) {
  const workspace = useWorkspace();
  const membership = useMembership();
  const isOnline = useIsOnline();
  const site = useCachedRecord("site", inspection.siteId);
  const report = findInspectionReport(useRecords("report").records, inspection);
  const { openPdf, isOpening } = useReportPdf();
  const [typedReference, setTypedReference] = useState(null);
  const savedReference = report?.statutoryReference ?? "";
  const statutoryReference = typedReference ?? savedReference;
  const { mutate, isPending, error } = useMutation({
    mutationFn: () =>
      advanceSelfCheckReport(workspace, membership, inspection, statutoryReference.trim() || null),
  });
  useIssuePolling(report);
  const { declaration } = inspection;
  const isDraft = !report || report.state === "draft";
  useDiscardGuard(isDraft && statutoryReference.trim() !== savedReference);
  const isUnsigned = isDraft || report.state === "awaiting_signature";
  const handleOpen = () =>
    openPdf(
      isDraft
        ? workspace.engine.sync().then(() => ensureInspectionReport(workspace, inspection))
        : report,
    );

  const header = (
    <StackHeader
      title={report ? formatReportTitle(report) : "Self-check report"}
      subtitle={`${inspection.templateName} · ${formatSiteLine(site)}`}
    >
      <ReportSteps report={report ?? { state: "draft" }} />
    </StackHeader>
  );
  return (
    <Screen
      header={header}
      footer={
        <SelfCheckFooter
          navigation={navigation}
          inspection={inspection}
          report={report}
          isRunning={isPending}
          onAdvance={() => mutate()}
        />
      }
    >
      <ScrollBody>
        {error && <Notice tone="red" message={describeReportError(error)} />}
        {report && <ReportNotices report={report} />}
        {isUnsigned && <ReportDeclaration text={getDeclarationText({ type: "inspection" })} />}
        <ReportSummaryCard
          type="inspection"
          summary={isDraft ? summariseInspection(inspection) : report.summary}
          isIssued={report?.state === "issued"}
          isOpening={isOpening}
          onOpen={isOnline || report?.pdfUrl ? handleOpen : undefined}
        />
        <Notice
          tone="amber"
          title="Lodge your compliance certificate separately"
          message="This report is your record of the checks. It doesn’t replace the certificate that your state requires."
        />
        {declaration && (
          <ListCard>
            <SignatureRow
              name={declaration.name}
              detail={declaration.licenceNumber && `Licence ${declaration.licenceNumber}`}
              imageUrl={declaration.signatureUrl}
            />
          </ListCard>
        )}
        {isDraft && (
          <TextBox
            label="Compliance certificate number"
            isOptional
            hint="If you have lodged it, the report can quote it."
            autoCapitalize="characters"
            maxLength={MAX_TITLE_LENGTH}
            value={statutoryReference}
            onChangeText={setTypedReference}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}

export default function SelfCheckReport({ navigation, route }) {
  const query = useRecord("inspection", route.params.inspectionId);
  return query.record ? (
    <SelfCheckView navigation={navigation} inspection={query.record} />
  ) : (
    <RecordPlaceholder title="Self-check report" query={query} />
  );
}
