import { useState } from "react";
import ProjectDocuments from "../../components/Document/ProjectDocuments";
import ProjectInductions from "../../components/Induction/ProjectInductions";
import ProjectInspections from "../../components/Project/ProjectInspections";
import ProjectOverview from "../../components/Project/ProjectOverview";
import ProjectSites from "../../components/Project/ProjectSites";
import SectionTabs from "../../components/Project/SectionTabs";
import RecordPlaceholder from "../../components/Screen/RecordPlaceholder";
import Screen from "../../components/Screen/Screen";
import StackHeader from "../../components/Screen/StackHeader";
import OptionsButton from "../../components/ui/OptionsButton";
import { useArchiveOption } from "../../hooks/useArchiveOption";
import { useCanMaintainProjects, useProjects } from "../../hooks/useProjects";
import { useRecord } from "../../hooks/useRecords";

const SECTIONS_BY_LABEL = {
  Overview: ProjectOverview,
  Sites: ProjectSites,
  Inspections: ProjectInspections,
  Documents: ProjectDocuments,
  Inductions: ProjectInductions,
};

function ProjectContent({ navigation, project }) {
  const canEdit = useCanMaintainProjects() && !project.holdsSelfChecks;
  const archiveOption = useArchiveOption("project", project);
  const sites = useProjects().sitesByProjectId.get(project.id) ?? [];
  const [sectionLabel, setSectionLabel] = useState("Overview");
  const Section = SECTIONS_BY_LABEL[sectionLabel];
  const editOption = {
    value: "edit",
    icon: "create-outline",
    label: "Edit project",
    onPress: () => navigation.navigate("ProjectForm", { projectId: project.id }),
  };

  return (
    <Screen
      header={
        <StackHeader
          title={project.name}
          subtitle={[project.reference, project.client].filter(Boolean).join(" · ")}
          actions={
            canEdit && (
              <OptionsButton
                title={project.name}
                label="Project options"
                options={[editOption, archiveOption]}
              />
            )
          }
        >
          <SectionTabs
            labels={Object.keys(SECTIONS_BY_LABEL)}
            selectedLabel={sectionLabel}
            onSelect={setSectionLabel}
          />
        </StackHeader>
      }
    >
      <Section project={project} sites={sites} />
    </Screen>
  );
}

export default function ProjectDetail({ navigation, route }) {
  const query = useRecord("project", route.params.projectId);
  if (!query.record) return <RecordPlaceholder title="Project" query={query} />;
  return <ProjectContent navigation={navigation} project={query.record} />;
}
