import { useWorkspaceValue } from "../context/WorkspaceContext";

export function useIsOnline() {
  return useWorkspaceValue(({ engine }) => engine.status.isReachable);
}

/** False until the first pull has ended. */
export function useHasPulled() {
  return useWorkspaceValue(({ syncState }) => Boolean(syncState.lastSyncedAt));
}

export function useUnsentCount() {
  return useWorkspaceValue((workspace) => workspace.countUnsentWork());
}

export function useFlaggedCount() {
  return useWorkspaceValue(({ unsentWork }) => unsentWork.getSummary().flaggedCount);
}
