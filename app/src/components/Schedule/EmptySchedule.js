import Button from "../ui/Button";
import EmptyState from "../ui/EmptyState";

function getMessage({ onSchedule, onStartSelfCheck }) {
  if (onSchedule) return "Book a visit for later, or check your own work right now.";
  return onStartSelfCheck
    ? "Visits booked for you will appear here. You can check your own work right now."
    : "Visits can be booked again once the plan is renewed.";
}

/** A handler is omitted when the member cannot take that action. */
export default function EmptySchedule({ onSchedule, onStartSelfCheck }) {
  return (
    <EmptyState title="No inspections yet" message={getMessage({ onSchedule, onStartSelfCheck })}>
      {onSchedule && <Button label="Schedule an inspection" onPress={onSchedule} />}
      {onStartSelfCheck && (
        <Button
          label="Start a self-check"
          variant={onSchedule ? "secondary" : "primary"}
          onPress={onStartSelfCheck}
        />
      )}
    </EmptyState>
  );
}
