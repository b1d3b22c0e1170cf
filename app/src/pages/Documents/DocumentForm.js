import { createDocumentSchema } from "@stringline/domain/schemas/document";
import { z } from "zod";
import FormScreen from "../../components/Form/FormScreen";
import SegmentedField from "../../components/Form/SegmentedField";
import TextField from "../../components/Form/TextField";
import RowCard from "../../components/ui/RowCard";
import { showToast } from "../../components/ui/toasts";
import { useWorkspace } from "../../context/WorkspaceContext";
import { useAppForm } from "../../hooks/useAppForm";
import { UPLOAD_MESSAGES, useDocumentUpload } from "../../hooks/useDocumentFiles";
import { useCachedRecord } from "../../hooks/useRecords";
import {
  DOCUMENT_KIND_LABELS,
  formatFileSize,
  suggestTitle,
} from "../../utils/Documents/documentText";
import { createOptions } from "../../utils/Options/createOptions";

const schema = createDocumentSchema(z).pick({ title: true, kind: true });
const KIND_OPTIONS = createOptions(DOCUMENT_KIND_LABELS);

/** Params: `{ documentId }` to edit, or `{ projectId, file }` to upload a picked file. */
export default function DocumentForm({ navigation, route }) {
  const { documentId, projectId, file } = route.params;
  const workspace = useWorkspace();
  const document = useCachedRecord("document", documentId);
  const project = useCachedRecord("project", projectId ?? document?.projectId);
  const { saveVersion } = useDocumentUpload();
  const form = useAppForm({
    schema,
    defaultValues: file
      ? { title: suggestTitle(file.fileName), kind: "plan" }
      : { title: document?.title, kind: document?.kind },
    messagesByCode: UPLOAD_MESSAGES,
    async onSubmit(values) {
      if (file) {
        const recordId = workspace.createId();
        await saveVersion(file, {
          recordId,
          title: values.title,
          values: { ...values, projectId },
        });
        navigation.replace("DocumentDetail", { documentId: recordId });
      } else {
        await workspace.updateRecord("document", documentId, form.pickEditedValues(values));
        navigation.goBack();
      }
      showToast("Document saved");
    },
  });

  return (
    <FormScreen
      form={form}
      title={file ? "New document" : "Edit document"}
      subtitle={project?.name}
      submitLabel={file ? "Upload" : "Save document"}
    >
      {file && (
        <RowCard
          icon="attach"
          title={file.fileName}
          subtitle={file.sizeBytes && formatFileSize(file.sizeBytes)}
        />
      )}
      <TextField name="title" label="Title" autoCapitalize="sentences" />
      <SegmentedField
        name="kind"
        label="Kind"
        options={KIND_OPTIONS}
        hint="Defects can be pinned on a plan that is a PDF or an image."
      />
    </FormScreen>
  );
}
