import { compareValues, indexBy } from "@stringline/domain/collections";
import { isDefectOverdue } from "@stringline/domain/defectDates";
import { SEVERITIES } from "@stringline/domain/enums";
import { createSearchText, createWordMatcher } from "../Search/matchesSearch";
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

/** Returns what selectDefects looks up. The search text of each defect is built once. */
export function createDefectLookups(sites, memberships) {
  const sitesById = indexBy(sites);
  const membershipsById = indexBy(memberships);
  const textsByDefect = new WeakMap();

  function getSearchText(defect) {
    if (!textsByDefect.has(defect)) {
      const site = sitesById.get(defect.siteId);
      const contractor = membershipsById.get(defect.contractorMembershipId);
      const texts = [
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
      ];
      textsByDefect.set(defect, createSearchText(...texts));
    }
    return textsByDefect.get(defect);
  }
  return { sitesById, getSearchText };
}

function createScopeMatcher(filters, { getSearchText }) {
  const { severity, projectId, siteId, contractorMembershipId, disciplines, search = "" } = filters;
  const matchesSearch = createWordMatcher(search);
  return (defect) =>
    (!severity || defect.severity === severity) &&
    (!projectId || defect.projectId === projectId) &&
    (!siteId || defect.siteId === siteId) &&
    (!contractorMembershipId ||
      (defect.contractorMembershipId ?? NO_CONTRACTOR) === contractorMembershipId) &&
    (!disciplines || disciplines.includes(defect.discipline)) &&
    (!search || matchesSearch(getSearchText(defect)));
}

function matchesStatus(defect, status) {
  if (status === NOT_CLOSED) return !isClosed(defect);
  return status === ALL_STATUSES || defect.status === status;
}

/**
 * Returns `{ matches, counts }`, keeping the order of `defects`. The counts honour every filter but
 * status and overdue, which they stand for. `context` is the lookups and `now`.
 */
export function selectDefects(defects, filters, context) {
  const matches = [];
  const counts = { notClosed: 0, overdue: 0, toReview: 0 };
  for (const defect of defects.filter(createScopeMatcher(filters, context))) {
    const isOverdue = isDefectOverdue(
      defect,
      context.now,
      context.sitesById.get(defect.siteId)?.timeZone,
    );
    if (!isClosed(defect)) counts.notClosed += 1;
    if (defect.status === "pending_review") counts.toReview += 1;
    if (isOverdue) counts.overdue += 1;
    if (matchesStatus(defect, filters.status) && (!filters.overdue || isOverdue))
      matches.push(defect);
  }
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
