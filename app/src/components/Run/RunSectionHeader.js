import { canPassInBulk } from "@stringline/domain/checklist";
import { formatCount } from "@stringline/domain/labels";
import { StyleSheet } from "react-native";
import { useDialogs } from "../../context/DialogContext";
import { useGateways } from "../../context/GatewayContext";
import { useRun } from "../../context/RunContext";
import { useRunActions, useRunValue } from "../../hooks/useRunValue";
import { spacing } from "../../styles/tokens";
import { listSettledKeys } from "../../utils/Run/listState";
import Column from "../ui/Column";
import IconButton from "../ui/IconButton";
import Row from "../ui/Row";
import SectionHeader from "../ui/SectionHeader";
import { showError, showToast } from "../ui/toasts";

function listOptions(unansweredEntries) {
  const passableEntries = unansweredEntries.filter(({ item }) => canPassInBulk(item));
  const skippedCount = unansweredEntries.length - passableEntries.length;
  const skipNote =
    skippedCount > 0
      ? ` Leaves ${skippedCount} that ${skippedCount === 1 ? "is high risk or needs" : "are high risk or need"} a photo or reading.`
      : "";
  return [
    {
      value: "pass",
      label: "Pass the rest",
      icon: "checkmark-done",
      description: `${formatCount(passableEntries.length, "item")}.${skipNote}`,
      entries: passableEntries,
    },
    {
      value: "na",
      label: "Mark the rest N/A",
      icon: "remove",
      description: `${formatCount(unansweredEntries.length, "item")}.`,
      entries: unansweredEntries,
    },
  ].filter(({ entries }) => entries.length > 0);
}

/** A section's title and count, with the actions on all of its `entries`. */
export default function RunSectionHeader({ title, entries }) {
  const { isEditable, dispatch } = useRun();
  const { haptics } = useGateways();
  const { chooseOption } = useDialogs();
  const { readRunState, saveResults } = useRunActions();
  const answeredCount = useRunValue((runState) => runState.countResults(entries).answered);
  const filterByResult = (candidates, result) =>
    candidates.filter((entry) => readRunState().getResult(entry) === result);

  async function answerEntries(candidates, result) {
    const answeredEntries = filterByResult(candidates, null);
    await saveResults(answeredEntries, { result });
    haptics.playSelection();
    // Undo leaves an entry that has been given another result since.
    const undoAnswers = () =>
      saveResults(filterByResult(answeredEntries, result), { result: null }).catch(showError);
    showToast(
      `${formatCount(answeredEntries.length, "item")} ${result === "pass" ? "passed" : "marked N/A"}`,
      { label: "Undo", onPress: undoAnswers },
    );
  }

  async function handleOpenActions() {
    const choice = await chooseOption({
      title,
      options: [
        ...listOptions(filterByResult(entries, null)),
        { value: "collapse", label: "Collapse finished items", icon: "contract-outline" },
      ],
    });
    if (choice?.entries) await answerEntries(choice.entries, choice.value).catch(showError);
    else if (choice) dispatch({ type: "collapse", keys: listSettledKeys(readRunState(), entries) });
  }

  return (
    <Row align="flex-end">
      <Column fill>
        <SectionHeader
          title={title}
          detail={entries.length > 0 && `${answeredCount} of ${entries.length}`}
        />
      </Column>
      {isEditable && entries.length > 0 && (
        <IconButton
          icon="ellipsis-horizontal"
          label={`Actions for ${title}`}
          size={20}
          style={styles.actions}
          onPress={handleOpenActions}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: { marginVertical: -spacing.card, marginHorizontal: -spacing.md },
});
