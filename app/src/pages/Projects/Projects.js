import { groupBy } from "@stringline/domain/collections";
import { useMemo, useState } from "react";
import { StyleSheet } from "react-native";
import ProjectsMap from "../../components/Map/ProjectsMap";
import ProjectCard from "../../components/Project/ProjectCard";
import Screen from "../../components/Screen/Screen";
import TabHeader from "../../components/Screen/TabHeader";
import Button from "../../components/ui/Button";
import EmptyState from "../../components/ui/EmptyState";
import Fab from "../../components/ui/Fab";
import RecordList from "../../components/ui/RecordList";
import SearchField from "../../components/ui/SearchField";
import SegmentedControl from "../../components/ui/SegmentedControl";
import TextButton from "../../components/ui/TextButton";
import { useCanMaintainProjects, useOpenDefects, useProjects } from "../../hooks/useProjects";
import { spacing } from "../../styles/tokens";
import { createOptions } from "../../utils/Options/createOptions";
import { createSearchMatcher } from "../../utils/Search/matchesSearch";

const VIEW_OPTIONS = createOptions({ list: "List", map: "Map" });

export default function Projects({ navigation }) {
  const canAdd = useCanMaintainProjects();
  const { projects, sitesByProjectId, isLoading, error } = useProjects();
  const openDefects = useOpenDefects();
  const defectsByProjectId = useMemo(
    () => groupBy(openDefects, (defect) => defect.projectId),
    [openDefects],
  );
  const [view, setView] = useState("list");
  const [searchText, setSearchText] = useState("");
  const [showsArchived, setShowsArchived] = useState(false);
  const matchesSearch = createSearchMatcher(searchText);
  const listSites = (project) => sitesByProjectId.get(project.id) ?? [];
  const matches = projects.filter((project) =>
    matchesSearch(
      project.name,
      project.reference,
      project.client,
      ...listSites(project).flatMap((site) => [site.name, site.address]),
    ),
  );
  const currentMatches = matches.filter((project) => !project.archived);
  const archivedMatches = matches.filter((project) => project.archived);
  const canHideArchived = currentMatches.length > 0 && archivedMatches.length > 0;
  const hasProjects = projects.length > 0;
  const handleAdd = () => navigation.navigate("ProjectForm");

  const header = (
    <TabHeader
      title="Projects"
      actions={
        hasProjects && (
          <SegmentedControl
            isCompact
            label="View"
            options={VIEW_OPTIONS}
            value={view}
            onChange={setView}
          />
        )
      }
    >
      {hasProjects && (
        <SearchField label="Search projects" value={searchText} onChangeText={setSearchText} />
      )}
    </TabHeader>
  );

  if (view === "map") {
    return (
      <Screen header={header}>
        <ProjectsMap
          fitKey={searchText}
          sites={currentMatches.flatMap(listSites).filter((site) => !site.archived)}
        />
      </Screen>
    );
  }

  const emptyState = hasProjects ? (
    <EmptyState
      icon="search-outline"
      title="No matches"
      message="Try another name, reference, client or address."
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
  const archivedToggle = canHideArchived ? (
    <TextButton
      icon="archive-outline"
      label={showsArchived ? "Hide archived" : `Show ${archivedMatches.length} archived`}
      style={styles.archivedToggle}
      onPress={() => setShowsArchived(!showsArchived)}
    />
  ) : null;

  return (
    <Screen header={header}>
      <RecordList
        data={
          canHideArchived && !showsArchived
            ? currentMatches
            : [...currentMatches, ...archivedMatches]
        }
        isLoading={isLoading}
        error={error}
        emptyState={emptyState}
        ListFooterComponent={archivedToggle}
        renderItem={({ item }) => (
          <ProjectCard
            project={item}
            siteCount={listSites(item).length}
            openDefects={defectsByProjectId.get(item.id) ?? []}
          />
        )}
      />
      {canAdd && hasProjects && <Fab label="Add a project" onPress={handleAdd} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  archivedToggle: { marginTop: spacing.sm },
});
