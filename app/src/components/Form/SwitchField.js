import { useController } from "react-hook-form";
import SwitchRow from "./SwitchRow";

/** A SwitchRow bound to the form. */
export default function SwitchField({ name, ...props }) {
  const { field } = useController({ name });
  return <SwitchRow value={field.value} onValueChange={field.onChange} {...props} />;
}
