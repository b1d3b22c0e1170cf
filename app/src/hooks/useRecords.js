import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useWorkspace, useWorkspaceValue } from "../context/WorkspaceContext";

/** Reads the cached records of `entity` into memory. Returns true once they are there. */
export function useEntityLoad(entity) {
  const workspace = useWorkspace();
  const isLoaded = useWorkspaceValue(({ cache }) => cache.isLoaded(entity));
  // Not a query: every card calls this, and each would create a query observer.
  const [loadError, setLoadError] = useState(null);
  useEffect(() => {
    if (!isLoaded) workspace.cache.load(entity).catch(setLoadError);
  }, [workspace, entity, isLoaded]);
  if (loadError) throw loadError;
  return isLoaded;
}

/**
 * Returns `{ records, isLoading, error }`: every record of `entity` on this phone, with unsent edits
 * applied. `isLoading` and `error` concern the first pull only.
 */
export function useRecords(entity) {
  const isLoaded = useEntityLoad(entity);
  const records = useWorkspaceValue(({ view }) => view.listRecords(entity));
  const isAwaitingFirstPull =
    useWorkspaceValue(({ syncState }) => !syncState.lastSyncedAt) && records.length === 0;
  const error = useWorkspaceValue(({ engine }) =>
    isAwaitingFirstPull ? engine.status.error : null,
  );
  return { records, isLoading: !isLoaded || (isAwaitingFirstPull && !error), error };
}

/** Returns the record if this phone holds it. It never asks the server. */
export function useCachedRecord(entity, id) {
  useEntityLoad(entity);
  return useWorkspaceValue(({ view }) => view.getRecord(entity, id));
}

/** Returns `{ record, isLoading, error, refetch }`, fetching a record that is not on this phone. */
export function useRecord(entity, id) {
  const workspace = useWorkspace();
  const isLoaded = useEntityLoad(entity);
  const record = useWorkspaceValue(({ view }) => view.getRecord(entity, id));
  const { error, refetch, isSuccess, isFetching } = useQuery({
    queryKey: [workspace.orgId, "record", entity, id],
    queryFn: () => workspace.fetchRecord(entity, id),
    enabled: Boolean(id) && isLoaded && !record,
    gcTime: 0,
  });
  const missingError = error ?? (isSuccess && !isFetching ? { code: "not_found" } : null);
  return {
    record,
    isLoading: Boolean(id) && !record && !missingError,
    error: record ? null : missingError,
    refetch,
  };
}

/**
 * Pages older records of `entity` from its list route into the cache, where useRecords shows them.
 * Returns react-query's infinite query result, plus `loadMore` for a list's onEndReached.
 */
export function useOlderRecords(entity, filters, { enabled = true } = {}) {
  const workspace = useWorkspace();
  const query = useInfiniteQuery({
    queryKey: [workspace.orgId, "pages", entity, filters],
    queryFn: async ({ pageParam }) => ({
      nextCursor: (await workspace.fetchRecordPage(entity, { ...filters, cursor: pageParam }))
        .nextCursor,
    }),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    staleTime: Infinity,
    enabled,
  });
  return {
    ...query,
    loadMore: () => query.hasNextPage && !query.isFetching && query.fetchNextPage(),
  };
}
