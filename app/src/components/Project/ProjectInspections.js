import { useNavigation } from "@react-navigation/native";
import { compareValues } from "@stringline/domain/collections";
import { hasPermission } from "@stringline/domain/permissions";
import { isUnfinished } from "@stringline/domain/scheduling";
import { StyleSheet } from "react-native";
import { useIsReadOnly, useMembership } from "../../hooks/useMembership";
import { useProjectInspections } from "../../hooks/useProjects";
import { spacing } from "../../styles/tokens";
import InspectionCard from "../Inspection/InspectionCard";
import SectionHeader from "../ui/SectionHeader";
import OlderInspectionsNotice from "./OlderInspectionsNotice";
import SectionList from "./SectionList";

function createGroup(title, inspections) {
  return inspections.length > 0
    ? [{ id: title, title, count: inspections.length }, ...inspections]
    : [];
}

export default function ProjectInspections({ project }) {
  const navigation = useNavigation();
  const membership = useMembership();
  const isReadOnly = useIsReadOnly();
  const query = useProjectInspections(project.id);
  const inspections = [...query.inspections].sort((left, right) =>
    compareValues(left.scheduledStart, right.scheduledStart),
  );
  const canAdd = hasPermission(membership, "schedule") && !isReadOnly && !project.archived;
  return (
    <SectionList
      data={[
        ...createGroup("Due", inspections.filter(isUnfinished)),
        ...createGroup(
          "Earlier",
          inspections.filter((inspection) => !isUnfinished(inspection)).reverse(),
        ),
      ]}
      isLoading={inspections.length === 0 && !query.isComplete && !query.error}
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
      getItemType={(item) => (item.count ? "header" : "inspection")}
      renderItem={({ item }) =>
        item.count ? (
          <SectionHeader title={item.title} detail={String(item.count)} />
        ) : (
          <InspectionCard inspection={item} showsDate />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.md },
});
