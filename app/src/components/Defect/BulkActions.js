import { useIsFocused } from "@react-navigation/native";
import { formatCount, formatInteger } from "@stringline/domain/labels";
import { StyleSheet } from "react-native";
import { useDialogs } from "../../context/DialogContext";
import { useGateways } from "../../context/GatewayContext";
import { useWorkspace } from "../../context/WorkspaceContext";
import { useAction } from "../../hooks/useAction";
import { useAndroidBack } from "../../hooks/useAndroidBack";
import { useBottomInset } from "../../hooks/useBottomInset";
import { useContractorPicker } from "../../hooks/useContractorPicker";
import { colours, spacing } from "../../styles/tokens";
import { formatCalendarDate, getCalendarDate } from "../../utils/Date/dates";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import Column from "../ui/Column";
import Row from "../ui/Row";
import TextButton from "../ui/TextButton";
import { showToast } from "../ui/toasts";

/** Assigns the selected `defects` or changes their due date, in one save, then calls `onDone`. */
export default function BulkActions({ defects, isEverythingSelected, onToggleAll, onDone }) {
  const workspace = useWorkspace();
  const { clock } = useGateways();
  const { pickDate } = useDialogs();
  const { chooseContractor } = useContractorPicker(defects[0]?.trade);
  const bottomInset = useBottomInset();
  useAndroidBack(onDone, useIsFocused());
  const countText = formatCount(defects.length, "defect");

  const [saveField, isSaving] = useAction(async ({ name, value, message }) => {
    const changedDefects = defects.filter((defect) => defect[name] !== value);
    await workspace.saveEdits(
      changedDefects.map(({ id }) => ({
        entity: "defect",
        recordId: id,
        payload: { [name]: value },
      })),
    );
    showToast(message);
    onDone();
  });

  async function handleAssign() {
    const option = await chooseContractor(`Assign ${countText}`);
    if (option)
      saveField({
        name: "contractorMembershipId",
        value: option.value,
        message: `${countText} assigned to ${option.label}`,
      });
  }

  async function handleDueDate() {
    const date = await pickDate({
      title: `Due date for ${countText}`,
      mode: "date",
      value: clock.now(),
    });
    if (!date) return;
    const dueDate = getCalendarDate(date);
    saveField({
      name: "dueDate",
      value: dueDate,
      message: `${countText} now due ${formatCalendarDate(dueDate, "EEE d MMM")}`,
    });
  }

  const isDisabled = defects.length === 0 || isSaving;
  return (
    <Column style={[styles.bar, { paddingBottom: spacing.lg + bottomInset }]}>
      <Row gap="edge">
        <AppText weight="bold" aria-live="polite" style={styles.count}>
          {formatInteger(defects.length)} selected
        </AppText>
        <TextButton
          label={isEverythingSelected ? "Select none" : "Select all"}
          onPress={onToggleAll}
        />
        <TextButton label="Cancel" onPress={onDone} />
      </Row>
      <Row align="stretch">
        <Button
          fill
          variant="secondary"
          icon="calendar-outline"
          label="Due date"
          disabled={isDisabled}
          onPress={handleDueDate}
        />
        <Button
          fill
          icon="person-outline"
          label="Assign"
          disabled={isDisabled}
          onPress={handleAssign}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: spacing.edge,
    borderTopWidth: 1,
    borderTopColor: colours.divider,
    backgroundColor: colours.surface,
  },
  count: { flex: 1 },
});
