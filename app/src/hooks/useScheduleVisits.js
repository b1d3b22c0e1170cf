import { groupBy } from "@stringline/domain/collections";
import { OFFLINE_WINDOW_DAYS } from "@stringline/domain/limits";
import { getScheduledEnd, isUnfinished } from "@stringline/domain/scheduling";
import { useEffect, useMemo } from "react";
import { getCalendarDate, mapSiteZones } from "../utils/Date/dates";
import { sortByStart } from "../utils/Schedule/scheduleRows";
import { addCalendarDays } from "../utils/Schedule/weeks";
import { useOlderRecords, useRecords } from "./useRecords";

const PAGE_SIZE = 200;

/** Fetches every page of a week that the feed's first pull does not cover. */
function useOlderWeek(weekDates, today) {
  // A day of margin on each side covers every site's time zone.
  const from = `${addCalendarDays(weekDates[0], -1)}T00:00:00.000Z`;
  const to = `${addCalendarDays(weekDates.at(-1), 2)}T00:00:00.000Z`;
  const enabled = weekDates[0] <= addCalendarDays(today, -OFFLINE_WINDOW_DAYS);
  const query = useOlderRecords("inspection", { from, to, limit: PAGE_SIZE }, { enabled });
  const { isError, loadMore } = query;
  useEffect(() => {
    if (!isError) loadMore();
  }, [isError, loadMore]);
  return query;
}

/**
 * The inspections that pass `matchesFilters`, grouped by the calendar date at their site.
 * `hiddenByDate` holds the rest. `overdueVisits` are unfinished visits from before today.
 */
export function useScheduleVisits({ weekDates, now, matchesFilters }) {
  const today = getCalendarDate(now);
  const { records: inspections, isLoading, error } = useRecords("inspection");
  const { records: sites } = useRecords("site");
  const olderWeek = useOlderWeek(weekDates, today);
  // Distinguishes a new organisation from one whose inspections are all older than the first pull.
  useOlderRecords("inspection", { limit: 1 }, { enabled: !isLoading && inspections.length === 0 });

  const { visitsByDate, hiddenByDate } = useMemo(() => {
    const zonesBySiteId = mapSiteZones(sites);
    const getSiteDate = ({ scheduledStart, siteId }) =>
      getCalendarDate(scheduledStart, zonesBySiteId.get(siteId));
    return {
      visitsByDate: groupBy(inspections.filter(matchesFilters), getSiteDate),
      hiddenByDate: groupBy(
        inspections.filter((inspection) => !matchesFilters(inspection)),
        getSiteDate,
      ),
    };
  }, [inspections, sites, matchesFilters]);

  const overdueVisits = useMemo(
    () =>
      sortByStart(
        [...visitsByDate]
          .filter(([date]) => date < today)
          .flatMap(([, visits]) =>
            visits.filter(
              (visit) => isUnfinished(visit) && getScheduledEnd(visit) < now.toISOString(),
            ),
          ),
      ),
    [visitsByDate, today, now],
  );

  return {
    hasInspections: inspections.length > 0,
    visitsByDate,
    hiddenByDate,
    overdueVisits,
    olderWeek,
    isLoading,
    error,
  };
}
