import { format } from "date-fns/format";
import { parse } from "date-fns/parse";
import { useController } from "react-hook-form";
import { useDialogs } from "../../context/DialogContext";
import { useGateways } from "../../context/GatewayContext";
import SelectBox from "./SelectBox";

const MODES = {
  date: { valuePattern: "yyyy-MM-dd", textPattern: "EEE d MMM yyyy", icon: "calendar-outline" },
  time: { valuePattern: "HH:mm", textPattern: "h:mm aaa", icon: "time-outline" },
};

/** Holds a calendar date, "2027-03-15", or with mode "time" a wall-clock time, "09:15". */
export default function DateField({ name, mode = "date", ...props }) {
  const { clock } = useGateways();
  const { pickDate } = useDialogs();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ name });
  const { valuePattern, textPattern, icon } = MODES[mode];
  const date = value ? parse(value, valuePattern, clock.now()) : null;

  async function handlePress() {
    const pickedDate = await pickDate({ title: props.label, mode, value: date ?? clock.now() });
    if (pickedDate) onChange(format(pickedDate, valuePattern));
  }

  return (
    <SelectBox
      text={date && format(date, textPattern)}
      icon={icon}
      error={fieldState.error?.message}
      fieldRef={ref}
      onPress={handlePress}
      {...props}
    />
  );
}
