import { listChecklistEntries } from "@stringline/domain/checklist";
import { evaluateMeasurement, isLimitBreached } from "@stringline/domain/measurement";
import { createFieldSchemas } from "@stringline/domain/schemas/fields";
import { Controller } from "react-hook-form";
import { z } from "zod";
import FieldFrame from "../../components/Form/FieldFrame";
import FormScreen from "../../components/Form/FormScreen";
import TextField from "../../components/Form/TextField";
import DraftPhotoStrip from "../../components/Media/DraftPhotoStrip";
import InspectionLoader from "../../components/Run/InspectionLoader";
import ItemNumber from "../../components/Run/ItemCard/ItemNumber";
import RecordedAnswer from "../../components/Run/ItemCard/RecordedAnswer";
import ReadingBox from "../../components/Run/ReadingBox";
import RecordPlaceholder from "../../components/Screen/RecordPlaceholder";
import AppText from "../../components/ui/AppText";
import Card from "../../components/ui/Card";
import Column from "../../components/ui/Column";
import Row from "../../components/ui/Row";
import { showToast } from "../../components/ui/toasts";
import { useGateways } from "../../context/GatewayContext";
import { useWorkspace } from "../../context/WorkspaceContext";
import { useAppForm } from "../../hooks/useAppForm";
import { useMembership } from "../../hooks/useMembership";
import { createDraftFromPhoto, usePhotos } from "../../hooks/usePhotos";
import { useInspectionValue } from "../../hooks/useRunValue";
import { createFixEdits, findFixableDefect } from "../../utils/Run/fixOnSite";
import { getRunState } from "../../utils/Run/runState";

const TITLE = "Fixed on site";
const { longText, shortText } = createFieldSchemas(z);

function isPassingRetest(measurement, readingText) {
  const { status } = evaluateMeasurement(measurement, readingText);
  if (status === "empty") return Boolean(measurement.optional);
  return status !== "invalid" && !isLimitBreached(measurement, readingText);
}

function createSchema({ measurement }) {
  return z.object({
    comment: longText.trim(),
    photos: z.array(z.any()).min(1, "Add a photo of the finished work."),
    retestValue: shortText.refine(
      (text) => !measurement || isPassingRetest(measurement, text),
      "Enter the reading after the fix.",
    ),
  });
}

function FixForm({ navigation, inspection, entry }) {
  const workspace = useWorkspace();
  const membership = useMembership();
  const { haptics } = useGateways();
  const { createPhotoEdits } = usePhotos();
  const { note, measuredValue, photos, defects } = useInspectionValue(inspection.id, (runState) =>
    runState.getEntryState(entry),
  );
  const { item, number, instance } = entry;

  const form = useAppForm({
    schema: createSchema(item),
    defaultValues: { comment: "", photos: [], retestValue: "" },
    async onSubmit(fix) {
      const { edits, uploads } = createFixEdits({
        workspace,
        createPhotoEdits,
        runState: getRunState(workspace.view, inspection.id),
        entry,
        defect: findFixableDefect(defects, membership, inspection),
        failurePhotos: photos.map(createDraftFromPhoto),
        fix,
      });
      await workspace.saveEdits(edits, uploads);
      haptics.playSuccess();
      showToast("Fix recorded and defect closed");
      navigation.goBack();
    },
  });

  return (
    <FormScreen form={form} title={TITLE} subtitle={instance?.name} submitLabel="Record the fix">
      <Card tone="red">
        <Row gap="md" align="flex-start">
          <ItemNumber number={number} result="fail" />
          <Column fill gap="xs">
            <AppText weight="medium">{item.text}</AppText>
            <RecordedAnswer item={item} result="fail" measuredValue={measuredValue} />
            {note ? <AppText variant="label">{note}</AppText> : null}
          </Column>
        </Row>
      </Card>
      {item.measurement && (
        <Controller
          name="retestValue"
          render={({ field, fieldState }) => (
            <ReadingBox
              label="Retest reading"
              isOptional={item.measurement.optional}
              measurement={item.measurement}
              value={field.value}
              error={fieldState.error?.message}
              onChangeText={field.onChange}
            />
          )}
        />
      )}
      <Controller
        name="photos"
        render={({ field, fieldState }) => (
          <FieldFrame label="After photo" fieldRef={field.ref} error={fieldState.error?.message}>
            <DraftPhotoStrip drafts={field.value} onChange={field.onChange} />
          </FieldFrame>
        )}
      />
      <TextField
        name="comment"
        label="What you did"
        isOptional
        multiline
        hint="The record keeps the failure and the fix."
      />
    </FormScreen>
  );
}

export default function FixedOnSite({ navigation, route: { params } }) {
  return (
    <InspectionLoader inspectionId={params.inspectionId} title={TITLE}>
      {(inspection, template) => {
        const entry = listChecklistEntries(template, inspection).find(
          ({ key }) => key === params.entryKey,
        );
        return entry ? (
          <FixForm navigation={navigation} inspection={inspection} entry={entry} />
        ) : (
          <RecordPlaceholder title={TITLE} query={{ error: { code: "not_found" } }} />
        );
      }}
    </InspectionLoader>
  );
}
