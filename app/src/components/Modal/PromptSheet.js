import { MAX_NOTE_LENGTH, MAX_TITLE_LENGTH } from "@stringline/domain/limits";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useGateways } from "../../context/GatewayContext";
import { describeError } from "../../utils/Errors/describeError";
import TextBox from "../Form/TextBox";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import Notice from "../ui/Notice";
import Sheet from "./Sheet";

/**
 * Asks for one text. With `requiredMessage`, an empty text is refused with that message. `onSave(text)`
 * runs before it closes; if that rejects, the text stays with the error, described by `messagesByCode`.
 */
export default function PromptSheet({
  title,
  message,
  label,
  initialValue = "",
  requiredMessage,
  submitLabel = "Save",
  isDestructive = false,
  onSave,
  messagesByCode,
  onSelect,
  onClose,
  ...inputProps
}) {
  const { SheetTextInput } = useGateways();
  const [text, setText] = useState(initialValue);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const error = text.trim() ? undefined : requiredMessage;
  const save = useMutation({
    async mutationFn(value) {
      await onSave?.(value);
      onSelect(value);
    },
  });

  function handleSubmit() {
    setIsSubmitted(true);
    if (!error && !save.isPending) save.mutate(text.trim());
  }

  return (
    <Sheet title={title} hasUnsavedEdits={text !== initialValue} onClose={onClose}>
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
      {save.error && <Notice tone="red" message={describeError(save.error, messagesByCode)} />}
      <Button
        label={submitLabel}
        variant={isDestructive ? "danger" : "primary"}
        isLoading={save.isPending}
        onPress={handleSubmit}
      />
    </Sheet>
  );
}
