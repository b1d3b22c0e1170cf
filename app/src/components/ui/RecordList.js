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

/**
 * A virtualised list with its loading, error and empty states. Pulling it down syncs. With
 * `retainsRows`, the last rows stay mounted and hidden under the empty state, so that a search which
 * passes through no matches recycles them instead of mounting new ones.
 */
export default function RecordList({
  data,
  isLoading,
  error,
  emptyState,
  retainsRows = false,
  contentContainerStyle,
  ...props
}) {
  const bottomInset = useBottomInset();
  const { engine } = useWorkspace();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const [retainedData, setRetainedData] = useState([]);
  const isEmpty = data.length === 0;
  if (retainsRows && !isEmpty && data !== retainedData) setRetainedData(data);

  async function handleRefresh() {
    setIsRefreshing(true);
    await engine.syncRecords();
    setIsRefreshing(false);
  }

  if (isLoading) return <Skeleton />;
  const placeholder = isEmpty && (
    <RefreshControlContext
      value={<RefreshControl refreshing={isRefreshing} onRefresh={handleRefresh} />}
    >
      {error ? <ErrorState error={error} onRetry={handleRefresh} /> : emptyState}
    </RefreshControlContext>
  );
  if (isEmpty && retainedData.length === 0) return placeholder;
  return (
    <View style={styles.fill}>
      <View aria-hidden={isEmpty} collapsable={false} style={isEmpty ? styles.hidden : styles.fill}>
        <FlashList
          data={isEmpty ? retainedData : data}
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
      </View>
      {placeholder}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { position: "absolute", inset: 0, opacity: 0, pointerEvents: "none" },
  content: {
    paddingHorizontal: spacing.edge,
    paddingTop: spacing.lg,
  },
  separator: { height: spacing.md },
});
