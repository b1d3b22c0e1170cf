import DateTimePicker from "@react-native-community/datetimepicker";
import { useState } from "react";
import { Platform } from "react-native";
import Sheet from "../components/Modal/Sheet";
import Button from "../components/ui/Button";

/** Mounted while open. `mode` is "date" or "time"; `value` is a Date in the device's zone. */
export default function DatePicker({ title, mode, value, onSelect, onClose }) {
  const [draftValue, setDraftValue] = useState(value);
  if (Platform.OS === "android") {
    return (
      <DateTimePicker
        mode={mode}
        value={draftValue}
        onValueChange={(event, date) => onSelect(date)}
        onDismiss={onClose}
      />
    );
  }
  return (
    <Sheet title={title} hasOwnGestures onClose={onClose}>
      <DateTimePicker
        mode={mode}
        display={mode === "date" ? "inline" : "spinner"}
        locale="en-AU"
        themeVariant="light"
        value={draftValue}
        onValueChange={(event, date) => setDraftValue(date)}
      />
      <Button label="Done" onPress={() => onSelect(draftValue)} />
    </Sheet>
  );
}
