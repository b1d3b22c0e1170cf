import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { RefreshControl, StyleSheet, View } from "react-native";
import { useWorkspace } from "../../context/WorkspaceContext";
import { useBottomInset } from "../../hooks/useBottomInset";
import { spacing } from "../../styles/tokens";
import { RefreshControlContext } from "./EmptyState";
import ErrorState from "./ErrorState";
import { FAB_CLEARANCE } from "./Fab";
import Skeleton from "./Skeleton";

function Separator() {
  return <View style={styles.separator} />;
}

/** A virtualised list with its loading, error and empty states. Pulling it down syncs. */
export default function RecordList({
  data,
  isLoading,
  error,
  emptyState,
  contentContainerStyle,
  ...props
}) {
  const bottomInset = useBottomInset();
  const { engine } = useWorkspace();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await engine.syncRecords();
    setIsRefreshing(false);
  }

  if (isLoading) return <Skeleton />;
  if (data.length === 0) {
    return (
      <RefreshControlContext
        value={<RefreshControl refreshing={isRefreshing} onRefresh={handleRefresh} />}
      >
        {error ? <ErrorState error={error} onRetry={handleRefresh} /> : emptyState}
      </RefreshControlContext>
    );
  }
  return (
    <FlashList
      data={data}
      keyExtractor={(item) => item.id}
      ItemSeparatorComponent={Separator}
      contentContainerStyle={{
        ...styles.content,
        paddingBottom: FAB_CLEARANCE + bottomInset,
        ...contentContainerStyle,
      }}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacing.edge,
    paddingTop: spacing.lg,
  },
  separator: { height: spacing.md },
});
