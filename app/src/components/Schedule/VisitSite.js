import { useNavigation } from "@react-navigation/native";
import { useDirections } from "../../hooks/useDirections";
import { useCachedRecord } from "../../hooks/useRecords";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";
import SectionHeader from "../ui/SectionHeader";

export default function VisitSite({ site }) {
  const navigation = useNavigation();
  const project = useCachedRecord("project", site.projectId);
  const openDirections = useDirections(site);

  return (
    <>
      <SectionHeader
        title="Site"
        action={{ label: "Directions", icon: "navigate-outline", onPress: openDirections }}
      />
      <ListCard>
        <ListRow
          icon="location-outline"
          title={site.name}
          subtitle={site.address}
          onPress={() => navigation.navigate("SiteDetail", { siteId: site.id })}
        />
        {site.accessNotes ? (
          <ListRow icon="key-outline" tone="amber" title="Getting in" subtitle={site.accessNotes} />
        ) : null}
        {project && (
          <ListRow
            icon="business-outline"
            title={project.name}
            subtitle={project.client}
            onPress={() => navigation.navigate("ProjectDetail", { projectId: project.id })}
          />
        )}
      </ListCard>
    </>
  );
}
