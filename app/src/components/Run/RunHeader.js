import { useDialogs } from "../../context/DialogContext";
import { useRun } from "../../context/RunContext";
import { useCachedRecord } from "../../hooks/useRecords";
import { useRunActions, useRunValue } from "../../hooks/useRunValue";
import { formatSiteLine } from "../../utils/Sites/formatSiteLine";
import ResultProgress from "../Inspection/ResultProgress";
import StackHeader from "../Screen/StackHeader";
import IconButton from "../ui/IconButton";
import RunIndexSheet from "./RunIndexSheet";

function RunProgress({ entries }) {
  return <ResultProgress counts={useRunValue((runState) => runState.countResults(entries))} />;
}

function formatSubtitle({ selfCheck, parentInspectionId }, template, site) {
  if (parentInspectionId) return `Re-inspection · ${formatSiteLine(site)}`;
  if (selfCheck) return `Self-check · ${formatSiteLine(site)}`;
  // Without the suburb, so that the version stays in view.
  return `${formatSiteLine(site).split(", ").slice(0, 2).join(", ")} · Version ${template.version}`;
}

export default function RunHeader({ inspection, template, entries, filter }) {
  const { dispatch } = useRun();
  const { openDialog } = useDialogs();
  const { readRunState } = useRunActions();
  const site = useCachedRecord("site", inspection.siteId);

  async function handleOpenIndex() {
    const action = await openDialog(RunIndexSheet, { runState: readRunState(), entries, filter });
    if (action) dispatch(action);
  }

  return (
    <StackHeader
      title={template.name}
      subtitle={formatSubtitle(inspection, template, site)}
      actions={<IconButton icon="list" label="Sections and filters" onPress={handleOpenIndex} />}
    >
      <RunProgress entries={entries} />
    </StackHeader>
  );
}
