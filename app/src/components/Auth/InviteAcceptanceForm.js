import { useNavigation } from "@react-navigation/native";
import { ROLE_LABELS } from "@stringline/domain/labels";
import { createSignInSchema, createSignUpSchema } from "@stringline/domain/schemas/account";
import { z } from "zod";
import { postSignIn, postSignUp } from "../../api/auth";
import { postInviteAcceptance } from "../../api/team";
import { useSession } from "../../context/SessionContext";
import { useAppForm } from "../../hooks/useAppForm";
import { useConfirmDiscardAll } from "../../hooks/useDiscardGuard";
import FormScreen from "../Form/FormScreen";
import PasswordField from "../Form/PasswordField";
import TextField from "../Form/TextField";
import AppText from "../ui/AppText";
import Avatar from "../ui/Avatar";
import Card from "../ui/Card";
import Column from "../ui/Column";
import DetailGrid from "../ui/DetailGrid";
import Divider from "../ui/Divider";
import Row from "../ui/Row";
import TextButton from "../ui/TextButton";
import { showToast } from "../ui/toasts";
import NewPasswordField from "./NewPasswordField";

/** How the invited person proves who they are. Each `accept` also opens the organisation. */
const MODES = {
  signedIn: {
    schema: z.object({}),
    submitLabel: "Accept invite",
    async accept(session, link) {
      const { orgId } = await postInviteAcceptance(session.createClient(), link);
      await session.refreshMemberships(orgId);
    },
  },
  signIn: {
    schema: createSignInSchema(z),
    submitLabel: "Sign in and join",
    async accept(session, link, credentials) {
      const response = await postSignIn(session.createClient(), credentials);
      const { orgId } = await postInviteAcceptance(
        session.createClient(undefined, response.token),
        link,
      );
      await session.begin(response, orgId);
    },
  },
  signUp: {
    schema: createSignUpSchema(z),
    submitLabel: "Create account and join",
    accept: async (session, link, account) =>
      session.begin(await postSignUp(session.createClient(), { ...account, invite: link })),
  },
};

export function describeLapsedInvite({ organisationName }) {
  return `The Stringline plan of ${organisationName} has ended. Ask them to renew it, then open this link again.`;
}

/** `mode` is a key of MODES, `link` is `{ id, token }` and `invite` is its preview. */
export default function InviteAcceptanceForm({ mode, link, invite }) {
  const navigation = useNavigation();
  const session = useSession();
  const confirmDiscardAll = useConfirmDiscardAll();
  const { schema, submitLabel, accept } = MODES[mode];
  const { organisationName, email, role, invitedByName } = invite;
  const form = useAppForm({
    schema,
    defaultValues: { name: "", email, password: "" },
    fieldsByErrorCode: { common_password: "password", invalid_credentials: "password" },
    messagesByCode: {
      invalid_credentials: "That isn't the password for this email.",
      invite_expired: "This invite is no longer valid. Ask for a new one.",
      plan_lapsed: describeLapsedInvite(invite),
      not_found: "This invite was withdrawn or replaced. Ask for a new one.",
    },
    async onSubmit(values) {
      // A link can open this page over a form, which joining would close.
      if (mode === "signedIn" && !(await confirmDiscardAll())) return;
      await accept(session, link, values);
      showToast(`You joined ${organisationName}`);
    },
  });

  return (
    <FormScreen form={form} title="Your invite" submitLabel={submitLabel}>
      <Card gap="lg">
        <Row gap="lg">
          <Avatar name={organisationName} size={52} />
          <Column fill>
            <AppText role="heading" variant="title">{`Join ${organisationName}`}</AppText>
            {invitedByName && (
              <AppText
                variant="label"
                colour="secondaryText"
              >{`Invited by ${invitedByName}`}</AppText>
            )}
          </Column>
        </Row>
        <Divider />
        <DetailGrid
          details={[
            { label: "Your role", value: ROLE_LABELS[role], isWide: true },
            { label: "Your email", value: email, isWide: true },
          ]}
        />
      </Card>
      {mode === "signedIn" && (
        <AppText colour="secondaryText">
          Your other organisations stay as they are. Switch between them from the top of any tab.
        </AppText>
      )}
      {mode === "signUp" && (
        <>
          <TextField
            name="name"
            label="Your name"
            autoComplete="name"
            autoCapitalize="words"
            nextName="password"
          />
          <NewPasswordField label="Choose a password" onSubmitEditing={() => form.submit()} />
        </>
      )}
      {mode === "signIn" && (
        <>
          <PasswordField
            name="password"
            label="Password"
            hint="You already have an account with this email."
            returnKeyType="go"
            onSubmitEditing={() => form.submit()}
          />
          <TextButton
            label="Forgot password?"
            onPress={() => navigation.navigate("ForgotPassword", { email })}
          />
        </>
      )}
    </FormScreen>
  );
}
