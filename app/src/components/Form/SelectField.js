import { useController } from "react-hook-form";
import { useDialogs } from "../../context/DialogContext";
import SelectBox from "./SelectBox";

/**
 * A choice bound to the form; see OptionSheet for `options`. Choosing an option that has `onPress`
 * calls it instead of setting the value. `onValueChange` follows a change.
 */
export default function SelectField({ name, options, allowsCustomValue, onValueChange, ...props }) {
  const { chooseOption } = useDialogs();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ name });
  const text =
    options.find((option) => option.value === value)?.label ?? (allowsCustomValue ? value : null);

  async function handlePress() {
    const choice = await chooseOption({
      title: props.label,
      options,
      allowsCustomValue,
      selectedValue: value,
    });
    if (choice?.onPress) {
      choice.onPress();
    } else if (choice) {
      onChange(choice.value);
      onValueChange?.(choice.value);
    }
  }

  return (
    <SelectBox
      text={text}
      error={fieldState.error?.message}
      fieldRef={ref}
      onPress={handlePress}
      {...props}
    />
  );
}
