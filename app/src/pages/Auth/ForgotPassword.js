import { createSignInSchema } from "@stringline/domain/schemas/account";
import { useState } from "react";
import { z } from "zod";
import { postPasswordResetRequest } from "../../api/auth";
import EmailField from "../../components/Form/EmailField";
import FormScreen from "../../components/Form/FormScreen";
import Screen from "../../components/Screen/Screen";
import StackHeader from "../../components/Screen/StackHeader";
import AppText from "../../components/ui/AppText";
import Button from "../../components/ui/Button";
import EmptyState from "../../components/ui/EmptyState";
import { useSession } from "../../context/SessionContext";
import { useAppForm } from "../../hooks/useAppForm";

const TITLE = "Reset your password";
const schema = createSignInSchema(z).pick({ email: true });

export default function ForgotPassword({ navigation, route }) {
  const session = useSession();
  const [recipientEmail, setRecipientEmail] = useState(null);
  const form = useAppForm({
    schema,
    defaultValues: { email: route.params?.email ?? "" },
    messagesByCode: {
      rate_limited:
        "Several links have been sent already. Use the latest one, or try again in an hour.",
    },
    async onSubmit({ email }) {
      await postPasswordResetRequest(session.createClient(), email);
      setRecipientEmail(email);
    },
  });

  if (recipientEmail) {
    return (
      <Screen header={<StackHeader title={TITLE} />}>
        <EmptyState
          icon="mail-unread-outline"
          title="Check your email"
          message={`If ${recipientEmail} has an account, a link is on its way. It works for one hour.`}
        >
          <Button label="Back to sign in" onPress={() => navigation.goBack()} />
          <Button
            label="Use another email"
            variant="secondary"
            onPress={() => setRecipientEmail(null)}
          />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <FormScreen form={form} title={TITLE} submitLabel="Email me a link">
      <AppText colour="secondaryText">
        Enter the email you sign in with to get a link for choosing a new password.
      </AppText>
      <EmailField returnKeyType="send" onSubmitEditing={() => form.submit()} />
    </FormScreen>
  );
}
