import { createPasswordChangeSchema } from "@stringline/domain/schemas/account";
import { z } from "zod";
import { postPasswordChange } from "../../api/auth";
import NewPasswordField from "../../components/Auth/NewPasswordField";
import FormScreen from "../../components/Form/FormScreen";
import PasswordField from "../../components/Form/PasswordField";
import Notice from "../../components/ui/Notice";
import { showToast } from "../../components/ui/toasts";
import { useSession } from "../../context/SessionContext";
import { useAppForm } from "../../hooks/useAppForm";

const schema = createPasswordChangeSchema(z);

export default function ChangePassword({ navigation }) {
  const session = useSession();
  const form = useAppForm({
    schema,
    defaultValues: { currentPassword: "", newPassword: "" },
    fieldsByErrorCode: { wrong_password: "currentPassword", common_password: "newPassword" },
    messagesByCode: { wrong_password: "That isn't your current password." },
    async onSubmit(passwords) {
      await postPasswordChange(session.createClient(), passwords);
      showToast("Password changed");
      navigation.goBack();
    },
  });

  return (
    <FormScreen form={form} title="Change password" submitLabel="Save password">
      <PasswordField name="currentPassword" label="Current password" nextName="newPassword" />
      <NewPasswordField
        name="newPassword"
        label="New password"
        onSubmitEditing={() => form.submit()}
      />
      <Notice message="You stay signed in here, and are signed out on your other phones." />
    </FormScreen>
  );
}
