import { NOT_CLOSED, createDefectQuery } from "../../utils/Defects/selectDefects";
import Button from "../ui/Button";
import EmptyState from "../ui/EmptyState";

/** `filters` excludes the page's own scope. Without `onRaise` the member cannot raise a defect. */
export default function RegisterEmptyState({ filters, hasDefects, onChange, onClear, onRaise }) {
  const { status, ...otherFilters } = createDefectQuery(filters);
  if (status !== NOT_CLOSED || (hasDefects && Object.keys(otherFilters).length > 0)) {
    return (
      <EmptyState
        icon="search-outline"
        title="No matches"
        message="No defects match this search and these filters."
      >
        <Button variant="secondary" label="Clear filters" onPress={onClear} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="checkmark-done-outline"
      title="No open defects"
      message="Raise one from a failed item in an inspection, or straight from here."
    >
      {onRaise && <Button label="Raise a defect" onPress={onRaise} />}
      {hasDefects && (
        <Button
          variant="secondary"
          label="Show closed defects"
          onPress={() => onChange({ status: "closed" })}
        />
      )}
    </EmptyState>
  );
}
