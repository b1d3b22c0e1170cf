import { DUE_HOUR } from "@stringline/domain/defectDates";

/** The instant at which the defect "record" falls due, given its site under the alias "sites". */
export const DUE_INSTANT_SQL = `((record.dueDate + time '${DUE_HOUR}:00') AT TIME ZONE sites.time_zone)`;

/** Folds case and diacritics as the app's search does. ASCII text skips the costly normalisation. */
function foldText(expression) {
  return `lower(CASE WHEN octet_length(${expression}) = length(${expression}) THEN ${expression}
    ELSE regexp_replace(normalize(${expression}, NFD), '[\\u0300-\\u036f]', '', 'g') END)`;
}

function createWordCondition(parameterName) {
  const containsWord = (expression) =>
    `strpos(${foldText(expression)}, ${foldText(`CAST(:${parameterName} AS text)`)}) > 0`;
  const number =
    "'D-' || lpad(CAST(record.sequenceNumber AS text), greatest(4, length(CAST(record.sequenceNumber AS text))), '0')";
  const textProperties = ["title", "description", "locationDescription", "trade", "codeRef"];
  return `(${textProperties.map((property) => containsWord(`record.${property} `)).join(" OR ")}
    OR strpos(${number}, upper(:${parameterName})) > 0
    OR record.siteId IN (SELECT id FROM sites WHERE org_id = :orgId AND ${containsWord("concat_ws(' ', name, address)")})
    OR record.contractorMembershipId IN (SELECT id FROM memberships WHERE org_id = :orgId AND ${containsWord("concat_ws(' ', name, company)")}))`;
}

/** The conditions of the list and export routes that are not a plain equality; see listRecords. */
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
    const words = searchText.split(/\s+/).map((word, index) => [`searchWord${index}`, word]);
    return {
      sql: words.map(([name]) => createWordCondition(name)).join(" AND "),
      parameters: Object.fromEntries(words),
    };
  },
};
