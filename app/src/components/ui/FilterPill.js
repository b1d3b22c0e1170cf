import { useDialogs } from "../../context/DialogContext";
import PillButton from "./PillButton";

/** A filter over `options`, each `{ value, label }`. A null `value` means no filter. */
export default function FilterPill({ label, allLabel = "All", options, value = null, onChange }) {
  const { chooseOption } = useDialogs();
  const selectedOption = options.find((option) => option.value === value);

  async function handlePress() {
    const choice = await chooseOption({
      title: label,
      options: [{ value: null, label: allLabel }, ...options],
      selectedValue: value,
    });
    if (choice) onChange(choice.value);
  }

  return (
    <PillButton
      label={selectedOption?.label ?? label}
      aria-label={`${label}: ${selectedOption?.label ?? allLabel}`}
      trailingIcon="chevron-down"
      isSelected={value !== null}
      onPress={handlePress}
    />
  );
}
