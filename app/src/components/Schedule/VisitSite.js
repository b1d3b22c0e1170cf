import { useNavigation } from "@react-navigation/native";
import { useGateways } from "../../context/GatewayContext";
import { useAction } from "../../hooks/useAction";
import { useCachedRecord } from "../../hooks/useRecords";
import { createDirectionsUrl } from "../../utils/Sites/createDirectionsUrl";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";
import SectionHeader from "../ui/SectionHeader";

export default function VisitSite({ site }) {
  const navigation = useNavigation();
  const { browser } = useGateways();
  const project = useCachedRecord("project", site.projectId);
  const [openDirections] = useAction(() => browser.openUrl(createDirectionsUrl(site)));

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
