import { createSignInSchema } from "@stringline/domain/schemas/account";
import { z } from "zod";
import { postSignIn } from "../../api/auth";
import AuthLayout from "../../components/Auth/AuthLayout";
import EmailField from "../../components/Form/EmailField";
import PasswordField from "../../components/Form/PasswordField";
import Button from "../../components/ui/Button";
import Notice from "../../components/ui/Notice";
import Row from "../../components/ui/Row";
import TextButton from "../../components/ui/TextButton";
import { useSession, useSessionState } from "../../context/SessionContext";
import { useAppForm } from "../../hooks/useAppForm";

const schema = createSignInSchema(z);

export default function SignIn({ navigation }) {
  const session = useSession();
  const { hasExpired } = useSessionState();
  const form = useAppForm({
    schema,
    defaultValues: { email: "", password: "" },
    messagesByCode: {
      rate_limited: "Too many attempts. Wait a few minutes, or reset your password to get in now.",
    },
    onSubmit: async (credentials) =>
      session.begin(await postSignIn(session.createClient(), credentials)),
  });

  return (
    <AuthLayout
      form={form}
      tagline="Inspections, defects and signed reports, with or without signal."
    >
      {hasExpired && (
        <Notice message="You were signed out. Any unsent work is safe, and sends when you sign in again." />
      )}
      <EmailField textContentType="username" nextName="password" />
      <PasswordField
        name="password"
        label="Password"
        returnKeyType="go"
        onSubmitEditing={() => form.submit()}
      />
      <Button label="Sign in" isLoading={form.formState.isSubmitting} onPress={form.submit} />
      <Button
        label="Create an account"
        variant="secondary"
        onPress={() => navigation.navigate("SignUp")}
      />
      <Row justify="space-around" wrap>
        <TextButton
          label="Forgot password?"
          onPress={() => navigation.navigate("ForgotPassword", { email: form.getValues("email") })}
        />
        <TextButton label="I have an invite" onPress={() => navigation.navigate("InviteLink")} />
      </Row>
    </AuthLayout>
  );
}
