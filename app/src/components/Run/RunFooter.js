import { useNavigation } from "@react-navigation/native";
import { listCompletionBlockers } from "@stringline/domain/completion";
import { formatCount } from "@stringline/domain/labels";
import { isAssignedInspector } from "@stringline/domain/permissions";
import { useGateways } from "../../context/GatewayContext";
import { useRun } from "../../context/RunContext";
import { useMembership } from "../../hooks/useMembership";
import { useRunActions, useRunValue } from "../../hooks/useRunValue";
import { findNextUnanswered, getInstanceLabel } from "../../utils/Run/runRows";
import Footer from "../Screen/Footer";
import Button from "../ui/Button";
import { showErrorMessage } from "../ui/toasts";

export default function RunFooter({ inspection, template, entries, getTopRow }) {
  const navigation = useNavigation();
  const { haptics } = useGateways();
  const { dispatch } = useRun();
  const { readRunState, flushDrafts } = useRunActions();
  const canComplete = isAssignedInspector(useMembership(), inspection);
  const hasUnanswered = useRunValue((runState) =>
    entries.some((entry) => !runState.getResult(entry)),
  );

  function handleNext() {
    dispatch({
      type: "showEntry",
      entry: findNextUnanswered(readRunState(), entries, getTopRow()),
    });
  }

  function showBlockers(blockers) {
    const [{ key, sectionId }] = blockers;
    haptics.playWarning();
    dispatch({ type: "showBlockers" });
    if (key) {
      dispatch({ type: "showEntry", entry: entries.find((entry) => entry.key === key) });
      showErrorMessage(
        `${formatCount(blockers.length, "item needs", "items need")} attention before you can complete.`,
      );
    } else {
      const section = template.sections.find(({ id }) => id === sectionId);
      dispatch({ type: "showSection", section });
      showErrorMessage(
        `Add at least one ${getInstanceLabel(section).toLowerCase()} before you complete.`,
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
        icon={hasUnanswered ? "arrow-down" : "checkmark"}
        label={hasUnanswered ? "Next unanswered" : "All answered"}
        disabled={!hasUnanswered}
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
