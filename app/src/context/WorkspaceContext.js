import { createContext, useContext, useSyncExternalStore } from "react";

export const WorkspaceContext = createContext(null);

/** Returns the Workspace of the current organisation. */
export function useWorkspace() {
  return useContext(WorkspaceContext);
}

/** Re-renders when `select(workspace)` changes. It must return a primitive or a memoised value. */
export function useWorkspaceValue(select) {
  const workspace = useWorkspace();
  return useSyncExternalStore(workspace.subscribe, () => select(workspace));
}
