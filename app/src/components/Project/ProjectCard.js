import { useNavigation } from "@react-navigation/native";
import { formatCount } from "@stringline/domain/labels";
import Chip from "../ui/Chip";
import RowCard from "../ui/RowCard";
import OpenDefectsChip from "./OpenDefectsChip";

export default function ProjectCard({ project, siteCount, openDefects }) {
  const navigation = useNavigation();
  return (
    <RowCard
      icon={project.holdsSelfChecks ? "checkbox-outline" : "business-outline"}
      tone={project.archived ? "grey" : "blue"}
      title={project.name}
      subtitle={[project.reference, project.client].filter(Boolean).join(" · ")}
      onPress={() => navigation.navigate("ProjectDetail", { projectId: project.id })}
    >
      {project.archived && <Chip icon="archive" label="Archived" />}
      <Chip icon="location" label={formatCount(siteCount, "site")} />
      {openDefects.length > 0 && <OpenDefectsChip defects={openDefects} />}
    </RowCard>
  );
}
