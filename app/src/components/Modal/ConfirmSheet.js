import AppText from "../ui/AppText";
import Button from "../ui/Button";
import Sheet from "./Sheet";

export default function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  isDestructive = false,
  onSelect,
  onClose,
}) {
  return (
    <Sheet title={title} onClose={onClose}>
      <AppText colour="secondaryText">{message}</AppText>
      <Button
        label={confirmLabel}
        variant={isDestructive ? "danger" : "primary"}
        onPress={() => onSelect(true)}
      />
      <Button label={cancelLabel} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
