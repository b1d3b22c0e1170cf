import { canMaintainProjects } from "@stringline/domain/permissions";
import { useState } from "react";
import ProjectCard from "../../components/Project/ProjectCard";
import Screen from "../../components/Screen/Screen";
import TabHeader from "../../components/Screen/TabHeader";
import Button from "../../components/ui/Button";
import EmptyState from "../../components/ui/EmptyState";
import Fab from "../../components/ui/Fab";
import RecordList from "../../components/ui/RecordList";
import SearchField from "../../components/ui/SearchField";
import { useIsReadOnly, useMembership } from "../../hooks/useMembership";
import { useProjects } from "../../hooks/useProjects";
import { createSearchMatcher } from "../../utils/Search/matchesSearch";

export default function Projects({ navigation }) {
  const membership = useMembership();
  const isReadOnly = useIsReadOnly();
  const { projects, sitesByProjectId, isLoading, error } = useProjects();
  const [searchText, setSearchText] = useState("");
  const matchesSearch = createSearchMatcher(searchText);
  const matches = projects.filter((project) =>
    matchesSearch(project.name, project.reference, project.client),
  );
  const canAdd = canMaintainProjects(membership) && !isReadOnly;
  const handleAdd = () => navigation.navigate("ProjectForm");

  const emptyState =
    projects.length > 0 ? (
      <EmptyState
        icon="search-outline"
        title="No matches"
        message="Try another name, reference or client."
      />
    ) : (
      <EmptyState
        icon="business-outline"
        title="No projects yet"
        message="A project holds a job's sites, inspections and documents."
      >
        {canAdd && <Button label="Add a project" onPress={handleAdd} />}
      </EmptyState>
    );

  return (
    <Screen
      header={
        <TabHeader title="Projects">
          {projects.length > 0 && (
            <SearchField label="Search projects" value={searchText} onChangeText={setSearchText} />
          )}
        </TabHeader>
      }
    >
      <RecordList
        data={matches}
        isLoading={isLoading}
        error={error}
        emptyState={emptyState}
        renderItem={({ item }) => (
          <ProjectCard project={item} siteCount={sitesByProjectId.get(item.id)?.length ?? 0} />
        )}
      />
      {canAdd && projects.length > 0 && <Fab label="Add a project" onPress={handleAdd} />}
    </Screen>
  );
}
