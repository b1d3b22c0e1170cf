import { upsertBy } from "@stringline/domain/collections";
import { useWatch } from "react-hook-form";
import FormScreen from "../../components/Form/FormScreen";
import SwitchField from "../../components/Form/SwitchField";
import TextField from "../../components/Form/TextField";
import ListCard from "../../components/ui/ListCard";
import { useWorkspace } from "../../context/WorkspaceContext";
import { useAppForm } from "../../hooks/useAppForm";
import { useTemplateDraft } from "../../hooks/useTemplateDraft";
import { createSectionFormSchema, formatSetupLabels } from "../../utils/Templates/formSchemas";

/** Edits the draft's section `sectionId`, or adds one at the end. */
export default function TemplateSectionForm({ navigation, route }) {
  const { createId } = useWorkspace();
  const { templateId, sectionId } = route.params;
  const { draft, updateDraft } = useTemplateDraft(templateId);
  const section = draft.sections.find(({ id }) => id === sectionId);
  const form = useAppForm({
    schema: createSectionFormSchema(section, createId),
    defaultValues: {
      title: section?.title ?? "",
      repeatable: section?.repeatable ?? false,
      instanceLabel: section?.instanceLabel ?? "",
      setupFields: formatSetupLabels(section?.setupFields),
    },
    async onSubmit(values) {
      await updateDraft(({ sections }) => ({
        sections: upsertBy(sections, { ...(section ?? { id: createId(), items: [] }), ...values }),
      }));
      navigation.goBack();
    },
  });
  const isRepeatable = useWatch({ control: form.control, name: "repeatable" });

  return (
    <FormScreen
      form={form}
      title={section ? "Edit section" : "New section"}
      subtitle={draft.name}
      submitLabel="Done"
    >
      <TextField name="title" label="Section title" autoFocus={!section} />
      <ListCard>
        <SwitchField
          name="repeatable"
          title="Repeat this section"
          subtitle="Answered once for each circuit, fixture or room."
        />
      </ListCard>
      {isRepeatable && (
        <>
          <TextField
            name="instanceLabel"
            label="Repeats for each"
            placeholder="Circuit"
            nextName="setupFields"
          />
          <TextField
            name="setupFields"
            label="Details to record for each"
            isOptional
            hint="One on each line, such as Cable size."
            multiline
          />
        </>
      )}
    </FormScreen>
  );
}
