import { listChecklistEntries } from "@stringline/domain/checklist";
import { pickProperties } from "@stringline/domain/collections";
import { memo, useEffect, useEffectEvent, useMemo, useReducer, useRef, useState } from "react";
import { RunContext } from "../../context/RunContext";
import { useWorkspace } from "../../context/WorkspaceContext";
import { useRunLocation } from "../../hooks/useRunLocation";
import { useRunPosition } from "../../hooks/useRunPosition";
import { useInspectionValue } from "../../hooks/useRunValue";
import { useSaveOnExit } from "../../hooks/useSaveOnExit";
import { createListState, reduceListState } from "../../utils/Run/listState";
import { listRunRows } from "../../utils/Run/runRows";
import { getRunState } from "../../utils/Run/runState";
import Screen from "../Screen/Screen";
import { showError } from "../ui/toasts";
import RunBody from "./RunBody";
import RunFooter from "./RunFooter";
import RunHeader from "./RunHeader";
import RunList from "./RunList";
import RunOverview from "./RunOverview";

/** What the frame of the run reads. Results and attachments are left to the cards. */
const FRAME_FIELDS = [
  "id",
  "projectId",
  "siteId",
  "inspectorId",
  "parentInspectionId",
  "selfCheck",
  "status",
  "startedAt",
  "cancellationReason",
  "completionError",
  "gpsLat",
  "gpsAccuracyM",
  "setupValues",
  "sectionInstances",
  "includedEntryKeys",
];

/** `params` are those of the InspectionRun route. */
function RunScreen({ params, template, isEditable, isStarting }) {
  const { inspectionId, entryKey } = params;
  const { view } = useWorkspace();
  const inspection = useInspectionValue(inspectionId, (runState) =>
    pickProperties(runState.inspection, FRAME_FIELDS),
  );
  const entries = useMemo(() => listChecklistEntries(template, inspection), [template, inspection]);
  const [savedPosition, savePosition] = useRunPosition(inspectionId);
  const [listState, dispatch] = useReducer(reduceListState, null, () =>
    createListState({
      runState: getRunState(view, inspectionId),
      entries,
      requestedKey: entryKey,
      savedPosition: isEditable ? savedPosition : null,
    }),
  );
  const rows = useMemo(
    () => listRunRows({ template, inspection, entries, listState }),
    [template, inspection, entries, listState],
  );
  const { filter, showsBlockers, scrollTarget, instanceIds } = listState;
  const [draftFlushers] = useState(() => new Set());
  const run = useMemo(
    () => ({ inspectionId, isEditable, showsBlockers, dispatch, draftFlushers }),
    [inspectionId, isEditable, showsBlockers, draftFlushers],
  );
  const location = useRunLocation(inspectionId, isStarting);

  const listRef = useRef(null);
  const getTopRow = () => rows[listRef.current?.getFirstVisibleIndex()];
  // Tracked while scrolling, because the list is already gone when the run unmounts.
  const topRowIdRef = useRef(scrollTarget.rowId);
  useSaveOnExit(
    () => isEditable && savePosition({ rowId: topRowIdRef.current, instanceIds }).catch(showError),
  );

  const [initialParams] = useState(params);
  const showRequestedRow = useEffectEvent(() => {
    const entry = entries.find(
      (candidate) => candidate.key === entryKey || candidate.instanceId === params.instanceId,
    );
    if (entry)
      dispatch(
        params.instanceId ? { type: "showSection", ...entry } : { type: "showEntry", entry },
      );
  });
  useEffect(() => {
    if (params !== initialParams) showRequestedRow();
  }, [params, initialParams]);

  return (
    <RunContext value={run}>
      <Screen
        header={
          <RunHeader
            inspection={inspection}
            template={template}
            entries={entries}
            filter={filter}
          />
        }
        footer={
          isEditable && (
            <RunFooter
              inspection={inspection}
              template={template}
              entries={entries}
              getTopRow={getTopRow}
            />
          )
        }
      >
        <RunBody completionError={inspection.completionError} filter={filter}>
          <RunList
            listRef={listRef}
            rows={rows}
            overview={
              <RunOverview inspection={inspection} template={template} location={location} />
            }
            scrollTarget={scrollTarget}
            onScroll={() => (topRowIdRef.current = getTopRow()?.id)}
          />
        </RunBody>
      </Screen>
    </RunContext>
  );
}

export default memo(RunScreen);
