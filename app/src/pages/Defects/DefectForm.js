import { useState } from "react";
import EditDefectForm from "../../components/Defect/EditDefectForm";
import NewDefectForm from "../../components/Defect/NewDefectForm";
import RecordPlaceholder from "../../components/Screen/RecordPlaceholder";
import { useIsReadOnly } from "../../hooks/useMembership";
import { useRecord } from "../../hooks/useRecords";

/**
 * Edits `defectId`, or raises a defect from `defaults` (payload fields, and `projectId` to narrow the
 * sites) with `copiedPhotos`, existing photos whose files it shares, and `draftPhotos`.
 */
export default function DefectForm({ navigation, route }) {
  const { defectId, defaults, copiedPhotos, draftPhotos } = route.params ?? {};
  const query = useRecord("defect", defectId);
  const disabledReason = useIsReadOnly() ? "Read-only until the plan is renewed." : undefined;
  // "Save and add another" mounts a new form, which resets its state and scroll position.
  const [{ savedCount, ...newDefectProps }, setNewDefect] = useState({
    savedCount: 0,
    defaults,
    copiedPhotos,
    draftPhotos,
  });

  function handleAddAnother(nextDefaults) {
    // The params hold what pickers returned to the previous form, such as its plan pin.
    navigation.replaceParams({});
    setNewDefect({ savedCount: savedCount + 1, defaults: nextDefaults });
  }

  if (!defectId) {
    return (
      <NewDefectForm
        key={savedCount}
        {...newDefectProps}
        disabledReason={disabledReason}
        onAddAnother={handleAddAnother}
      />
    );
  }
  if (!query.record) return <RecordPlaceholder title="Edit defect" query={query} />;
  return <EditDefectForm defect={query.record} disabledReason={disabledReason} />;
}
