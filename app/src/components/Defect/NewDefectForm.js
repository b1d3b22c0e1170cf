import { useNavigation } from "@react-navigation/native";
import { createDefectOwnerRef } from "@stringline/domain/ownerRef";
import { createDefectSchema } from "@stringline/domain/schemas/defect";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { z } from "zod";
import { useGateways } from "../../context/GatewayContext";
import { useWorkspace } from "../../context/WorkspaceContext";
import { useAppForm } from "../../hooks/useAppForm";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useMembership } from "../../hooks/useMembership";
import { createDraftFromPhoto, usePhotos } from "../../hooks/usePhotos";
import { createInitialValues, createNextValues } from "../../utils/Defects/defectFormValues";
import { formatSiteLine } from "../../utils/Sites/formatSiteLine";
import FieldFrame from "../Form/FieldFrame";
import FormScreen from "../Form/FormScreen";
import DraftPhotoStrip from "../Media/DraftPhotoStrip";
import { showToast } from "../ui/toasts";
import DefectFields from "./DefectFields";
import SiteField from "./SiteField";

const schema = createDefectSchema(z);

/** `onAddAnother` receives the defaults of the next defect. See DefectForm for the other props. */
export default function NewDefectForm({
  defaults = {},
  copiedPhotos = [],
  draftPhotos = [],
  disabledReason,
  onAddAnother,
}) {
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const membership = useMembership();
  const { clock, haptics } = useGateways();
  const { createPhotoEdits } = usePhotos();
  const [drafts, setDrafts] = useState(() => [
    ...copiedPhotos.map(createDraftFromPhoto),
    ...draftPhotos,
  ]);
  const [defaultValues] = useState(() =>
    createInitialValues(defaults, { view: workspace.view, membership, now: clock.now() }),
  );
  const form = useAppForm({
    schema,
    defaultValues,
    async onSubmit(values, addsAnother) {
      const recordId = workspace.createId();
      const { edits, uploads } = createPhotoEdits(drafts, createDefectOwnerRef(recordId));
      await workspace.saveEdits(
        [{ entity: "defect", recordId, payload: values, isCreate: true }, ...edits],
        uploads,
      );
      haptics.playSuccess();
      showToast("Defect saved");
      if (addsAnother) onAddAnother({ ...createNextValues(values), projectId: defaults.projectId });
      else navigation.goBack();
    },
  });
  const { isDirty, isSubmitting } = form.formState;
  const hasUnsavedPhoto = drafts.some((draft) => draft.uploads.length > 0);
  useDiscardGuard((isDirty || hasUnsavedPhoto) && !isSubmitting, form.isSubmittingRef);

  const isFromInspection = Boolean(defaults.inspectionId);
  return (
    <FormScreen
      form={form}
      title="New defect"
      subtitle={
        isFromInspection
          ? formatSiteLine(workspace.view.getRecord("site", defaultValues.siteId))
          : undefined
      }
      submitLabel="Save defect"
      disabledReason={disabledReason}
      secondaryAction={
        isFromInspection
          ? undefined
          : {
              label: "Save and add another",
              style: styles.wideButton,
              onPress: () => form.submit(true),
            }
      }
      guardsDiscard={false}
    >
      <FieldFrame
        label="Photos"
        hint={drafts.length > 0 ? "Tap a photo to mark it up." : undefined}
      >
        <DraftPhotoStrip drafts={drafts} onChange={setDrafts} />
      </FieldFrame>
      {!isFromInspection && <SiteField projectId={defaults.projectId} />}
      <DefectFields />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  wideButton: { flex: 1.4 },
});
