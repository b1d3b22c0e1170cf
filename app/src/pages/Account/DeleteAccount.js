import { ACCOUNT_DELETION_TERMS, describeOwnerRefusal } from "@stringline/domain/accountDeletion";
import { formatCount } from "@stringline/domain/labels";
import { createSignInSchema } from "@stringline/domain/schemas/account";
import { z } from "zod";
import { postAccountDeletion } from "../../api/auth";
import FormScreen from "../../components/Form/FormScreen";
import PasswordField from "../../components/Form/PasswordField";
import ListCard from "../../components/ui/ListCard";
import ListRow from "../../components/ui/ListRow";
import { showToast } from "../../components/ui/toasts";
import { useDialogs } from "../../context/DialogContext";
import { useSession, useSessionState } from "../../context/SessionContext";
import { useAppForm } from "../../hooks/useAppForm";

const schema = createSignInSchema(z).pick({ password: true });

export default function DeleteAccount() {
  const session = useSession();
  const { user } = useSessionState();
  const { confirm } = useDialogs();

  function confirmDeletion() {
    const unsentCount = session.countUnsentWork();
    const warning =
      unsentCount > 0
        ? ` ${formatCount(unsentCount, "unsent change")} on this phone will be lost.`
        : "";
    return confirm({
      title: "Delete your account?",
      message: `This can't be undone.${warning}`,
      confirmLabel: "Delete for good",
      isDestructive: true,
    });
  }

  const form = useAppForm({
    schema,
    defaultValues: { password: "" },
    fieldsByErrorCode: { wrong_password: "password" },
    messagesByCode: { wrong_password: "That isn't your password." },
    async onSubmit({ password }) {
      if (!(await confirmDeletion())) return;
      try {
        await postAccountDeletion(session.createClient(), password);
      } catch (error) {
        if (error.code !== "owner_required") throw error;
        form.setError("root", { message: describeOwnerRefusal(error.details.organisationName) });
        return;
      }
      await session.eraseUser(user);
      showToast("Your account was deleted");
    },
  });

  return (
    <FormScreen
      form={form}
      title="Delete account"
      subtitle={user.email}
      submitLabel="Delete my account"
      submitVariant="danger"
    >
      <ListCard>
        {ACCOUNT_DELETION_TERMS.map(({ title, text }) => (
          <ListRow key={title} title={title} subtitle={text} />
        ))}
      </ListCard>
      <PasswordField name="password" label="Your password" />
    </FormScreen>
  );
}
