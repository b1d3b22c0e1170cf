import { INVITE_EXPIRY_DAYS } from "@stringline/domain/limits";
import { createInviteSchema } from "@stringline/domain/schemas/team";
import { listGrantableRoles } from "@stringline/domain/teamRules";
import { useWatch } from "react-hook-form";
import { z } from "zod";
import EmailField from "../../components/Form/EmailField";
import FormScreen from "../../components/Form/FormScreen";
import SelectField from "../../components/Form/SelectField";
import TextField from "../../components/Form/TextField";
import DisciplinesField from "../../components/Team/DisciplinesField";
import { createRoleOptions, describeRole } from "../../components/Team/memberText";
import TradeFields from "../../components/Team/TradeFields";
import { useAppForm } from "../../hooks/useAppForm";
import { INVITE_FORM_ERRORS, useSendInvite } from "../../hooks/useInvites";
import { useMembership } from "../../hooks/useMembership";

const schema = createInviteSchema(z);

export default function InviteForm({ navigation }) {
  const roles = listGrantableRoles(useMembership());
  const sendInvite = useSendInvite();
  const form = useAppForm({
    ...INVITE_FORM_ERRORS,
    schema,
    defaultValues: {
      email: "",
      role: roles.includes("inspector") ? "inspector" : "contractor",
      name: "",
      company: "",
      trade: null,
      disciplines: [],
    },
    async onSubmit(values) {
      await sendInvite(values.role === "contractor" ? { ...values, disciplines: [] } : values);
      navigation.goBack();
    },
  });
  const role = useWatch({ control: form.control, name: "role" });

  return (
    <FormScreen form={form} title="Invite by email" submitLabel="Send invite">
      <EmailField
        autoComplete="off"
        hint={`They get a link that works for ${INVITE_EXPIRY_DAYS} days.`}
      />
      <SelectField
        name="role"
        label="Role"
        options={createRoleOptions(roles)}
        hint={`${describeRole(role)}.`}
        disabled={roles.length < 2}
      />
      {role === "contractor" ? (
        <TextField name="name" label="Name" isOptional autoCapitalize="words" nextName="company" />
      ) : (
        <DisciplinesField />
      )}
      <TradeFields />
    </FormScreen>
  );
}
