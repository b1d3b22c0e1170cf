import { parseInviteLink } from "@stringline/domain/invites";
import { z } from "zod";
import FormScreen from "../../components/Form/FormScreen";
import TextField from "../../components/Form/TextField";
import AppText from "../../components/ui/AppText";
import { useAppForm } from "../../hooks/useAppForm";

const schema = z.object({
  link: z
    .string()
    .refine(parseInviteLink, "That isn't an invite link. Copy the whole link from the email."),
});

export default function InviteLink({ navigation }) {
  const form = useAppForm({
    schema,
    defaultValues: { link: "" },
    onSubmit: ({ link }) => navigation.navigate("AcceptInvite", parseInviteLink(link)),
  });

  return (
    <FormScreen form={form} title="Join with an invite" submitLabel="Continue">
      <AppText colour="secondaryText">
        Open your invite email on this phone and tap its button. Or copy the link and paste it here.
      </AppText>
      <TextField
        name="link"
        label="Invite link"
        hint="No email? Check your junk mail, or ask for the invite to be sent again."
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={() => form.submit()}
      />
    </FormScreen>
  );
}
