import { useWorkspaceValue } from "../context/WorkspaceContext";

export function useIsOnline() {
  return useWorkspaceValue(({ engine }) => engine.status.isReachable);
}

export function useUnsentCount() {
  return useWorkspaceValue((workspace) => workspace.countUnsentWork());
}

export function useFlaggedCount() {
  return useWorkspaceValue(({ unsentWork }) => unsentWork.getSummary().flaggedCount);
}
