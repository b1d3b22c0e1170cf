import { isUnfinished } from "@stringline/domain/scheduling";
import { createVisitRows, sortByStart } from "../Schedule/scheduleRows";

function createSectionRows(title, inspections) {
  return inspections.length === 0
    ? []
    : [{ type: "heading", id: title, title }, ...createVisitRows(inspections)];
}

/** Rows for InspectionRow: the inspections still due, soonest first, then the rest, latest first. */
export function createProjectInspectionRows(inspections) {
  const sortedInspections = sortByStart(inspections);
  return [
    ...createSectionRows("Due", sortedInspections.filter(isUnfinished)),
    ...createSectionRows(
      "Finished",
      sortedInspections.filter((inspection) => !isUnfinished(inspection)).reverse(),
    ),
  ];
}
