import { compareValues, indexBy } from "@stringline/domain/collections";
import { isDefectOverdue } from "@stringline/domain/defectDates";
import { SEVERITIES } from "@stringline/domain/enums";
import { createSearchText } from "@stringline/domain/search";
import { mapSiteZones } from "../Date/dates";
import { createWordMatcher } from "../Search/matchesSearch";
import { formatDefectReference } from "./defectText";

// Filters are `{ status, overdue, severity, projectId, siteId, contractorMembershipId, disciplines,
// search }`, with the values of the list route; `status` may also be "all".

export const NOT_CLOSED = "not_closed";
export const ALL_STATUSES = "all";
export const NO_CONTRACTOR = "none";

const NO_DUE_DATE = "9999-12-31";

const compareSeverities = (left, right) =>
  SEVERITIES.indexOf(left.severity) - SEVERITIES.indexOf(right.severity);
const compareNewest = (left, right) =>
  compareValues(right.createdAt, left.createdAt) || right.sequenceNumber - left.sequenceNumber;
const compareDueDates = (left, right) =>
  compareValues(left.dueDate ?? NO_DUE_DATE, right.dueDate ?? NO_DUE_DATE);
const isClosed = ({ status }) => status === "closed";

export const DEFECT_COMPARATORS = {
  // Closed defects follow in the order that the server pages them.
  dueDate: (left, right) =>
    isClosed(left) - isClosed(right) ||
    (!isClosed(left) && (compareDueDates(left, right) || compareSeverities(left, right))) ||
    compareNewest(left, right),
  severity: (left, right) =>
    compareSeverities(left, right) || compareDueDates(left, right) || compareNewest(left, right),
  newest: compareNewest,
  location: (left, right) =>
    compareValues(left.siteId, right.siteId) ||
    compareValues(
      left.locationDescription?.toLowerCase() ?? "",
      right.locationDescription?.toLowerCase() ?? "",
    ) ||
    compareNewest(left, right),
};

/** Returns a function that gives the search text of a defect, building each once. */
export function createSearchTextCache(sites, memberships) {
  const sitesById = indexBy(sites);
  const membershipsById = indexBy(memberships);
  const textsByDefect = new WeakMap();

  return function getSearchText(defect) {
    if (!textsByDefect.has(defect)) {
      const site = sitesById.get(defect.siteId);
      const contractor = membershipsById.get(defect.contractorMembershipId);
      const text = createSearchText(
        formatDefectReference(defect),
        defect.title,
        defect.description,
        defect.locationDescription,
        defect.trade,
        defect.codeRef,
        site?.name,
        site?.address,
        contractor?.name,
        contractor?.company,
      );
      textsByDefect.set(defect, text);
    }
    return textsByDefect.get(defect);
  };
}

/** Returns whether each of `defects` is overdue at `now`. */
export function listOverdueFlags(defects, sites, now) {
  const zonesBySiteId = mapSiteZones(sites);
  return defects.map((defect) => isDefectOverdue(defect, now, zonesBySiteId.get(defect.siteId)));
}

function createScopeMatcher(filters) {
  const { severity, projectId, siteId, contractorMembershipId, disciplines } = filters;
  return (defect) =>
    (!severity || defect.severity === severity) &&
    (!projectId || defect.projectId === projectId) &&
    (!siteId || defect.siteId === siteId) &&
    (!contractorMembershipId ||
      (defect.contractorMembershipId ?? NO_CONTRACTOR) === contractorMembershipId) &&
    (!disciplines || disciplines.includes(defect.discipline));
}

function matchesStatus(defect, status) {
  if (status === NOT_CLOSED) return !isClosed(defect);
  return status === ALL_STATUSES || defect.status === status;
}

/**
 * Returns `{ matches, counts }`, keeping the order of `defects`. The counts honour every filter but
 * status and overdue, which they stand for. `overdueFlags` and, with a search, `searchTexts` hold a
 * value for each defect.
 */
export function selectDefects({ defects, overdueFlags, searchTexts }, filters) {
  const matches = [];
  const counts = { notClosed: 0, overdue: 0, toReview: 0 };
  const isInScope = createScopeMatcher(filters);
  const matchesSearch = filters.search && createWordMatcher(filters.search);
  defects.forEach((defect, index) => {
    if (!isInScope(defect) || (matchesSearch && !matchesSearch(searchTexts[index]))) return;
    const isOverdue = overdueFlags[index];
    if (!isClosed(defect)) counts.notClosed += 1;
    if (defect.status === "pending_review") counts.toReview += 1;
    if (isOverdue) counts.overdue += 1;
    if (matchesStatus(defect, filters.status) && (!filters.overdue || isOverdue))
      matches.push(defect);
  });
  return { matches, counts };
}

/** Returns `filters` as the query of the list and export routes. */
export function createDefectQuery({ status, disciplines, ...otherFilters }) {
  const query = {
    ...otherFilters,
    status: status !== ALL_STATUSES && status,
    discipline: disciplines?.join(","),
  };
  return Object.fromEntries(Object.entries(query).filter(([, value]) => value));
}
