import { groupBy } from "@stringline/domain/collections";
import { canMaintainProjects, hasPermission } from "@stringline/domain/permissions";
import { useEffect, useMemo } from "react";
import { useIsReadOnly, useMembership } from "./useMembership";
import { useOlderRecords, useRecords } from "./useRecords";

const collator = new Intl.Collator("en-AU", { numeric: true, sensitivity: "base" });
const PAGE_SIZE = 200;

export function sortByText(records, property) {
  return [...records].sort((left, right) => collator.compare(left[property], right[property]));
}

/** The latest index of each list of projects, which every page that is open shares. */
const indexesByProjectList = new WeakMap();

function getProjectIndex(allProjects, sites) {
  if (indexesByProjectList.get(allProjects)?.sites !== sites) {
    const sitesByProjectId = groupBy(sites, (site) => site.projectId);
    for (const [projectId, projectSites] of sitesByProjectId)
      sitesByProjectId.set(projectId, sortByText(projectSites, "name"));
    const projects = sortByText(
      allProjects.filter(({ id, holdsSelfChecks }) => !holdsSelfChecks || sitesByProjectId.has(id)),
      "name",
    );
    indexesByProjectList.set(allProjects, { sites, projects, sitesByProjectId });
  }
  return indexesByProjectList.get(allProjects);
}

/** Returns `{ projects, sitesByProjectId, isLoading, error }` in name order, archived ones included. */
export function useProjects() {
  const { records: allProjects, isLoading, error } = useRecords("project");
  const { records: sites } = useRecords("site");
  const { projects, sitesByProjectId } = getProjectIndex(allProjects, sites);
  return { projects, sitesByProjectId, isLoading, error };
}

/** Whether the member can change projects, sites and documents now. */
export function useCanMaintainProjects() {
  const membership = useMembership();
  const isReadOnly = useIsReadOnly();
  return canMaintainProjects(membership) && !isReadOnly;
}

/** Whether the member can schedule an inspection in `project` now. */
export function useCanScheduleInspection(project) {
  const membership = useMembership();
  const isReadOnly = useIsReadOnly();
  return hasPermission(membership, "schedule") && !isReadOnly && !project.archived;
}

/** Every defect that is not closed. The first pull holds all of them. */
export function useOpenDefects() {
  const { records } = useRecords("defect");
  return useMemo(() => records.filter(({ status }) => status !== "closed"), [records]);
}

/**
 * Pages in every record that matches `filters`, including those that the first pull left out.
 * Returns `{ isComplete, error, refetch }`.
 */
export function useAllOlderRecords(entity, filters) {
  const { data, hasNextPage, isFetching, isSuccess, error, fetchNextPage } = useOlderRecords(
    entity,
    { ...filters, limit: PAGE_SIZE },
  );
  useEffect(() => {
    if (hasNextPage && !isFetching && !error) fetchNextPage();
  }, [data, hasNextPage, isFetching, error, fetchNextPage]);
  return { isComplete: isSuccess && !hasNextPage, error, refetch: () => fetchNextPage() };
}

/** Returns `inspections` and the result of useAllOlderRecords; until `isComplete`, some may be missing. */
export function useProjectInspections(projectId) {
  const { records } = useRecords("inspection");
  const paging = useAllOlderRecords("inspection", { projectId, status: "completed" });
  const inspections = useMemo(
    () => records.filter((inspection) => inspection.projectId === projectId),
    [records, projectId],
  );
  return { inspections, ...paging };
}
