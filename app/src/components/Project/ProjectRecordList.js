import Button from "../ui/Button";
import EmptyState from "../ui/EmptyState";
import Fab from "../ui/Fab";
import RecordList from "../ui/RecordList";

/**
 * One of a project's lists, with its empty state and add button. `empty` is the props of an
 * EmptyState; `onAdd` is falsy when the member cannot add.
 */
export default function ProjectRecordList({ empty, addLabel, onAdd, ...props }) {
  return (
    <>
      <RecordList
        emptyState={
          <EmptyState {...empty}>{onAdd && <Button label={addLabel} onPress={onAdd} />}</EmptyState>
        }
        {...props}
      />
      {onAdd && props.data.length > 0 && <Fab label={addLabel} onPress={onAdd} />}
    </>
  );
}
