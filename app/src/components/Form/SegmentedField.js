import { useController } from "react-hook-form";
import SegmentedControl from "../ui/SegmentedControl";
import FieldFrame from "./FieldFrame";

export default function SegmentedField({ name, label, hint, options, onValueChange }) {
  const { field, fieldState } = useController({ name });

  function handleChange(value) {
    field.onChange(value);
    onValueChange?.(value);
  }

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <SegmentedControl
        label={label}
        options={options}
        value={field.value}
        onChange={handleChange}
      />
    </FieldFrame>
  );
}
