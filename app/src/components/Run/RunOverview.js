import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { useRun } from "../../context/RunContext";
import { useIsReadOnly, useMembershipOfUser } from "../../hooks/useMembership";
import { useCachedRecord } from "../../hooks/useRecords";
import { spacing } from "../../styles/tokens";
import NccEditionNotice from "../Template/NccEditionNotice";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Column from "../ui/Column";
import Notice from "../ui/Notice";
import Row from "../ui/Row";
import TextButton from "../ui/TextButton";
import CompletedOverview from "./CompletedOverview";
import LocationStatus from "./LocationStatus";
import SetupDetails from "./SetupDetails";

function describeReadOnlyReason({ status, cancellationReason }, inspectorName, isPlanLapsed) {
  if (status === "cancelled")
    return `This inspection was cancelled.${cancellationReason ? ` ${cancellationReason}` : ""}`;
  if (isPlanLapsed) return "Results can be changed again once the plan is renewed.";
  if (status === "scheduled") return `${inspectorName} hasn't started this inspection yet.`;
  return `${inspectorName} is carrying out this inspection. You can view it but not change it.`;
}

function SetupCard({ inspection, template }) {
  const navigation = useNavigation();
  const { isEditable } = useRun();
  const isFilled = template.setupFields.some(({ id }) => inspection.setupValues[id]);
  if (!isFilled && !isEditable) return null;
  return (
    <Card>
      <Row justify="space-between">
        <AppText role="heading" variant="heading">
          Set-up
        </AppText>
        {isEditable && (
          <TextButton
            icon={isFilled ? "create-outline" : "add"}
            label={isFilled ? "Edit" : "Add details"}
            aria-label={isFilled ? "Edit set-up" : "Add set-up details"}
            style={styles.edit}
            onPress={() => navigation.navigate("RunSetupForm", { inspectionId: inspection.id })}
          />
        )}
      </Row>
      {isFilled ? (
        <SetupDetails fields={template.setupFields} values={inspection.setupValues} />
      ) : (
        <AppText variant="label" colour="secondaryText">
          {template.setupFields.map(({ label }) => label).join(" · ")}
        </AppText>
      )}
    </Card>
  );
}

/** The top of the run: its outcome or why it is read-only, its location and its set-up. */
export default function RunOverview({ inspection, template, location }) {
  const { isEditable } = useRun();
  const isPlanLapsed = useIsReadOnly();
  const project = useCachedRecord("project", inspection.projectId);
  const inspectorName = useMembershipOfUser(inspection.inspectorId)?.name ?? "The inspector";
  const isCompleted = inspection.status === "completed";
  return (
    <Column gap="md">
      {isCompleted && <CompletedOverview inspectorName={inspectorName} />}
      {!isCompleted && !isEditable && (
        <Notice
          tone="grey"
          icon="lock-closed"
          message={describeReadOnlyReason(inspection, inspectorName, isPlanLapsed)}
        />
      )}
      {inspection.startedAt ? (
        <LocationStatus
          inspection={inspection}
          isLocating={location.isLocating}
          onEdit={isEditable && location.editLocation}
        />
      ) : null}
      <NccEditionNotice template={template} project={project} />
      {template.setupFields?.length > 0 && (
        <SetupCard inspection={inspection} template={template} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  edit: { marginVertical: -spacing.card },
});
