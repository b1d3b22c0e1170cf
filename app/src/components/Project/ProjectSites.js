import { useNavigation } from "@react-navigation/native";
import { groupBy } from "@stringline/domain/collections";
import { useCanMaintainProjects, useOpenDefects } from "../../hooks/useProjects";
import Chip from "../ui/Chip";
import RowCard from "../ui/RowCard";
import OpenDefectsChip from "./OpenDefectsChip";
import ProjectRecordList from "./ProjectRecordList";

export default function ProjectSites({ project, sites }) {
  const navigation = useNavigation();
  const canAdd = useCanMaintainProjects() && !project.archived;
  const defectsBySiteId = groupBy(useOpenDefects(), (defect) => defect.siteId);
  return (
    <ProjectRecordList
      data={[...sites].sort((left, right) => left.archived - right.archived)}
      empty={{
        icon: "location-outline",
        title: "No sites yet",
        message: "A site is an address or a lot where inspections take place.",
      }}
      addLabel="Add a site"
      onAdd={canAdd && (() => navigation.navigate("SiteForm", { projectId: project.id }))}
      renderItem={({ item: site }) => (
        <RowCard
          icon="location-outline"
          tone={site.archived ? "grey" : "blue"}
          title={site.name}
          subtitle={site.address}
          onPress={() => navigation.navigate("SiteDetail", { siteId: site.id })}
        >
          {site.archived && <Chip icon="archive" label="Archived" />}
          <OpenDefectsChip defects={defectsBySiteId.get(site.id) ?? []} />
        </RowCard>
      )}
    />
  );
}
