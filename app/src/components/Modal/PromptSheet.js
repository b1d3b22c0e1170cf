import { MAX_NOTE_LENGTH, MAX_TITLE_LENGTH } from "@stringline/domain/limits";
import { useState } from "react";
import { useGateways } from "../../context/GatewayContext";
import TextBox from "../Form/TextBox";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import Sheet from "./Sheet";

/** Asks for one text. With `requiredMessage`, an empty text is refused with that message. */
export default function PromptSheet({
  title,
  message,
  label,
  initialValue = "",
  requiredMessage,
  submitLabel = "Save",
  isDestructive = false,
  onSelect,
  onClose,
  ...inputProps
}) {
  const { SheetTextInput } = useGateways();
  const [text, setText] = useState(initialValue);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const error = text.trim() ? undefined : requiredMessage;

  function handleSubmit() {
    setIsSubmitted(true);
    if (!error) onSelect(text.trim());
  }

  return (
    <Sheet title={title} isLocked={text !== initialValue} onClose={onClose}>
      {message ? <AppText colour="secondaryText">{message}</AppText> : null}
      <TextBox
        Input={SheetTextInput}
        label={label}
        value={text}
        error={isSubmitted ? error : undefined}
        autoFocus
        maxLength={inputProps.multiline ? MAX_NOTE_LENGTH : MAX_TITLE_LENGTH}
        onChangeText={setText}
        onSubmitEditing={inputProps.multiline ? undefined : handleSubmit}
        {...inputProps}
      />
      <Button
        label={submitLabel}
        variant={isDestructive ? "danger" : "primary"}
        onPress={handleSubmit}
      />
    </Sheet>
  );
}
