import { useController, useFormContext } from "react-hook-form";
import TextBox from "./TextBox";

/** A TextBox bound to the form. The return key moves to the field `nextName`, if one is given. */
export default function TextField({ name, nextName, ...props }) {
  const { setFocus } = useFormContext();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ name });
  const returnKeyProps = nextName && {
    returnKeyType: "next",
    submitBehavior: "submit",
    onSubmitEditing: () => setFocus(nextName),
  };
  return (
    <TextBox
      ref={ref}
      value={value ?? ""}
      error={fieldState.error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
      {...returnKeyProps}
      {...props}
    />
  );
}
