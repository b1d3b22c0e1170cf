import { NCC_EDITIONS } from "@stringline/domain/enums";
import { createProjectSchema } from "@stringline/domain/schemas/project";
import { z } from "zod";
import FormScreen from "../../components/Form/FormScreen";
import SelectField from "../../components/Form/SelectField";
import TextField from "../../components/Form/TextField";
import { showToast } from "../../components/ui/toasts";
import { useWorkspace } from "../../context/WorkspaceContext";
import { useAppForm } from "../../hooks/useAppForm";
import { useCachedRecord } from "../../hooks/useRecords";
import { createTextOptions } from "../../utils/Options/createOptions";

const projectSchema = createProjectSchema(z);
const splitList = (text) =>
  text
    .split(/[,;\n]/)
    .map((part) => part.trim())
    .filter(Boolean);
const schema = projectSchema.extend({
  approvalNumbers: z
    .string()
    .transform(splitList)
    .pipe(projectSchema.shape.approvalNumbers.unwrap()),
});
const EDITION_OPTIONS = [{ value: null, label: "Not set" }, ...createTextOptions(NCC_EDITIONS)];

export default function ProjectForm({ navigation, route }) {
  const workspace = useWorkspace();
  const { projectId, returnTo } = route.params ?? {};
  const project = useCachedRecord("project", projectId);
  const form = useAppForm({
    schema,
    defaultValues: {
      name: project?.name ?? "",
      reference: project?.reference ?? "",
      client: project?.client ?? "",
      approvalNumbers: project?.approvalNumbers.join(", ") ?? "",
      nccEdition: project?.nccEdition ?? null,
    },
    async onSubmit(values) {
      if (project)
        await workspace.updateRecord("project", project.id, form.pickEditedValues(values));
      const createdProjectId = project ? null : await workspace.createRecord("project", values);
      showToast("Project saved");
      if (project) navigation.goBack();
      else if (returnTo) navigation.popTo(returnTo, { createdProjectId }, { merge: true });
      else navigation.replace("ProjectDetail", { projectId: createdProjectId });
    },
  });

  return (
    <FormScreen
      form={form}
      title={project ? "Edit project" : "New project"}
      submitLabel="Save project"
    >
      <TextField name="name" label="Project name" autoCapitalize="words" nextName="reference" />
      <TextField
        name="reference"
        label="Reference"
        isOptional
        hint="Your own job number."
        autoCapitalize="characters"
        nextName="client"
      />
      <TextField
        name="client"
        label="Client"
        isOptional
        autoCapitalize="words"
        nextName="approvalNumbers"
      />
      <TextField
        name="approvalNumbers"
        label="Approval numbers"
        isOptional
        hint="Printed on reports. Separate several with commas."
        autoCapitalize="characters"
      />
      <SelectField name="nccEdition" label="NCC edition" isOptional options={EDITION_OPTIONS} />
    </FormScreen>
  );
}
