import { TRIAL_DAYS } from "@stringline/domain/limits";
import { createSignUpSchema } from "@stringline/domain/schemas/account";
import { z } from "zod";
import { postSignUp } from "../../api/auth";
import NewPasswordField from "../../components/Auth/NewPasswordField";
import EmailField from "../../components/Form/EmailField";
import FormScreen from "../../components/Form/FormScreen";
import TextField from "../../components/Form/TextField";
import Notice from "../../components/ui/Notice";
import { useSession } from "../../context/SessionContext";
import { useAppForm } from "../../hooks/useAppForm";

const schema = createSignUpSchema(z);

export default function SignUp({ navigation }) {
  const session = useSession();
  const form = useAppForm({
    schema,
    defaultValues: { name: "", organisationName: "", email: "", password: "" },
    fieldsByErrorCode: { email_taken: "email", common_password: "password" },
    onSubmit: async (account) => session.begin(await postSignUp(session.createClient(), account)),
  });

  return (
    <FormScreen form={form} title="Create an account" submitLabel="Start free trial">
      <Notice
        icon="gift-outline"
        message={`Everything is free for ${TRIAL_DAYS} days. No card needed. Joining a team instead?`}
        action={{ label: "I have an invite", onPress: () => navigation.navigate("InviteLink") }}
      />
      <TextField
        name="name"
        label="Your name"
        autoComplete="name"
        autoCapitalize="words"
        nextName="organisationName"
      />
      <TextField
        name="organisationName"
        label="Business name"
        hint="Printed on your reports."
        autoComplete="organization"
        autoCapitalize="words"
        nextName="email"
      />
      <EmailField textContentType="username" nextName="password" />
      <NewPasswordField onSubmitEditing={() => form.submit()} />
    </FormScreen>
  );
}
