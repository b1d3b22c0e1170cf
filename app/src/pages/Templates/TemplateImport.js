import { DISCIPLINE_LABELS, formatCount } from "@stringline/domain/labels";
import { countTemplateItems, TEMPLATE_DEFAULTS } from "@stringline/domain/templates";
import { FormProvider } from "react-hook-form";
import SelectField from "../../components/Form/SelectField";
import TextField from "../../components/Form/TextField";
import Footer from "../../components/Screen/Footer";
import Screen from "../../components/Screen/Screen";
import StackHeader from "../../components/Screen/StackHeader";
import ChecklistPreview from "../../components/Template/ChecklistPreview";
import EditGuard from "../../components/Template/EditGuard";
import ImportGuide from "../../components/Template/ImportGuide";
import ImportWarnings from "../../components/Template/ImportWarnings";
import Button from "../../components/ui/Button";
import Notice from "../../components/ui/Notice";
import { showToast } from "../../components/ui/toasts";
import { useWorkspace } from "../../context/WorkspaceContext";
import { useAppForm } from "../../hooks/useAppForm";
import { useConfirmedDiscard, useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useMembership } from "../../hooks/useMembership";
import { saveTemplate, useChecklistImport } from "../../hooks/useTemplates";
import { createOptions } from "../../utils/Options/createOptions";
import { importFormSchema } from "../../utils/Templates/formSchemas";

const DISCIPLINE_OPTIONS = createOptions(DISCIPLINE_LABELS);

function ImportPreview({ navigation, checklist, onChooseFile }) {
  const workspace = useWorkspace();
  const { disciplines } = useMembership();
  const { fileName, sections, warnings } = checklist;
  const form = useAppForm({
    schema: importFormSchema,
    defaultValues: {
      name: fileName.replace(/\.\w+$/, "").replace(/_+/g, " "),
      discipline: disciplines[0] ?? TEMPLATE_DEFAULTS.discipline,
    },
    async onSubmit(values) {
      const saved = await saveTemplate(workspace, {
        ...values,
        inspectionType: values.name,
        sections,
      });
      showToast("Template imported");
      navigation.replace("TemplateDetail", { templateId: saved.id });
    },
  });
  const { errors, isDirty, isSubmitting } = form.formState;
  useDiscardGuard(isDirty && !isSubmitting, form.isSubmittingRef);
  const confirmDiscard = useConfirmedDiscard(isDirty);

  // The name field may have scrolled out of view, so the footer repeats its error.
  const footer = (
    <Footer hint={(errors.root ?? errors.name)?.message}>
      <Button
        fill
        variant="secondary"
        label="Change file"
        onPress={() => confirmDiscard(onChooseFile)}
      />
      <Button fill label="Save template" isLoading={isSubmitting} onPress={form.submit} />
    </Footer>
  );
  const summary = (
    <>
      <Notice
        tone="green"
        title={`Found ${formatCount(countTemplateItems(checklist), "item")} in ${formatCount(sections.length, "section")}`}
        message="Nothing is saved yet. Look it over first."
      />
      <ImportWarnings warnings={warnings} />
      <TextField name="name" label="Template name" />
      <SelectField name="discipline" label="Discipline" options={DISCIPLINE_OPTIONS} />
    </>
  );
  return (
    <FormProvider {...form}>
      <Screen header={<StackHeader title="Preview" subtitle={fileName} />} footer={footer}>
        <ChecklistPreview sections={sections} header={summary} />
      </Screen>
    </FormProvider>
  );
}

export default function TemplateImport({ navigation }) {
  const { chooseFile, checklist, isReading, errorMessage } = useChecklistImport();
  const footer = (
    <Footer>
      <Button
        fill
        icon="folder-open-outline"
        label={isReading ? "Reading the file" : "Choose a file"}
        isLoading={isReading}
        onPress={chooseFile}
      />
    </Footer>
  );
  return (
    <EditGuard title="Import a spreadsheet">
      {checklist ? (
        <ImportPreview navigation={navigation} checklist={checklist} onChooseFile={chooseFile} />
      ) : (
        <Screen header={<StackHeader title="Import a spreadsheet" />} footer={footer}>
          <ImportGuide errorMessage={errorMessage} />
        </Screen>
      )}
    </EditGuard>
  );
}
