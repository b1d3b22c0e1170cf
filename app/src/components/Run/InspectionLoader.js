import { useEntityLoad, useRecord } from "../../hooks/useRecords";
import { useTemplateVersion } from "../../hooks/useTemplateVersion";
import RecordPlaceholder from "../Screen/RecordPlaceholder";

/**
 * Renders `children(inspection, template)` once both, and the cached defects, are in memory. Until
 * then, and while `isReady` is false, it shows the placeholder page.
 */
export default function InspectionLoader({ inspectionId, title, isReady = true, children }) {
  const inspectionQuery = useRecord("inspection", inspectionId);
  const { record: inspection } = inspectionQuery;
  const templateQuery = useTemplateVersion(inspection);
  const areDefectsLoaded = useEntityLoad("defect");
  if (inspection && templateQuery.template && areDefectsLoaded && isReady)
    return children(inspection, templateQuery.template);
  return <RecordPlaceholder title={title} query={inspection ? templateQuery : inspectionQuery} />;
}
