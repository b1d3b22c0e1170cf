import { useWorkspace } from "../context/WorkspaceContext";
import { useRememberedSetup } from "./useRememberedSetup";
import { findTemplateVersion, getStartVersionFields } from "./useTemplateVersion";

/** Returns a function from an inspection, or `{ templateId }`, to the payload that starts it now. */
export function useStartPayload() {
  const { view, clock } = useWorkspace();
  const { recallValues } = useRememberedSetup();
  return function createStartPayload(reference) {
    const setupValues = recallValues(findTemplateVersion(view, reference).setupFields);
    return {
      status: "in_progress",
      startedAt: clock.now().toISOString(),
      ...getStartVersionFields(view, reference),
      ...(Object.keys(setupValues).length > 0 && { setupValues }),
    };
  };
}
