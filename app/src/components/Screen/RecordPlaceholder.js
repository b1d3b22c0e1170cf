import ErrorState from "../ui/ErrorState";
import Skeleton from "../ui/Skeleton";
import Screen from "./Screen";
import StackHeader from "./StackHeader";

/** What a detail page shows until it has its record. `query` is the result of useRecord. */
export default function RecordPlaceholder({ title, query }) {
  return (
    <Screen header={<StackHeader title={title} />}>
      {query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : <Skeleton />}
    </Screen>
  );
}
