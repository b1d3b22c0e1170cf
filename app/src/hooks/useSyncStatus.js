import { useWorkspaceValue } from "../context/WorkspaceContext";

export function useIsOnline() {
  return useWorkspaceValue(({ engine }) => engine.status.isReachable);
}

export function useUnsentCount() {
  return useWorkspaceValue((workspace) => workspace.countUnsentWork());
}

export function useFlaggedCount() {
  return useWorkspaceValue(
    ({ opQueue, uploadQueue }) =>
      [...opQueue.list(), ...uploadQueue.list()].filter((entry) => entry.flag).length,
  );
}
