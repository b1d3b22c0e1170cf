import { hasPermission } from "@stringline/domain/permissions";
import { useState } from "react";
import { StyleSheet } from "react-native";
import InspectionRow from "../../components/Project/InspectionRow";
import Screen from "../../components/Screen/Screen";
import StackHeader from "../../components/Screen/StackHeader";
import Button from "../../components/ui/Button";
import EmptyState from "../../components/ui/EmptyState";
import Fab from "../../components/ui/Fab";
import FilterPill from "../../components/ui/FilterPill";
import PillBar from "../../components/ui/PillBar";
import RecordList from "../../components/ui/RecordList";
import { createDisciplinePillProps } from "../../hooks/useDisciplineFilter";
import { useIsReadOnly, useMembership } from "../../hooks/useMembership";
import { useCachedRecord, useOlderRecords, useRecords } from "../../hooks/useRecords";
import { createProjectInspectionRows } from "../../utils/Sites/projectInspectionRows";

/** Every inspection of one project: those still due, soonest first, then the rest, latest first. */
export default function InspectionList({ navigation, route }) {
  const { projectId } = route.params;
  const [discipline, setDiscipline] = useState(route.params.discipline ?? null);
  const project = useCachedRecord("project", projectId);
  const membership = useMembership();
  const isReadOnly = useIsReadOnly();
  const { records, isLoading, error } = useRecords("inspection");
  const olderRecords = useOlderRecords("inspection", {
    projectId,
    discipline: discipline ?? undefined,
  });

  const rows = createProjectInspectionRows(
    records.filter(
      (inspection) =>
        inspection.projectId === projectId && (!discipline || inspection.discipline === discipline),
    ),
  );
  const canSchedule = hasPermission(membership, "schedule") && !isReadOnly && !project?.archived;
  const handleSchedule = () => navigation.navigate("InspectionForm", { projectId });

  return (
    <Screen header={<StackHeader title="Inspections" subtitle={project?.name} />}>
      <PillBar>
        <FilterPill {...createDisciplinePillProps(discipline, setDiscipline)} />
      </PillBar>
      <RecordList
        data={rows}
        isLoading={isLoading || (rows.length === 0 && olderRecords.isLoading)}
        error={error}
        emptyState={
          <EmptyState
            icon="calendar-outline"
            title={discipline ? `No ${discipline} inspections` : "No inspections yet"}
            message="Visits booked for this project will appear here."
          >
            {canSchedule && <Button label="Schedule an inspection" onPress={handleSchedule} />}
          </EmptyState>
        }
        contentContainerStyle={styles.list}
        getItemType={(row) => row.type}
        renderItem={({ item }) => <InspectionRow row={item} />}
        onEndReached={olderRecords.loadMore}
      />
      {canSchedule && rows.length > 0 && (
        <Fab label="Schedule an inspection" onPress={handleSchedule} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: 0 },
});
