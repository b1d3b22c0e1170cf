import { TRIAL_DAYS } from "@stringline/domain/limits";
import { createSignUpSchema } from "@stringline/domain/schemas/account";
import { useState } from "react";
import { z } from "zod";
import { postOrganisation } from "../../api/team";
import FormScreen from "../../components/Form/FormScreen";
import TextField from "../../components/Form/TextField";
import Notice from "../../components/ui/Notice";
import { useGateways } from "../../context/GatewayContext";
import { useSession } from "../../context/SessionContext";
import { useAppForm } from "../../hooks/useAppForm";

const schema = z.object({ name: createSignUpSchema(z).shape.organisationName.unwrap() });

export default function OrganisationForm() {
  const session = useSession();
  const { createId } = useGateways();
  const [id] = useState(() => createId());
  const form = useAppForm({
    schema,
    defaultValues: { name: "" },
    async onSubmit({ name }) {
      await postOrganisation(session.createClient(), { id, name });
      await session.refreshMemberships(id);
    },
  });

  return (
    <FormScreen form={form} title="New organisation" submitLabel="Start free trial">
      <TextField
        name="name"
        label="Business name"
        hint="Printed on your reports."
        autoComplete="organization"
        autoCapitalize="words"
        returnKeyType="go"
        onSubmitEditing={() => form.submit()}
      />
      <Notice
        icon="gift-outline"
        message={`You'll be its owner. It has its own team, projects and plan, and is free for ${TRIAL_DAYS} days.`}
      />
    </FormScreen>
  );
}
