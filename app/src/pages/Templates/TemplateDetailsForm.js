import { pickProperties } from "@stringline/domain/collections";
import { NCC_EDITIONS } from "@stringline/domain/enums";
import { DISCIPLINE_LABELS } from "@stringline/domain/labels";
import { TEMPLATE_DEFAULTS } from "@stringline/domain/templates";
import { useState } from "react";
import FormScreen from "../../components/Form/FormScreen";
import SelectField from "../../components/Form/SelectField";
import SwitchField from "../../components/Form/SwitchField";
import TextField from "../../components/Form/TextField";
import ListCard from "../../components/ui/ListCard";
import { useWorkspace } from "../../context/WorkspaceContext";
import { useAppForm } from "../../hooks/useAppForm";
import { useMembership } from "../../hooks/useMembership";
import { useTemplateDraft } from "../../hooks/useTemplateDraft";
import { createOptions, createTextOptions } from "../../utils/Options/createOptions";
import { createDetailsFormSchema, formatSetupLabels } from "../../utils/Templates/formSchemas";

const DISCIPLINE_OPTIONS = createOptions(DISCIPLINE_LABELS);
const EDITION_OPTIONS = [{ value: null, label: "None" }, ...createTextOptions(NCC_EDITIONS)];

/** Edits the draft's details, or starts the draft of a new template. */
export default function TemplateDetailsForm({ navigation, route }) {
  const { createId } = useWorkspace();
  const { disciplines } = useMembership();
  const { draft, updateDraft } = useTemplateDraft(route.params.templateId);
  const [isNew] = useState(!draft);
  const details = draft ?? {
    ...TEMPLATE_DEFAULTS,
    name: "",
    inspectionType: "",
    discipline: disciplines[0] ?? TEMPLATE_DEFAULTS.discipline,
  };
  const form = useAppForm({
    schema: createDetailsFormSchema(details, createId),
    defaultValues: {
      ...pickProperties(details, [
        "name",
        "inspectionType",
        "discipline",
        "nccEdition",
        "selfCheck",
        "hasOutcome",
      ]),
      setupFields: formatSetupLabels(details.setupFields),
    },
    async onSubmit(values) {
      await updateDraft((latest) => ({
        ...values,
        sections: latest?.sections ?? [{ id: createId(), title: "General", items: [] }],
      }));
      if (isNew) navigation.replace("TemplateEditor", {});
      else navigation.goBack();
    },
  });

  return (
    <FormScreen
      form={form}
      title={isNew ? "New template" : "Template details"}
      submitLabel={isNew ? "Next: add items" : "Done"}
    >
      <TextField name="name" label="Template name" autoFocus={isNew} nextName="inspectionType" />
      <TextField
        name="inspectionType"
        label="Inspection type"
        isOptional
        hint="Such as Frame or Final. The name is used if this is empty."
      />
      <SelectField name="discipline" label="Discipline" options={DISCIPLINE_OPTIONS} />
      <SelectField name="nccEdition" label="NCC edition it cites" options={EDITION_OPTIONS} />
      <ListCard>
        <SwitchField
          name="selfCheck"
          title="Self-check"
          subtitle="A trade checks its own work and signs a declaration."
        />
        <SwitchField
          name="hasOutcome"
          title="Ends with an outcome"
          subtitle="Satisfactory or not. Turn off for a condition report."
        />
      </ListCard>
      <TextField
        name="setupFields"
        label="Details to record at each visit"
        isOptional
        hint="One on each line, such as Claim number."
        multiline
      />
    </FormScreen>
  );
}
