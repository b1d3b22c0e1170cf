import { compareValues } from "@stringline/domain/collections";
import { useState } from "react";
import { RefreshControl } from "react-native";
import Screen from "../../components/Screen/Screen";
import ScrollBody from "../../components/Screen/ScrollBody";
import StackHeader from "../../components/Screen/StackHeader";
import ConflictCard from "../../components/Sync/ConflictCard";
import { groupItems } from "../../components/Sync/describeUnsentWork";
import { exportUnsentWork } from "../../components/Sync/exportUnsentWork";
import FlaggedCard from "../../components/Sync/FlaggedCard";
import LimitedList from "../../components/Sync/LimitedList";
import OfflineReadinessCard from "../../components/Sync/OfflineReadinessCard";
import SyncSummaryCard from "../../components/Sync/SyncSummaryCard";
import WaitingRow from "../../components/Sync/WaitingRow";
import Button from "../../components/ui/Button";
import IconButton from "../../components/ui/IconButton";
import ListCard from "../../components/ui/ListCard";
import { useGateways } from "../../context/GatewayContext";
import { useWorkspace, useWorkspaceValue } from "../../context/WorkspaceContext";
import { useAction } from "../../hooks/useAction";
import { useRecords } from "../../hooks/useRecords";
import { formatDateTime, formatTime, getCalendarDate } from "../../utils/Date/dates";

function describeLastSync(lastSyncedAt, now) {
  if (!lastSyncedAt) return "Not synced yet";
  const isToday = getCalendarDate(lastSyncedAt) === getCalendarDate(now);
  return `Last synced ${isToday ? `today at ${formatTime(lastSyncedAt)}` : formatDateTime(lastSyncedAt)}`;
}

/** Returns `{ flagged, waiting }`, each a list of groupItems. Files in flight come first. */
function useUnsentGroups() {
  const { items } = useWorkspaceValue(({ unsentWork }) => unsentWork.getSummary());
  const uploadingIds = useWorkspaceValue(({ media }) => Object.keys(media.uploadProgress).join());
  const isUploading = (group) => group.items[0].uploads.some(({ id }) => uploadingIds.includes(id));
  const groups = groupItems(items);
  return {
    flagged: groups.filter((group) => group.flag),
    waiting: groups
      .filter((group) => !group.flag)
      .sort((left, right) => isUploading(right) - isUploading(left)),
  };
}

export default function SyncStatus() {
  const workspace = useWorkspace();
  const { clock, sharing } = useGateways();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const lastSyncedAt = useWorkspaceValue(({ syncState }) => syncState.lastSyncedAt);
  const { flagged, waiting } = useUnsentGroups();
  const conflicts = [...useRecords("conflict").records].sort((left, right) =>
    compareValues(right.createdAt, left.createdAt),
  );
  // The rows take their names from these records.
  useRecords("inspection");
  useRecords("defect");
  const [exportWork, isExporting] = useAction(() => exportUnsentWork(workspace, sharing));

  async function handleRefresh() {
    setIsRefreshing(true);
    workspace.engine.retry();
    await workspace.engine.syncRecords();
    setIsRefreshing(false);
  }

  const header = (
    <StackHeader
      title="Sync status"
      subtitle={describeLastSync(lastSyncedAt, clock.now())}
      actions={
        <IconButton
          icon="refresh-outline"
          label="Sync now"
          disabled={isRefreshing}
          onPress={handleRefresh}
        />
      }
    />
  );
  return (
    <Screen header={header}>
      <ScrollBody
        refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={handleRefresh} />}
      >
        <SyncSummaryCard />
        <LimitedList
          title="Couldn't be sent"
          items={flagged}
          renderItem={(group) => <FlaggedCard key={group.key} group={group} />}
        />
        <LimitedList
          title="Conflicts"
          items={conflicts}
          renderItem={(conflict) => <ConflictCard key={conflict.id} conflict={conflict} />}
        />
        <LimitedList
          title="Waiting to send"
          items={waiting}
          Container={ListCard}
          renderItem={(group) => <WaitingRow key={group.key} group={group} />}
        />
        <OfflineReadinessCard />
        {flagged.length + waiting.length > 0 && (
          <Button
            label="Export unsent work"
            icon="share-outline"
            variant="secondary"
            isLoading={isExporting}
            onPress={() => exportWork()}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
