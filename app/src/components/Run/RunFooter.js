import { useNavigation } from "@react-navigation/native";
import { listCompletionBlockers, listEmptySections } from "@stringline/domain/completion";
import { formatCount } from "@stringline/domain/labels";
import { isAssignedInspector } from "@stringline/domain/permissions";
import { useWindowDimensions } from "react-native";
import { useGateways } from "../../context/GatewayContext";
import { useRun } from "../../context/RunContext";
import { useMembership } from "../../hooks/useMembership";
import { useRunActions, useRunValue } from "../../hooks/useRunValue";
import { findNextUnanswered, getInstanceLabel } from "../../utils/Run/runRows";
import Footer from "../Screen/Footer";
import Button from "../ui/Button";
import { showErrorMessage } from "../ui/toasts";

const MIN_FULL_LABEL_WIDTH = 385;

export default function RunFooter({ inspection, template, entries, getTopRow }) {
  const navigation = useNavigation();
  const { haptics } = useGateways();
  const { dispatch } = useRun();
  const { readRunState, flushDrafts } = useRunActions();
  const canComplete = isAssignedInspector(useMembership(), inspection);
  const hasUnanswered = useRunValue((runState) =>
    entries.some((entry) => !runState.getResult(entry)),
  );

  const [emptySection] = listEmptySections(template, inspection);
  const hasNext = hasUnanswered || Boolean(emptySection);

  const nextLabel = hasNext ? "Next unanswered" : "All answered";
  const isNarrow = useWindowDimensions().width < MIN_FULL_LABEL_WIDTH;

  function handleNext() {
    const entry = findNextUnanswered(readRunState(), entries, getTopRow());
    dispatch(entry ? { type: "showEntry", entry } : { type: "showSection", section: emptySection });
  }

  function showBlockers(blockers) {
    const [{ key }] = blockers;
    haptics.playWarning();
    dispatch({ type: "showBlockers" });
    if (key) {
      dispatch({ type: "showEntry", entry: entries.find((entry) => entry.key === key) });
      const need = blockers.every(({ reason }) => reason === "unanswered")
        ? "a result"
        : "attention";
      showErrorMessage(
        `${formatCount(blockers.length, "item still needs", "items still need")} ${need}.`,
      );
    } else {
      dispatch({ type: "showSection", section: emptySection });
      showErrorMessage(
        `Add at least one ${getInstanceLabel(emptySection).toLowerCase()} before you complete.`,
      );
    }
  }

  async function handleComplete() {
    if (!(await flushDrafts())) return;
    const { inspection: current, defects } = readRunState();
    const blockers = listCompletionBlockers({
      template,
      inspection: current,
      defects,
      photos: current.photos,
    });
    if (blockers.length > 0) showBlockers(blockers);
    else navigation.navigate("InspectionCompletion", { inspectionId: inspection.id });
  }

  return (
    <Footer hint={canComplete ? null : "Only the assigned inspector can complete this."}>
      <Button
        fill
        variant="secondary"
        icon={hasNext ? "arrow-down" : "checkmark"}
        label={hasNext && isNarrow ? "Next" : nextLabel}
        aria-label={nextLabel}
        disabled={!hasNext}
        onPress={handleNext}
      />
      <Button
        fill
        variant="success"
        label={inspection.selfCheck ? "Sign and complete" : "Complete"}
        disabled={!canComplete}
        onPress={handleComplete}
      />
    </Footer>
  );
}
