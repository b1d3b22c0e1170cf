import { canRecordResults, isAssignedInspector } from "@stringline/domain/permissions";
import { canCreateReport } from "@stringline/domain/reportRules";
import { formatVisitName } from "@stringline/domain/scheduling";
import CompletedActions from "../../components/Inspection/CompletedActions";
import InspectionReportButtons from "../../components/Report/InspectionReportButtons";
import VisitCalendar from "../../components/Schedule/VisitCalendar";
import VisitReminders from "../../components/Schedule/VisitReminders";
import VisitResults from "../../components/Schedule/VisitResults";
import VisitSite from "../../components/Schedule/VisitSite";
import VisitSummary from "../../components/Schedule/VisitSummary";
import Footer from "../../components/Screen/Footer";
import RecordPlaceholder from "../../components/Screen/RecordPlaceholder";
import Screen from "../../components/Screen/Screen";
import ScrollBody from "../../components/Screen/ScrollBody";
import StackHeader from "../../components/Screen/StackHeader";
import Button from "../../components/ui/Button";
import { useBookingActions } from "../../hooks/useBookingActions";
import { useIsReadOnly, useMembership, useMembershipOfUser } from "../../hooks/useMembership";
import { useCachedRecord, useRecord } from "../../hooks/useRecords";
import { describeError } from "../../utils/Errors/describeError";
import { formatSiteLine } from "../../utils/Sites/formatSiteLine";

function VisitFooter({ inspection, onOpenRun }) {
  const membership = useMembership();
  const isReadOnly = useIsReadOnly();
  const inspector = useMembershipOfUser(inspection.inspectorId);

  if (inspection.status === "scheduled") {
    let hint;
    if (isReadOnly) hint = describeError({ code: "plan_lapsed" });
    else if (!isAssignedInspector(membership, inspection))
      hint = `Only ${inspector?.name ?? "its inspector"} can start this inspection.`;
    return (
      <Footer hint={hint}>
        <Button
          fill
          label="Start inspection"
          icon={hint ? "lock-closed" : "play"}
          disabled={Boolean(hint)}
          onPress={onOpenRun}
        />
      </Footer>
    );
  }
  if (inspection.status === "completed" && canCreateReport(membership, inspection)) {
    return (
      <Footer>
        <InspectionReportButtons inspection={inspection} />
      </Footer>
    );
  }
  if (
    inspection.status !== "in_progress" ||
    !canRecordResults(membership, inspection) ||
    isReadOnly
  )
    return null;
  return (
    <Footer>
      <Button fill label="Continue inspection" onPress={onOpenRun} />
    </Footer>
  );
}

function LoadedInspection({ navigation, inspection }) {
  const site = useCachedRecord("site", inspection.siteId);
  const actions = useBookingActions(inspection);
  const handleOpenRun = () => navigation.navigate("InspectionRun", { inspectionId: inspection.id });
  const isCompleted = inspection.status === "completed";
  return (
    <Screen
      header={<StackHeader title={formatVisitName(inspection)} subtitle={formatSiteLine(site)} />}
      footer={<VisitFooter inspection={inspection} onOpenRun={handleOpenRun} />}
    >
      <ScrollBody>
        <VisitSummary inspection={inspection} timeZone={site?.timeZone} actions={actions} />
        {inspection.startedAt && <VisitResults inspection={inspection} onPress={handleOpenRun} />}
        {isCompleted && <CompletedActions inspection={inspection} />}
        {site && <VisitSite site={site} />}
        {!isCompleted && <VisitCalendar inspection={inspection} />}
        <VisitReminders inspection={inspection} timeZone={site?.timeZone} />
      </ScrollBody>
    </Screen>
  );
}

export default function InspectionDetail({ navigation, route }) {
  const query = useRecord("inspection", route.params.inspectionId);
  if (!query.record) return <RecordPlaceholder title="Inspection" query={query} />;
  return <LoadedInspection navigation={navigation} inspection={query.record} />;
}
