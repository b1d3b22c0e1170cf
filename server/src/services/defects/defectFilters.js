import { DUE_HOUR } from "@stringline/domain/defectDates";

/** The instant at which the defect "record" falls due, given its site under the alias "sites". */
export const DUE_INSTANT_SQL = `((record.dueDate + time '${DUE_HOUR}:00') AT TIME ZONE sites.time_zone)`;

/** The conditions of the list and export routes. One that returns undefined is a plain equality. */
export const defectFilters = {
  status: (status) => (status === "not_closed" ? { sql: "record.status <> 'closed'" } : undefined),
  contractorMembershipId: (id) =>
    id === "none" ? { sql: "record.contractorMembershipId IS NULL" } : undefined,
  discipline: (disciplines) => ({
    sql: "record.discipline = ANY(:disciplines)",
    parameters: { disciplines },
  }),
  overdue: (isOverdue, { clock }) => ({
    sql: `${isOverdue ? "" : "NOT"} (record.status <> 'closed' AND EXISTS (
      SELECT FROM sites WHERE sites.org_id = record.orgId AND sites.id = record.siteId AND ${DUE_INSTANT_SQL} <= :now))`,
    parameters: { now: clock.now() },
  }),
  /** From resolveSearchFilter. */
  searchCondition: (condition) => condition,
};
