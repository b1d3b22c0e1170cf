import { RISKS, TRADES } from "@stringline/domain/enums";
import { SEVERITY_LABELS } from "@stringline/domain/labels";
import { MAX_TEMPLATE_ITEMS } from "@stringline/domain/limits";
import { countTemplateItems } from "@stringline/domain/templates";
import { useEffect, useEffectEvent } from "react";
import { useWatch } from "react-hook-form";
import FormScreen from "../../components/Form/FormScreen";
import SegmentedField from "../../components/Form/SegmentedField";
import SelectField from "../../components/Form/SelectField";
import SwitchField from "../../components/Form/SwitchField";
import TextField from "../../components/Form/TextField";
import MeasurementFields from "../../components/Template/MeasurementFields";
import ListCard from "../../components/ui/ListCard";
import SectionHeader from "../../components/ui/SectionHeader";
import { showError, showToast } from "../../components/ui/toasts";
import { useWorkspace } from "../../context/WorkspaceContext";
import { useAppForm } from "../../hooks/useAppForm";
import { useTemplateDraft, useUnfinishedItem } from "../../hooks/useTemplateDraft";
import { createTextOptions } from "../../utils/Options/createOptions";
import { itemFormSchema, toItemValues } from "../../utils/Templates/formSchemas";
import { findItem, findItemPosition, placeItem } from "../../utils/Templates/outline";

const RISK_OPTIONS = RISKS.map((risk) => ({ value: risk, label: SEVERITY_LABELS[risk] }));
const TRADE_OPTIONS = [{ value: "", label: "None" }, ...createTextOptions(TRADES)];

/** Stores what is typed while the form is open, so that only a terminated app leaves it behind. */
function useItemRecovery(form, { templateId, itemId, sectionId, restoredValues }) {
  const [, storeUnfinishedItem] = useUnfinishedItem(templateId);
  const storeValues = useEffectEvent((values) =>
    storeUnfinishedItem(values && { itemId, sectionId, values }).catch(showError),
  );
  const { reset, subscribe } = form;
  useEffect(() => {
    if (restoredValues) reset(restoredValues, { keepDefaultValues: true });
    const unsubscribe = subscribe({
      formState: { values: true },
      callback: ({ values }) => storeValues(JSON.parse(JSON.stringify(values))),
    });
    return () => {
      unsubscribe();
      storeValues(null);
    };
  }, [reset, subscribe, restoredValues]);
}

/** Edits the draft's item `itemId`, or adds one to `sectionId`. */
export default function TemplateItemForm({ navigation, route }) {
  const { createId } = useWorkspace();
  const { templateId, itemId, sectionId } = route.params;
  const { draft, updateDraft } = useTemplateDraft(templateId);
  const item = findItem(draft.sections, itemId);
  const position = findItemPosition(draft.sections, itemId) ?? { sectionId };
  // A restored item may belong to a section that has since been deleted.
  const section =
    draft.sections.find(({ id }) => id === position.sectionId) ?? draft.sections.at(-1);
  const form = useAppForm({
    schema: itemFormSchema,
    defaultValues: toItemValues(item),
    async onSubmit(values, { addsAnother = false } = {}) {
      const savedItem = { ...values, id: itemId ?? createId() };
      await updateDraft(({ sections }) => ({
        sections: placeItem(sections, savedItem, { ...position, sectionId: section.id }),
      }));
      if (!addsAnother) return navigation.goBack();
      showToast("Item added");
      navigation.replace("TemplateItemForm", { templateId, sectionId: section.id });
    },
  });
  useItemRecovery(form, route.params);
  const hasMeasurement = useWatch({ control: form.control, name: "hasMeasurement" });
  const canAddAnother = !item && countTemplateItems(draft) + 1 < MAX_TEMPLATE_ITEMS;

  return (
    <FormScreen
      form={form}
      title={item ? "Edit item" : "New item"}
      subtitle={section?.title}
      submitLabel="Done"
      disabledReason={section ? undefined : "Add a section first."}
      secondaryAction={
        canAddAnother
          ? { label: "Add another", onPress: () => form.submit({ addsAnother: true }) }
          : undefined
      }
    >
      <TextField
        name="text"
        label="What to check"
        placeholder="Bracing matches the plan"
        multiline
        autoFocus={!item}
      />
      <SegmentedField name="risk" label="Risk" options={RISK_OPTIONS} />
      <TextField
        name="codeRef"
        label="Code reference"
        isOptional
        autoCorrect={false}
        nextName="guidance"
      />
      <TextField
        name="guidance"
        label="Guidance"
        isOptional
        hint="Shown to the inspector on site."
        multiline
      />
      <ListCard>
        <SwitchField
          name="photoRequired"
          title="Photo required"
          subtitle="Unless the result is N/A."
        />
        <SwitchField
          name="hasMeasurement"
          title="Record a reading"
          subtitle="A number, checked against your limits."
        />
      </ListCard>
      {hasMeasurement && <MeasurementFields />}
      <SectionHeader title="Suggested defect, if it fails" />
      <TextField name="suggestedDefect.title" label="Defect title" isOptional />
      <SelectField
        name="suggestedDefect.trade"
        label="Trade"
        isOptional
        options={TRADE_OPTIONS}
        allowsCustomValue
      />
    </FormScreen>
  );
}
