import { canRecordResults, isAssignedInspector } from "@stringline/domain/permissions";
import { formatVisitName } from "@stringline/domain/scheduling";
import CompletedActions from "../../components/Inspection/CompletedActions";
import VisitCalendar from "../../components/Schedule/VisitCalendar";
import VisitReminders from "../../components/Schedule/VisitReminders";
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

function RunFooter({ inspection, onOpenRun }) {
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
  if (!inspection.startedAt) return null;
  const canContinue =
    inspection.status === "in_progress" && canRecordResults(membership, inspection) && !isReadOnly;
  return (
    <Footer>
      <Button
        fill
        label={canContinue ? "Continue inspection" : "View results"}
        onPress={onOpenRun}
      />
    </Footer>
  );
}

function LoadedInspection({ navigation, inspection }) {
  const site = useCachedRecord("site", inspection.siteId);
  const actions = useBookingActions(inspection);
  const isCompleted = inspection.status === "completed";
  return (
    <Screen
      header={<StackHeader title={formatVisitName(inspection)} subtitle={formatSiteLine(site)} />}
      footer={
        <RunFooter
          inspection={inspection}
          onOpenRun={() => navigation.navigate("InspectionRun", { inspectionId: inspection.id })}
        />
      }
    >
      <ScrollBody>
        <VisitSummary inspection={inspection} timeZone={site?.timeZone} actions={actions} />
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
