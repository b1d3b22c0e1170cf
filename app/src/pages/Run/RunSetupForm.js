import { listSectionInstances } from "@stringline/domain/checklist";
import { createFieldSchemas } from "@stringline/domain/schemas/fields";
import { z } from "zod";
import FormScreen from "../../components/Form/FormScreen";
import TextField from "../../components/Form/TextField";
import InspectionLoader from "../../components/Run/InspectionLoader";
import SetupField from "../../components/Run/SetupField";
import { useWorkspace } from "../../context/WorkspaceContext";
import { useAppForm } from "../../hooks/useAppForm";
import { useRememberedSetup } from "../../hooks/useRememberedSetup";
import { getInstanceLabel } from "../../utils/Run/runRows";

const { createRequiredText, shortText } = createFieldSchemas(z);
// Values are held by index, because a field id may contain the dots that form paths split on.
const setupSchema = z.object({ values: z.array(shortText) });
const instanceSchema = setupSchema.extend({ name: createRequiredText("Enter a name.") });

function SetupForm({ navigation, params, inspection, template }) {
  const workspace = useWorkspace();
  const { recallValues, rememberValues } = useRememberedSetup();
  const section = params.sectionId && template.sections.find(({ id }) => id === params.sectionId);
  const fields = (section || template).setupFields ?? [];
  const findInstance = (instanceId) =>
    inspection.sectionInstances.find(({ id }) => id === instanceId);
  const instance = findInstance(params.instanceId);
  const source = section ? (instance ?? findInstance(params.copiedInstanceId)) : inspection;
  const initialValues = { ...recallValues(fields), ...source?.setupValues };
  const label = section ? getInstanceLabel(section) : "Set-up";

  const form = useAppForm({
    schema: section ? instanceSchema : setupSchema,
    defaultValues: {
      name:
        instance?.name ??
        (section ? `${label} ${listSectionInstances(inspection, section).length + 1}` : ""),
      values: fields.map(({ id }) => initialValues[id] ?? ""),
    },
    async onSubmit({ name, values }) {
      const setupValues = Object.fromEntries(fields.map(({ id }, index) => [id, values[index]]));
      const instanceId = instance?.id ?? workspace.createId();
      const payload = section
        ? { sectionInstances: [{ id: instanceId, sectionId: section.id, name, setupValues }] }
        : { setupValues };
      await rememberValues(fields, setupValues);
      await workspace.saveEdits([{ entity: "inspection", recordId: inspection.id, payload }]);
      if (section) navigation.popTo("InspectionRun", { inspectionId: inspection.id, instanceId });
      else navigation.goBack();
    },
  });

  const noun = label.toLowerCase();
  const isNewInstance = section && !instance;
  return (
    <FormScreen
      form={form}
      title={`${isNewInstance ? "New" : "Edit"} ${noun}`}
      subtitle={template.name}
      submitLabel={`Save ${noun}`}
    >
      {section ? (
        <TextField name="name" label="Name" autoFocus={isNewInstance} selectTextOnFocus />
      ) : null}
      {fields.map((field, index) => (
        <SetupField key={field.id} name={`values.${index}`} field={field} />
      ))}
    </FormScreen>
  );
}

/** Edits the inspection's set-up or, with `sectionId`, a new instance, `instanceId` or a copy of `copiedInstanceId`. */
export default function RunSetupForm({ navigation, route: { params } }) {
  return (
    <InspectionLoader inspectionId={params.inspectionId} title="Set-up">
      {(inspection, template) => (
        <SetupForm
          navigation={navigation}
          params={params}
          inspection={inspection}
          template={template}
        />
      )}
    </InspectionLoader>
  );
}
