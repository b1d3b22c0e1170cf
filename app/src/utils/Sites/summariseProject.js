import { compareValues } from "@stringline/domain/collections";
import { DISCIPLINES } from "@stringline/domain/enums";
import { isUnfinished } from "@stringline/domain/scheduling";

/** `records` is `{ inspections, openDefects, overdueDefects }`. */
export function summariseRecords({ inspections, openDefects, overdueDefects }) {
  const completed = inspections.filter(({ status }) => status === "completed");
  return {
    doneCount: completed.length,
    dueCount: inspections.filter(isUnfinished).length,
    openCount: openDefects.length,
    overdueCount: overdueDefects.length,
    latestInspection: completed
      .sort((left, right) => compareValues(left.completedAt, right.completedAt))
      .at(-1),
  };
}

/** Returns a summary for each discipline that has a figure above 0. */
export function summariseDisciplines({ inspections, openDefects, overdueDefects }) {
  return DISCIPLINES.map((discipline) => {
    const hasDiscipline = (record) => record.discipline === discipline;
    return {
      discipline,
      ...summariseRecords({
        inspections: inspections.filter(hasDiscipline),
        openDefects: openDefects.filter(hasDiscipline),
        overdueDefects: overdueDefects.filter(hasDiscipline),
      }),
    };
  }).filter(({ doneCount, dueCount, openCount }) => doneCount + dueCount + openCount > 0);
}
