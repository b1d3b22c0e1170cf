import { describeError } from "../../utils/Errors/describeError";
import Button from "./Button";
import EmptyState from "./EmptyState";

const APPEARANCES_BY_CODE = {
  offline: { icon: "cloud-offline-outline", title: "Not on this phone yet" },
  not_found: { icon: "search-outline", title: "Not found", isFinal: true },
  forbidden: { icon: "lock-closed-outline", title: "No access", isFinal: true },
};

export default function ErrorState({ error, onRetry }) {
  const { icon, title, isFinal } = APPEARANCES_BY_CODE[error.code] ?? {
    icon: "alert-circle-outline",
    title: "This didn't load",
  };
  return (
    <EmptyState icon={icon} title={title} message={describeError(error)}>
      {onRetry && !isFinal && <Button label="Try again" onPress={onRetry} />}
    </EmptyState>
  );
}
