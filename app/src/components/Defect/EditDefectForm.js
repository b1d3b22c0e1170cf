import { useNavigation } from "@react-navigation/native";
import { createDefectOwnerRef } from "@stringline/domain/ownerRef";
import { createDefectSchema } from "@stringline/domain/schemas/defect";
import { z } from "zod";
import { useWorkspace } from "../../context/WorkspaceContext";
import { useAppForm } from "../../hooks/useAppForm";
import { useDefectSite } from "../../hooks/useDefectSite";
import { createFormValues } from "../../utils/Defects/defectFormValues";
import { formatSiteLine } from "../../utils/Sites/formatSiteLine";
import FieldFrame from "../Form/FieldFrame";
import FormScreen from "../Form/FormScreen";
import PhotoStrip from "../Media/PhotoStrip";
import { showToast } from "../ui/toasts";
import DefectFields from "./DefectFields";

const schema = createDefectSchema(z);

export default function EditDefectForm({ defect, disabledReason }) {
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const site = useDefectSite(defect);
  const form = useAppForm({
    schema,
    defaultValues: createFormValues(defect),
    async onSubmit(values) {
      await workspace.updateRecord("defect", defect.id, form.pickEditedValues(values));
      showToast("Defect saved");
      navigation.goBack();
    },
  });
  return (
    <FormScreen
      form={form}
      title="Edit defect"
      subtitle={formatSiteLine(site)}
      submitLabel="Save defect"
      disabledReason={disabledReason}
    >
      <FieldFrame label="Photos">
        <PhotoStrip
          ownerRef={createDefectOwnerRef(defect.id)}
          photos={defect.photos}
          isEditable={!disabledReason}
        />
      </FieldFrame>
      <DefectFields defect={defect} />
    </FormScreen>
  );
}
