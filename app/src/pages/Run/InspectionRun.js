import { canRecordResults, isAssignedInspector } from "@stringline/domain/permissions";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import InspectionLoader from "../../components/Run/InspectionLoader";
import RunScreen from "../../components/Run/RunScreen";
import RecordPlaceholder from "../../components/Screen/RecordPlaceholder";
import { useWorkspace } from "../../context/WorkspaceContext";
import { useIsReadOnly, useMembership } from "../../hooks/useMembership";
import { useOlderRecords, useRecord } from "../../hooks/useRecords";
import { useRememberedSetup } from "../../hooks/useRememberedSetup";
import { useRunPosition } from "../../hooks/useRunPosition";
import { useStartPayload } from "../../hooks/useStartPayload";

const TITLE = "Inspection";

/** Starts a scheduled inspection for its assignee, then shows the run. */
function Run({ params, inspection, template }) {
  const workspace = useWorkspace();
  const membership = useMembership();
  const isReadOnly = useIsReadOnly();
  const createStartPayload = useStartPayload();
  const { id, status } = inspection;
  // Brings what this phone may lack: the parent of a re-inspection, and long-closed defects.
  useRecord("inspection", inspection.parentInspectionId);
  useOlderRecords("defect", { inspectionId: id }, { enabled: status === "completed" });

  const canStart =
    status === "scheduled" && !isReadOnly && isAssignedInspector(membership, inspection);
  const [shouldStart] = useState(canStart);
  const { mutate: startInspection, error } = useMutation({
    mutationFn: () =>
      workspace.saveEdits([
        { entity: "inspection", recordId: id, payload: createStartPayload(inspection) },
      ]),
  });
  useEffect(() => {
    if (shouldStart) startInspection();
  }, [shouldStart, startInspection]);

  if (shouldStart && canStart)
    return <RecordPlaceholder title={TITLE} query={{ error, refetch: startInspection }} />;
  const isEditable =
    status === "in_progress" && !isReadOnly && canRecordResults(membership, inspection);
  // The key returns the list to its top on completion and on reopening.
  return (
    <RunScreen
      key={status}
      params={params}
      template={template}
      isEditable={isEditable}
      isStarting={isEditable && (shouldStart || params.isNew === true)}
    />
  );
}

/** Params: `inspectionId`; `entryKey` or `instanceId` to show; `isNew` when the caller just started it. */
export default function InspectionRun({ route: { params } }) {
  const [, , isPositionLoaded] = useRunPosition(params.inspectionId);
  const isSetupLoaded = useRememberedSetup().isLoaded;
  return (
    <InspectionLoader
      inspectionId={params.inspectionId}
      title={TITLE}
      isReady={isPositionLoaded && isSetupLoaded}
    >
      {(inspection, template) => (
        <Run key={inspection.id} params={params} inspection={inspection} template={template} />
      )}
    </InspectionLoader>
  );
}
