import { useMemo } from "react";
import { useGateways } from "../context/GatewayContext";
import {
  ALL_STATUSES,
  createDefectLookups,
  DEFECT_COMPARATORS,
  selectDefects,
  createDefectQuery,
} from "../utils/Defects/selectDefects";
import { useDebouncedValue } from "./useDebouncedValue";
import { useOlderRecords, useRecords } from "./useRecords";
import { useIsOnline } from "./useSyncStatus";

const SERVER_SEARCH_DELAY_MS = 400;

/**
 * Returns `{ matches, counts, totalCount, isLoading, error, loadMore }` for `filters`, in the order
 * `sortKey`. Defects closed before the first pull's window are paged in from the server.
 */
export function useDefects(filters, sortKey) {
  const { clock } = useGateways();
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
  const lookups = useMemo(() => createDefectLookups(sites, memberships), [sites, memberships]);
  const { matches, counts } = selectDefects(sortedDefects, filters, {
    ...lookups,
    now: clock.now(),
  });
  return {
    matches,
    counts,
    totalCount: defects.length,
    isLoading: isLoading || (matches.length === 0 && olderPages.isLoading),
    error: error ?? (includesClosed ? olderPages.error : null),
    loadMore: includesClosed ? olderPages.loadMore : undefined,
  };
}
