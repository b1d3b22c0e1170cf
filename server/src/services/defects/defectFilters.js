import { DUE_HOUR } from "@stringline/domain/defectDates";

/** The instant at which the defect "record" falls due, given its site under the alias "sites". */
export const DUE_INSTANT_SQL = `((record.dueDate + time '${DUE_HOUR}:00') AT TIME ZONE sites.time_zone)`;

const SEARCHED_PROPERTIES = ["title", "description", "locationDescription", "trade", "codeRef"];
const DEFECT_NUMBER_PART = /^d?-?\d*$/i;
const DEFECT_NUMBER_SQL =
  "'D-' || lpad(CAST(record.sequenceNumber AS text), greatest(4, length(CAST(record.sequenceNumber AS text))), '0')";

/** Folds case and diacritics as the app's search does. ASCII text skips the costly Unicode functions. */
function foldText(expression) {
  return `(CASE WHEN octet_length(${expression}) = length(${expression}) THEN lower(${expression} COLLATE "C")
    ELSE lower(regexp_replace(normalize(${expression}, NFD), '[\\u0300-\\u036f]', '', 'g')) END)`;
}

function createWordCondition([parameterName, word]) {
  const containsWord = (expression) =>
    `strpos(${foldText(expression)}, ${foldText(`CAST(:${parameterName} AS text)`)}) > 0`;
  const conditions = [
    ...SEARCHED_PROPERTIES.map((property) => containsWord(`record.${property} `)),
    DEFECT_NUMBER_PART.test(word) && `strpos(${DEFECT_NUMBER_SQL}, upper(:${parameterName})) > 0`,
    `record.siteId IN (SELECT id FROM sites WHERE org_id = :orgId AND ${containsWord("concat_ws(' ', name, address)")})`,
    `record.contractorMembershipId IN (SELECT id FROM memberships WHERE org_id = :orgId AND ${containsWord("concat_ws(' ', name, company)")})`,
  ];
  return `(${conditions.filter(Boolean).join(" OR ")})`;
}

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
  search(searchText) {
    const entries = searchText.split(/\s+/).map((word, index) => [`searchWord${index}`, word]);
    return {
      sql: entries.map(createWordCondition).join(" AND "),
      parameters: Object.fromEntries(entries),
    };
  },
};
