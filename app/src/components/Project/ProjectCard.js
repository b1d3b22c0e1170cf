import { useNavigation } from "@react-navigation/native";
import { formatCount } from "@stringline/domain/labels";
import { StyleSheet } from "react-native";
import Card from "../ui/Card";
import Chip from "../ui/Chip";
import ListRow from "../ui/ListRow";

export default function ProjectCard({ project, siteCount }) {
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      <ListRow
        icon={project.holdsSelfChecks ? "checkbox-outline" : "business-outline"}
        title={project.name}
        subtitle={[project.reference, project.client, formatCount(siteCount, "site")]
          .filter(Boolean)
          .join(" · ")}
        trailing={project.archived ? <Chip label="Archived" /> : undefined}
        onPress={() => navigation.navigate("ProjectDetail", { projectId: project.id })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 2 },
});
