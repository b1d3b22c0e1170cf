import { compareValues } from "@stringline/domain/collections";
import { formatCount } from "@stringline/domain/labels";
import { formatDayHeading } from "./weeks";

export function sortByStart(inspections) {
  return [...inspections].sort((left, right) =>
    compareValues(left.scheduledStart, right.scheduledStart),
  );
}

export function countVisits(inspections = []) {
  return inspections.filter(({ status }) => status !== "cancelled").length;
}

export function createVisitRows(inspections, { showsDate = false, idPrefix = "" } = {}) {
  return inspections.map((inspection) => ({
    type: "visit",
    id: idPrefix + inspection.id,
    inspection,
    showsDate,
  }));
}

function createNextVisitRows(visitsByDate, lastDate) {
  const [nextVisit] = sortByStart(
    [...visitsByDate]
      .filter(([date]) => date > lastDate)
      .flatMap(([, visits]) => visits.filter(({ status }) => status === "scheduled")),
  );
  if (!nextVisit) return [];
  return [
    { type: "heading", id: "next", title: "Next visit" },
    ...createVisitRows([nextVisit], { showsDate: true }),
  ];
}

/** Returns the list rows of `dates`, one day or a week. An empty period points to the next visit. */
export function createPeriodRows({ visitsByDate, dates, today }) {
  const bookedDates = dates.filter((date) => visitsByDate.has(date));
  if (bookedDates.length === 0)
    return [
      { type: "empty", id: "empty" },
      ...(dates.at(-1) >= today ? createNextVisitRows(visitsByDate, dates.at(-1)) : []),
    ];
  return bookedDates.flatMap((date) => {
    const visits = visitsByDate.get(date);
    const rows = createVisitRows(sortByStart(visits));
    if (dates.length === 1) return rows;
    const detail = formatCount(countVisits(visits), "visit");
    return [{ type: "heading", id: date, title: formatDayHeading(date, today), detail }, ...rows];
  });
}
