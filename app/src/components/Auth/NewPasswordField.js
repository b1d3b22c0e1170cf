import { MIN_PASSWORD_LENGTH } from "@stringline/domain/limits";
import PasswordField from "../Form/PasswordField";

export default function NewPasswordField(props) {
  return (
    <PasswordField
      isNew
      name="password"
      label="Password"
      hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
      returnKeyType="go"
      {...props}
    />
  );
}
