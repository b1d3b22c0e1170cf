import { createLicenceSchema, LICENCE_STATES } from "@stringline/domain/schemas/team";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { z } from "zod";
import DateField from "../../components/Form/DateField";
import FormScreen from "../../components/Form/FormScreen";
import SelectField from "../../components/Form/SelectField";
import TextField from "../../components/Form/TextField";
import IconButton from "../../components/ui/IconButton";
import TextButton from "../../components/ui/TextButton";
import { showToast } from "../../components/ui/toasts";
import { useDialogs } from "../../context/DialogContext";
import { useAction } from "../../hooks/useAction";
import { useAppForm } from "../../hooks/useAppForm";
import { useSaveMember } from "../../hooks/useMemberActions";
import { useMembership } from "../../hooks/useMembership";
import { useCachedRecord } from "../../hooks/useRecords";
import { createTextOptions } from "../../utils/Options/createOptions";

const schema = createLicenceSchema(z);
const STATE_OPTIONS = createTextOptions(LICENCE_STATES);
const TYPE_OPTIONS = createTextOptions([
  "Builder",
  "Building inspector",
  "Building surveyor",
  "Electrician",
  "Fire safety assessor",
  "Gasfitter",
  "Plumber",
  "Pool safety inspector",
  "Professional engineer",
  "Registered certifier",
]);

export default function LicenceForm({ navigation, route }) {
  const { membershipId, licenceIndex } = route.params;
  const actor = useMembership();
  const member = useCachedRecord("membership", membershipId) ?? actor;
  // licenceIndex refers to the list as it was when the page opened.
  const [licences] = useState(member.licences);
  const isNew = licenceIndex === undefined;
  const { confirm } = useDialogs();
  const saveMember = useSaveMember(member);

  async function saveLicences(changedLicences, message) {
    await saveMember({ licences: changedLicences });
    showToast(message);
    navigation.goBack();
  }

  const form = useAppForm({
    schema,
    defaultValues: licences[licenceIndex] ?? {
      state: licences[0]?.state ?? null,
      type: "",
      number: "",
      expiry: null,
    },
    onSubmit: (licence) =>
      saveLicences(
        isNew
          ? [...licences, licence]
          : licences.map((other, index) => (index === licenceIndex ? licence : other)),
        "Licence saved",
      ),
  });
  const expiry = useWatch({ control: form.control, name: "expiry" });
  const [deleteLicence] = useAction(async () => {
    const isConfirmed = await confirm({
      title: "Delete this licence?",
      message: "Reports that are already signed keep it.",
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    form.reset();
    await saveLicences(
      licences.filter((licence, index) => index !== licenceIndex),
      "Licence deleted",
    );
  });

  return (
    <FormScreen
      form={form}
      title={isNew ? "New licence" : "Edit licence"}
      subtitle={member.name}
      submitLabel="Save licence"
      headerActions={
        !isNew && (
          <IconButton
            icon="trash-outline"
            label="Delete licence"
            colour="red"
            onPress={() => deleteLicence()}
          />
        )
      }
    >
      <SelectField name="type" label="Type" options={TYPE_OPTIONS} allowsCustomValue />
      <SelectField name="state" label="State" options={STATE_OPTIONS} />
      <TextField
        name="number"
        label="Licence number"
        hint="As it appears on the licence or registration."
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <DateField name="expiry" label="Expiry" isOptional placeholder="No expiry" />
      {expiry ? (
        <TextButton
          label="Clear expiry"
          onPress={() => form.setValue("expiry", null, { shouldDirty: true })}
        />
      ) : null}
    </FormScreen>
  );
}
