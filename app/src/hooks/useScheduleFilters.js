import { useCallback } from "react";
import { useDisciplineFilter } from "./useDisciplineFilter";
import { useMembership, useTeam } from "./useMembership";
import { usePreference } from "./usePreference";
import { useProjects } from "./useProjects";

/** Schedule's remembered filters. Returns `{ matchesFilters, clearFilters, pills }`; a pill is the props of a FilterPill. */
export function useScheduleFilters() {
  const { userId } = useMembership();
  const { members } = useTeam();
  const { projects } = useProjects();
  const { disciplines, pillProps: disciplinePill } = useDisciplineFilter("schedule");
  const [savedInspectorId, saveInspectorId] = usePreference("schedule.inspector", null);
  const [savedProjectId, saveProjectId] = usePreference("schedule.project", null);

  const inspectorOptions = [
    { value: userId, label: "My visits" },
    ...members
      .filter((member) => member.userId && member.userId !== userId)
      .map((member) => ({ value: member.userId, label: member.name })),
  ];
  const projectOptions = projects
    .filter((project) => !project.archived)
    .map((project) => ({ value: project.id, label: project.name, description: project.reference }));
  // A saved choice lapses when its member is removed or its project is archived.
  const inspectorId = inspectorOptions.some(({ value }) => value === savedInspectorId)
    ? savedInspectorId
    : null;
  const projectId = projectOptions.some(({ value }) => value === savedProjectId)
    ? savedProjectId
    : null;

  const matchesFilters = useCallback(
    (inspection) =>
      (!inspectorId || inspection.inspectorId === inspectorId) &&
      (!projectId || inspection.projectId === projectId) &&
      (!disciplines || disciplines.includes(inspection.discipline)),
    [inspectorId, projectId, disciplines],
  );
  const pills = [
    {
      label: "Inspector",
      allLabel: "Everyone",
      options: inspectorOptions,
      value: inspectorId,
      onChange: saveInspectorId,
    },
    {
      label: "Project",
      allLabel: "All projects",
      options: projectOptions,
      value: projectId,
      onChange: saveProjectId,
    },
    disciplinePill,
  ];
  return {
    matchesFilters,
    pills,
    clearFilters: () => pills.forEach((pill) => pill.onChange(null)),
  };
}
