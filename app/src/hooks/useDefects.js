import { useDeferredValue, useMemo } from "react";
import {
  ALL_STATUSES,
  createDefectQuery,
  createSearchTextCache,
  DEFECT_COMPARATORS,
  listOverdueFlags,
  selectDefects,
} from "../utils/Defects/selectDefects";
import { useCurrentMinute } from "./useCurrentMinute";
import { useDebouncedValue } from "./useDebouncedValue";
import { usePreference } from "./usePreference";
import { useOlderRecords, useRecords } from "./useRecords";
import { useIsOnline } from "./useSyncStatus";

const SERVER_SEARCH_DELAY_MS = 400;

/** Returns the remembered key of DEFECT_COMPARATORS, and a function that saves another. */
export function useDefectSortKey() {
  return usePreference("defects.sort", "dueDate");
}

/**
 * Returns `{ matches, counts, totalCount, isLoading, error, loadMore }` for `filters`, in the order
 * `sortKey`. Defects closed before the first pull's window are paged in from the server.
 */
export function useDefects(filters, sortKey, isSearchOpen) {
  const now = useCurrentMinute();
  const isOnline = useIsOnline();
  const { records: defects, isLoading, error } = useRecords("defect");
  const { records: sites } = useRecords("site");
  const { records: memberships } = useRecords("membership");
  const includesClosed = !filters.overdue && [ALL_STATUSES, "closed"].includes(filters.status);
  const search = useDebouncedValue(includesClosed ? filters.search : "", SERVER_SEARCH_DELAY_MS);
  const olderPages = useOlderRecords(
    "defect",
    createDefectQuery({ ...filters, search, status: "closed" }),
    {
      enabled: includesClosed && isOnline,
    },
  );

  const sortedDefects = useMemo(
    () => [...defects].sort(DEFECT_COMPARATORS[sortKey]),
    [defects, sortKey],
  );
  const overdueFlags = useMemo(
    () => listOverdueFlags(sortedDefects, sites, now),
    [sortedDefects, sites, now],
  );
  const getSearchText = useMemo(
    () => createSearchTextCache(sites, memberships),
    [sites, memberships],
  );
  // Built once the search field has been drawn, so that the first keystroke does not wait for them.
  const needsSearchTexts = useDeferredValue(isSearchOpen) || Boolean(filters.search);
  const searchTexts = useMemo(
    () => (needsSearchTexts ? sortedDefects.map(getSearchText) : null),
    [needsSearchTexts, sortedDefects, getSearchText],
  );
  const { matches, counts } = selectDefects(
    { defects: sortedDefects, overdueFlags, searchTexts },
    filters,
  );
  return {
    matches,
    counts,
    totalCount: defects.length,
    isLoading: isLoading || (matches.length === 0 && olderPages.isLoading),
    error: error ?? (includesClosed ? olderPages.error : null),
    loadMore: includesClosed ? olderPages.loadMore : undefined,
  };
}
