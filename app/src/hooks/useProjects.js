import { groupBy } from "@stringline/domain/collections";
import { useMemo } from "react";
import { useRecords } from "./useRecords";

const collator = new Intl.Collator("en-AU", { numeric: true, sensitivity: "base" });

function sortByName(records) {
  return [...records].sort((left, right) => collator.compare(left.name, right.name));
}

/** Returns `{ projects, sitesByProjectId, isLoading, error }` in name order, archived ones included. */
export function useProjects() {
  const { records: projects, isLoading, error } = useRecords("project");
  const { records: sites } = useRecords("site");
  return useMemo(() => {
    const sitesByProjectId = groupBy(sortByName(sites), (site) => site.projectId);
    const visibleProjects = projects.filter(
      (project) => !project.holdsSelfChecks || sitesByProjectId.has(project.id),
    );
    return { projects: sortByName(visibleProjects), sitesByProjectId, isLoading, error };
  }, [projects, sites, isLoading, error]);
}
