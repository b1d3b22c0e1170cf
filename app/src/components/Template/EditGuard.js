import { useIsReadOnly } from "../../hooks/useMembership";
import { useCanEditTemplates } from "../../hooks/useTemplates";
import RecordPlaceholder from "../Screen/RecordPlaceholder";

/** Renders `children` once `isLoaded`, for a member who may edit templates. */
export default function EditGuard({ title, isLoaded = true, children }) {
  const canEdit = useCanEditTemplates();
  const isReadOnly = useIsReadOnly();
  if (canEdit && isLoaded) return children;
  const error = canEdit ? null : { code: isReadOnly ? "plan_lapsed" : "forbidden" };
  return <RecordPlaceholder title={title} query={{ error }} />;
}
