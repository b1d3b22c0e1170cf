import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { useCanScheduleInspection, useProjectInspections } from "../../hooks/useProjects";
import { spacing } from "../../styles/tokens";
import { createProjectInspectionRows } from "../../utils/Sites/projectInspectionRows";
import InspectionRow from "./InspectionRow";
import OlderInspectionsNotice from "./OlderInspectionsNotice";
import ProjectRecordList from "./ProjectRecordList";

export default function ProjectInspections({ project }) {
  const navigation = useNavigation();
  const query = useProjectInspections(project.id);
  const canAdd = useCanScheduleInspection(project);
  return (
    <ProjectRecordList
      data={createProjectInspectionRows(query.inspections)}
      isLoading={query.inspections.length === 0 && !query.isComplete && !query.error}
      empty={{
        icon: "calendar-outline",
        title: query.error ? "No recent inspections" : "No inspections yet",
        message: query.error
          ? "Older ones show when you're back online."
          : "Visits booked for this project show here.",
      }}
      addLabel="Schedule an inspection"
      onAdd={canAdd && (() => navigation.navigate("InspectionForm", { projectId: project.id }))}
      ListHeaderComponent={<OlderInspectionsNotice query={query} style={styles.notice} />}
      getItemType={(row) => row.type}
      renderItem={({ item }) => <InspectionRow row={item} />}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.md },
});
