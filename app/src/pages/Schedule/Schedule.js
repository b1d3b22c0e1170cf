import InspectionCard from "../../components/Inspection/InspectionCard";
import Screen from "../../components/Screen/Screen";
import TabHeader from "../../components/Screen/TabHeader";
import EmptyState from "../../components/ui/EmptyState";
import RecordList from "../../components/ui/RecordList";
import { useRecords } from "../../hooks/useRecords";

export default function Schedule() {
  const { records, isLoading, error } = useRecords("inspection");
  const emptyState = (
    <EmptyState
      title="No inspections yet"
      message="Book a visit for later, or check your own work right now."
    />
  );
  return (
    <Screen header={<TabHeader title="Schedule" />}>
      <RecordList
        data={records}
        isLoading={isLoading}
        error={error}
        emptyState={emptyState}
        renderItem={({ item }) => <InspectionCard inspection={item} />}
      />
    </Screen>
  );
}
