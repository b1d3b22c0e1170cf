import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useWorkspace } from "../context/WorkspaceContext";

/**
 * A value remembered on this phone for the current user and organisation, such as a filter or a
 * draft. Returns `[value, saveValue, isLoaded]`; saving null restores `defaultValue`.
 */
export function usePreference(name, defaultValue) {
  const { orgId, storage } = useWorkspace();
  const queryClient = useQueryClient();
  const queryKey = [orgId, "preference", name];
  const storageKey = `preference/${name}`;
  const { data, isPending } = useQuery({
    queryKey,
    queryFn: () => storage.read(storageKey),
    staleTime: Infinity,
  });

  function saveValue(value) {
    queryClient.setQueryData(queryKey, value);
    return value === null ? storage.remove([storageKey]) : storage.write(storageKey, value);
  }
  return [data ?? defaultValue, saveValue, !isPending];
}
