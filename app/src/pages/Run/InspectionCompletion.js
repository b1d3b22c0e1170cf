import { listChecklistEntries } from "@stringline/domain/checklist";
import { getSatisfactoryBlocker, listReinspections } from "@stringline/domain/completion";
import { OUTCOMES } from "@stringline/domain/enums";
import { OUTCOME_LABELS } from "@stringline/domain/labels";
import { createFieldSchemas } from "@stringline/domain/schemas/fields";
import { useRef, useState } from "react";
import { useWatch } from "react-hook-form";
import { z } from "zod";
import FormScreen from "../../components/Form/FormScreen";
import ChoiceField from "../../components/Run/ChoiceField";
import DeclarationCard, {
  DECLARATION_TEXT,
  findLicenceNumber,
  requiresLicence,
} from "../../components/Run/DeclarationCard";
import InspectionLoader from "../../components/Run/InspectionLoader";
import { FindingList, ResultTotals } from "../../components/Run/ResultSummary";
import AppText from "../../components/ui/AppText";
import Notice from "../../components/ui/Notice";
import { showErrorMessage, showToast } from "../../components/ui/toasts";
import { useGateways } from "../../context/GatewayContext";
import { useWorkspace, useWorkspaceValue } from "../../context/WorkspaceContext";
import { useAppForm } from "../../hooks/useAppForm";
import { useMembership } from "../../hooks/useMembership";
import { usePreference } from "../../hooks/usePreference";
import { useCachedRecord } from "../../hooks/useRecords";
import { getRunState } from "../../utils/Run/runState";
import { formatSiteLine } from "../../utils/Sites/formatSiteLine";

const BLOCKER_DESCRIPTIONS = {
  unresolved_failure: "Not available until every failed item is fixed.",
  all_not_applicable: "Not available when every item is N/A.",
};

const { createRequiredText, shortText } = createFieldSchemas(z);

function createSchema({ selfCheck, discipline }, { hasOutcome }) {
  return z.object({
    ...(hasOutcome && { outcome: z.enum(OUTCOMES) }),
    ...(selfCheck && {
      name: createRequiredText("Enter your name."),
      licenceNumber: requiresLicence(discipline)
        ? createRequiredText("Enter your licence number.")
        : shortText,
    }),
  });
}

function listOutcomeOptions(blocker) {
  return [
    {
      value: "satisfactory",
      icon: "checkmark-circle",
      tone: "green",
      description: BLOCKER_DESCRIPTIONS[blocker] ?? "The work inspected is acceptable.",
      disabled: Boolean(blocker),
    },
    {
      value: "not_satisfactory",
      icon: "close-circle",
      tone: "red",
      description: "Work is needed before it is accepted.",
    },
  ].map((option) => ({ ...option, label: OUTCOME_LABELS[option.value] }));
}

function CompletionForm({
  navigation,
  inspection,
  template,
  lastLicenceNumber,
  onLicenceNumberUsed,
}) {
  const workspace = useWorkspace();
  const { haptics, clock } = useGateways();
  const membership = useMembership();
  const site = useCachedRecord("site", inspection.siteId);
  const runState = useWorkspaceValue(({ view }) => getRunState(view, inspection.id));
  const signaturePadRef = useRef(null);
  const [signatureError, setSignatureError] = useState();
  const { id: inspectionId, selfCheck, discipline } = inspection;
  const entries = listChecklistEntries(template, inspection);
  const reinspections = listReinspections(inspectionId, workspace.view.listRecords("inspection"));
  const blocker = getSatisfactoryBlocker({ inspection, defects: runState.defects, reinspections });

  /** The pad may be scrolled out of view, so a toast says it too. */
  function refuseUnsigned() {
    setSignatureError("Sign here to finish.");
    showErrorMessage("Sign the declaration at the foot of this page.");
  }

  async function saveCompletion({ outcome, name, licenceNumber }) {
    const completedAt = clock.now().toISOString();
    const payload = { status: "completed", completedAt, outcome };
    const uploads = [];
    if (selfCheck) {
      const signature = await signaturePadRef.current.saveSignature();
      if (!signature) return refuseUnsigned();
      await onLicenceNumberUsed(licenceNumber);
      payload.declaration = {
        text: DECLARATION_TEXT,
        name,
        licenceNumber,
        signatureUrl: signature.url,
        signedAt: completedAt,
      };
      uploads.push({ ...signature, label: "Your signature" });
    }
    await workspace.saveEdits([{ entity: "inspection", recordId: inspectionId, payload }], uploads);
    haptics.playSuccess();
    if (selfCheck) return navigation.replace("SelfCheckReport", { inspectionId });
    showToast("Inspection completed");
    navigation.goBack();
  }

  const form = useAppForm({
    schema: createSchema(inspection, template),
    defaultValues: {
      outcome: null,
      name: membership.name,
      licenceNumber: findLicenceNumber(membership, discipline) ?? lastLicenceNumber,
    },

    onSubmit: saveCompletion,
  });
  const needsOutcome = !useWatch({ control: form.control, name: "outcome" }) && template.hasOutcome;
  const emptySetupFields = (template.setupFields ?? []).filter(
    ({ id }) => !inspection.setupValues[id],
  );

  return (
    <FormScreen
      form={form}
      title={selfCheck ? "Sign and complete" : "Complete inspection"}
      subtitle={`${template.name} · ${formatSiteLine(site)}`}
      submitLabel={selfCheck ? "Complete self-check" : "Complete inspection"}
      guardsDiscard={selfCheck}
      disabledReason={needsOutcome ? "Choose the outcome." : undefined}
    >
      <ResultTotals runState={runState} entries={entries} />
      {template.hasOutcome && (
        <ChoiceField name="outcome" label="Outcome" options={listOutcomeOptions(blocker)} />
      )}
      {emptySetupFields.length > 0 && (
        <Notice
          tone="amber"
          message={`Not recorded: ${emptySetupFields.map(({ label }) => label).join(", ")}.`}
          action={{
            label: "Add details",
            onPress: () => navigation.navigate("RunSetupForm", { inspectionId }),
          }}
        />
      )}
      <FindingList runState={runState} entries={entries} />
      {selfCheck && (
        <DeclarationCard
          discipline={discipline}
          signaturePadRef={signaturePadRef}
          signatureError={signatureError}
        />
      )}
      <AppText variant="label" colour="secondaryText" align="center">
        Results lock until a manager reopens them.
      </AppText>
    </FormScreen>
  );
}

export default function InspectionCompletion({ navigation, route: { params } }) {
  const [lastLicenceNumber, saveLicenceNumber, isLoaded] = usePreference("run.licenceNumber", "");
  return (
    <InspectionLoader inspectionId={params.inspectionId} title="Complete" isReady={isLoaded}>
      {(inspection, template) => (
        <CompletionForm
          navigation={navigation}
          inspection={inspection}
          template={template}
          lastLicenceNumber={lastLicenceNumber}
          onLicenceNumberUsed={saveLicenceNumber}
        />
      )}
    </InspectionLoader>
  );
}
