import { compareValues } from "@stringline/domain/collections";
import { formatInteger } from "@stringline/domain/labels";
import { StyleSheet } from "react-native";
import NotificationCard from "../../components/Notifications/NotificationCard";
import PermissionNotice from "../../components/Notifications/PermissionNotice";
import Screen from "../../components/Screen/Screen";
import StackHeader from "../../components/Screen/StackHeader";
import EmptyState from "../../components/ui/EmptyState";
import IconButton from "../../components/ui/IconButton";
import Notice from "../../components/ui/Notice";
import RecordList from "../../components/ui/RecordList";
import { useWorkspace } from "../../context/WorkspaceContext";
import { useAction } from "../../hooks/useAction";
import { useIsReadOnly } from "../../hooks/useMembership";
import { useOpenTarget } from "../../hooks/useOpenTarget";
import { usePushAvailability } from "../../hooks/usePushAvailability";
import { useOlderRecords, useRecords } from "../../hooks/useRecords";
import { useIsOnline } from "../../hooks/useSyncStatus";
import { spacing } from "../../styles/tokens";

const NO_PUSH_MESSAGE =
  "Push notifications aren't available on this phone. Everything still arrives here.";

export default function Inbox() {
  const workspace = useWorkspace();
  const isReadOnly = useIsReadOnly();
  const openRequest = useOpenTarget();
  const isPushUnavailable = usePushAvailability() === "unavailable";
  const { records, isLoading, error } = useRecords("notification");
  const { loadMore } = useOlderRecords("notification", {}, { enabled: useIsOnline() });
  const notifications = [...records].sort((left, right) =>
    compareValues(right.createdAt, left.createdAt),
  );
  const unread = notifications.filter(({ read }) => !read);
  const [markAllRead] = useAction(() =>
    workspace.saveEdits(
      unread.map(({ id }) => ({ entity: "notification", recordId: id, payload: { read: true } })),
    ),
  );

  const header = (
    <StackHeader
      title="Notifications"
      subtitle={unread.length > 0 ? `${formatInteger(unread.length)} unread` : "All read"}
      actions={
        unread.length > 0 &&
        !isReadOnly && (
          <IconButton icon="checkmark-done" label="Mark all as read" onPress={markAllRead} />
        )
      }
    />
  );
  return (
    <Screen header={header}>
      <PermissionNotice style={styles.permissionNotice} />
      <RecordList
        data={notifications}
        isLoading={isLoading}
        error={error}
        emptyState={
          <EmptyState
            icon="notifications-outline"
            title="Nothing yet"
            message={
              isPushUnavailable
                ? NO_PUSH_MESSAGE
                : "New assignments, reviews and deadlines appear here."
            }
          />
        }
        ListHeaderComponent={
          isPushUnavailable && (
            <Notice tone="grey" message={NO_PUSH_MESSAGE} style={styles.notice} />
          )
        }
        renderItem={({ item }) => (
          <NotificationCard
            notification={item}
            onPress={() =>
              openRequest({ orgId: workspace.orgId, target: item.target, notificationId: item.id })
            }
          />
        )}
        onEndReached={loadMore}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.md },
  permissionNotice: { marginHorizontal: spacing.edge, marginTop: spacing.lg },
});
